import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertIntervention, insertRow, USER_ID } from '@/tests/support/device';

import { searchCollections } from './queries';

function searchEverything(workspace: Workspace, searchText: string) {
  return workspace.database.read((orm) =>
    searchCollections(orm, ['equipment', 'interventions', 'items', 'documents'], searchText),
  );
}

test('one search covers equipment, interventions, items and documents', async () => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Échangeur' });
  await insertIntervention(workspace, { title: 'Détartrer l’échangeur' });
  await insertRow(workspace, 'items', { name: 'Joint ÉCHANGEUR' });
  const file = { mime: 'application/pdf', fileKey: 'key', size: 1 };
  await insertRow(workspace, 'documents', { name: 'Notice échangeur', userId: USER_ID, ...file });

  const results = await searchEverything(workspace, 'echangeur');

  expect(results.map((result) => result.collection)).toEqual([
    'equipment',
    'interventions',
    'items',
    'documents',
  ]);
});

test.each(['', '"', 'AND', '*', 'NEAR('])('searching for %j finds nothing', async (searchText) => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Pump' });

  expect(await searchEverything(workspace, searchText)).toEqual([]);
});

test('a collection with many matches shows four and reports that it has more', async () => {
  const { workspace } = await createTestDevice();
  for (const number of [1, 2, 3, 4, 5]) {
    await insertRow(workspace, 'equipment', { name: `Pump ${number}` });
  }
  await insertRow(workspace, 'items', { name: 'Pump seal' });

  expect(await searchEverything(workspace, 'pump')).toMatchObject([
    { title: 'Pump 1', group: { hasMore: true } },
    { title: 'Pump 2' },
    { title: 'Pump 3' },
    { title: 'Pump 4' },
    { title: 'Pump seal', group: { hasMore: false } },
  ]);
});
