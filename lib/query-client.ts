import { QueryClient } from '@tanstack/react-query';

import type { Database, Orm } from '@/lib/database/database';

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

/** Returns a function that unsubscribes. */
export function invalidateOnWrites(client: QueryClient, database: Database): () => void {
  return database.subscribe((changedTables) => {
    void client.invalidateQueries({
      predicate: (query) => [...changedTables].some((name) => tablesByQuery.get(query)?.has(name)),
    });
  });
}
