import { Column, getTableColumns, is, SQL, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import type { RecordTable } from './collections';
import type { Orm } from './database';

/** The records from index `start` to before `end` of an array in JSON or JSONB. Their ids differ. */
export interface RecordRange {
  array: string | Uint8Array;
  start: number;
  end: number;
}

/** The `from` and `where` clauses that give each record that is not deleted, as `value`. */
export function fromLiveRecords({ array, start, end }: RecordRange): SQL {
  return sql`from jsonb_each(${array})
    where key >= ${start} and key < ${end} and value ->> '$.deleted' is not true`;
}

function listIndexedFields(table: RecordTable): string[] {
  return getTableConfig(table)
    .indexes.flatMap((index) => index.config.columns)
    .flatMap((term) => (is(term, SQL) ? term.queryChunks : [term]))
    .flatMap((chunk) => (is(chunk, Column) ? [chunk.name] : []));
}

function joinFields(fields: string[], format: (field: string) => string): SQL {
  return sql.raw(fields.map(format).join(', '));
}

/**
 * Inserts or replaces the rows of `records`. Fields that the table lacks are ignored.
 *
 * SQLite rewrites the index entries of every column that an update sets, even to the same value.
 * So rows whose indexed fields are unchanged get an update that leaves those columns out.
 */
export async function upsertRows(
  orm: Orm,
  table: RecordTable,
  records: RecordRange,
  epoch: number,
): Promise<void> {
  const fields = Object.keys(getTableColumns(table)).filter((field) => field !== 'epoch');
  const indexedFields = ['id', ...listIndexedFields(table)];
  const isIndexUnchanged = sql`(${joinFields(indexedFields, (field) => `"${field}"`)})
    is (${joinFields(indexedFields, (field) => `excluded."${field}"`)})`;

  function runUpsert(updatedFields: string[], condition: SQL): Promise<unknown> {
    return orm.run(sql`
      insert into ${table} (epoch, ${joinFields(fields, (field) => `"${field}"`)})
      select ${epoch}, ${joinFields(fields, (field) => `value ->> '$.${field}'`)}
      ${fromLiveRecords(records)}
      on conflict (id) do update
      set ${joinFields(['epoch', ...updatedFields], (field) => `"${field}" = excluded."${field}"`)}
      where ${condition}`);
  }

  await runUpsert(
    fields.filter((field) => !indexedFields.includes(field)),
    isIndexUnchanged,
  );
  const [writtenCount] = await orm.get<[number]>(sql`select changes()`);
  if (writtenCount < records.end - records.start) {
    await runUpsert(
      fields.filter((field) => field !== 'id'),
      sql`not (${isIndexUnchanged})`,
    );
  }
}
