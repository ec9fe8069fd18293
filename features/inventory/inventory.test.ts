import { loseReply } from '@/dev/stand-ins/server';
import type { Orm } from '@/lib/database/database';
import type { StockMove } from '@/lib/database/tables/inventory';
import { pullPage } from '@/lib/sync/pull';
import { pushOutbox } from '@/lib/sync/push';
import { listRejectedGroups } from '@/lib/sync/rejected';
import { saveChanges } from '@/lib/sync/save-changes';
import { synchronizeRecords } from '@/lib/sync/synchronize';
import cases from '@/tests/cases/stock.json';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readOutbox,
  readRow,
  readRows,
  USER_ID,
} from '@/tests/support/device';

import { finishCount, saveCountLine } from './count/mutations';
import { filterCountRows, loadCountTotals } from './count/queries';
import { deleteItem, saveItem, saveStockSettings } from './items/mutations';
import {
  filterItems,
  findDefaultStoreId,
  findItemSharingCode,
  type ItemFilters,
} from './items/queries';
import {
  countStock,
  createMove,
  issueStock,
  receiveStock,
  returnStock,
  transferStock,
} from './moves/mutations';
import { recountAndResend, setEquipmentPart } from './parts/mutations';
import { listPartsUsed, listUsedParts } from './parts/queries';
import { deriveStockId } from './rules';
import { getStockQty, listStockLevels } from './stock-levels';
import { deleteStore } from './stores/mutations';

const PAGE = { limit: 40, offset: 0 };

/** A device that has synced `qty` seals in its main store, and has an empty van and a job. */
async function createInventory(qty: number, minQty = 0) {
  const { workspace, server } = await createTestDevice();
  const item = await insertRow(workspace, 'items', { name: 'Seal', code: 'SEAL-35' });
  const store = await insertRow(workspace, 'stores', { name: 'Main store' });
  const van = await insertRow(workspace, 'stores', { name: 'Van' });
  const work = await insertIntervention(workspace);
  const ids = { itemId: item.id, storeId: store.id };
  const stock = {
    ...ids,
    id: deriveStockId(item.id, store.id),
    minQty,
    bin: '',
    needsRecount: false,
  };
  const storeServerStock = (serverQty: number, lastMoveNumber: number) =>
    server.sync.storeRecord('stocks', { ...stock, qty: serverQty, lastMoveNumber });
  storeServerStock(qty, 10);
  server.sync.defaults.stockMoves = { userId: USER_ID, creationNumber: 11 };
  await synchronizeRecords(workspace);

  const read = <Result>(query: (orm: Orm) => Promise<Result>) => workspace.database.read(query);
  return {
    ...{ workspace, server, item, store, van, work, ids, read, storeServerStock },
    readQty: (storeId = store.id) => read((orm) => getStockQty(orm, item.id, storeId)),
    issue: (issuedQty: number, countedQty?: number) =>
      issueStock(workspace, { ...ids, qty: issuedQty, interventionId: work.id }, countedQty),
    insertServerMove: (move: Partial<StockMove>) =>
      insertRow(workspace, 'stockMoves', { ...ids, userId: USER_ID, creationNumber: 10, ...move }),
  };
}

function expectRuleError(promise: Promise<unknown>, messageKey: string) {
  return expect(promise).rejects.toMatchObject({ messageKey });
}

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

describe('an issue', () => {
  test('of more than the stock is blocked', async () => {
    const { issue } = await createInventory(2);

    await expectRuleError(issue(3), 'inventory.notEnough');
  });

  test('of 0.1 then 0.2 empties a stock of 0.3 exactly', async () => {
    const { issue, readQty } = await createInventory(0.3);

    await issue(0.1);
    await issue(0.2);

    expect(await readQty()).toBe(0);
  });

  test('with a count succeeds where the stock showed 0', async () => {
    const { issue, readQty } = await createInventory(0);

    await issue(1, 3);

    expect(await readQty()).toBe(2);
  });

  test('with a count below its quantity saves neither', async () => {
    const { workspace, issue } = await createInventory(0);

    await expectRuleError(issue(2, 1), 'inventory.countBelowIssue');

    expect(await readOutbox(workspace)).toEqual([]);
  });
});

describe('the parts of a job', () => {
  test('total each item over its stores, less returns', async () => {
    const { workspace, ids, van, work, issue, read } = await createInventory(5);
    const fromVan = { ...ids, storeId: van.id, qty: 1 };
    await receiveStock(workspace, fromVan);
    await issueStock(workspace, { ...fromVan, interventionId: work.id });
    await issue(3);

    await returnStock(workspace, { ...ids, qty: 0.5, interventionId: work.id });

    expect(await read((orm) => listPartsUsed(orm, work.id))).toEqual([
      { name: 'Seal', code: 'SEAL-35', unit: '', quantity: 3.5 },
    ]);
  });

  test('omit a part that was returned in full', async () => {
    const { workspace, ids, work, issue, read } = await createInventory(5);
    await issue(2);

    await returnStock(workspace, { ...ids, qty: 2, interventionId: work.id });

    expect(await read((orm) => listUsedParts(orm, work.id))).toEqual([]);
  });

  test('cannot return more than was issued', async () => {
    const { workspace, ids, work, issue } = await createInventory(5);
    await issue(2);

    const attempt = returnStock(workspace, { ...ids, qty: 3, interventionId: work.id });

    await expectRuleError(attempt, 'errors.excessive_return');
  });
});

describe('an issue that the server refuses', () => {
  async function createRefusedIssue() {
    const inventory = await createInventory(1);
    const { server, workspace, work, read } = inventory;
    await inventory.issue(1);
    server.sync.cannedOutcome = () => ({
      status: 'rejected',
      error: { code: 'insufficient_stock', message: '' },
    });
    await pushOutbox(workspace);
    const [part] = await read((orm) => listUsedParts(orm, work.id));
    return { ...inventory, part: part! };
  }

  test('stays on the job, awaiting a recount', async () => {
    const { part } = await createRefusedIssue();

    expect(part).toMatchObject({ qty: 1, refusedIssue: { isRecounted: false } });
  });

  test('shows on the job from another device too, and once on its own', async () => {
    const { workspace, ids, work, part, read } = await createRefusedIssue();
    const refusal = { ...ids, interventionId: work.id, at: part.refusedIssue!.at, userId: USER_ID };
    const ownMoveId = part.refusedIssue!.entry.docId;
    await insertRow(workspace, 'refusedIssues', { ...refusal, moveId: ownMoveId, qty: 1 });
    await insertRow(workspace, 'refusedIssues', { ...refusal, moveId: 'another move', qty: 3 });

    expect(await read((orm) => listUsedParts(orm, work.id))).toMatchObject([
      { qty: 1, refusedIssue: {} },
      { qty: 3, reportedIssue: { moveId: 'another move' } },
    ]);
  });

  test('is queued again after a recount, which it leaves unchanged', async () => {
    const { workspace, part, read, readQty } = await createRefusedIssue();

    await recountAndResend(workspace, part, part.refusedIssue!, 4);

    expect(await read(listRejectedGroups)).toEqual([]);
    expect(await readQty()).toBe(4);
  });
});

describe('the count of a store', () => {
  test('changes no stock until it is finished', async () => {
    const { workspace, ids, readQty } = await createInventory(5);

    await saveCountLine(workspace, { ...ids, qty: 3 });

    expect(await readQty()).toBe(5);
  });

  test('keeps the last quantity entered for an item', async () => {
    const { workspace, ids, readQty } = await createInventory(5);
    await saveCountLine(workspace, { ...ids, qty: 3 });
    await saveCountLine(workspace, { ...ids, qty: 4 });

    await finishCount(workspace, ids.storeId);

    expect(await readQty()).toBe(4);
  });

  test('names an issue that the device made after an item was counted', async () => {
    const { workspace, ids, issue } = await createInventory(5);
    await saveCountLine(workspace, { ...ids, qty: 10 });
    const issueId = await issue(2);

    const { moveIds } = await finishCount(workspace, ids.storeId);

    expect(await readRow(workspace, 'stockMoves', moveIds[0]!)).toMatchObject({
      nextMoveId: issueId,
    });
  });

  test('keeps that issue when the clock is set back in between', async () => {
    const { workspace, ids, issue, readQty } = await createInventory(5);
    workspace.services.clock.now = () => new Date('2999-01-01T10:00:00Z');
    await saveCountLine(workspace, { ...ids, qty: 10 });
    workspace.services.clock.now = () => new Date();
    await issue(2);

    await finishCount(workspace, ids.storeId);

    expect(await readQty()).toBe(8);
  });

  test('keeps an issue made between an item’s count and the finish', async () => {
    const { workspace, ids, readQty } = await createInventory(5);
    await saveCountLine(workspace, { ...ids, qty: 10 });
    const laterIssue = { ...ids, kind: 'issue' as const, qty: -2, at: '2999-01-01T10:00:00.000Z' };
    await saveChanges(workspace, (writer) => createMove(writer, laterIssue));

    await finishCount(workspace, ids.storeId);

    expect(await readQty()).toBe(8);
  });

  test('totals what is counted, uncounted and different', async () => {
    const { workspace, ids, read } = await createInventory(5);
    const belt = await insertRow(workspace, 'items', { name: 'Belt' });
    await insertRow(workspace, 'items', { name: 'Not stocked' });
    await receiveStock(workspace, { ...ids, itemId: belt.id, qty: 1 });

    await saveCountLine(workspace, { ...ids, qty: 4 });

    expect(await read((orm) => loadCountTotals(orm, ids.storeId))).toEqual({
      counted: 1,
      uncounted: 1,
      differences: 1,
    });
  });

  test('lists uncounted items by bin, those without one last', async () => {
    const { workspace, ids, read } = await createInventory(5);
    for (const [name, bin] of [
      ['Belt', 'B1'],
      ['Valve', 'A1'],
    ]) {
      const { id } = await insertRow(workspace, 'items', { name });
      await insertRow(workspace, 'stocks', { ...ids, itemId: id, bin });
    }

    const filters = { storeId: ids.storeId, view: 'uncounted' as const, searchText: '' };
    const rows = await read((orm) => filterCountRows(orm, filters, PAGE));

    expect(rows.map(({ name }) => name)).toEqual(['Valve', 'Belt', 'Seal']);
  });
});

describe('items and stores', () => {
  test('a stock’s id matches the one that the server derives', () => {
    const { itemId, storeId, expectedId } = cases.stockId;

    expect(deriveStockId(itemId, storeId)).toBe(expectedId);
  });

  test('the settings of a new stock are sent as an update after its create', async () => {
    const { workspace, item, van } = await createInventory(0);
    const ids = { itemId: item.id, storeId: van.id };

    await saveStockSettings(workspace, ids, { minQty: 2, bin: 'A1' }, { minQty: 0, bin: '' });

    expect(await readOutbox(workspace)).toMatchObject([
      { payload: ids },
      { payload: { minQty: 2, bin: 'A1' }, baseValues: { minQty: 0, bin: '' } },
    ]);
  });

  test('the store used last is offered first, while it has the item', async () => {
    const { workspace, ids, van, read } = await createInventory(5);

    await receiveStock(workspace, { ...ids, storeId: van.id, qty: 1 });

    const levels = await read((orm) => listStockLevels(orm, [ids.itemId]));
    expect(await read((orm) => findDefaultStoreId(orm, levels))).toBe(van.id);
  });

  test('the low-stock filter follows unsent moves', async () => {
    const { issue, read } = await createInventory(3, 3);
    const filters: ItemFilters = { searchText: '', storeId: null, status: 'low' };
    const countLowItems = async () => (await read((orm) => filterItems(orm, filters, PAGE))).length;
    const countBefore = await countLowItems();

    await issue(1);

    expect([countBefore, await countLowItems()]).toEqual([0, 1]);
  });

  test('a code that is in use is refused, in any letter case', async () => {
    const { workspace } = await createInventory(0);

    const attempt = saveItem(workspace, { name: 'Other', code: 'seal-35', unit: '' }, null);

    await expectRuleError(attempt, 'inventory.codeInUse');
  });

  test('a duplicate code from another device is found', async () => {
    const { workspace, item, read } = await createInventory(0);

    const duplicate = await insertRow(workspace, 'items', { name: 'Other', code: item.code });

    expect(await read((orm) => findItemSharingCode(orm, item.code, item.id))).toEqual(duplicate);
  });

  test('an item with moves is not deleted', async () => {
    const { workspace, item, issue } = await createInventory(1);
    await issue(1);

    await expectRuleError(deleteItem(workspace, item), 'inventory.itemHasMoves');
  });

  test('an item on a parts list is not deleted', async () => {
    const { workspace, item, work } = await createInventory(0);
    await setEquipmentPart(workspace, work.equipmentId, { itemId: item.id, qty: 2 });

    await expectRuleError(deleteItem(workspace, item), 'inventory.itemIsPart');
  });

  test('a quantity of 0 takes an item off a parts list', async () => {
    const { workspace, item, work } = await createInventory(0);
    await setEquipmentPart(workspace, work.equipmentId, { itemId: item.id, qty: 2 });

    await setEquipmentPart(workspace, work.equipmentId, { itemId: item.id, qty: 0 });

    expect((await readRow(workspace, 'equipment', work.equipmentId))?.parts).toEqual([]);
  });

  test('a store that received a transfer is not deleted', async () => {
    const { workspace, ids, van } = await createInventory(1);
    await transferStock(workspace, { ...ids, toStoreId: van.id, qty: 1 });

    await expectRuleError(deleteStore(workspace, van), 'inventory.storeHasMoves');

    expect(await readRows(workspace, 'stores')).toHaveLength(2);
  });
});
