/** Full-text search, through the indexes of `search-index.ts`. */
import { type SQL, sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';

import { getCollectionOptions, getTable, type Row } from './collections';
import type { Orm } from './database';
import type { Page } from './queries';
import { getSearchIndexName } from './search-index';

/** Reading one row by its rowid takes about as long as scanning this many index entries. */
const INDEX_ENTRIES_PER_ROW_READ = 50;

/** Quotes each word as a prefix phrase, so that nothing the user types is FTS5 syntax. */
function buildMatchExpression(searchText: string): string {
  return searchText
    .split(/[\s"\0]+/)
    .filter(Boolean)
    .map((word) => `"${word}"*`)
    .join(' ');
}

function selectMatchingRowids(name: CollectionName, searchText: string): SQL | undefined {
  const expression = buildMatchExpression(searchText);
  if (!expression) return undefined;
  const index = sql.identifier(getSearchIndexName(name));
  return sql`select rowid from ${index} where ${index} match ${expression}`;
}

/** Matches rows that contain every word of `searchText`. Blank text gives no condition. */
export function matchSearchText(name: CollectionName, searchText: string): SQL | undefined {
  const rowids = selectMatchingRowids(name, searchText);
  return rowids && sql`${getTable(name)}.rowid in (${rowids})`;
}

/**
 * Matches the same rows as `matchSearchText`, for one page in the order of an index. The
 * condition is valid only in the callback that received `orm`.
 *
 * SQLite would read and sort every matching row. If there are many, a unary plus makes it scan the
 * ordering index instead, and stop once the page is full.
 */
export async function matchPagedSearchText(
  orm: Orm,
  name: CollectionName,
  searchText: string,
): Promise<SQL | undefined> {
  const rowids = selectMatchingRowids(name, searchText);
  if (!rowids) return undefined;
  const table = getTable(name);
  const commonCount = sql`(
    select cast(coalesce(max(rowid), 0) / ${INDEX_ENTRIES_PER_ROW_READ} as integer) + 1 from ${table})`;
  const [isCommon, rowidsJson] = await orm.get<[number, string]>(sql`
    select count(*) = ${commonCount}, json_group_array(rowid) from (${rowids} limit ${commonCount})`);
  return isCommon
    ? sql`+${table}.rowid in (${rowids})`
    : sql`${table}.rowid in (select value from json_each(${rowidsJson}))`;
}

/** Lists a collection's matches in the order of their labels. */
export function searchRecords(
  orm: Orm,
  name: CollectionName,
  searchText: string,
  page: Page,
): Promise<Row[]> {
  const { labelField = 'id', searchFields } = getCollectionOptions(name);
  return orm
    .select()
    .from(getTable(name))
    .where(searchFields && matchSearchText(name, searchText))
    .orderBy(sql`${sql.identifier(labelField)} collate nocase`)
    .limit(page.limit)
    .offset(page.offset);
}
