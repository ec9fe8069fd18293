import { eq, min, sql } from 'drizzle-orm';

import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { WritableCollectionName } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';
import {
  type ConflictNote,
  conflictNotes,
  type LocalFile,
  localFiles,
  outbox,
} from '@/lib/database/tables/device';
import { countAttentionItems, countPendingRecords, isUnsentWork } from '@/lib/sync/pending';
import { listRejectedGroups, type RejectedGroup } from '@/lib/sync/rejected';
import { loadSyncState } from '@/lib/sync/state';

const MAX_WAITING_ROWS = 50;

export interface SyncCounts {
  pendingCount: number;
  attentionCount: number;
  lastSyncedAt: string | null;
}

export async function loadSyncCounts(orm: Orm): Promise<SyncCounts> {
  return {
    pendingCount: await countPendingRecords(orm),
    attentionCount: await countAttentionItems(orm),
    lastSyncedAt: (await loadSyncState(orm)).lastSyncedAt,
  };
}

export function useSyncCounts(): LocalQuery<SyncCounts> {
  return useLocalQuery(['syncCounts'], (orm) => loadSyncCounts(orm));
}

export function useConflictNotes(docId: string): LocalQuery<ConflictNote[]> {
  return useLocalQuery(['conflictNotes', docId], (orm) =>
    orm.select().from(conflictNotes).where(eq(conflictNotes.docId, docId)),
  );
}

export interface WaitingRecord {
  docId: string;
  collection: WritableCollectionName;
  label: string;
  editedAt: string | null;
}

export type UnsentFile = Pick<LocalFile, 'fileKey' | 'errorCode'> & WaitingRecord;

/** A file takes its label from its record's entry, which is kept after it is acknowledged. */
function listFiles(orm: Orm, state: LocalFile['state']): Promise<UnsentFile[]> {
  return orm
    .select({
      fileKey: localFiles.fileKey,
      errorCode: localFiles.errorCode,
      docId: localFiles.docId,
      collection: localFiles.collection,
      label: sql<string>`coalesce(${outbox.label}, '')`,
      editedAt: min(outbox.editedAt),
    })
    .from(localFiles)
    .leftJoin(outbox, eq(outbox.docId, localFiles.docId))
    .where(eq(localFiles.state, state))
    .groupBy(localFiles.fileKey);
}

export function useWaitingRecords(): LocalQuery<WaitingRecord[]> {
  return useLocalQuery(['waitingRecords'], async (orm) => {
    const records = await orm
      .select({
        docId: outbox.docId,
        collection: outbox.collection,
        label: outbox.label,
        editedAt: min(outbox.editedAt),
      })
      .from(outbox)
      .where(isUnsentWork)
      .groupBy(outbox.docId)
      .orderBy(min(outbox.sequence))
      .limit(MAX_WAITING_ROWS);
    const files = await listFiles(orm, 'pending');
    const queuedIds = new Set(records.map((record) => record.docId));
    const otherFiles = files.filter((file) => !queuedIds.has(file.docId));
    return [...records, ...otherFiles].slice(0, MAX_WAITING_ROWS);
  });
}

interface AttentionItems {
  rejectedGroups: RejectedGroup[];
  notes: ConflictNote[];
  failedFiles: UnsentFile[];
}

export function useAttentionItems(): LocalQuery<AttentionItems> {
  return useLocalQuery(['attentionItems'], async (orm) => ({
    rejectedGroups: await listRejectedGroups(orm),
    notes: await orm.select().from(conflictNotes).orderBy(conflictNotes.editedAt),
    failedFiles: await listFiles(orm, 'failed'),
  }));
}
