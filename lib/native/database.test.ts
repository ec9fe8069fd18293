import { openDatabaseAsync } from 'expo-sqlite';

import { nativeDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const calls: string[] = [];
  const statement = {
    executeForRawResultAsync: async (parameters: unknown[]) => ({
      getAllAsync: async () => [parameters],
    }),
    finalizeAsync: jest.fn(async () => void calls.push('finalize')),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    closeAsync: async () => void calls.push('close'),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return { connection: await nativeDatabase.open('test.db'), database, statement, calls };
}

test('a query resolves to rows of column values', async () => {
  const { connection } = await openConnection();

  expect(await connection.query('select ?, ?', ['a', 1])).toEqual([['a', 1]]);
});

test('opening a file again gives another connection', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'test.db',
    expect.objectContaining({ useNewConnection: true }),
  );
});

test('a statement is prepared once', async () => {
  const { connection, database } = await openConnection();

  await connection.query('select ?', [1]);
  await connection.query('select ?', [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test('cached statements are finalised before the database closes', async () => {
  const { connection, calls } = await openConnection();
  await connection.query('select 1', []);

  await connection.close();

  expect(calls).toEqual(['finalize', 'close']);
});

test('a statement that once failed does not keep the database open', async () => {
  const { connection, statement, calls } = await openConnection();
  await connection.query('select 1', []);
  statement.finalizeAsync.mockRejectedValue(new Error('database or disk is full'));

  await connection.close();

  expect(calls).toEqual(['close']);
});
