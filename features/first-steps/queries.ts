import { inArray, ne, type SQL } from 'drizzle-orm';

import { FINISHED_STATUSES, OPEN_STATUSES } from '@/data/statuses';
import type { CollectionName } from '@/lib/api/types';
import { getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { interventions } from '@/lib/database/tables/interventions';
import { users } from '@/lib/database/tables/organisations';
import { loadSyncState } from '@/lib/sync/state';

export interface FirstStepsProgress {
  equipmentId: string | undefined;
  openWorkId: string | undefined;
  hasColleague: boolean;
}

async function findAnyId(
  orm: Orm,
  collection: CollectionName,
  condition?: SQL,
): Promise<string | undefined> {
  const table = getTable(collection);
  const row = await orm.select({ id: table.id }).from(table).where(condition).limit(1).get();
  return row?.id;
}

/** Resolves to null once the organisation has finished a job, or may have in history yet to arrive. */
export async function loadFirstStepsProgress(
  orm: Orm,
  userId: string,
): Promise<FirstStepsProgress | null> {
  const { status } = interventions;
  if (await findAnyId(orm, 'interventions', inArray(status, FINISHED_STATUSES))) return null;
  if ((await loadSyncState(orm)).isDownloading) return null;
  return {
    equipmentId: await findAnyId(orm, 'equipment'),
    openWorkId: await findAnyId(orm, 'interventions', inArray(status, OPEN_STATUSES)),
    hasColleague: (await findAnyId(orm, 'users', ne(users.id, userId))) !== undefined,
  };
}
