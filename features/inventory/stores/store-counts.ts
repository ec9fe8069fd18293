import { count } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { items } from '@/lib/database/tables/inventory';

import { type ItemFilters, matchItemFilters } from '../items/queries';

interface StoreCounts {
  stockedCount: number;
  lowCount: number;
  recountCount: number;
}

/** Counts the items that the stock list shows for `storeId`, under each of its status filters. */
export async function countStoreItems(orm: Orm, storeId: string): Promise<StoreCounts> {
  async function countItems(status: ItemFilters['status']): Promise<number> {
    const condition = await matchItemFilters(orm, { searchText: '', storeId, status });
    const [row] = await orm.select({ itemCount: count() }).from(items).where(condition);
    return row?.itemCount ?? 0;
  }

  return {
    stockedCount: await countItems(null),
    lowCount: await countItems('low'),
    recountCount: await countItems('recount'),
  };
}
