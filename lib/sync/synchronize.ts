import { syncState } from '@/lib/database/tables/device';
import { deleteOrphanedFiles } from '@/lib/media/files';
import type { Workspace } from '@/lib/workspace';

import { expireAcknowledgedWork } from './outbox';
import { deleteUnconfirmedRows, listProvisionalIds } from './provisional';
import { pullPage } from './pull';
import { pushOutbox } from './push';

export interface SyncOptions {
  /** Called after each page but the last. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Pushes, then pulls until the device is up to date. It pushes again before every page, so that
 * new work does not wait for a long download. The caller runs one at a time.
 */
export async function synchronizeRecords(
  workspace: Workspace,
  { onProgress, signal }: SyncOptions = {},
): Promise<void> {
  const provisionalIds = await workspace.database.read(listProvisionalIds);
  for (;;) {
    await pushOutbox(workspace);
    const { hasMore, progress } = await pullPage(workspace);
    if (signal?.aborted) return;
    if (!hasMore) break;
    onProgress?.(progress);
  }

  const now = workspace.services.clock.now();
  await workspace.database.write(async (orm) => {
    await orm.update(syncState).set({ lastSyncedAt: now.toISOString() });
    await deleteUnconfirmedRows(orm, provisionalIds);
    await expireAcknowledgedWork(orm, now);
  });
  await deleteOrphanedFiles(workspace);
}
