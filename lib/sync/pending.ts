/** Counts the work that exists only on this device. */
import { and, count, desc, eq, inArray, notInArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/lib/database/database';
import {
  conflictNotes,
  drafts,
  localFiles,
  outbox,
  type OutboxEntry,
} from '@/lib/database/tables/device';

import { READ_STATE_COLLECTIONS } from './entries';
import { listRejectedGroups } from './rejected';

export const isUnsentWork = and(
  eq(outbox.state, 'queued'),
  notInArray(outbox.collection, READ_STATE_COLLECTIONS),
);
const isUnsentFile = inArray(localFiles.state, ['pending', 'failed']);

/** Counts the records with unsent changes. A photo and its file count as one. */
export async function countPendingRecords(orm: Orm): Promise<number> {
  const docIds = union(
    orm.select({ docId: outbox.docId }).from(outbox).where(isUnsentWork),
    orm.select({ docId: localFiles.docId }).from(localFiles).where(isUnsentFile),
  ).as('docIds');
  const result = await orm.select({ count: count() }).from(docIds).get();
  return result?.count ?? 0;
}

/** Counts the rejected changes, conflict notes and failed uploads that wait for the user. */
export async function countAttentionItems(orm: Orm): Promise<number> {
  const rejectedGroups = await listRejectedGroups(orm);
  const noteCount = await orm.$count(conflictNotes);
  const failedFileCount = await orm.$count(localFiles, eq(localFiles.state, 'failed'));
  return rejectedGroups.length + noteCount + failedFileCount;
}

export interface UnsentWork {
  pendingCount: number;
  rejectedCount: number;
  noteCount: number;
  draftCount: number;
}

/** Counts everything that signing out would lose. */
export async function countUnsentWork(orm: Orm): Promise<UnsentWork> {
  return {
    pendingCount: await countPendingRecords(orm),
    rejectedCount: (await listRejectedGroups(orm)).length,
    noteCount: await orm.$count(conflictNotes),
    draftCount: await orm.$count(drafts),
  };
}

export function findLastUnsentEntry(orm: Orm): Promise<OutboxEntry | undefined> {
  return orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'queued'), eq(outbox.isSent, false)))
    .orderBy(desc(outbox.sequence))
    .limit(1)
    .get();
}
