import { and, eq, like, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { loadDraft } from '@/lib/database/drafts';
import { isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { drafts, outbox } from '@/lib/database/tables/device';
import { type Item, items, stocks, type Store, stores } from '@/lib/database/tables/inventory';

import { LEVEL_CONDITIONS } from '../items/queries';
import { sumQuantities } from '../rules';
import { selectLevels } from '../stock-levels';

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

/** Resolves to `from` and `where` clauses that give `items` and the `bin` of each. */
async function selectUncounted(orm: Orm, storeId: string, lines: CountLine[]): Promise<SQL> {
  const levels = await selectLevels(orm, storeId, LEVEL_CONDITIONS.stocked);
  return sql`from ${levels} cross join ${items} on ${items.id} = "itemId"
    where not ${matchLineItems(lines)}`;
}

export interface CountTotals {
  counted: number;
  uncounted: number;
  differences: number;
}

export type CountView = keyof CountTotals;

export async function loadCountTotals(orm: Orm, storeId: string): Promise<CountTotals> {
  const lines = await loadCountLines(orm, storeId);
  const source = await selectUncounted(orm, storeId, lines);
  const [uncounted] = await orm.get<[number]>(sql`select count(*) ${source}`);
  return {
    counted: lines.length,
    uncounted,
    differences: listDifferences(lines).length,
  };
}

export interface CountRow extends Pick<Item, 'id' | 'name' | 'code' | 'unit'> {
  bin: string | null;
  line: CountLine | undefined;
}

type CountValues = [id: string, name: string, code: string, unit: string, bin: string | null];

/** Lists the items of `source` in the order of their bins, as one walks the store. */
async function listByBin(
  orm: Orm,
  source: SQL,
  lines: readonly CountLine[],
  { limit, offset }: Page,
): Promise<CountRow[]> {
  const rows = await orm.values<CountValues>(sql`
    select ${items.id}, name, code, unit, bin ${source}
    order by nullif(bin, '') collate nocase nulls last, name collate nocase, ${items.id}
    limit ${limit} offset ${offset}`);
  return rows.map(([id, name, code, unit, bin]) => {
    return { id, name, code, unit, bin, line: lines.find(({ itemId }) => itemId === id) };
  });
}

/** Lists the items that match `condition`, whether or not the store has a stock of them. */
export function listCountRows(
  orm: Orm,
  { storeId, lines }: { storeId: string; lines: readonly CountLine[] },
  condition: SQL,
  page: Page,
): Promise<CountRow[]> {
  const isOfItem = and(eq(stocks.itemId, items.id), eq(stocks.storeId, storeId));
  const source = sql`from ${items} left join ${stocks} on ${isOfItem} where ${condition}`;
  return listByBin(orm, source, lines, page);
}

/** A search covers every item, because a shelf can hold one that the store should not have. */
export async function filterCountRows(
  orm: Orm,
  { storeId, view, searchText }: { storeId: string; view: CountView; searchText: string },
  page: Page,
): Promise<CountRow[]> {
  const lines = await loadCountLines(orm, storeId);
  const hasText = matchSearchText('items', searchText);
  if (!hasText && view === 'uncounted') {
    return listByBin(orm, await selectUncounted(orm, storeId, lines), lines, page);
  }
  const condition = hasText ?? matchLineItems(view === 'counted' ? lines : listDifferences(lines));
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
