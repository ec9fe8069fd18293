import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow, readRows } from '@/tests/support/device';

import { deleteLocation, saveLocation } from './mutations';
import { listLocations, loadLocationPath } from './queries';
import { buildLocationSchema, computeDistanceMetres } from './rules';
import { listLocationTree } from './tree-queries';

async function createPlant() {
  const { workspace } = await createTestDevice();
  const insertLocation = (name: string, parentId: string | null = null) =>
    insertRow(workspace, 'locations', { id: name, name, parentId });
  await insertLocation('South');
  const north = await insertLocation('North');
  await insertLocation('Utilities', 'North');
  await insertLocation('boiler house', 'North');
  const tank = await insertLocation('Tank', 'boiler house');
  return { workspace, north, tank };
}

async function listIndentedNames(
  workspace: Workspace,
  collapsedIds: string[],
  page = { limit: 40, offset: 0 },
) {
  const nodes = await workspace.database.read((orm) => listLocationTree(orm, collapsedIds, page));
  return nodes.map(({ name, depth }) => '-'.repeat(depth) + name);
}

describe('the tree', () => {
  test('lists each location after its parent, by name', async () => {
    const { workspace } = await createPlant();

    expect(await listIndentedNames(workspace, [])).toEqual([
      'North',
      '-boiler house',
      '--Tank',
      '-Utilities',
      'South',
    ]);
  });

  test('omits what is inside a collapsed location', async () => {
    const { workspace } = await createPlant();

    expect(await listIndentedNames(workspace, ['North'])).toEqual(['North', 'South']);
  });

  test('continues in the same order on a later page', async () => {
    const { workspace } = await createPlant();

    const names = await listIndentedNames(workspace, [], { limit: 2, offset: 2 });

    expect(names).toEqual(['--Tank', '-Utilities']);
  });
});

test('each listed location has the path of its parent', async () => {
  const { workspace } = await createPlant();

  const summaries = await workspace.database.read((orm) =>
    listLocations(orm, undefined, { limit: 4, offset: 0 }),
  );

  expect(summaries.map(({ name, parentPath }) => [name, parentPath])).toEqual([
    ['boiler house', 'North'],
    ['North', ''],
    ['South', ''],
    ['Tank', 'North › boiler house'],
  ]);
});

test('a path through a cycle lists each location once', async () => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'locations', { id: 'hall', name: 'Hall', parentId: 'room' });
  await insertRow(workspace, 'locations', { id: 'room', name: 'Room', parentId: 'hall' });

  const path = await workspace.database.read((orm) => loadLocationPath(orm, 'room'));

  expect(path.map(({ name }) => name)).toEqual(['Hall', 'Room']);
});

test('a location cannot move inside itself', async () => {
  const { workspace, north, tank } = await createPlant();

  await expect(saveLocation(workspace, { parentId: tank.id }, north)).rejects.toMatchObject({
    messageKey: 'errors.tree_cycle',
  });
});

describe('deleting a location', () => {
  const notEmpty = { messageKey: 'locations.notEmpty' };

  test('succeeds when it is empty', async () => {
    const { workspace, tank } = await createPlant();

    await deleteLocation(workspace, tank);

    expect(await readRows(workspace, 'locations')).not.toContainEqual(tank);
  });

  test('is refused while it holds locations', async () => {
    const { workspace, north } = await createPlant();

    await expect(deleteLocation(workspace, north)).rejects.toMatchObject(notEmpty);
  });

  test('is refused while it holds equipment', async () => {
    const { workspace, tank } = await createPlant();
    await insertRow(workspace, 'equipment', { name: 'Pump', locationId: tank.id });

    await expect(deleteLocation(workspace, tank)).rejects.toMatchObject(notEmpty);
  });
});

describe('coordinates', () => {
  const parse = (lat: string, lng: string) =>
    buildLocationSchema('en').safeParse({ name: 'Site', parentId: null, lat, lng });

  test.each([
    ['', ' ', null, null],
    ['45,8102', '-4.863100123456789', 45.8102, -4.863100123456789],
    ['0', '0', 0, 0],
  ])('"%s" and "%s" are read as %s and %s', (latText, lngText, lat, lng) => {
    expect(parse(latText, lngText).data).toMatchObject({ lat, lng });
  });

  test.each([
    ['91', '4', 'locations.outOfRange.lat'],
    ['45', '-181', 'locations.outOfRange.lng'],
    ['45', '', 'locations.incompleteCoordinates'],
    ['north', '4', 'validation.number'],
  ])('"%s" and "%s" are refused with %s', (latText, lngText, message) => {
    expect(parse(latText, lngText).error?.issues).toMatchObject([{ message }]);
  });

  test('Paris is 392 km from Lyon', () => {
    const metres = computeDistanceMetres(
      { lat: 48.8567, lng: 2.3508 },
      { lat: 45.7597, lng: 4.8422 },
    );

    expect(Math.round(metres / 1000)).toBe(392);
  });
});
