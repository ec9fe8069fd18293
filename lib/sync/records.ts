/** Maintains each row as the server's record plus the queued changes to it. */
import { and, eq, notExists, type SQL, sql } from 'drizzle-orm';

import type { ApiRecord, CollectionName } from '@/lib/api/types';
import { type RecordTable, getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { findRow, isAnyOf } from '@/lib/database/queries';
import { type StagedRecords, stageRecords } from '@/lib/database/staged-records';
import { type FieldValues, outbox } from '@/lib/database/tables/device';
import { upsertRows } from '@/lib/database/upsert-rows';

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

export async function hasQueuedEntries(orm: Orm): Promise<boolean> {
  return (await orm.$count(outbox, eq(outbox.state, 'queued'))) > 0;
}

async function reapplyQueuedChanges(orm: Orm, { name, liveRecords }: StagedRecords): Promise<void> {
  const queuedEntries = await orm
    .select()
    .from(outbox)
    .where(
      and(
        eq(outbox.state, 'queued'),
        sql`${outbox.collection} = ${name}`,
        sql`${outbox.docId} in (select id from ${liveRecords})`,
      ),
    )
    .orderBy(outbox.sequence);
  for (const entry of queuedEntries) await applyChange(orm, entry);
}

/** Stores or deletes the rows of `records`, then re-applies the queued changes on top. */
export async function storeStagedRecords(
  orm: Orm,
  records: StagedRecords,
  epoch: number,
): Promise<void> {
  const { name, deletedIds } = records;
  if (deletedIds.length > 0) await deleteRemovedRows(orm, name, deletedIds);
  await upsertRows(orm, records, epoch);
  // The queue is usually empty, and counting costs less than building the query for its entries.
  if (await hasQueuedEntries(orm)) await reapplyQueuedChanges(orm, records);
}

/** Stores what the server says of a collection, then re-applies the queued changes on top. */
export async function storeServerRecords(
  orm: Orm,
  name: CollectionName,
  { records, removedIds }: { records: readonly ApiRecord[]; removedIds: readonly string[] },
  epoch: number,
): Promise<void> {
  if (removedIds.length > 0) await deleteRemovedRows(orm, name, removedIds);
  // A push returns a record once for each of its entries.
  const latestRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  if (latestRecords.length === 0) return;
  const range = { array: JSON.stringify(latestRecords), start: 0, end: latestRecords.length };
  await storeStagedRecords(orm, await stageRecords(orm, name, range), epoch);
}
