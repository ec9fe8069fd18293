import { ALL_ROWS } from '@/lib/database/queries';
import { saveChanges } from '@/lib/sync/save-changes';
import { insertRow, readRow } from '@/tests/support/device';
import { createInventory } from '@/tests/support/inventory';

import { finishCount, saveCountLine } from './mutations';
import { filterCountRows, loadCountTotals } from './queries';
import { createMove, receiveStock } from '../moves/mutations';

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
    const rows = await read((orm) => filterCountRows(orm, filters, ALL_ROWS));

    expect(rows.map(({ name }) => name)).toEqual(['Valve', 'Belt', 'Seal']);
  });
});
