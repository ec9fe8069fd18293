import { createTestDevice, insertRow } from '@/tests/support/device';

import { matchEquipmentFilters, NO_FILTERS } from './filters';
import { listChildNodes, listEquipment } from './queries';

const PAGE = { limit: 40, offset: 0 };

async function createPlant() {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'locations', { id: 'north', name: 'North' });
  await insertRow(workspace, 'locations', { id: 'line', name: 'Line', parentId: 'north' });
  for (const [name, locationId, parentId] of [
    ['Pump', 'north', null],
    ['Motor', 'line', 'Pump'],
    ['Bearing', 'line', 'Motor'],
    ['Fan', null, null],
  ] as const) {
    await insertRow(workspace, 'equipment', { id: name, name, locationId, parentId });
  }
  return workspace.database;
}

test.each([
  [{ locationId: 'north' }, ['Bearing', 'Motor', 'Pump']],
  [{ locationId: 'line' }, ['Bearing', 'Motor']],
  [{ parentId: 'Pump' }, ['Bearing', 'Motor']],
  [{ parentId: 'Pump', searchText: 'mot' }, ['Motor']],
])('the filters %j list %j', async (filters, expectedNames) => {
  const database = await createPlant();

  const summaries = await database.read((orm) =>
    listEquipment(orm, matchEquipmentFilters({ ...NO_FILTERS, ...filters }), PAGE),
  );

  expect(summaries.map((summary) => summary.name)).toEqual(expectedNames);
});

test('a node of the nomenclature counts its own children', async () => {
  const database = await createPlant();

  const nodes = await database.read((orm) => listChildNodes(orm, 'Pump', PAGE));

  expect(nodes).toMatchObject([{ name: 'Motor', childCount: 1 }]);
});
