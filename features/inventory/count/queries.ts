import { and, eq, like, not, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { loadDraft } from '@/lib/database/drafts';
import { ignoreCase, isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { drafts, outbox } from '@/lib/database/tables/device';
import { type Item, items, stocks, type Store, stores } from '@/lib/database/tables/inventory';

import { LEVEL_CONDITIONS } from '../items/queries';
import { sumQuantities } from '../rules';
import { matchItemsByLevel } from '../stock-levels';

const COUNT_KEY_PREFIX = 'stockCount/';

/** One counted item of an unfinished count. */
export interface CountLine {
  itemId: string;
  qty: number;
  /** The stock that the device showed at the time `at`. */
  expectedQty: number;
  at: string;
  /** The first move of the same stock that this device has recorded since. */
  nextMoveId?: string;
}

export function buildCountKey(storeId: string): string {
  return COUNT_KEY_PREFIX + storeId;
}

export async function loadCountLines(orm: Orm, storeId: string): Promise<CountLine[]> {
  return (await loadDraft<CountLine[]>(orm, buildCountKey(storeId))) ?? [];
}

export function getDifference({ qty, expectedQty }: CountLine): number {
  return sumQuantities([qty, -expectedQty]);
}

export function listDifferences(lines: readonly CountLine[]): CountLine[] {
  return lines.filter((line) => getDifference(line) !== 0);
}

export function matchLineItems(lines: readonly CountLine[]): SQL {
  const itemIds = lines.map(({ itemId }) => itemId);
  return isAnyOf(items.id, itemIds);
}

async function matchUncounted(
  orm: Orm,
  storeId: string,
  lines: CountLine[],
): Promise<SQL | undefined> {
  const isStocked = await matchItemsByLevel(orm, storeId, LEVEL_CONDITIONS.stocked);
  return and(isStocked, not(matchLineItems(lines)));
}

export interface CountTotals {
  counted: number;
  uncounted: number;
  differences: number;
}

export type CountView = keyof CountTotals;

export async function loadCountTotals(orm: Orm, storeId: string): Promise<CountTotals> {
  const lines = await loadCountLines(orm, storeId);
  return {
    counted: lines.length,
    uncounted: await orm.$count(items, await matchUncounted(orm, storeId, lines)),
    differences: listDifferences(lines).length,
  };
}

export interface CountRow extends Pick<Item, 'id' | 'name' | 'code' | 'unit'> {
  bin: string | null;
  line: CountLine | undefined;
}

/** Lists the items that match `condition` in the order of their bins, as one walks the store. */
export async function listCountRows(
  orm: Orm,
  { storeId, lines }: { storeId: string; lines: readonly CountLine[] },
  condition: SQL | undefined,
  page: Page,
): Promise<CountRow[]> {
  const rows = await orm
    .select({ id: items.id, name: items.name, code: items.code, unit: items.unit, bin: stocks.bin })
    .from(items)
    .leftJoin(stocks, and(eq(stocks.itemId, items.id), eq(stocks.storeId, storeId)))
    .where(condition)
    .orderBy(sql`nullif(${stocks.bin}, '') collate nocase nulls last`, ignoreCase(items.name))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((row) => ({ ...row, line: lines.find(({ itemId }) => itemId === row.id) }));
}

/** A search covers every item, because a shelf can hold one that the store should not have. */
export async function filterCountRows(
  orm: Orm,
  { storeId, view, searchText }: { storeId: string; view: CountView; searchText: string },
  page: Page,
): Promise<CountRow[]> {
  const lines = await loadCountLines(orm, storeId);
  const condition =
    matchSearchText('items', searchText) ??
    (view === 'uncounted'
      ? await matchUncounted(orm, storeId, lines)
      : matchLineItems(view === 'counted' ? lines : listDifferences(lines)));
  return listCountRows(orm, { storeId, lines }, condition, page);
}

export function listStoresBeingCounted(orm: Orm): Promise<Pick<Store, 'id' | 'name'>[]> {
  return orm
    .select({ id: stores.id, name: stores.name })
    .from(drafts)
    .innerJoin(stores, eq(drafts.key, sql`${COUNT_KEY_PREFIX} || ${stores.id}`))
    .where(like(drafts.key, `${COUNT_KEY_PREFIX}%`));
}

export async function countUnacceptedMoves(
  orm: Orm,
  moveIds: readonly string[],
): Promise<{ queuedCount: number; rejectedCount: number }> {
  const countEntries = (state: 'queued' | 'rejected'): Promise<number> =>
    orm.$count(outbox, and(isAnyOf(outbox.docId, moveIds), eq(outbox.state, state)));
  return {
    queuedCount: await countEntries('queued'),
    rejectedCount: await countEntries('rejected'),
  };
}
