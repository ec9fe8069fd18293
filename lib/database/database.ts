import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/lib/device/types';

import type { Checkpointer } from './checkpoints';

export type Orm = SqliteRemoteDatabase;
/** `isMoreExpected` is true for a page of a download that has further pages. */
export type ChangeListener = (changedTables: ReadonlySet<string>, isMoreExpected: boolean) => void;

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
  /** Runs `callback` in a durable transaction, then tells subscribers which tables it wrote to. */
  write<Result>(callback: (orm: Orm) => Promise<Result>): Promise<Result>;
  /**
   * Like `write`, only for data that can be downloaded again. The commit does not wait for the
   * disk, so a power failure may undo it. If other callers are waiting, `yieldLock` commits the
   * work so far and lets them go first.
   */
  writeDownloaded(
    callback: (orm: Orm, yieldLock: () => Promise<void>) => Promise<void>,
    isMoreExpected: boolean,
  ): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  /** Waits for the calls made so far. Closing again is harmless. */
  close(): Promise<void>;
}

// Drizzle always quotes table names.
const READ_TABLE_PATTERN = /\b(?:from|join)\s+"(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or fail)? into|update|delete from)\s+"(\w+)"/gi;

const BEGIN_DURABLE = 'pragma synchronous = full; begin immediate';
const BEGIN_DOWNLOADED = 'pragma synchronous = normal; begin immediate';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
  beginScript: string = BEGIN_DURABLE,
): Promise<Result> {
  await connection.executeScript(beginScript);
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

export function createDatabase(connection: SqlConnection, checkpointer: Checkpointer): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let waiterCount = 0;
  let closing: Promise<void> | undefined;

  async function acquireLock(): Promise<void> {
    waiterCount += 1;
    await mutex.acquire();
    waiterCount -= 1;
  }

  async function runLocked<Result>(callback: () => Promise<Result>): Promise<Result> {
    await acquireLock();
    try {
      return await callback();
    } finally {
      mutex.release();
    }
  }

  function runLockedTransaction<Result>(
    callback: () => Promise<Result>,
    beginScript: string,
  ): Promise<Result> {
    return runLocked(async () => {
      const result = await runInTransaction(connection, callback, beginScript);
      await checkpointer.startIfDue();
      return result;
    });
  }

  /** Saves go on during the long checkpoint. They wait only for one more, which copies them. */
  async function emptyWal(): Promise<void> {
    await checkpointer.run();
    await runLocked(checkpointer.run);
  }

  async function closeConnections(): Promise<void> {
    await checkpointer.close();
    await connection.close();
  }

  async function yieldLock(): Promise<void> {
    if (waiterCount === 0) return;
    await connection.executeScript('commit');
    mutex.release();
    await acquireLock();
    await connection.executeScript(BEGIN_DOWNLOADED);
  }

  function createTrackingOrm(pattern: RegExp, onTable?: (tableName: string) => void): Orm {
    return createOrm(connection, (sql) => {
      for (const [, tableName] of sql.matchAll(pattern)) if (tableName) onTable?.(tableName);
    });
  }

  return {
    read: (callback, onTableRead) =>
      runLocked(() => callback(createTrackingOrm(READ_TABLE_PATTERN, onTableRead))),

    async write(callback) {
      const changedTables = new Set<string>();
      const orm = createTrackingOrm(WRITTEN_TABLE_PATTERN, (name) => changedTables.add(name));
      const result = await runLockedTransaction(() => callback(orm), BEGIN_DURABLE);
      listeners.forEach((listener) => listener(changedTables, false));
      return result;
    },

    async writeDownloaded(callback, isMoreExpected) {
      const changedTables = new Set<string>();
      const orm = createTrackingOrm(WRITTEN_TABLE_PATTERN, (name) => changedTables.add(name));
      try {
        await runLockedTransaction(() => callback(orm, yieldLock), BEGIN_DOWNLOADED);
      } finally {
        // Even after an error, `yieldLock` may have committed a part.
        listeners.forEach((listener) => listener(changedTables, isMoreExpected));
      }
      if (isMoreExpected && checkpointer.isOverLimit()) await emptyWal();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => (closing ??= runLocked(closeConnections)),
  };
}
