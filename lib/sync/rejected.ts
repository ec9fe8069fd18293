/** The actions of the "Needs attention" list. */
import { and, eq } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import {
  type FieldValues,
  localFiles,
  outbox,
  type OutboxEntry,
} from '@/lib/database/tables/device';
import type { Workspace } from '@/lib/workspace';

import { type Change, isCreate } from './entries';
import { queueChange } from './outbox';

export interface RejectedGroup {
  entry: OutboxEntry;
  /** The later rejected entries of the same record and of its children. */
  followers: OutboxEntry[];
}

/** Ids are UUIDs, so a payload value that equals one is a reference to that record. */
function concernsAnyOf(entry: OutboxEntry, docIds: ReadonlySet<unknown>): boolean {
  return docIds.has(entry.docId) || Object.values(entry.payload).some((value) => docIds.has(value));
}

export async function listRejectedGroups(orm: Orm): Promise<RejectedGroup[]> {
  const entries = await orm
    .select()
    .from(outbox)
    .where(eq(outbox.state, 'rejected'))
    .orderBy(outbox.sequence);
  const groups: (RejectedGroup & { docIds: Set<string> })[] = [];
  for (const entry of entries) {
    const group = groups.find(({ docIds }) => concernsAnyOf(entry, docIds));
    group?.followers.push(entry);
    group?.docIds.add(entry.docId);
    if (!group) groups.push({ entry, followers: [], docIds: new Set([entry.docId]) });
  }
  return groups.map(({ entry, followers }) => ({ entry, followers }));
}

/** Deletes those of `entries` that are still rejected, and resolves to them in queue order. */
async function takeRejectedEntries(orm: Orm, entries: OutboxEntry[]): Promise<OutboxEntry[]> {
  const entryIds = entries.map((entry) => entry.id);
  const takenEntries = await orm
    .delete(outbox)
    .where(and(isAnyOf(outbox.id, entryIds), eq(outbox.state, 'rejected')))
    .returning();
  return takenEntries.sort((first, second) => first.sequence - second.sequence);
}

function extractChange(entry: OutboxEntry): Change {
  const { sequence, id, state, isSent, attempts, errorCode, settledAt, ...change } = entry;
  return change;
}

/** The server deletes an uploaded file whose record does not arrive within 90 days. */
async function requeueExpiredFiles(orm: Orm, payload: FieldValues): Promise<void> {
  const texts = Object.values(payload).filter((value) => typeof value === 'string');
  await orm
    .update(localFiles)
    .set({ state: 'pending', attempts: 0 })
    .where(and(isAnyOf(localFiles.fileKey, texts), eq(localFiles.state, 'downloaded')));
}

/** Queues a group again under new entry ids. `editedValues` amend its first entry's payload. */
export function retryRejectedGroup(
  workspace: Workspace,
  { entry: firstEntry, followers }: RejectedGroup,
  editedValues: FieldValues = {},
): Promise<void> {
  return workspace.database.write(async (orm) => {
    for (const entry of await takeRejectedEntries(orm, [firstEntry, ...followers])) {
      const change = extractChange(entry);
      if (entry.id === firstEntry.id) change.payload = { ...entry.payload, ...editedValues };
      await queueChange(orm, workspace.services.crypto.createUuid(), change);
      await requeueExpiredFiles(orm, change.payload);
    }
  });
}

/** A discarded create takes its followers along: they have no record to apply to. */
export function listDiscardedEntries({ entry, followers }: RejectedGroup): OutboxEntry[] {
  return isCreate(entry) ? [entry, ...followers] : [entry];
}

export function discardRejectedGroup(workspace: Workspace, group: RejectedGroup): Promise<void> {
  return workspace.database.write(async (orm) => {
    const entries = await takeRejectedEntries(orm, listDiscardedEntries(group));
    const uncreatedIds = entries.filter(isCreate).map((entry) => entry.docId);
    // As cached copies of records that do not exist, the files go at the next clean-up.
    await orm
      .update(localFiles)
      .set({ state: 'downloaded' })
      .where(isAnyOf(localFiles.docId, uncreatedIds));
  });
}
