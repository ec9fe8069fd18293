import type { Row } from '@/lib/database/collections';
import type { TradeCollection } from '@/lib/database/tables/trade';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertIntervention, insertRow, USER_ID } from '@/tests/support/device';

import { type CostScope, loadCosts } from './queries';
import { resolvePeriod } from '../periods';

const PERIOD = resolvePeriod('2026-09', { today: '2026-10-20', timeZone: 'Europe/Paris' });

let workspace: Workspace;
let work: Row<'interventions'>;

beforeEach(async () => {
  ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
  work = await insertIntervention(workspace, { status: 'done' });
});

function readCosts(scope: Partial<CostScope> = {}, limit = 10) {
  return workspace.database.read((orm) =>
    loadCosts(orm, { period: PERIOD, locationId: null, ...scope }, { limit, offset: 0 }),
  );
}

function insertTime(minuteCount: number, values: Partial<Row<'timeEntries'>> = {}) {
  const start = '2026-09-10T08:00:00.000Z';
  const end = new Date(Date.parse(start) + minuteCount * 60_000).toISOString();
  const entry = { interventionId: work.id, userId: USER_ID, start, end };
  return insertRow(workspace, 'timeEntries', { ...entry, ...values });
}

function insertMove(kind: Row<'stockMoves'>['kind'], qty: number, interventionId: string | null) {
  const move = { itemId: 'seal', storeId: 'main', userId: USER_ID, at: '2026-09-10T08:00:00.000Z' };
  return insertRow(workspace, 'stockMoves', { ...move, kind, qty, interventionId });
}

function buildLine(unitPrice: number, itemId: string | null = null) {
  return { id: 'line', description: '', itemId, qty: 1, unitPrice, receivedQty: 0 };
}

function insertTrade(name: TradeCollection, amount: number, values: Partial<Row<'orders'>> = {}) {
  return insertRow(workspace, name, {
    partyType: 'supplier',
    partyId: 'contractor',
    date: '2026-09-10',
    status: 'sent',
    interventionId: work.id,
    lines: [buildLine(amount)],
    ...values,
  });
}

async function insertCostAt(locationId: string, name: string, amount: number) {
  const { id: equipmentId } = await insertRow(workspace, 'equipment', { name, locationId });
  const { id: interventionId } = await insertIntervention(workspace, { equipmentId, title: name });
  await insertTrade('invoices', amount, { interventionId });
  return equipmentId;
}

test('labour uses each person’s rate, or else the default', async () => {
  await insertRow(workspace, 'hourlyRates', { cost: 30 });
  await insertRow(workspace, 'hourlyRates', { userId: USER_ID, cost: 45 });
  await insertTime(90);
  await insertTime(20, { userId: 'colleague' });

  expect(await readCosts()).toMatchObject({ labour: 77.5, total: 77.5, isIncomplete: false });
});

test('a timer counts once it stops or its job is done', async () => {
  await insertRow(workspace, 'hourlyRates', { cost: 30 });
  const doneWork = await insertIntervention(workspace, { completedAt: '2026-09-10T10:00:00.000Z' });
  await insertTime(0, { end: null });
  await insertTime(0, { end: null, interventionId: doneWork.id });

  expect((await readCosts()).labour).toBe(60);
});

test('time without a rate is reported as left out', async () => {
  await insertTime(60);

  expect(await readCosts()).toMatchObject({ total: 0, sites: [], isIncomplete: true });
});

test('parts are what the job took and did not return', async () => {
  await insertRow(workspace, 'itemPrices', { itemId: 'seal', cost: 12.1 });
  await insertMove('receipt', 10, null);
  await insertMove('issue', -4, work.id);
  await insertMove('return', 1, work.id);

  expect(await readCosts()).toMatchObject({ parts: 36.3, total: 36.3 });
});

describe('contractors', () => {
  test('an order counts while its invoice is a draft', async () => {
    const order = await insertTrade('orders', 500);
    await insertTrade('invoices', 450, { orderId: order.id, status: 'draft' });

    expect((await readCosts()).contractors).toBe(500);
  });

  test('an invoice replaces its order, and takes the order’s job', async () => {
    const order = await insertTrade('orders', 500);
    await insertTrade('orders', 70);
    await insertTrade('invoices', 450, { orderId: order.id, interventionId: null });

    expect((await readCosts()).contractors).toBe(520);
  });

  test.each([
    [150, 500],
    [620, 620],
  ])('on an open job, an invoice of %d on an order of 500 costs %d', async (amount, expected) => {
    const { id: interventionId } = await insertIntervention(workspace, { status: 'in_progress' });
    const order = await insertTrade('orders', 500, { interventionId });
    await insertTrade('invoices', amount, { interventionId, orderId: order.id });

    expect((await readCosts()).contractors).toBe(expected);
  });

  test('half a cent rounds up, as on the invoice', async () => {
    await insertTrade('invoices', 0, { lines: [{ ...buildLine(2.01), qty: 0.5 }] });

    expect((await readCosts()).contractors).toBe(1.01);
  });

  test('an invoice without an order replaces the same supplier’s orders for the job', async () => {
    await insertTrade('orders', 500);
    await insertTrade('orders', 70, { partyId: 'other' });
    await insertTrade('invoices', 450);

    expect((await readCosts()).contractors).toBe(520);
  });

  test('an order invoiced in a later period counts only then', async () => {
    const order = await insertTrade('orders', 500);
    await insertTrade('invoices', 450, { orderId: order.id, date: '2026-10-01' });

    expect((await readCosts()).contractors).toBe(0);
  });

  test('stock items, quotes, cancellations and sales do not count', async () => {
    await insertTrade('orders', 0, { lines: [buildLine(80, 'seal'), buildLine(15)] });
    await insertTrade('quotes', 100, { status: 'accepted' });
    await insertTrade('invoices', 100, { status: 'cancelled' });
    await insertTrade('invoices', 100, { partyType: 'customer' });

    expect((await readCosts()).contractors).toBe(15);
  });
});

describe('breakdown', () => {
  let boilerId: string;

  beforeEach(async () => {
    await insertRow(workspace, 'locations', { id: 'north', name: 'North' });
    await insertRow(workspace, 'locations', { id: 'room', name: 'Room', parentId: 'north' });
    await insertRow(workspace, 'locations', { id: 'south', name: 'South' });
    boilerId = await insertCostAt('room', 'Boiler', 0.1);
    await insertCostAt('north', 'Gate', 0.2);
    await insertCostAt('south', 'Dock', 40);
    await insertTrade('invoices', 7);
  });

  test('a site includes the locations inside it', async () => {
    const { sites } = await readCosts();

    expect(sites.map(({ name, total }) => [name, total])).toEqual([
      ['South', 40],
      ['', 7],
      ['North', 0.3],
    ]);
  });

  test('the total covers the equipment beyond the page', async () => {
    const { total, rows } = await readCosts({}, 2);

    expect([total, rows.map(({ name }) => name)]).toEqual([47.3, ['Dock', 'Feed pump']]);
  });

  test('a location filter keeps its subtree', async () => {
    const { rows } = await readCosts({ locationId: 'north' });

    expect(rows.map(({ name }) => name)).toEqual(['Gate', 'Boiler']);
  });

  test("a machine's costs leave out the time and parts of other machines", async () => {
    await insertTime(60);
    await insertMove('issue', -1, work.id);

    expect(await readCosts({ equipmentId: boilerId })).toMatchObject({
      total: 0.1,
      isIncomplete: false,
    });
  });

  test('a machine breaks down into its jobs', async () => {
    expect(await readCosts({ equipmentId: boilerId })).toMatchObject({
      total: 0.1,
      rows: [{ name: 'Boiler', code: 'INT-1001', contractors: 0.1 }],
    });
  });
});
