import { createTestDevice, insertRow } from '@/tests/support/device';

import { loadManyRows } from './decode-rows';
import { equipment } from './tables/equipment';
import { stocks } from './tables/inventory';

test.each([
  ['JSON and null', equipment],
  ['boolean and number', stocks],
])('%s cells are decoded as Drizzle decodes them', async (_, table) => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Pump', parts: [{ itemId: 'seal', qty: 2 }] });
  await insertRow(workspace, 'stocks', { itemId: 'seal', storeId: 'main', needsRecount: true });

  const rows = await workspace.database.read((orm) => loadManyRows(orm, table));

  expect(rows).toHaveLength(1);
  expect(rows).toEqual(await workspace.database.read((orm) => orm.select().from(table)));
});
