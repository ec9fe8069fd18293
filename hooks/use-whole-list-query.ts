import type { Orm } from '@/lib/database/database';

import { type PagedQuery, usePagedQuery } from './use-local-query';

/** Feeds a `PagedList` with items that are sorted after they are read, and so load all at once. */
export function useWholeListQuery<Item>(
  queryKey: readonly unknown[],
  read: (orm: Orm) => Promise<Item[]>,
): PagedQuery<Item> {
  return usePagedQuery(queryKey, async (orm, page) => (page.offset === 0 ? read(orm) : []));
}
