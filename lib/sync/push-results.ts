import { eq } from 'drizzle-orm';

import type { ApiRecord, ErrorCode, PushResult, WritableCollectionName } from '@/lib/api/types';
import { getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { outbox, type OutboxEntry, syncState } from '@/lib/database/tables/device';
import { resumeAbandonedFiles } from '@/lib/media/files';

import { addConflictNotes } from './conflict-notes';
import { isCreate, READ_STATE_COLLECTIONS } from './entries';
import { deleteSettledRows, storeServerRecords } from './records';
import { loadSyncState } from './state';

async function takeOutOfQueue(
  orm: Orm,
  entry: OutboxEntry,
  errorCode: ErrorCode | undefined,
  now: string,
): Promise<void> {
  const needsAttention = errorCode && !READ_STATE_COLLECTIONS.includes(entry.collection);
  await orm
    .update(outbox)
    .set({ state: needsAttention ? 'rejected' : 'acknowledged', errorCode, settledAt: now })
    .where(eq(outbox.id, entry.id));
}

/** Takes `entries` out of the queue, and stores the notes and records that `results` bring. */
export async function settleResults(
  orm: Orm,
  entries: OutboxEntry[],
  results: PushResult[],
  now: string,
): Promise<void> {
  const updates = new Map<WritableCollectionName, { records: ApiRecord[]; removedIds: string[] }>();
  for (const entry of entries) {
    const result = results.find(({ id }) => id === entry.id);
    if (!result) throw new Error(`The push response has no result for entry ${entry.id}.`);

    const errorCode = result.status === 'rejected' ? result.error?.code : undefined;
    await takeOutOfQueue(orm, entry, errorCode, now);
    if (result.status !== 'ok') await resumeAbandonedFiles(orm, entry.docId);
    if (result.status === 'conflict') await addConflictNotes(orm, entry, result);

    const update = updates.get(entry.collection) ?? { records: [], removedIds: [] };
    if (result.record) update.records.push(result.record);
    else update.removedIds.push(entry.docId);
    updates.set(entry.collection, update);
  }

  const { epoch } = await loadSyncState(orm);
  for (const [name, update] of updates) await storeServerRecords(orm, name, update, epoch);
}

/** Rejects an entry whose whole request was refused, so no server record came back with it. */
export async function settleRefusedEntry(
  orm: Orm,
  entry: OutboxEntry,
  errorCode: ErrorCode,
  now: string,
): Promise<void> {
  await takeOutOfQueue(orm, entry, errorCode, now);
  if (isCreate(entry)) {
    const table = getTable(entry.collection);
    await deleteSettledRows(orm, table, eq(table.id, entry.docId));
  } else {
    // The row still shows the refused change. A new download restores the server's version.
    await orm.update(syncState).set({ cursor: null });
  }
}
