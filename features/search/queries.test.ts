import { eq } from 'drizzle-orm';

import { insertRows } from '@/lib/database/insert-rows';
import { interventions } from '@/lib/database/tables/interventions';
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

describe('among 300 interventions', () => {
  /** Interventions are numbered from the oldest. Their rowids run the other way. */
  async function insertHistory(isMatch: (number: number) => boolean) {
    const { workspace } = await createTestDevice();
    const rows = Array.from({ length: 300 }, (_, index) => 300 - index).map((number) => ({
      id: `${number}`,
      rev: 1,
      updatedAt: '',
      equipmentId: 'pump',
      title: isMatch(number) ? 'Détartrer l’échangeur' : 'Grease the chain',
      createdAt: new Date(Date.UTC(2026, 0, number)).toISOString(),
    }));
    await workspace.database.write((orm) => insertRows(orm, interventions, rows));
    return workspace;
  }

  async function searchIds(workspace: Workspace, searchText: string) {
    return (await searchEverything(workspace, searchText)).map(({ id }) => id);
  }

  test('a common word finds the latest first', async () => {
    const workspace = await insertHistory((number) => number % 3 === 0);

    expect(await searchIds(workspace, 'ECHANG')).toEqual(['300', '297', '294', '291']);
  });

  test('a word that is rare in the latest work also finds older work', async () => {
    const workspace = await insertHistory((number) => number === 250 || number < 50);

    expect(await searchIds(workspace, 'echang')).toEqual(['250', '49', '48', '47']);
  });

  test('a search does not find the title that work had at the previous search', async () => {
    const workspace = await insertHistory(() => true);
    await searchIds(workspace, 'echang');

    await workspace.database.write((orm) =>
      orm.update(interventions).set({ title: 'Grease' }).where(eq(interventions.id, '300')),
    );

    expect(await searchIds(workspace, 'echang')).toEqual(['299', '298', '297', '296']);
  });
});
