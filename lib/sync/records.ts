/** Maintains each row as the server's record plus the queued changes to it. */
import { and, eq, notExists, type SQL, sql } from 'drizzle-orm';

import type { ApiRecord, CollectionName } from '@/lib/api/types';
import { type RecordTable, getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { findRow, isAnyOf } from '@/lib/database/queries';
import { type FieldValues, outbox } from '@/lib/database/tables/device';
import { fromLiveRecords, type RecordRange, upsertRows } from '@/lib/database/upsert-rows';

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

export function deleteRemovedRows(
  orm: Orm,
  name: CollectionName,
  ids: readonly string[],
): Promise<void> {
  const table = getTable(name);
  return deleteSettledRows(orm, table, isAnyOf(table.id, ids));
}

async function reapplyQueuedChanges(
  orm: Orm,
  name: CollectionName,
  records: RecordRange,
): Promise<void> {
  const isQueued = sql`${eq(outbox.state, 'queued')} and ${outbox.collection} = ${name}`;
  // Listing the records' ids costs a pass over them, and the queue is usually empty.
  if ((await orm.$count(outbox, isQueued)) === 0) return;
  const queuedEntries = await orm
    .select()
    .from(outbox)
    .where(
      sql`${isQueued} and ${outbox.docId} in (select value ->> '$.id' ${fromLiveRecords(records)})`,
    )
    .orderBy(outbox.sequence);
  for (const entry of queuedEntries) await applyChange(orm, entry);
}

/** Upserts those of `records` that are not deleted, then re-applies the queued changes on top. */
export async function upsertServerRecords(
  orm: Orm,
  name: CollectionName,
  records: RecordRange,
  epoch: number,
): Promise<void> {
  await upsertRows(orm, getTable(name), records, epoch);
  await reapplyQueuedChanges(orm, name, records);
}

/** Stores what the server says of a collection, then re-applies the queued changes on top. */
export async function storeServerRecords(
  orm: Orm,
  name: CollectionName,
  { records, removedIds }: { records: readonly ApiRecord[]; removedIds: readonly string[] },
  epoch: number,
): Promise<void> {
  const deletedIds = records.filter((record) => record.deleted).map((record) => record.id);
  const goneIds = [...removedIds, ...deletedIds];
  if (goneIds.length > 0) await deleteRemovedRows(orm, name, goneIds);
  // A push returns a record once for each of its entries.
  const latestRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  if (latestRecords.length === 0) return;
  const range = { array: JSON.stringify(latestRecords), start: 0, end: latestRecords.length };
  await upsertServerRecords(orm, name, range, epoch);
}
