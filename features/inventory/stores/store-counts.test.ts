import { createInventory } from '@/tests/support/inventory';

import { countStoreItems } from './store-counts';

test('an unsent issue below the minimum counts as low stock', async () => {
  const { store, issue, read } = await createInventory(5, 4);
  await issue(2);

  const counts = await read((orm) => countStoreItems(orm, store.id));

  expect(counts).toEqual({ stockedCount: 1, lowCount: 1, recountCount: 0 });
});

test('the items of another store are not counted', async () => {
  const { van, read } = await createInventory(1, 4);

  const counts = await read((orm) => countStoreItems(orm, van.id));

  expect(counts).toEqual({ stockedCount: 0, lowCount: 0, recountCount: 0 });
});
