/** Limits how long the device keeps sent work for the case that the server is restored. */
import { addDays, isAfter, subDays } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { localFiles, outbox } from '@/lib/database/tables/device';

import { loadSyncState } from './state';

const RETENTION_DAYS = 30;
/** A longer interval between two syncs may be a jump of the clock, rather than elapsed time. */
const MAX_TRUSTED_INTERVAL_DAYS = 7;

const IS_ACKNOWLEDGED = eq(outbox.state, 'acknowledged');
const IS_UPLOADED = eq(localFiles.state, 'uploaded');

async function restartRetention(orm: Orm, now: Date): Promise<void> {
  await orm.update(outbox).set({ settledAt: now.toISOString() }).where(IS_ACKNOWLEDGED);
  await orm.update(localFiles).set({ transferredAt: now.toISOString() }).where(IS_UPLOADED);
}

/** Call it at the end of a complete sync, before `lastSyncedAt` is updated. */
export async function expireAcknowledgedWork(orm: Orm, now: Date): Promise<void> {
  const { lastSyncedAt } = await loadSyncState(orm);
  if (lastSyncedAt && isAfter(now, addDays(lastSyncedAt, MAX_TRUSTED_INTERVAL_DAYS))) {
    await restartRetention(orm, now);
    return;
  }
  const cutoff = subDays(now, RETENTION_DAYS).toISOString();
  await orm.delete(outbox).where(and(IS_ACKNOWLEDGED, lt(outbox.settledAt, cutoff)));
  // From here on, the file is only a cached copy.
  await orm
    .update(localFiles)
    .set({ state: 'downloaded' })
    .where(and(IS_UPLOADED, lt(localFiles.transferredAt, cutoff)));
}
