import { and, desc, eq, gt, lt, ne, or, type SQL } from 'drizzle-orm';

import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { createRowDecoder } from '@/lib/database/decode-rows';
import { ignoreCase, isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { outbox } from '@/lib/database/tables/device';
import { type Item, items, stocks, stores } from '@/lib/database/tables/inventory';
import { groupBy } from '@/lib/group-by';

import { isLow, sumQuantities } from '../rules';
import {
  type LevelCondition,
  listStockLevels,
  matchItemsByLevel,
  type StockLevel,
} from '../stock-levels';

export interface StockedItem extends Item {
  levels: StockLevel[];
  /** The sum over every store. */
  availableQty: number;
}

export const LEVEL_CONDITIONS = {
  /** The store holds the item, or is meant to. */
  stocked: {
    where: or(
      gt(stocks.qty, 0),
      gt(stocks.minQty, 0),
      ne(stocks.bin, ''),
      eq(stocks.needsRecount, true),
    ),
    test: ({ qty, minQty, bin, needsRecount }) =>
      qty > 0 || minQty > 0 || bin !== '' || needsRecount,
  },
  low: { where: lt(stocks.qty, stocks.minQty), test: isLow },
  recount: { where: eq(stocks.needsRecount, true), test: ({ needsRecount }) => needsRecount },
} satisfies Record<string, LevelCondition>;

async function addLevels(orm: Orm, rows: Item[]): Promise<StockedItem[]> {
  const itemIds = rows.map(({ id }) => id);
  const levelsByItemId = groupBy(await listStockLevels(orm, itemIds), ({ itemId }) => itemId);
  return rows.map((item) => {
    const levels = levelsByItemId.get(item.id) ?? [];
    return { ...item, levels, availableQty: sumQuantities(levels.map(({ qty }) => qty)) };
  });
}

export async function listItems(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
  leadingOrder: SQL[] = [],
): Promise<StockedItem[]> {
  const rows = await orm
    .select()
    .from(items)
    .where(condition)
    .orderBy(...leadingOrder, ignoreCase(items.name))
    .limit(page.limit)
    .offset(page.offset)
    .values();
  return addLevels(orm, (rows as unknown[][]).map(createRowDecoder(items)));
}

export function listItemsById(orm: Orm, itemIds: readonly string[]): Promise<StockedItem[]> {
  return listItems(orm, isAnyOf(items.id, itemIds), { limit: itemIds.length, offset: 0 });
}

export interface ItemFilters {
  searchText: string;
  storeId: string | null;
  status: 'low' | 'recount' | null;
}

export const NO_FILTERS: ItemFilters = { searchText: '', storeId: null, status: null };

export async function matchItemFilters(
  orm: Orm,
  { searchText, storeId, status }: ItemFilters,
): Promise<SQL | undefined> {
  const hasMatchingLevel =
    storeId || status
      ? await matchItemsByLevel(orm, storeId, LEVEL_CONDITIONS[status ?? 'stocked'])
      : undefined;
  return and(matchSearchText('items', searchText), hasMatchingLevel);
}

export async function filterItems(
  orm: Orm,
  filters: ItemFilters,
  page: Page,
): Promise<StockedItem[]> {
  return listItems(orm, await matchItemFilters(orm, filters), page);
}

/** Finds another item with `code`, in any letter case. */
export async function findItemSharingCode(
  orm: Orm,
  code: string,
  ownId: string | undefined,
): Promise<Item | null> {
  if (!code) return null;
  const isOther = ownId ? ne(items.id, ownId) : undefined;
  const condition = and(eq(ignoreCase(items.code), code), isOther);
  return (await orm.select().from(items).where(condition).get()) ?? null;
}

export interface ItemDetails extends StockedItem {
  /** Another item with the same code, which two offline devices can create. */
  duplicate: Item | null;
  defaultStoreId: string | null;
}

/** Prefers the store that this device used last, then the fullest, then the only one. */
export async function findDefaultStoreId(orm: Orm, levels: StockLevel[]): Promise<string | null> {
  const lastEntry = await orm
    .select({ payload: outbox.payload })
    .from(outbox)
    .where(eq(outbox.collection, 'stockMoves'))
    .orderBy(desc(outbox.sequence))
    .limit(1)
    .get();
  const lastLevel = levels.find(({ storeId }) => storeId === lastEntry?.payload.storeId);
  if (lastLevel && lastLevel.qty > 0) return lastLevel.storeId;
  const [fullestLevel] = [...levels].sort((first, second) => second.qty - first.qty);
  if (fullestLevel) return fullestLevel.storeId;
  const [store, otherStore] = await orm.select().from(stores).limit(2);
  return store && !otherStore ? store.id : null;
}

export function useItemDetails(id: string): LocalQuery<ItemDetails | null> {
  return useLocalQuery(['itemDetails', id], async (orm) => {
    const [item] = await listItemsById(orm, [id]);
    if (!item) return null;
    return {
      ...item,
      duplicate: await findItemSharingCode(orm, item.code, id),
      defaultStoreId: await findDefaultStoreId(orm, item.levels),
    };
  });
}
