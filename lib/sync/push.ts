import { eq, sql } from 'drizzle-orm';

import { HttpError } from '@/lib/api/errors';
import type { PushEntry } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { outbox, type OutboxEntry } from '@/lib/database/tables/device';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

import { settleRefusedEntry, settleResults } from './push-results';
import { adoptGeneration, loadSyncState } from './state';

export const PUSH_BATCH_SIZE = 100;

function listIds(entries: OutboxEntry[]): string[] {
  return entries.map((entry) => entry.id);
}

/** Marks the next entries as sent before the request leaves, so that no edit replaces them. */
async function takeBatch(orm: Orm, batchSize: number): Promise<OutboxEntry[]> {
  const entries = await orm
    .select()
    .from(outbox)
    .where(eq(outbox.state, 'queued'))
    .orderBy(outbox.sequence)
    .limit(batchSize);
  if (entries.length > 0) {
    await orm
      .update(outbox)
      .set({ isSent: true })
      .where(isAnyOf(outbox.id, listIds(entries)));
  }
  return entries;
}

function convertToPushEntry(entry: OutboxEntry): PushEntry {
  const { id, collection, docId, op, baseRev, payload, baseValues, editedAt, resolvesConflict } =
    entry;
  const fields = { id, docId, op, baseRev, payload, baseValues, editedAt, resolvesConflict };
  // TypeScript does not distribute a value over a union of more than 25 members.
  return { collection, ...fields } as PushEntry;
}

async function sendBatch(workspace: Workspace, entries: OutboxEntry[]): Promise<void> {
  const { cursor, generation } = await workspace.database.read(loadSyncState);
  const response = await workspace.api.push({
    cursor,
    generation,
    entries: entries.map(convertToPushEntry),
  });
  await workspace.database.write(async (orm) => {
    if (await adoptGeneration(orm, response.generation)) return;
    await settleResults(orm, entries, response.results, getCurrentInstant(workspace));
  });
}

function isRequestRefused(error: unknown): error is HttpError {
  return error instanceof HttpError && (error.status === 400 || error.status === 413);
}

/** Sends every queued entry, in order. A transient failure throws and leaves the rest queued. */
export async function pushOutbox(workspace: Workspace): Promise<void> {
  const { database } = workspace;
  let batchSize = PUSH_BATCH_SIZE;
  for (;;) {
    const entries = await database.write((orm) => takeBatch(orm, batchSize));
    const [firstEntry] = entries;
    if (!firstEntry) return;
    try {
      await sendBatch(workspace, entries);
    } catch (error) {
      if (!isRequestRefused(error)) {
        await database.write((orm) =>
          orm
            .update(outbox)
            .set({ attempts: sql`${outbox.attempts} + 1` })
            .where(isAnyOf(outbox.id, listIds(entries))),
        );
        throw error;
      }
      if (entries.length > 1) {
        batchSize = Math.ceil(entries.length / 2);
        continue;
      }
      const errorCode = error.status === 413 ? 'too_large' : 'invalid_request';
      const now = getCurrentInstant(workspace);
      await database.write((orm) => settleRefusedEntry(orm, firstEntry, errorCode, now));
      batchSize = PUSH_BATCH_SIZE;
    }
  }
}
