import { type Query, QueryClient } from '@tanstack/react-query';

import type { Database, Orm } from '@/lib/database/database';

export const DOWNLOAD_REFRESH_MS = 1000;

/** The tables that each cached query has read, so that a write refreshes exactly those queries. */
const tablesByQuery = new WeakMap<object, Set<string>>();

export function createQueryClient(): QueryClient {
  // Queries and mutations use the local database, so the network state must not pause them.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Runs the query function of `queryKey`, and records the tables that it reads. */
export function readForQuery<Data>(
  database: Database,
  { client, queryKey }: { client: QueryClient; queryKey: readonly unknown[] },
  read: (orm: Orm) => Promise<Data>,
): Promise<Data> {
  const query = client.getQueryCache().find({ queryKey }) ?? {};
  const tables = tablesByQuery.get(query) ?? new Set();
  tablesByQuery.set(query, tables);
  return database.read(read, (tableName) => tables.add(tableName));
}

/**
 * Refreshes the queries that a write affects: at once, except that the pages of a long download
 * share one refresh per `DOWNLOAD_REFRESH_MS`. Returns a function that unsubscribes.
 */
export function invalidateOnWrites(client: QueryClient, database: Database): () => void {
  const downloadedTables = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function invalidateTables(names: string[]): void {
    const predicate = (query: Query) => names.some((name) => tablesByQuery.get(query)?.has(name));
    // Nothing refreshes a query without an observer, and the next one would start from its data.
    client.removeQueries({
      predicate: (query) => query.getObserversCount() === 0 && predicate(query),
    });
    void client.invalidateQueries({ predicate });
  }

  function flushDownloadedTables(): void {
    timer = undefined;
    if (downloadedTables.size === 0) return;
    invalidateTables([...downloadedTables]);
    downloadedTables.clear();
    timer = setTimeout(flushDownloadedTables, DOWNLOAD_REFRESH_MS);
  }

  const unsubscribe = database.subscribe((changedTables, isMoreExpected) => {
    if (!isMoreExpected) return invalidateTables([...changedTables]);
    changedTables.forEach((name) => downloadedTables.add(name));
    if (!timer) flushDownloadedTables();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
