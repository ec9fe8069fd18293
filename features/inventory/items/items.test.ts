import { ALL_ROWS } from '@/lib/database/queries';
import cases from '@/tests/cases/stock.json';
import { insertRow, readOutbox, readRow, readRows } from '@/tests/support/device';
import { createInventory } from '@/tests/support/inventory';
import { expectRuleError } from '@/tests/support/rule-errors';

import { deleteItem, saveItem, saveStockSettings } from './mutations';
import { filterItems, findDefaultStoreId, findItemSharingCode, type ItemFilters } from './queries';
import { receiveStock, transferStock } from '../moves/mutations';
import { setEquipmentPart } from '../parts/mutations';
import { deriveStockId } from '../rules';
import { listStockLevels } from '../stock-levels';
import { deleteStore } from '../stores/mutations';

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
    const countLowItems = async () =>
      (await read((orm) => filterItems(orm, filters, ALL_ROWS))).length;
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
