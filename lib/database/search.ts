/** Full-text search, through the indexes of `search-index.ts`. */
import { type SQL, sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';

import { getCollectionOptions, getTable, type Row } from './collections';
import type { Orm } from './database';
import { selectRows } from './decode-rows';
import { matchPage, type Page } from './queries';
import { createRowidSet, loadRowids, matchRowidSet } from './rowid-set';
import { getSearchIndexName, SEARCH_TOKENIZER } from './search-index';

/** Reading one row by its rowid takes about as long as scanning this many index entries. */
const INDEX_ENTRIES_PER_ROW_READ = 50;
const LEADING_ROW_COUNT = 200;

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
 * SQLite would read and sort every matching row. If there are many, a rowid set makes it scan the
 * ordering index instead, and stop once the page is full.
 */
export async function matchPagedSearchText(
  orm: Orm,
  name: CollectionName,
  searchText: string,
): Promise<SQL | undefined> {
  const query = selectMatchingRowids(name, searchText);
  if (!query) return undefined;
  const table = getTable(name);
  const [maxRowid, rowidsJson] = await orm.get<[number | null, string]>(sql`
    select (select max(rowid) from ${table}), json_group_array(rowid) from (${query})`);
  const rowids = JSON.parse(rowidsJson) as number[];
  const isCommon = rowids.length * INDEX_ENTRIES_PER_ROW_READ > (maxRowid ?? 0);
  return isCommon
    ? matchRowidSet(sql`${table}.rowid`, createRowidSet(rowids))
    : sql`${table}.rowid in (select value from json_each(${rowidsJson}))`;
}

/**
 * Searches only the first `LEADING_ROW_COUNT` rows in `order`, which must be that of an index. It
 * indexes them in a temporary table, so its time does not grow with the collection.
 *
 * Resolves to undefined if fewer than `minimumCount` of those rows match. Otherwise the first
 * `minimumCount` matches in `order` are those of `matchSearchText`.
 */
export async function matchLeadingSearchText(
  orm: Orm,
  name: CollectionName,
  searchText: string,
  { order, minimumCount }: { order: SQL; minimumCount: number },
): Promise<SQL | undefined> {
  const expression = buildMatchExpression(searchText);
  const { searchFields } = getCollectionOptions(name);
  if (!expression || !searchFields) return undefined;
  const table = getTable(name);
  const index = sql.identifier(`${getSearchIndexName(name)}Leading`);
  const columns = sql.join(
    searchFields.map((field) => sql.identifier(field)),
    sql`, `,
  );
  await orm.run(sql`create virtual table if not exists temp.${index} using fts5(
    ${columns}, content = '', columnsize = 0, tokenize = '${sql.raw(SEARCH_TOKENIZER)}')`);
  await orm.run(sql`insert into ${index} (${index}) values ('delete-all')`);
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  await orm.run(sql`insert into ${index} (rowid, ${columns})
    select rowid, ${columns} from ${table}
    where ${matchPage(table, undefined, [order], { limit: LEADING_ROW_COUNT, offset: 0 })}
    order by rowid`);
  const rowids = await loadRowids(
    orm,
    sql`select rowid from ${index} where ${index} match ${expression}`,
  );
  if (rowids.length < minimumCount) return undefined;
  return matchRowidSet(sql`${table}.rowid`, createRowidSet(rowids));
}

/** Lists a collection's matches in the order of their labels. */
export function searchRecords(
  orm: Orm,
  name: CollectionName,
  searchText: string,
  page: Page,
): Promise<Row[]> {
  const { labelField = 'id', searchFields } = getCollectionOptions(name);
  const condition = (searchFields && matchSearchText(name, searchText)) ?? sql`true`;
  return selectRows(
    orm,
    getTable(name),
    sql`where ${condition} order by ${sql.identifier(labelField)} collate nocase
      limit ${page.limit} offset ${page.offset}`,
  );
}
