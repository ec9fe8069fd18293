import { sql } from 'drizzle-orm';

import { openDatabase } from '@/lib/database/open';
import { stageRecords } from '@/lib/database/staged-records';
import { locations } from '@/lib/database/tables/locations';
import { parsePage } from '@/lib/sync/page';
import { storeStagedRecords } from '@/lib/sync/records';

import { nativeDatabase } from './database';

// The library's own JavaScript runs, over real SQLite.
jest.mock(
  '@/node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('@/tests/support/native-sqlite').nativeSqliteModule,
);
jest.mock('@/node_modules/expo-sqlite/build/SQLiteDevToolsClient');

function encodePage(names: string[]) {
  const updatedAt = '2027-01-10T08:00:00.000Z';
  const records = names.map((name, index) => ({ id: `${index}`, rev: 1, updatedAt, name }));
  const json = JSON.stringify({ generation: 'first', changes: { locations: records } });
  return Uint8Array.from(Buffer.from(json));
}

test("a pull page's bytes become rows", async () => {
  const database = await openDatabase(nativeDatabase, 'test.db');

  await database.write(async (orm) => {
    const { changes } = await parsePage(orm, encodePage(['Bâtiment 🔧', 'Yard']));
    const { jsonb, count } = changes.locations!;
    const records = await stageRecords(orm, 'locations', { array: jsonb, start: 0, end: count });
    await storeStagedRecords(orm, records, 1);
  });

  const rows = await database.read((orm) => orm.select().from(locations).orderBy(locations.id));
  expect(rows.map(({ name }) => name)).toEqual(['Bâtiment 🔧', 'Yard']);
});

test("a commit flushes the drive's cache on iOS", async () => {
  const database = await openDatabase(nativeDatabase, 'test.db');

  expect(await database.read((orm) => orm.get(sql`pragma fullfsync`))).toEqual([1]);
});
