import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/lib/device/types';

export type Orm = SqliteRemoteDatabase;
export type ChangeListener = (changedTables: ReadonlySet<string>) => void;

/**
 * Serialises access to one connection. Without that, a statement could join another caller's
 * transaction and be lost when it rolls back. Callbacks must therefore use only the `orm` that
 * they are given, and must do no network or file I/O.
 */
export interface Database {
  /** `onTableRead` receives the name of each table that the callback selects from. */
  read<Result>(
    callback: (orm: Orm) => Promise<Result>,
    onTableRead?: (tableName: string) => void,
  ): Promise<Result>;
  /** Runs `callback` in a transaction, then tells subscribers which tables it wrote to. */
  write<Result>(callback: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  /** Waits for the calls made so far. Closing again is harmless. */
  close(): Promise<void>;
}

// Drizzle always quotes table names.
const READ_TABLE_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from)\s+"(\w+)"/gi;

export async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('begin immediate');
  try {
    const result = await callback();
    await connection.executeScript('commit');
    return result;
  } catch (error) {
    await connection.executeScript('rollback').catch(() => {
      // SQLite has already rolled back after some errors, such as a full disk.
    });
    throw error;
  }
}

export function createOrm(connection: SqlConnection, onStatement?: (sql: string) => void): Orm {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    onStatement?.(sql);
    const rows = await connection.query(sql, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let closing: Promise<void> | undefined;

  function createTrackingOrm(pattern: RegExp, onTable?: (tableName: string) => void): Orm {
    return createOrm(connection, (sql) => {
      for (const [, tableName] of sql.matchAll(pattern)) if (tableName) onTable?.(tableName);
    });
  }

  return {
    read: (callback, onTableRead) =>
      mutex.runExclusive(() => callback(createTrackingOrm(READ_TABLE_PATTERN, onTableRead))),

    async write(callback) {
      const changedTables = new Set<string>();
      const orm = createTrackingOrm(WRITTEN_TABLE_PATTERN, (name) => changedTables.add(name));
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () => callback(orm)),
      );
      listeners.forEach((listener) => listener(changedTables));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => (closing ??= mutex.runExclusive(() => connection.close())),
  };
}
