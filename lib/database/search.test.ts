import { sql } from 'drizzle-orm';

import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow } from '@/tests/support/device';

import { ignoreCase } from './queries';
import { matchPagedSearchText, searchRecords } from './search';
import { equipment } from './tables/equipment';

test.each([
  ['echangeur', ['Échangeur']],
  ['ÉCHANG', ['Échangeur']],
  ['pmp-00', ['Feed pump']],
  ['0042', ['Feed pump']],
  ['pump feed', ['Feed pump']],
  ['AND', []],
  ['(pump*', ['Feed pump']],
  ['"', ['Feed pump', 'Échangeur']],
])('searching for %s finds %j', async (searchText, expectedNames) => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Échangeur', code: 'UTL-0011' });
  await insertRow(workspace, 'equipment', { name: 'Feed pump', code: 'PMP-0042' });

  const rows = await workspace.database.read((orm) =>
    searchRecords(orm, 'equipment', searchText, { limit: 10, offset: 0 }),
  );

  expect(rows).toMatchObject(expectedNames.map((name) => ({ name })));
});

describe('among 200 machines', () => {
  const MACHINE_COUNT = 200;
  let workspace: Workspace;

  // Names descend as rowids ascend. Every second machine is a pump, and two are spare.
  beforeEach(async () => {
    ({ workspace } = await createTestDevice());
    const rows = Array.from({ length: MACHINE_COUNT }, (_, index) => ({
      id: `${index}`,
      rev: 1,
      updatedAt: '',
      name: `${999 - index} ${index % 2 === 0 ? 'pump' : 'fan'}`,
      code: index % 100 === 0 ? 'spare' : '',
    }));
    await workspace.database.write((orm) => orm.insert(equipment).values(rows));
  });

  test.each([
    ['pump', 0, ['801 pump', '803 pump']],
    ['pump', 2, ['805 pump', '807 pump']],
    ['pump', 99, ['999 pump']],
    ['spare', 0, ['899 pump', '999 pump']],
  ])('the page of %s at offset %i is %j', async (searchText, offset, expectedNames) => {
    const rows = await workspace.database.read(async (orm) =>
      orm
        .select()
        .from(equipment)
        .where(await matchPagedSearchText(orm, 'equipment', searchText))
        .orderBy(ignoreCase(equipment.name))
        .limit(2)
        .offset(offset),
    );

    expect(rows).toMatchObject(expectedNames.map((name) => ({ name })));
  });

  test.each([
    ['pump', 'SCAN equipment USING COVERING INDEX equipment_name'],
    ['spare', 'SEARCH equipment USING INTEGER PRIMARY KEY (rowid=?)'],
  ])('a search for %s starts with %s', async (searchText, expectedStep) => {
    const [, , , firstStep] = await workspace.database.read(async (orm) =>
      orm.get<unknown[]>(sql`explain query plan select rowid from ${equipment}
        where ${await matchPagedSearchText(orm, 'equipment', searchText)}
        order by name collate nocase limit 2`),
    );

    expect(firstStep).toBe(expectedStep);
  });
});
