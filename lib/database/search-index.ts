/** Defines and maintains one external-content FTS5 table per searchable collection. */
import { sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';

import { COLLECTION_NAMES, getCollectionOptions } from './collections';
import type { Orm } from './database';

export const SEARCH_TOKENIZER = 'unicode61 remove_diacritics 2';

export function getSearchIndexName(name: CollectionName): string {
  return `${name}Search`;
}

function listColumns(fields: string[], prefix = ''): string {
  return fields.map((field) => `${prefix}"${field}"`).join(', ');
}

function buildRowInsertion(index: string, fields: string[]): string {
  return `insert into ${index} (rowid, ${listColumns(fields)})
    values (new.rowid, ${listColumns(fields, 'new.')});`;
}

function buildInsertTrigger(name: CollectionName, fields: string[]): string {
  const index = getSearchIndexName(name);
  return `create trigger ${index}Insert after insert on "${name}"
    begin ${buildRowInsertion(index, fields)} end`;
}

function buildIndexScript(name: CollectionName, fields: string[]): string {
  const index = getSearchIndexName(name);
  const columns = listColumns(fields);
  const rowRemoval = `insert into ${index} (${index}, rowid, ${columns})
    values ('delete', old.rowid, ${listColumns(fields, 'old.')});`;
  return `
    drop trigger if exists ${index}Insert;
    drop trigger if exists ${index}Update;
    drop trigger if exists ${index}Delete;
    drop table if exists ${index};
    create virtual table ${index} using fts5(
      ${columns}, content = '${name}', columnsize = 0, prefix = 1,
      tokenize = '${SEARCH_TOKENIZER}');
    ${buildInsertTrigger(name, fields)};
    create trigger ${index}Delete after delete on "${name}" begin ${rowRemoval} end;
    create trigger ${index}Update after update on "${name}"
      when (${listColumns(fields, 'old.')}) is not (${listColumns(fields, 'new.')})
      begin ${rowRemoval} ${buildRowInsertion(index, fields)} end;
    insert into ${index} (${index}) values ('rebuild');`;
}

/** Returns the script that drops and rebuilds every index. */
export function buildSearchSchema(): string {
  return COLLECTION_NAMES.map((name) => {
    const { searchFields } = getCollectionOptions(name);
    return searchFields ? buildIndexScript(name, searchFields) : '';
  }).join('');
}

/**
 * Runs `insertRows` without the insert trigger, then indexes the new rows with one statement.
 * `insertRows` must only insert. It needs a transaction, whose rollback restores the trigger.
 */
export async function indexNewRowsInBulk<Result>(
  orm: Orm,
  name: CollectionName,
  insertRows: () => Promise<Result>,
): Promise<Result> {
  const { searchFields } = getCollectionOptions(name);
  if (!searchFields) return insertRows();

  const index = sql.raw(getSearchIndexName(name));
  const table = sql.identifier(name);
  const columns = sql.raw(listColumns(searchFields));
  const [lastRowid] = await orm.get<[number]>(sql`select coalesce(max(rowid), 0) from ${table}`);
  await orm.run(sql`drop trigger ${index}Insert`);
  const result = await insertRows();
  await orm.run(sql`insert into ${index} (rowid, ${columns})
    select rowid, ${columns} from ${table} where rowid > ${lastRowid}`);
  await orm.run(sql.raw(buildInsertTrigger(name, searchFields)));
  return result;
}
