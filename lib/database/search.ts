/** Full-text search, through one external-content FTS5 table per searchable collection. */
import { type SQL, sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';

import { COLLECTION_NAMES, getCollectionOptions, getTable, type Row } from './collections';
import type { Orm } from './database';
import type { Page } from './queries';

function buildIndexScript(name: CollectionName, fields: string[]): string {
  const index = `${name}Search`;
  const listColumns = (prefix: string): string =>
    fields.map((field) => `${prefix}"${field}"`).join(', ');
  const columns = listColumns('');
  const addRow = `insert into ${index} (rowid, ${columns}) values (new.rowid, ${listColumns('new.')});`;
  const removeRow = `insert into ${index} (${index}, rowid, ${columns})
    values ('delete', old.rowid, ${listColumns('old.')});`;
  return `
    drop trigger if exists ${index}Insert;
    drop trigger if exists ${index}Update;
    drop trigger if exists ${index}Delete;
    drop table if exists ${index};
    create virtual table ${index} using fts5(
      ${columns}, content = '${name}', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
    create trigger ${index}Insert after insert on "${name}" begin ${addRow} end;
    create trigger ${index}Delete after delete on "${name}" begin ${removeRow} end;
    create trigger ${index}Update after update on "${name}"
      when (${listColumns('old.')}) is not (${listColumns('new.')})
      begin ${removeRow} ${addRow} end;
    insert into ${index} (${index}) values ('rebuild');`;
}

/** Returns the script that drops and rebuilds every index. */
export function buildSearchSchema(): string {
  return COLLECTION_NAMES.map((name) => {
    const { searchFields } = getCollectionOptions(name);
    return searchFields ? buildIndexScript(name, searchFields) : '';
  }).join('');
}

/** Quotes each word as a prefix phrase, so that nothing the user types is FTS5 syntax. */
function buildMatchExpression(searchText: string): string {
  return searchText
    .split(/[\s"\0]+/)
    .filter(Boolean)
    .map((word) => `"${word}"*`)
    .join(' ');
}

/** Matches rows that contain every word of `searchText`. Blank text gives no condition. */
export function matchSearchText(name: CollectionName, searchText: string): SQL | undefined {
  const expression = buildMatchExpression(searchText);
  if (!expression) return undefined;
  const index = sql.identifier(`${name}Search`);
  return sql`${getTable(name)}.rowid in (select rowid from ${index} where ${index} match ${expression})`;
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
