import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useWorkspace } from '@/contexts/workspace';
import type { CollectionName } from '@/lib/api/types';
import type { Row } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { findRow, type Page } from '@/lib/database/queries';
import { readForQuery } from '@/lib/query-client';

const PAGE_SIZE = 40;

export type LocalQuery<Data> = UseQueryResult<Data>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/**
 * Reads from the local database, and again after any write to a table that it read.
 * `queryKey` must hold every variable that `read` uses. `read` must not resolve to undefined.
 */
export function useLocalQuery<Data>(
  queryKey: readonly unknown[],
  read: (orm: Orm) => Promise<Data>,
  /** `keepsPreviousData` shows the last key's data, rather than a skeleton, while a new key loads. */
  { keepsPreviousData = false }: { keepsPreviousData?: boolean } = {},
): LocalQuery<Data> {
  const { database } = useWorkspace();
  return useQuery({
    queryKey,
    queryFn: (context) => readForQuery(database, context, read),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Like `useLocalQuery`, for a list that loads as it scrolls. */
export function usePagedQuery<Item>(
  queryKey: readonly unknown[],
  read: (orm: Orm, page: Page) => Promise<Item[]>,
): PagedQuery<Item> {
  const { database } = useWorkspace();
  return useInfiniteQuery({
    queryKey,
    queryFn: (context) =>
      readForQuery(database, context, (orm) =>
        read(orm, { limit: PAGE_SIZE, offset: context.pageParam }),
      ),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}

/** Never cancels a refresh that is running, because the pages already loaded would stay stale. */
export function loadNextPage(query: PagedQuery<unknown>): void {
  if (!query.hasNextPage) return;
  void query.fetchNextPage({ cancelRefetch: false }).then((result) => {
    // During a refresh, the call has only waited for it.
    if (query.isRefetching) loadNextPage(result);
  });
}

/** The data is null when `id` is null or the device has no such record. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): LocalQuery<Row<Name> | null> {
  return useLocalQuery(['record', collection, id], async (orm) =>
    id ? findRow(orm, collection, id) : null,
  );
}
