import { randomUUID } from 'node:crypto';

import { FAKE_ACCOUNT } from '@/dev/stand-ins/auth';
import type { TradeCollection } from '@/lib/database/tables/trade';
import { createFormatter } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { renderDocument } from '@/lib/print/document';
import { loadViewer, type Viewer } from '@/lib/viewer';
import { insertRow, readOutbox, readRow } from '@/tests/support/device';
import { expectRuleError } from '@/tests/support/rule-errors';
import { buildLine, createTradeDevice } from '@/tests/support/trade';

import { matchTradeFilters, NO_TRADE_FILTERS, type TradeFilters } from './conditions';
import { getTradeActions } from './detail/actions';
import { loadInitialValues } from './form/initial-values';
import { changeTradeStatus, saveTradeDocument } from './mutations';
import { buildTradePdf } from './pdf/build-document';
import { listTradeSummaries, type TradeDetails } from './queries';

let device: Awaited<ReturnType<typeof createTradeDevice>>;

beforeEach(async () => {
  device = await createTradeDevice();
});

function buildValues(lines = [buildLine({ qty: 2, unitPrice: 10.5 })]) {
  return { partyType: 'customer' as const, partyId: device.customer.id, date: '2026-01-12', lines };
}

describe('saving', () => {
  test('a new record is an unnumbered draft that shows its total at once', async () => {
    const id = await saveTradeDocument(device.workspace, 'quotes', buildValues(), null);

    expect(await readRow(device.workspace, 'quotes', id)).toMatchObject({
      number: null,
      status: 'draft',
      total: 21,
    });
  });

  test('edited lines change the total, which is left out of the payload', async () => {
    const base = await device.insertDocument('quotes');
    const values = buildValues();

    await saveTradeDocument(device.workspace, 'quotes', values, base);

    expect((await readRow(device.workspace, 'quotes', base.id))?.total).toBe(21);
    expect((await readOutbox(device.workspace))[0]?.payload).toEqual({ lines: values.lines });
  });

  test('a draft that was sent while its form was open is not edited', async () => {
    const base = await device.insertDocument('invoices');
    await changeTradeStatus(device.workspace, 'invoices', base.id, 'sent');

    const saving = saveTradeDocument(device.workspace, 'invoices', buildValues(), base);

    await expectRuleError(saving, 'trade.onlyDrafts');
  });

  test('a total that the server cannot store is refused', async () => {
    const values = buildValues([buildLine({ qty: 1e6, unitPrice: 1e5 })]);

    const saving = saveTradeDocument(device.workspace, 'quotes', values, null);

    await expectRuleError(saving, 'trade.lines.totalTooLarge');
  });

  test('a record without lines cannot be sent', async () => {
    const { id } = await device.insertDocument('quotes', { lines: [] });

    const sending = changeTradeStatus(device.workspace, 'quotes', id, 'sent');

    await expectRuleError(sending, 'errors.lines_required');
  });

  test('a duplicate has the lines of its source, with a new date and no reference', async () => {
    const source = await device.insertDocument('quotes', { status: 'rejected', reference: 'R-1' });
    const context = { today: '2026-03-01', language: 'en', createUuid: randomUUID };

    const initial = await device.read((orm) =>
      loadInitialValues(
        orm,
        'quotes',
        { copyOfId: source.id },
        { ...context, defaultPartyType: 'customer' },
      ),
    );

    expect(initial).toMatchObject({
      base: null,
      values: { date: '2026-03-01', reference: '', lines: [{ qty: '1', unitPrice: '10' }] },
    });
  });
});

describe('the list', () => {
  async function listTitles(collection: TradeCollection, filters: Partial<TradeFilters>) {
    const condition = matchTradeFilters(
      collection,
      { ...NO_TRADE_FILTERS, ...filters },
      '2026-02-01',
    );
    const summaries = await device.read((orm) => listTradeSummaries(orm, collection, condition));
    return summaries.map(({ title }) => title);
  }

  test.each(['etancheite', 'sq-1001', 'rewind'])('finds a quote by "%s"', async (searchText) => {
    const party = { partyType: 'supplier', partyId: device.supplier.id } as const;
    await device.insertDocument('quotes', { ...party, number: 'SQ-1001', title: 'Rewind' });
    await device.insertDocument('quotes', { title: 'Other' });

    expect(await listTitles('quotes', { searchText })).toEqual(['Rewind']);
  });

  test('an invoice is overdue from the day after its due date until it is paid', async () => {
    await device.insertDocument('invoices', { title: 'A', status: 'sent', dueDate: '2026-01-31' });
    await device.insertDocument('invoices', { title: 'B', status: 'sent', dueDate: '2026-02-01' });
    await device.insertDocument('invoices', { title: 'C', status: 'paid', dueDate: '2026-01-31' });

    expect(await listTitles('invoices', { deadline: 'overdue' })).toEqual(['A']);
  });

  test('an order is awaited until its last line has arrived', async () => {
    for (const receivedQty of [1, 2]) {
      const lines = [buildLine({ qty: 2, receivedQty })];
      await device.insertDocument('orders', {
        title: `${receivedQty} of 2`,
        status: 'sent',
        lines,
      });
    }

    expect(await listTitles('orders', { deadline: 'awaited' })).toEqual(['1 of 2']);
  });
});

describe('the pinned actions', () => {
  const readViewer = async () => (await device.read((orm) => loadViewer(orm, FAKE_ACCOUNT)))!;

  test.each([
    ['quotes', 'draft', ['sent', 'edit']],
    ['quotes', 'sent', ['accepted', 'rejected']],
    ['quotes', 'accepted', ['invoices', 'interventions']],
    ['orders', 'sent', ['receive']],
    ['invoices', 'sent', ['paid']],
    ['invoices', 'paid', []],
  ] as const)('of %s that are %s are %j', async (collection, status, expectedActions) => {
    const { id } = await device.insertDocument(collection, { status });

    const actions = getTradeActions(await readViewer(), await device.readDetails(collection, id));

    expect(actions.pinned).toEqual(expectedActions);
  });

  test('are none with a view grant', async () => {
    const { id } = await device.insertDocument('quotes');
    const grants = [{ scope: 'sales', right: 'view' }] as Viewer['grants'];
    const viewer = { ...(await readViewer()), isManager: false, grants };

    const actions = getTradeActions(viewer, await device.readDetails('quotes', id));

    expect(actions).toEqual({ pinned: [], menu: [] });
  });
});

describe('the PDF', () => {
  function renderPdf(details: TradeDetails) {
    const t = i18n.getFixedT('en');
    const options = {
      ...{ t, language: 'en', organisationName: 'Test plant' },
      formatter: createFormatter('en', t, new Date()),
      formatMoney: (amount: number) => amount.toFixed(2),
    };
    return renderDocument(buildTradePdf(details, options));
  }

  test.each([
    ['<img src=x>', '&lt;img src=x&gt;'],
    ['=SUM(A1)', '=SUM(A1)'],
  ])('keeps %s as text in every field', async (text, expectedText) => {
    const party = await insertRow(device.workspace, 'customers', { name: text, address: text });
    const { id } = await device.insertDocument('invoices', {
      ...{ partyId: party.id, title: text, reference: text, notes: text },
      lines: [buildLine({ description: text })],
    });

    const markup = renderPdf(await device.readDetails('invoices', id));

    expect(markup.split(expectedText).length - 1).toBe(6);
  });

  test('shows each rounded amount, and a total that is rounded once', async () => {
    const lines = [
      buildLine({ qty: 2.5, unitPrice: 4.05 }),
      buildLine({ qty: 0.5, unitPrice: 2.01 }),
    ];
    const { id } = await device.insertDocument('quotes', { lines });

    const markup = renderPdf(await device.readDetails('quotes', id));

    expect(markup).toMatch(/>10\.13<.*>1\.01<.*>11\.13<.*rounded once/s);
  });

  test('of a supplier’s invoice is from the supplier', async () => {
    const party = { partyType: 'supplier', partyId: device.supplier.id } as const;
    const { id } = await device.insertDocument('invoices', party);

    const markup = renderPdf(await device.readDetails('invoices', id));

    expect(markup).toMatch(/>From<.*Étanchéité Nord.*>To<.*Test plant/s);
  });
});
