import { randomUUID } from 'node:crypto';

import { listStockLevels } from '@/features/inventory';
import type { TradeDocument } from '@/lib/database/tables/trade';
import { insertRow, readOutbox, readRows } from '@/tests/support/device';
import { expectRuleError } from '@/tests/support/rule-errors';
import { buildLine, createTradeDevice } from '@/tests/support/trade';

import { receiveOrder } from './mutations';
import { buildDeliverySchema } from './schema';
import { matchTradeFilters, NO_TRADE_FILTERS } from '../conditions';
import { loadInitialValues } from '../form/initial-values';
import { listTradeSummaries } from '../queries';
import { listReorderNeeds } from '../reorder/queries';

const ORDER_ID = randomUUID();
const LINE_ID = randomUUID();

/** A device with a sent order of `orderedQty` seals. */
async function createOrderDevice(orderedQty: number, values: Partial<TradeDocument> = {}) {
  const device = await createTradeDevice();
  const { workspace, item, store, read } = device;
  const lines = [buildLine({ id: LINE_ID, itemId: item.id, qty: orderedQty })];
  await device.insertDocument('orders', { id: ORDER_ID, status: 'sent', lines, ...values });
  return {
    ...device,
    receive: (qty: number) =>
      receiveOrder(workspace, ORDER_ID, { storeId: store.id, quantities: { [LINE_ID]: qty } }),
    readOrder: () => device.readDetails('orders', ORDER_ID),
    readStockQty: async () => (await read((orm) => listStockLevels(orm, [item.id])))[0]?.qty,
  };
}

describe('a delivery', () => {
  test('shows in the stock and on the order before any sync', async () => {
    const device = await createOrderDevice(10);

    await device.receive(4);

    expect(await device.readStockQty()).toBe(4);
    expect(await device.readOrder()).toMatchObject({
      isAwaited: true,
      lines: [{ receivedQty: 4 }],
    });
  });

  test('in decimal parts completes the order exactly', async () => {
    const device = await createOrderDevice(0.3);

    await device.receive(0.1);
    await device.receive(0.2);

    expect(await device.readOrder()).toMatchObject({
      isAwaited: false,
      lines: [{ receivedQty: 0.3 }],
    });
  });

  test('equal to the previous one is added to it', async () => {
    const device = await createOrderDevice(10);

    await device.receive(4);
    await device.receive(4);

    expect(await device.readStockQty()).toBe(8);
  });

  test('recorded on two offline devices has one id', async () => {
    const moveIds = [];
    for (const device of [await createOrderDevice(10), await createOrderDevice(10)]) {
      await device.receive(4);
      moveIds.push((await readOutbox(device.workspace))[0]!.docId);
    }

    expect(moveIds[0]).toBe(moveIds[1]);
  });

  test('above what is still expected is refused', async () => {
    const device = await createOrderDevice(10);
    await device.receive(7);

    await expectRuleError(device.receive(4), 'errors.excessive_receipt');
  });

  test.each(['draft', 'cancelled'] as const)('on a %s order is refused', async (status) => {
    const device = await createOrderDevice(10, { status });

    await expectRuleError(device.receive(1), 'errors.order_not_open');
  });

  test('of a service moves no stock', async () => {
    const device = await createOrderDevice(1, { lines: [buildLine({ id: LINE_ID })] });

    await device.receive(1);

    expect(await device.readOrder()).toMatchObject({ isAwaited: false });
    expect(await readRows(device.workspace, 'stockMoves')).toEqual([]);
  });

  test('of an item needs a store', async () => {
    const { lines } = await (await createOrderDevice(10)).readOrder();

    const input = { storeId: null, quantities: { [LINE_ID]: '2,5' } };

    expect(buildDeliverySchema(lines, 'fr').safeParse(input).error?.issues).toMatchObject([
      { path: ['storeId'] },
    ]);
  });
});

test.each([
  { lineCount: 1, lastReceivedQty: 2, isAwaited: false },
  { lineCount: 1, lastReceivedQty: 1, isAwaited: true },
  { lineCount: 20, lastReceivedQty: 1, isAwaited: true },
  { lineCount: 21, lastReceivedQty: 1, isAwaited: true },
  { lineCount: 21, lastReceivedQty: 2, isAwaited: false },
])(
  'an accepted order with $lastReceivedQty of 2 received on line $lineCount is listed as awaited: $isAwaited',
  async ({ lineCount, lastReceivedQty, isAwaited }) => {
    const lines = Array.from({ length: lineCount }, (_, index) =>
      buildLine({ qty: 2, receivedQty: index === lineCount - 1 ? lastReceivedQty : 2 }),
    );
    const { read } = await createOrderDevice(2, { status: 'accepted', lines });
    const filters = { ...NO_TRADE_FILTERS, deadline: 'awaited' } as const;

    const summaries = await read((orm) =>
      listTradeSummaries(orm, 'orders', matchTradeFilters('orders', filters, '2026-03-01')),
    );

    expect(summaries).toHaveLength(isAwaited ? 1 : 0);
  },
);

describe('an item that is 8 below its minimum', () => {
  async function createLowDevice(orderedQty: number, values?: Partial<TradeDocument>) {
    const device = await createOrderDevice(orderedQty, values);
    const stock = { itemId: device.item.id, storeId: device.store.id, qty: 2, minQty: 10 };
    await insertRow(device.workspace, 'stocks', stock);
    const listQuantities = async () =>
      (await device.read(listReorderNeeds)).map(({ suggestedQty }) => suggestedQty);
    return { ...device, listQuantities };
  }

  test.each([
    ['sent', 3, [5]],
    ['accepted', 3, [5]],
    ['draft', 3, [5]],
    ['cancelled', 3, [8]],
    ['sent', 8, []],
  ] as const)('with a %s order of %d needs %j', async (status, orderedQty, expectedQuantities) => {
    const device = await createLowDevice(orderedQty, { status });

    expect(await device.listQuantities()).toEqual(expectedQuantities);
  });

  test('counts a delivery as stock, and no longer as on order', async () => {
    const device = await createLowDevice(3);

    await device.receive(2);

    expect(await device.listQuantities()).toEqual([5]);
  });

  test('starts an order to its usual supplier, at its cost', async () => {
    const { read, item, supplier } = await createLowDevice(3);
    const context = { today: '2026-03-01', language: 'en', createUuid: randomUUID };

    const initial = await read((orm) =>
      loadInitialValues(
        orm,
        'orders',
        { itemId: item.id },
        { ...context, defaultPartyType: 'supplier' },
      ),
    );

    expect(initial?.values).toMatchObject({
      partyId: supplier.id,
      lines: [{ itemId: item.id, qty: '5', unitPrice: '40' }],
    });
  });
});
