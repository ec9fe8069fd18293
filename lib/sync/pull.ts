import { lt } from 'drizzle-orm';

import type { PullPage } from '@/lib/api/types';
import { COLLECTION_NAMES, getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { syncState } from '@/lib/database/tables/device';
import type { Workspace } from '@/lib/workspace';

import { deleteSettledRows, storeServerRecords } from './records';
import { adoptGeneration, loadSyncState } from './state';

/** Stores a page together with its cursor, so that an interrupted download resumes. */
async function storePage(orm: Orm, page: PullPage): Promise<void> {
  const state = await loadSyncState(orm);
  // A download starts a new epoch, which marks every existing row as unconfirmed.
  const isFirstPage = state.cursor === null;
  const epoch = isFirstPage ? state.epoch + 1 : state.epoch;
  const isDownloading = isFirstPage || state.isDownloading;

  for (const name of COLLECTION_NAMES) {
    const update = { records: page.changes[name] ?? [], removedIds: page.removedIds[name] ?? [] };
    await storeServerRecords(orm, name, update, epoch);
    if (isDownloading && !page.hasMore) {
      const table = getTable(name);
      await deleteSettledRows(orm, table, lt(table.epoch, epoch));
    }
  }
  await orm
    .update(syncState)
    .set({ cursor: page.cursor, epoch, isDownloading: isDownloading && page.hasMore });
}

export interface PullProgress {
  hasMore: boolean;
  /** From 0 to 1. */
  progress: number;
}

export async function pullPage(workspace: Workspace): Promise<PullProgress> {
  const { cursor } = await workspace.database.read(loadSyncState);
  const page = await workspace.api.pull(cursor);
  return workspace.database.write(async (orm) => {
    const isRestored = await adoptGeneration(orm, page.generation);
    if (isRestored || page.requiresReset) {
      await orm.update(syncState).set({ cursor: null });
      return { hasMore: true, progress: 0 };
    }
    await storePage(orm, page);
    return { hasMore: page.hasMore, progress: page.progress };
  });
}
