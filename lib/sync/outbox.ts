import { and, desc, eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { isFreeText } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { localFiles, outbox, type OutboxEntry } from '@/lib/database/tables/device';

import { type Change, isCreate } from './entries';
import { applyChange } from './records';

export function isTextEdit(change: Change): boolean {
  const [field, ...otherFields] = Object.keys(change.payload);
  return (
    field !== undefined &&
    otherFields.length === 0 &&
    isFreeText(change.collection, field) &&
    !isCreate(change) &&
    !change.resolvesConflict
  );
}

/** Finds the record's last entry, if it was never sent and `change` continues its text edit. */
async function findContinuedEntry(orm: Orm, change: Change): Promise<OutboxEntry | undefined> {
  if (!isTextEdit(change)) return undefined;
  const lastEntry = await orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.docId, change.docId), eq(outbox.state, 'queued')))
    .orderBy(desc(outbox.sequence))
    .limit(1)
    .get();
  const isContinued =
    lastEntry &&
    !lastEntry.isSent &&
    isTextEdit(lastEntry) &&
    isEqual(lastEntry.payload, change.baseValues);
  return isContinued ? lastEntry : undefined;
}

/** Writes `change` to its row and to the outbox. */
export async function queueChange(orm: Orm, entryId: string, change: Change): Promise<void> {
  await applyChange(orm, change);
  const continuedEntry = await findContinuedEntry(orm, change);
  if (continuedEntry) {
    await orm
      .update(outbox)
      .set({ payload: change.payload, editedAt: change.editedAt })
      .where(eq(outbox.id, continuedEntry.id));
  } else {
    await orm.insert(outbox).values({ ...change, id: entryId });
  }
}

/** Queues recent work again, ahead of newer entries, because a restored server may lack it. */
export async function requeueAcknowledgedWork(orm: Orm): Promise<void> {
  await orm
    .update(outbox)
    .set({ state: 'queued', settledAt: null })
    .where(eq(outbox.state, 'acknowledged'));
  await orm
    .update(localFiles)
    .set({ state: 'pending', attempts: 0 })
    .where(eq(localFiles.state, 'uploaded'));
}
