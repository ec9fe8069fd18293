import type { DatabaseService, SqlConnection } from '@/lib/device/types';

import { createDatabase, createOrm, type Database, runInTransaction } from './database';
import migrations from './migrations/bundle.json';
import { buildSearchSchema } from './search';
import { CONNECTION_SETTINGS } from './settings';
import { syncState } from './tables/device';

/** Applies the pending migrations and rebuilds outdated search indexes, all or nothing. */
async function upgradeSchema(connection: SqlConnection): Promise<void> {
  const orm = createOrm(connection);
  const versionRows = await connection.query('pragma user_version', []);
  const pendingMigrations = migrations.slice(Number(versionRows[0]?.[0]));
  for (const migration of pendingMigrations) await connection.executeScript(migration);

  if (pendingMigrations.length > 0) {
    await connection.executeScript(`pragma user_version = ${migrations.length}`);
    await orm.insert(syncState).values({ id: 1 }).onConflictDoNothing();
    // The previous version ignored the fields and collections that it did not know, so download
    // again. A migration that recreates a table also drops its search triggers.
    await orm.update(syncState).set({ cursor: null, searchSchema: null });
  }

  const searchSchema = buildSearchSchema();
  const state = await orm.select().from(syncState).get();
  if (state?.searchSchema !== searchSchema) {
    await connection.executeScript(searchSchema);
    await orm.update(syncState).set({ searchSchema });
  }
}

export async function openDatabase(service: DatabaseService, name: string): Promise<Database> {
  const connection = await service.open(name);
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await runInTransaction(connection, () => upgradeSchema(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
