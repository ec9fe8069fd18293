/** Opens the phone database that each release stored, through every later migration. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { sql } from 'drizzle-orm';

import type { Schemas } from '@/lib/api/types';
import { COLLECTION_NAMES, getCollectionOptions } from '@/lib/database/collections';
import { loadDraft } from '@/lib/database/drafts';
import { searchRecords } from '@/lib/database/search';
import { pushOutbox } from '@/lib/sync/push';
import { listRejectedGroups } from '@/lib/sync/rejected';
import { getStorageName, openWorkspace, type Workspace } from '@/lib/workspace';

import { addCleanup, createTestDevice, createTestServices } from './support/device';

const RELEASES_DIRECTORY = path.join(__dirname, 'releases');
const PAGE = { limit: 50, offset: 0 };
// An upgrade starts a new download and rebuilds the search indexes.
const RESET_TABLE_NAME = 'syncState';

type Tables = Record<string, object[]>;

function readTables(databasePath: string): Tables {
  const database = new DatabaseSync(databasePath);
  const tableNames = database
    .prepare(`select name from pragma_table_list where type = 'table' and name not like 'sqlite%'`)
    .all()
    .map(({ name }) => String(name));
  const readRows = (name: string) => database.prepare(`select * from "${name}" order by 1`).all();
  const tables = Object.fromEntries(tableNames.map((name) => [name, readRows(name)]));
  database.close();
  return structuredClone(tables);
}

function listIndexes({ database }: Workspace) {
  return database.read((orm) =>
    orm.all(sql`select name, sql from sqlite_schema where type = 'index' order by name`),
  );
}

async function upgradePhone(version: string) {
  const readFixture = (name: string) =>
    readFileSync(path.join(RELEASES_DIRECTORY, version, name), 'utf8');
  const { account, pushRequest } = JSON.parse(readFixture('manifest.json'));
  const { directory, services } = createTestServices();
  const databasePath = path.join(directory, `${getStorageName(account)}.db`);
  const database = new DatabaseSync(databasePath);
  database.exec(`begin; ${readFixture('phone.sql')} commit`);
  database.close();
  const storedTables = readTables(databasePath);

  const workspace = await openWorkspace(services, account);
  addCleanup(() => workspace.database.close());
  return {
    workspace,
    databasePath,
    storedTables,
    pushRequest: pushRequest as Schemas['PushRequest'],
  };
}

describe.each(readdirSync(RELEASES_DIRECTORY))('a phone upgraded from %s', (version) => {
  test('keeps every stored value', async () => {
    const { databasePath, storedTables } = await upgradePhone(version);
    delete storedTables[RESET_TABLE_NAME];

    expect(readTables(databasePath)).toMatchObject(storedTables);
  });

  test('has the indexes of a new phone', async () => {
    const { workspace } = await upgradePhone(version);
    const newDevice = await createTestDevice();

    expect(await listIndexes(workspace)).toEqual(await listIndexes(newDevice.workspace));
  });

  test('finds each record by its name', async () => {
    const { workspace, storedTables } = await upgradePhone(version);

    for (const name of COLLECTION_NAMES) {
      const { searchFields, labelField = 'id' } = getCollectionOptions(name);
      if (!searchFields?.includes(labelField)) continue;
      const rows = (storedTables[name] ?? []) as Record<string, string | null>[];
      // A record has no number until the server issues it.
      for (const row of rows.filter((candidate) => candidate[labelField])) {
        const matches = await workspace.database.read((orm) =>
          searchRecords(orm, name, row[labelField]!, PAGE),
        );
        expect(matches.map(({ id }) => id)).toContain(row.id);
      }
    }
  });

  test('searches without accents', async () => {
    const { workspace } = await upgradePhone(version);

    const matches = await workspace.database.read((orm) =>
      searchRecords(orm, 'equipment', 'echangeur queu', PAGE),
    );

    expect(matches).toMatchObject([{ name: 'Échangeur queued' }]);
  });

  test('sends the entries that the release would have sent', async () => {
    const { workspace, pushRequest } = await upgradePhone(version);
    const requests: Schemas['PushRequest'][] = [];
    const push = async (request: Schemas['PushRequest']) => {
      requests.push(request);
      throw new TypeError('The network is off.');
    };

    await expect(pushOutbox({ ...workspace, api: { ...workspace.api, push } })).rejects.toThrow();

    expect(requests).toMatchObject([
      { entries: pushRequest.entries, generation: pushRequest.generation },
    ]);
  });

  test('still lists its rejected work', async () => {
    const { workspace } = await upgradePhone(version);

    expect(await workspace.database.read(listRejectedGroups)).toMatchObject([
      { entry: { errorCode: 'insufficient_stock', payload: { qty: -100 } } },
    ]);
  });

  test('still restores its draft', async () => {
    const { workspace } = await upgradePhone(version);

    const draft = await workspace.database.read((orm) => loadDraft(orm, 'locations/new/'));

    expect(draft).toMatchObject({ values: { name: 'Unfinished yard' } });
  });
});
