import { InfiniteQueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from '@/lib/query-client';
import { addCleanup } from '@/tests/support/device';

import { loadNextPage } from './use-local-query';

test('a disabled query, as on a covered screen, loads no further page', async () => {
  const client = createQueryClient();
  const observer = new InfiniteQueryObserver(client, {
    queryKey: ['pages'],
    enabled: false,
    queryFn: async ({ pageParam }) => pageParam,
    initialPageParam: 0,
    getNextPageParam: (_lastPage, pages) => pages.length,
    select: (data) => data.pages,
  });
  addCleanup(() => client.clear());
  await observer.refetch();

  loadNextPage(observer.getCurrentResult());

  expect(client.isFetching()).toBe(0);
});

test('a page that is requested during a refresh follows the refreshed pages', async () => {
  let version = 'old';
  const client = createQueryClient();
  const observer = new InfiniteQueryObserver(client, {
    queryKey: ['pages'],
    queryFn: async ({ pageParam }) => `${version} ${pageParam}`,
    initialPageParam: 0,
    getNextPageParam: (_lastPage, pages) => pages.length,
    select: (data) => data.pages,
  });
  addCleanup(() => client.clear());
  addCleanup(observer.subscribe(() => {}));
  await observer.refetch();
  version = 'new';
  void observer.refetch();

  loadNextPage(observer.getCurrentResult());

  await waitFor(() => expect(observer.getCurrentResult().data).toEqual(['new 0', 'new 1']));
});
