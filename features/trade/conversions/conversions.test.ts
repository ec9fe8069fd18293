import { deleteIntervention } from '@/features/interventions/mutations';
import { i18n } from '@/lib/i18n';
import { insertIntervention, insertRow, readRow, USER_ID } from '@/tests/support/device';
import { expectRuleError } from '@/tests/support/rule-errors';
import { buildLine, createTradeDevice } from '@/tests/support/trade';

import { convertDocument, convertQuoteToWork, invoiceWork } from './mutations';
import { changeTradeStatus } from '../mutations';

const t = i18n.getFixedT('en');

let device: Awaited<ReturnType<typeof createTradeDevice>>;

beforeEach(async () => {
  device = await createTradeDevice();
});

async function insertAcceptedQuote() {
  const lines = [buildLine({ qty: 2, unitPrice: 10.5 })];
  const quote = await device.insertDocument('quotes', {
    status: 'accepted',
    title: 'Audit',
    lines,
  });
  return { ...quote, collection: 'quotes' as const };
}

async function createWork(quoteId: string) {
  const { id: equipmentId } = await insertRow(device.workspace, 'equipment', { name: 'Pump' });
  return convertQuoteToWork(device.workspace, quoteId, { title: 'Audit', equipmentId }, String);
}

describe('an accepted quote', () => {
  test('becomes a draft invoice with the same lines', async () => {
    const quote = await insertAcceptedQuote();

    const id = await convertDocument(device.workspace, quote, 'invoices');

    expect(await readRow(device.workspace, 'invoices', id)).toMatchObject({
      ...{ status: 'draft', quoteId: quote.id, partyId: quote.partyId },
      ...{ title: 'Audit', lines: quote.lines, total: 21 },
    });
  });

  test('gets the same invoice id on two offline devices', async () => {
    const quote = await insertAcceptedQuote();
    const otherDevice = await createTradeDevice();
    await otherDevice.insertDocument('quotes', { id: quote.id, status: 'accepted' });

    expect(await convertDocument(otherDevice.workspace, quote, 'invoices')).toBe(
      await convertDocument(device.workspace, quote, 'invoices'),
    );
  });

  test('is not invoiced twice', async () => {
    const quote = await insertAcceptedQuote();
    await convertDocument(device.workspace, quote, 'invoices');

    const conversion = convertDocument(device.workspace, quote, 'invoices');

    await expectRuleError(conversion, 'trade.notConvertible');
  });

  test('gets another invoice once the first is cancelled', async () => {
    const quote = await insertAcceptedQuote();
    const firstId = await convertDocument(device.workspace, quote, 'invoices');
    await changeTradeStatus(device.workspace, 'invoices', firstId, 'cancelled');

    expect(await convertDocument(device.workspace, quote, 'invoices')).not.toBe(firstId);
  });

  test('is not invoiced when its job’s time and parts already were', async () => {
    const quote = await insertAcceptedQuote();
    await device.insertDocument('invoices', { interventionId: await createWork(quote.id) });

    const conversion = convertDocument(device.workspace, quote, 'invoices');

    await expectRuleError(conversion, 'trade.notConvertible');
  });

  test('becomes an intervention for its customer, without prices', async () => {
    const quote = await insertAcceptedQuote();

    const id = await createWork(quote.id);

    expect((await device.readDetails('quotes', quote.id)).intervention).toMatchObject({
      id,
      description: '2 × Inspection',
      customerId: device.customer.id,
    });
  });

  test('links its earlier invoice to the new intervention', async () => {
    const quote = await insertAcceptedQuote();
    const invoiceId = await convertDocument(device.workspace, quote, 'invoices');

    const id = await createWork(quote.id);

    expect((await readRow(device.workspace, 'invoices', invoiceId))?.interventionId).toBe(id);
  });

  test('does not reuse the id of its deleted intervention', async () => {
    const quote = await insertAcceptedQuote();
    const work = (await readRow(device.workspace, 'interventions', await createWork(quote.id)))!;
    await deleteIntervention(device.workspace, work);

    expect(await createWork(quote.id)).not.toBe(work.id);
  });
});

test('a contractor’s quote, order and invoice form a chain on one job', async () => {
  const { workspace, supplier } = device;
  const { id: interventionId } = await insertIntervention(workspace);
  const quote = await device.insertDocument('quotes', {
    ...{ partyType: 'supplier', partyId: supplier.id },
    ...{ status: 'accepted', interventionId },
  });

  const orderId = await convertDocument(
    workspace,
    { collection: 'quotes', id: quote.id },
    'orders',
  );
  await changeTradeStatus(workspace, 'orders', orderId, 'sent');
  const id = await convertDocument(workspace, { collection: 'orders', id: orderId }, 'invoices');

  expect((await device.readDetails('quotes', quote.id)).related).toMatchObject([
    { id: orderId, interventionId },
    { id, interventionId },
  ]);
});

describe('finished work', () => {
  const insertDoneWork = () =>
    insertIntervention(device.workspace, {
      status: 'done',
      completedAt: '2026-01-12T16:00:00.000Z',
    });
  const invoice = (id: string) => invoiceWork(device.workspace, id, device.customer.id, t);

  test('is invoiced by the hour at the sale rate, in one line per person', async () => {
    const { id: interventionId } = await insertDoneWork();
    await insertRow(device.workspace, 'hourlyRates', { cost: 30, salePrice: 60 });
    for (const [start, end] of [
      ['08:00', '09:00'],
      ['10:00', '10:20'],
    ]) {
      await insertRow(device.workspace, 'timeEntries', {
        ...{ interventionId, userId: USER_ID },
        ...{ start: `2026-01-12T${start}:00.000Z`, end: `2026-01-12T${end}:00.000Z` },
      });
    }

    const { lines } = await device.readDetails('invoices', await invoice(interventionId));

    expect(lines).toMatchObject([
      { description: 'Labour in hours, Sam Okafor', qty: 1.33, unitPrice: 60 },
    ]);
  });

  test('is invoiced for the parts that were not returned, at their sale price', async () => {
    const { id: interventionId } = await insertDoneWork();
    const move = { itemId: device.item.id, storeId: device.store.id, interventionId };
    const author = { userId: USER_ID, at: '2026-01-12T09:00:00.000Z' };
    await insertRow(device.workspace, 'stockMoves', { ...move, ...author, kind: 'issue', qty: -3 });
    await insertRow(device.workspace, 'stockMoves', { ...move, ...author, kind: 'return', qty: 1 });

    expect(await device.readDetails('invoices', await invoice(interventionId))).toMatchObject({
      lines: [{ itemId: device.item.id, qty: 2, unitPrice: 62.5 }],
      total: 125,
    });
  });

  test('is not invoiced twice', async () => {
    const { id } = await insertDoneWork();
    await invoice(id);

    await expectRuleError(invoice(id), 'trade.work.alreadyInvoiced');
  });
});
