import { sql, sum } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { type LocalFile, localFiles, syncState } from '@/lib/database/tables/device';

/** Sizes in bytes. */
export interface StorageUsage {
  records: number;
  unsentFiles: number;
  sentFiles: number;
  downloads: number;
}

export async function measureStorage(orm: Orm): Promise<StorageUsage> {
  // Selecting from `syncState`, which every sync writes, keeps the figure current.
  const database = await orm
    .select({
      size: sql<number>`(select page_count * page_size from pragma_page_count, pragma_page_size)`,
    })
    .from(syncState)
    .get();
  const totals = await orm
    .select({ state: localFiles.state, size: sum(localFiles.size).mapWith(Number) })
    .from(localFiles)
    .groupBy(localFiles.state);
  const getSize = (state: LocalFile['state']): number =>
    totals.find((total) => total.state === state)?.size ?? 0;
  return {
    records: database?.size ?? 0,
    unsentFiles: getSize('pending') + getSize('failed'),
    sentFiles: getSize('uploaded'),
    downloads: getSize('downloaded'),
  };
}
