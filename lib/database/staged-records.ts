import { getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';

import { getTable } from './collections';
import type { Orm } from './database';

/** The records from index `start` to before `end` of an array in JSON or JSONB. Their ids differ. */
interface RecordRange {
  array: string | Uint8Array;
  start: number;
  end: number;
}

/**
 * Records in a temporary table, until the next `stageRecords` call for their collection. Only a sync
 * stages records, and one runs at a time.
 */
export interface StagedRecords {
  name: CollectionName;
  /** The fields that the collection's table stores. */
  fields: string[];
  /** A subquery of the records that are not deleted. */
  liveRecords: SQL;
  liveCount: number;
  deletedIds: string[];
}

export function joinFields(fields: string[], format = (field: string) => `"${field}"`): SQL {
  return sql.raw(fields.map(format).join(', '));
}

/**
 * Extracts the fields of `records` from JSON, which is the largest cost of storing them, so that
 * the statements that follow share one extraction. Fields that the table lacks are ignored.
 */
export async function stageRecords(
  orm: Orm,
  name: CollectionName,
  { array, start, end }: RecordRange,
): Promise<StagedRecords> {
  const fields = Object.keys(getTableColumns(getTable(name))).filter((field) => field !== 'epoch');
  const columns = ['deleted', ...fields];
  const stagingTable = sql.raw(`temp.${name}Staging`);
  await orm.run(sql`create table if not exists ${stagingTable} (${joinFields(columns)})`);
  await orm.run(sql`delete from ${stagingTable}`);
  await orm.run(sql`
    insert into ${stagingTable}
    select ${joinFields(columns, (field) => `value ->> '$.${field}'`)}
    from jsonb_each(${array}) where key >= ${start} and key < ${end}`);
  const deletedRows = await orm.all<[string]>(sql`select id from ${stagingTable} where deleted`);
  return {
    name,
    fields,
    liveRecords: sql`(select * from ${stagingTable} where deleted is not true)`,
    liveCount: end - start - deletedRows.length,
    deletedIds: deletedRows.flat(),
  };
}
