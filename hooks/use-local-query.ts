import { NavigationRouteContext } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryState,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';

import { ScreenFocusContext } from '@/contexts/screen-focus';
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
 * Returns the `enabled` option of a query. On a covered screen, a write only marks loaded data as
 * stale, and the query runs again when the screen is uncovered. A running query stays enabled so
 * that a write restarts it: otherwise its result would count as fresh.
 */
function useQueryEnabled(): (query: { state: QueryState }) => boolean {
  const isFocused = use(ScreenFocusContext);
  return ({ state }) => isFocused || state.data === undefined || state.fetchStatus === 'fetching';
}

/** Screens share no cached data: a covered screen's can be stale, and a form would start from it. */
function useScreenQueryKey(queryKey: readonly unknown[]): readonly unknown[] {
  return [use(NavigationRouteContext)?.key, ...queryKey];
}

interface LocalQueryOptions {
  /** Shows the last key's data, rather than a skeleton, while a new key loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the local database, and again after any write to a table that it read.
 * `queryKey` must hold every variable that `read` uses. `read` must not resolve to undefined.
 */
export function useLocalQuery<Data>(
  queryKey: readonly unknown[],
  read: (orm: Orm) => Promise<Data>,
  { keepsPreviousData = false }: LocalQueryOptions = {},
): LocalQuery<Data> {
  const { database } = useWorkspace();
  const enabled = useQueryEnabled();
  return useQuery({
    queryKey: useScreenQueryKey(queryKey),
    enabled,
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
  const enabled = useQueryEnabled();
  return useInfiniteQuery({
    queryKey: useScreenQueryKey(queryKey),
    enabled,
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
  // On a covered screen, a further page would make the stale ones count as fresh.
  if (!query.hasNextPage || !query.isEnabled) return;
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
