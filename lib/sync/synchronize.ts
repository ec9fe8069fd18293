import { eq } from 'drizzle-orm';

import { outbox, syncState } from '@/lib/database/tables/device';
import { deleteOrphanedFiles } from '@/lib/media/files';
import type { Workspace } from '@/lib/workspace';

import { expireAcknowledgedWork } from './outbox';
import { deleteUnconfirmedRows, listProvisionalIds } from './provisional';
import { downloadPage, type PageRequest, requestPage, storePage } from './pull';
import { pushOutbox } from './push';

export interface SyncOptions {
  /** Called before each page, once the outbox is empty. */
  onPushed?: () => void;
  /** Called after each page but the last. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

async function hasQueuedEntries({ database }: Workspace): Promise<boolean> {
  return (await database.read((orm) => orm.$count(outbox, eq(outbox.state, 'queued')))) > 0;
}

/**
 * Pushes, then pulls until the device is up to date. It pushes again before every page, so that
 * new work does not wait for a long download. The caller runs one at a time.
 */
export async function synchronizeRecords(
  workspace: Workspace,
  { onPushed, onProgress, signal }: SyncOptions = {},
): Promise<void> {
  const provisionalIds = await workspace.database.read(listProvisionalIds);
  let nextRequest: PageRequest | undefined;
  for (;;) {
    if (await hasQueuedEntries(workspace)) {
      await pushOutbox(workspace);
      // A page that was read before the push would undo what the push brought back.
      nextRequest = undefined;
    }
    onPushed?.();
    const page = await downloadPage(workspace, nextRequest);
    // The next page downloads while this one is stored.
    nextRequest = page.hasMore ? requestPage(workspace, page.cursor) : undefined;
    const { hasMore, progress } = await storePage(workspace, page);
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
