/** Limits how long the device keeps sent work for the case that the server is restored. */
import { addDays, differenceInSeconds, subDays } from 'date-fns';
import { and, type Column, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { localFiles, outbox } from '@/lib/database/tables/device';

import { loadSyncState } from './state';

const RETENTION_DAYS = 30;
/** A longer interval between two syncs may be a jump of the clock, so only this much of it counts. */
const MAX_TRUSTED_INTERVAL_DAYS = 7;

const IS_ACKNOWLEDGED = eq(outbox.state, 'acknowledged');
const IS_UPLOADED = eq(localFiles.state, 'uploaded');

/** Moves the start of each retention period `seconds` later, up to `now`. */
async function extendRetention(orm: Orm, seconds: number, now: Date): Promise<void> {
  const shiftInstant = (column: Column): SQL =>
    sql`min(${now.toISOString()}, strftime('%Y-%m-%dT%H:%M:%fZ', ${column}, ${`+${seconds} seconds`}))`;
  await orm
    .update(outbox)
    .set({ settledAt: shiftInstant(outbox.settledAt) })
    .where(IS_ACKNOWLEDGED);
  await orm
    .update(localFiles)
    .set({ transferredAt: shiftInstant(localFiles.transferredAt) })
    .where(IS_UPLOADED);
}

/** Call it at the end of a complete sync, before `lastSyncedAt` is updated. */
export async function expireAcknowledgedWork(orm: Orm, now: Date): Promise<void> {
  const { lastSyncedAt } = await loadSyncState(orm);
  const trustedUntil = addDays(lastSyncedAt ?? now, MAX_TRUSTED_INTERVAL_DAYS);
  if (now > trustedUntil) await extendRetention(orm, differenceInSeconds(now, trustedUntil), now);

  const cutoff = subDays(now, RETENTION_DAYS).toISOString();
  await orm.delete(outbox).where(and(IS_ACKNOWLEDGED, lt(outbox.settledAt, cutoff)));
  // From here on, the file is only a cached copy.
  await orm
    .update(localFiles)
    .set({ state: 'downloaded' })
    .where(and(IS_UPLOADED, lt(localFiles.transferredAt, cutoff)));
}
