import type { DatabaseService, SqlConnection } from '@/lib/device/types';

import { createCheckpointer } from './checkpoints';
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

async function loadTableDefinitions(connection: SqlConnection): Promise<string> {
  const rows = await connection.query("select sql from sqlite_schema where type = 'table'", []);
  return rows.join();
}

/** Applies the pending migrations and rebuilds the search indexes, all or nothing. */
async function upgradeSchema(connection: SqlConnection): Promise<void> {
  const orm = createOrm(connection);
  const pendingMigrations = migrations.slice(await getSchemaVersion(connection));
  const previousTables = await loadTableDefinitions(connection);
  for (const migration of pendingMigrations) await connection.executeScript(migration);
  if (pendingMigrations.length > 0) {
    await connection.executeScript(`pragma user_version = ${migrations.length}`);
  }

  if ((await loadTableDefinitions(connection)) !== previousTables) {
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

async function closeOnFailure(connection: SqlConnection, setUp: Promise<void>): Promise<void> {
  try {
    await setUp;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function openConnection(service: DatabaseService, name: string): Promise<SqlConnection> {
  const connection = await service.open(name);
  await closeOnFailure(connection, connection.executeScript(CONNECTION_SETTINGS));
  return connection;
}

async function upgradeIfOutdated(connection: SqlConnection): Promise<void> {
  if (await isSchemaCurrent(connection)) return;
  await runInTransaction(connection, () => upgradeSchema(connection));
}

export async function openDatabase(service: DatabaseService, name: string): Promise<Database> {
  const connection = await openConnection(service, name);
  await closeOnFailure(connection, upgradeIfOutdated(connection));
  const checkpointer = createCheckpointer(connection, () => openConnection(service, name));
  return createDatabase(connection, checkpointer);
}
