/** Maintains each row as the server's record plus the queued changes to it. */
import { and, eq, getTableColumns, notExists, type SQL, sql } from 'drizzle-orm';

import type { ApiRecord, CollectionName } from '@/lib/api/types';
import { type RecordTable, getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { findRow, isAnyOf } from '@/lib/database/queries';
import { type FieldValues, outbox } from '@/lib/database/tables/device';

import { type Change, isCreate, rebaseValues } from './entries';

export function buildCreatedRow(change: Change): FieldValues {
  const bookkeeping = { id: change.docId, rev: 0, updatedAt: change.editedAt };
  return { ...change.payload, ...change.localValues, ...bookkeeping };
}

export async function applyChange(orm: Orm, change: Change): Promise<void> {
  const table = getTable(change.collection);
  if (change.op === 'delete') {
    await orm.delete(table).where(eq(table.id, change.docId));
  } else if (isCreate(change)) {
    await orm
      .insert(table)
      .values(buildCreatedRow(change) as RecordTable['$inferInsert'])
      .onConflictDoNothing();
  } else {
    const row = await findRow(orm, change.collection, change.docId);
    if (!row) return;
    const values = rebaseValues(change.collection, row, change.baseValues, change.payload);
    await orm
      .update(table)
      .set({ ...values, ...change.localValues })
      .where(eq(table.id, change.docId));
  }
}

/** Upserts `records` in one statement. Fields that the table lacks are ignored. */
async function upsertRecords(
  orm: Orm,
  table: RecordTable,
  records: readonly ApiRecord[],
  epoch: number,
): Promise<void> {
  const fields = Object.keys(getTableColumns(table)).filter((field) => field !== 'epoch');
  const joinFields = (format: (field: string) => string): SQL =>
    sql.raw(fields.map(format).join(', '));
  await orm.run(sql`
    insert into ${table} (epoch, ${joinFields((field) => `"${field}"`)})
    select ${epoch}, ${joinFields((field) => `value ->> '${field}'`)}
    from jsonb_each(${JSON.stringify(records)}) where true
    on conflict (id) do update
    set epoch = excluded.epoch, ${joinFields((field) => `"${field}" = excluded."${field}"`)}`);
}

/** Deletes the rows that match `condition`, except those with queued changes. */
export async function deleteSettledRows(
  orm: Orm,
  table: RecordTable,
  condition: SQL,
): Promise<void> {
  const queuedEntries = orm
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.docId, table.id), eq(outbox.state, 'queued')));
  await orm.delete(table).where(and(condition, notExists(queuedEntries)));
}

/** Stores what the server says of a collection, then re-applies the queued changes on top. */
export async function storeServerRecords(
  orm: Orm,
  name: CollectionName,
  { records, removedIds }: { records: readonly ApiRecord[]; removedIds: readonly string[] },
  epoch: number,
): Promise<void> {
  const table = getTable(name);
  const deletedIds = records.filter((record) => record.deleted).map((record) => record.id);
  const goneIds = [...removedIds, ...deletedIds];
  if (goneIds.length > 0) await deleteSettledRows(orm, table, isAnyOf(table.id, goneIds));

  const liveRecords = records.filter((record) => !record.deleted);
  if (liveRecords.length === 0) return;
  await upsertRecords(orm, table, liveRecords, epoch);

  const liveIds = liveRecords.map((record) => record.id);
  const queuedEntries = await orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'queued'), isAnyOf(outbox.docId, liveIds)))
    .orderBy(outbox.sequence);
  for (const entry of queuedEntries) await applyChange(orm, entry);
}
