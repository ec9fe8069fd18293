import { type SQL, sql } from 'drizzle-orm';

import { getTable } from './collections';
import type { Orm } from './database';
import { indexNewRowsInBulk } from './search-index';
import { joinFields, type StagedRecords } from './staged-records';

/** Below this, the search index's trigger costs less than suspending it. */
export const MIN_BULK_ROW_COUNT = 100;

/**
 * Unlike the default `abort`, `or fail` spares SQLite a copy of every page that the statement
 * changes, provided that it runs no function, trigger or update. The caller's transaction undoes a
 * failed statement instead.
 */
function buildInsert({ name, fields, liveRecords }: StagedRecords, epoch: number): SQL {
  // Without a `where` clause, SQLite would parse `on conflict` as a join constraint.
  return sql`insert or fail into ${getTable(name)} (epoch, ${joinFields(fields)})
    select ${epoch}, ${joinFields(fields)} from ${liveRecords} where true`;
}

/** Resolves to the number of rows inserted. */
async function insertNewRows(orm: Orm, records: StagedRecords, epoch: number): Promise<number> {
  await orm.run(sql`${buildInsert(records, epoch)} on conflict (id) do nothing`);
  const [insertedCount] = await orm.get<[number]>(sql`select changes()`);
  return insertedCount;
}

/** Lists the fields in which any of `records` differs from its row. */
async function listChangedFields(
  orm: Orm,
  { name, fields, liveRecords }: StagedRecords,
): Promise<string[]> {
  const changeFlags = await orm.get<number[]>(sql`
    select ${joinFields(fields, (field) => `max(staged."${field}" is not stored."${field}")`)}
    from ${liveRecords} staged cross join ${getTable(name)} stored on stored.id = staged.id`);
  return fields.filter((_field, index) => changeFlags[index]);
}

/** SQLite rewrites the index entries of every column that an update sets, even to the same value. */
async function updateChangedFields(orm: Orm, records: StagedRecords, epoch: number): Promise<void> {
  const fields = ['epoch', ...(await listChangedFields(orm, records))];
  await orm.run(sql`${buildInsert(records, epoch)} on conflict (id)
    do update set ${joinFields(fields, (field) => `"${field}" = excluded."${field}"`)}`);
}

/** Inserts or replaces the rows of the records that are not deleted. It needs a transaction. */
export async function upsertRows(orm: Orm, records: StagedRecords, epoch: number): Promise<void> {
  const insertedCount =
    records.liveCount < MIN_BULK_ROW_COUNT
      ? await insertNewRows(orm, records, epoch)
      : await indexNewRowsInBulk(orm, records.name, () => insertNewRows(orm, records, epoch));
  if (insertedCount < records.liveCount) await updateChangedFields(orm, records, epoch);
}
