import { statSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { DatabaseService } from '@/lib/device/types';
import { addCleanup, createTestServices } from '@/tests/support/device';

import { CHECKPOINT_WAL_BYTES, MAX_WAL_BYTES } from './checkpoints';
import type { Orm } from './database';
import { openDatabase } from './open';

/** `runCheckpoint` is called in place of each checkpoint, with a function that performs it. */
async function openTestDatabase(runCheckpoint = (copy: () => Promise<void>) => copy()) {
  const { directory, services } = createTestServices();
  const openConnections = new Set<object>();
  const service: DatabaseService = {
    ...services.database,
    async open(name) {
      const connection = await services.database.open(name);
      openConnections.add(connection);
      return {
        ...connection,
        executeScript(script) {
          const execute = () => connection.executeScript(script);
          return script.includes('wal_checkpoint') ? runCheckpoint(execute) : execute();
        },
        async close() {
          await connection.close();
          openConnections.delete(connection);
        },
      };
    },
  };
  const database = await openDatabase(service, 'test.db');
  addCleanup(() => database.close());
  await database.write((orm) => orm.run(sql`create table blobs (content)`));
  const getFileSize = (name: string) => statSync(path.join(directory, name)).size;
  return { database, getFileSize, openConnections, services };
}

/** Node's SQLite is synchronous, so one turn of the event loop runs all that is not stalled. */
function flushCheckpoints() {
  return setImmediate();
}

function insertBytes(byteCount: number) {
  return async (orm: Orm) => {
    await orm.run(sql`insert into blobs values (zeroblob(${byteCount}))`);
  };
}

/** Its checkpoints wait until `releaseCheckpoints` is called. */
async function openStalledDatabase() {
  const { promise, resolve } = Promise.withResolvers<void>();
  const testDatabase = await openTestDatabase((copy) => promise.then(copy));
  addCleanup(resolve);
  return { ...testDatabase, releaseCheckpoints: resolve };
}

test('a large WAL is copied into the database file', async () => {
  const { database, getFileSize } = await openTestDatabase();

  await database.write(insertBytes(CHECKPOINT_WAL_BYTES));

  await flushCheckpoints();
  expect(getFileSize('test.db')).toBeGreaterThan(CHECKPOINT_WAL_BYTES);
});

test('a small WAL needs no second connection', async () => {
  const { database, openConnections } = await openTestDatabase();

  await database.write(insertBytes(1000));

  await flushCheckpoints();
  expect(openConnections.size).toBe(1);
});

test('a save does not wait for a checkpoint', async () => {
  const { database } = await openStalledDatabase();
  await database.write(insertBytes(MAX_WAL_BYTES));

  await expect(database.write(insertBytes(1000))).resolves.toBeUndefined();
});

test('a download waits for a checkpoint once the WAL is over its limit', async () => {
  const { database, releaseCheckpoints } = await openStalledDatabase();
  const events: string[] = [];
  const storing = database
    .writeDownloaded(insertBytes(MAX_WAL_BYTES), true)
    .then(() => events.push('download'));

  await flushCheckpoints();
  events.push('checkpoint');
  releaseCheckpoints();
  await storing;

  expect(events).toEqual(['checkpoint', 'download']);
});

test('the WAL shrinks after a download has waited', async () => {
  const { database, getFileSize } = await openTestDatabase();
  await database.writeDownloaded(insertBytes(MAX_WAL_BYTES), true);

  await database.writeDownloaded(insertBytes(1000), true);

  expect(getFileSize('test.db-wal')).toBeLessThan(MAX_WAL_BYTES);
});

test('the WAL shrinks although a save overlaps each checkpoint that allows it', async () => {
  let remainingSaveCount = 5;
  const { database, getFileSize, services } = await openTestDatabase(async (copy) => {
    // An open read hides later commits from the checkpoint, as if it had begun before them.
    const reader = await services.database.open('test.db');
    await reader.executeScript('begin; select count(*) from blobs');
    if (remainingSaveCount-- > 0) void database.write(insertBytes(1000));
    await setImmediate();
    await copy();
    await reader.close();
  });
  await database.writeDownloaded(insertBytes(MAX_WAL_BYTES), true);

  await database.writeDownloaded(insertBytes(1000), false);

  expect(getFileSize('test.db-wal')).toBeLessThan(MAX_WAL_BYTES);
});

test('a failed checkpoint is tried again after the next commit', async () => {
  const runCheckpoint = jest.fn((copy: () => Promise<void>) => copy());
  runCheckpoint.mockRejectedValueOnce(new Error('database or disk is full'));
  const { database, getFileSize } = await openTestDatabase(runCheckpoint);
  await database.write(insertBytes(CHECKPOINT_WAL_BYTES));
  await flushCheckpoints();

  await database.write(insertBytes(1000));

  await flushCheckpoints();
  expect(getFileSize('test.db')).toBeGreaterThan(CHECKPOINT_WAL_BYTES);
});

test('closing during a checkpoint closes both connections', async () => {
  const { database, openConnections, releaseCheckpoints } = await openStalledDatabase();
  await database.write(insertBytes(CHECKPOINT_WAL_BYTES));
  await flushCheckpoints();

  const closing = database.close();
  releaseCheckpoints();
  await closing;

  expect(openConnections.size).toBe(0);
});
