import { type FetchQueryOptions, QueryObserver } from '@tanstack/react-query';

import { addCleanup, createTestDevice } from '@/tests/support/device';

import { locations } from './database/tables/locations';
import {
  createQueryClient,
  DOWNLOAD_REFRESH_MS,
  invalidateOnWrites,
  readForQuery,
} from './query-client';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

async function observeLocationCount() {
  const { database } = (await createTestDevice()).workspace;
  const client = createQueryClient();
  addCleanup(invalidateOnWrites(client, database));
  const observer = new QueryObserver(client, {
    queryKey: ['locationCount'],
    queryFn: (context) => readForQuery(database, context, (orm) => orm.$count(locations)),
  });
  addCleanup(observer.subscribe(() => {}));

  async function storeLocation(id: string, isMoreExpected: boolean) {
    await database.writeDownloaded(async (orm) => {
      await orm.insert(locations).values({ id, name: id, rev: 1, updatedAt: '' });
    }, isMoreExpected);
    await jest.advanceTimersByTimeAsync(0);
  }

  await jest.advanceTimersByTimeAsync(0);
  return { client, observer, storeLocation, getCount: () => observer.getCurrentResult().data };
}

test("a download's first page shows at once, and the next ones together later", async () => {
  const { storeLocation, getCount } = await observeLocationCount();

  for (const id of ['a', 'b', 'c']) await storeLocation(id, true);
  const earlyCount = getCount();
  await jest.advanceTimersByTimeAsync(DOWNLOAD_REFRESH_MS);

  expect([earlyCount, getCount()]).toEqual([1, 3]);
});

test('a write drops the data of a query that nothing observes', async () => {
  const { storeLocation, client, observer } = await observeLocationCount();
  observer.destroy();

  await storeLocation('a', false);

  expect(client.getQueryData(['locationCount'])).toBeUndefined();
});

test("a download's last page shows at once", async () => {
  const { storeLocation, getCount } = await observeLocationCount();

  await storeLocation('a', true);
  await storeLocation('b', false);

  expect(getCount()).toBe(2);
});

test('a query that loses its screen while it loads keeps no result from before a write', async () => {
  const { database } = (await createTestDevice()).workspace;
  const client = createQueryClient();
  addCleanup(invalidateOnWrites(client, database));
  const options: FetchQueryOptions<number> = {
    queryKey: ['locationCount'],
    async queryFn(context) {
      const count = await readForQuery(database, context, (orm) => orm.$count(locations));
      // As between two pages of a list.
      await database.write((orm) =>
        orm.insert(locations).values({ id: `${count}`, name: 'Yard', rev: 1, updatedAt: '' }),
      );
      return count;
    },
  };

  await client.prefetchQuery(options);

  expect(client.getQueryData(options.queryKey)).toBeUndefined();
});
