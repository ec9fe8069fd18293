import type { DatabaseService, SqlConnection } from '@/lib/device/types';

import { createDatabase, createOrm, type Database, runInTransaction } from './database';
import migrations from './migrations/bundle.json';
import { buildSearchSchema } from './search-index';
import { CONNECTION_SETTINGS } from './settings';
import { syncState } from './tables/device';

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.query('pragma user_version', []);
  return Number(rows[0]?.[0]);
}

async function isSchemaCurrent(connection: SqlConnection): Promise<boolean> {
  if ((await getSchemaVersion(connection)) < migrations.length) return false;
  const rows = await connection.query('select searchSchema from syncState', []);
  return rows[0]?.[0] === buildSearchSchema();
}

/** Applies the pending migrations and rebuilds the search indexes, all or nothing. */
async function upgradeSchema(connection: SqlConnection): Promise<void> {
  const orm = createOrm(connection);
  const pendingMigrations = migrations.slice(await getSchemaVersion(connection));
  for (const migration of pendingMigrations) await connection.executeScript(migration);

  if (pendingMigrations.length > 0) {
    await connection.executeScript(`pragma user_version = ${migrations.length}`);
    await orm.insert(syncState).values({ id: 1 }).onConflictDoNothing();
    // The previous version ignored the fields and collections that it did not know, so download
    // again.
    await orm.update(syncState).set({ cursor: null });
  }

  // A migration that recreates a table also drops its search triggers.
  const searchSchema = buildSearchSchema();
  await connection.executeScript(searchSchema);
  await orm.update(syncState).set({ searchSchema });
}

export async function openDatabase(service: DatabaseService, name: string): Promise<Database> {
  const connection = await service.open(name);
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    if (!(await isSchemaCurrent(connection))) {
      await runInTransaction(connection, () => upgradeSchema(connection));
    }
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
