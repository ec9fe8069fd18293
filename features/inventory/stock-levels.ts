/** Stock as the user sees it: the server's quantity plus this device's later moves. */
import { and, eq, gte, not, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { createRowDecoder, listColumns, loadManyRows } from '@/lib/database/decode-rows';
import { isAnyOf } from '@/lib/database/queries';
import { outbox } from '@/lib/database/tables/device';
import {
  items,
  type Stock,
  type StockMove,
  stockMoves,
  stocks,
  stores,
} from '@/lib/database/tables/inventory';

import { applyStockChange, deriveStockId, type StockChange } from './rules';

export interface StockLevel extends Omit<Stock, 'rev' | 'updatedAt' | 'epoch'> {
  storeName: string;
}

const EMPTY_STOCK = { qty: 0, minQty: 0, bin: '', lastMoveNumber: 0, needsRecount: false };

/**
 * Includes acknowledged moves, whose stock only arrives with the next pull. The cross join makes
 * SQLite start from the outbox, which stays small however long the history is.
 */
async function listOwnMoves(orm: Orm, condition?: SQL): Promise<StockMove[]> {
  const isOwn = and(eq(outbox.collection, 'stockMoves'), eq(stockMoves.id, outbox.docId));
  const rows = await orm.values(sql`
    select ${listColumns(stockMoves)} from ${outbox} cross join ${stockMoves}
    where ${and(isOwn, condition)} order by ${outbox.sequence}`);
  return rows.map(createRowDecoder(stockMoves));
}

function convertToChange(move: StockMove, storeId: string): StockChange {
  return move.toStoreId === storeId ? { ...move, qty: -move.qty } : move;
}

function isReflected({ creationNumber }: StockMove, level: StockLevel): boolean {
  return creationNumber !== null && creationNumber <= level.lastMoveNumber;
}

function buildLevelKey(itemId: string, storeId: string): string {
  return `${itemId}/${storeId}`;
}

/** Groups `moves` by the keys of the levels that they touch. */
function groupByLevel(moves: readonly StockMove[]): Map<string, StockMove[]> {
  const groups = new Map<string, StockMove[]>();
  for (const move of moves) {
    for (const storeId of listStoreIds(move)) {
      const key = buildLevelKey(move.itemId, storeId);
      const group = groups.get(key);
      if (group) group.push(move);
      else groups.set(key, [move]);
    }
  }
  return groups;
}

function listStoreIds({ storeId, toStoreId }: StockMove): string[] {
  return toStoreId ? [storeId, toStoreId] : [storeId];
}

function addPendingMoves(
  level: StockLevel,
  pendingMoves: StockMove[],
  recentMoves: StockMove[],
): StockLevel {
  if (pendingMoves.length === 0) return level;
  const pendingIds = new Set(pendingMoves.map(({ id }) => id));
  const appliedChanges = recentMoves
    .filter(({ id }) => !pendingIds.has(id))
    .map((move) => convertToChange(move, level.storeId));
  let { qty } = level;
  for (const move of pendingMoves) {
    const change = convertToChange(move, level.storeId);
    qty = applyStockChange(qty, change, appliedChanges);
    appliedChanges.push(change);
  }
  const isRecounted = pendingMoves.some(({ kind }) => kind === 'count');
  return { ...level, qty, needsRecount: level.needsRecount && !isRecounted };
}

/** Lists the stored stocks of `itemIds`, and those that only `ownMoves` have opened so far. */
async function loadServerLevels(
  orm: Orm,
  itemIds: readonly string[],
  ownMoves: StockMove[],
): Promise<Map<string, StockLevel>> {
  const storeNames = new Map((await orm.select().from(stores)).map(({ id, name }) => [id, name]));
  const levels = new Map<string, StockLevel>();

  function addLevel(stock: Omit<StockLevel, 'storeName'>): void {
    const storeName = storeNames.get(stock.storeId);
    // The stocks of a store deleted on this device remain until the next sync.
    if (storeName === undefined) return;
    levels.set(buildLevelKey(stock.itemId, stock.storeId), { ...stock, storeName });
  }

  (await loadManyRows(orm, stocks, isAnyOf(stocks.itemId, itemIds))).forEach(addLevel);
  for (const move of ownMoves) {
    const { itemId } = move;
    for (const storeId of listStoreIds(move)) {
      if (levels.has(buildLevelKey(itemId, storeId))) continue;
      addLevel({ ...EMPTY_STOCK, id: deriveStockId(itemId, storeId), itemId, storeId });
    }
  }
  return levels;
}

/** Loads the moves that can be later than one of `pendingMoves`. */
async function loadRecentMoves(orm: Orm, pendingMoves: StockMove[]): Promise<StockMove[]> {
  const [earliestTime] = pendingMoves.map(({ at }) => at).sort();
  if (!earliestTime) return [];
  const itemIds = pendingMoves.map(({ itemId }) => itemId);
  const isRecent = and(isAnyOf(stockMoves.itemId, itemIds), gte(stockMoves.at, earliestTime));
  return loadManyRows(orm, stockMoves, isRecent);
}

/** Lists the stock of each of `itemIds` in every store that has one, by store name. */
export async function listStockLevels(orm: Orm, itemIds: readonly string[]): Promise<StockLevel[]> {
  if (itemIds.length === 0) return [];
  const ownMoves = await listOwnMoves(orm, isAnyOf(stockMoves.itemId, itemIds));
  const ownMovesByLevel = groupByLevel(ownMoves);
  const entries = [...(await loadServerLevels(orm, itemIds, ownMoves))].map(([key, level]) => {
    const pendingMoves = ownMovesByLevel.get(key)?.filter((move) => !isReflected(move, level));
    return { key, level, pendingMoves: pendingMoves ?? [] };
  });
  const allPendingMoves = entries.flatMap(({ pendingMoves }) => pendingMoves);
  const recentMovesByLevel = groupByLevel(await loadRecentMoves(orm, allPendingMoves));
  return entries
    .map(({ key, level, pendingMoves }) =>
      addPendingMoves(level, pendingMoves, recentMovesByLevel.get(key) ?? []),
    )
    .sort((first, second) => first.storeName.localeCompare(second.storeName));
}

export function findLevel(
  levels: readonly StockLevel[],
  storeId: string | null,
): StockLevel | undefined {
  return levels.find((level) => level.storeId === storeId);
}

export async function getStockQty(orm: Orm, itemId: string, storeId: string): Promise<number> {
  return findLevel(await listStockLevels(orm, [itemId]), storeId)?.qty ?? 0;
}

/** One condition on a stock, as SQL for stored rows and as a function for derived levels. */
export interface LevelCondition {
  where: SQL | undefined;
  test: (level: StockLevel) => boolean;
}

/**
 * Resolves to a subquery of the `itemId` and `bin` of each stock that meets `condition`, in
 * `storeId` or, if null, anywhere.
 */
export async function selectLevels(
  orm: Orm,
  storeId: string | null,
  condition: LevelCondition,
): Promise<SQL> {
  const movedIds = [...new Set((await listOwnMoves(orm)).map(({ itemId }) => itemId))];
  const movedLevels = (await listStockLevels(orm, movedIds))
    .filter((level) => (!storeId || level.storeId === storeId) && condition.test(level))
    .map(({ itemId, bin }) => ({ itemId, bin }));
  const isInStore = storeId ? eq(stocks.storeId, storeId) : undefined;
  const isStoredMatch = and(isInStore, condition.where, not(isAnyOf(stocks.itemId, movedIds)));
  return sql`(select "itemId", bin from ${stocks} where ${isStoredMatch}
    union all
    select value ->> 'itemId', value ->> 'bin' from json_each(${JSON.stringify(movedLevels)}))`;
}

/** Matches the items of `selectLevels`. */
export async function matchItemsByLevel(
  orm: Orm,
  storeId: string | null,
  condition: LevelCondition,
): Promise<SQL> {
  return sql`${items.id} in (select "itemId" from ${await selectLevels(orm, storeId, condition)})`;
}
