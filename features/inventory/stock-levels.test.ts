import { loseReply } from '@/dev/stand-ins/server';
import type { StockMove } from '@/lib/database/tables/inventory';
import { pushOutbox } from '@/lib/sync/push';
import { saveChanges } from '@/lib/sync/save-changes';
import { synchronizeRecords } from '@/lib/sync/synchronize';
import cases from '@/tests/cases/stock.json';
import { createInventory } from '@/tests/support/inventory';
import { pullPage } from '@/tests/support/sync';

import { countStock, createMove, transferStock } from './moves/mutations';

describe('the quantity shown', () => {
  test.each(cases.quantities)('$name', async ({ moves, expectedQty }) => {
    const { workspace, ids, readQty } = await createInventory(0);

    for (const { kind, qty, time } of moves) {
      const move = {
        ...ids,
        kind: kind as StockMove['kind'],
        qty,
        at: `2026-01-12T${time}:00.000Z`,
      };
      await saveChanges(workspace, (writer) => createMove(writer, move));
    }

    expect(await readQty()).toBe(expectedQty);
  });

  test('keeps an unsent issue when a pull arrives before the push', async () => {
    const { workspace, issue, readQty, storeServerStock } = await createInventory(2);
    await issue(2);

    storeServerStock(2, 10);
    await pullPage(workspace);

    expect(await readQty()).toBe(0);
  });

  test('keeps an accepted issue until the pull brings its stock', async () => {
    const { workspace, issue, readQty } = await createInventory(5);
    await issue(2);

    await pushOutbox(workspace);

    expect(await readQty()).toBe(3);
  });

  test('does not subtract an issue that the server’s quantity reflects', async () => {
    const { workspace, issue, readQty, storeServerStock } = await createInventory(5);
    await issue(2);

    storeServerStock(3, 11);
    await synchronizeRecords(workspace);

    expect(await readQty()).toBe(3);
  });

  test('subtracts an issue once when its reply is lost and a pull arrives', async () => {
    const { workspace, server, issue, readQty, storeServerStock } = await createInventory(5);
    await issue(2);
    server.injectFault('/sync/push', loseReply);
    await expect(pushOutbox(workspace)).rejects.toThrow();

    storeServerStock(3, 11);
    await pullPage(workspace);

    expect(await readQty()).toBe(3);
  });

  test('adds a colleague’s later issue to an unsent count', async () => {
    const { workspace, ids, readQty, insertServerMove } = await createInventory(3);
    await countStock(workspace, { ...ids, qty: 10 });

    await insertServerMove({ kind: 'issue', qty: -2, at: '2999-01-01T10:00:00.000Z' });

    expect(await readQty()).toBe(8);
  });

  test('falls with an issue made on a clock that is behind the last count', async () => {
    const { issue, readQty, insertServerMove } = await createInventory(5);
    await insertServerMove({ kind: 'count', qty: 5, at: '2999-01-01T10:00:00.000Z' });

    await issue(2);

    expect(await readQty()).toBe(3);
  });

  test('follows an unsent transfer in both stores', async () => {
    const { workspace, ids, van, readQty } = await createInventory(5);

    await transferStock(workspace, { ...ids, toStoreId: van.id, qty: 2 });

    expect([await readQty(), await readQty(van.id)]).toEqual([3, 2]);
  });
});
