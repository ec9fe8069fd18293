import type { Orm } from '@/lib/database/database';
import { syncState } from '@/lib/database/tables/device';
import { deleteOrphanedFiles } from '@/lib/media/files';
import type { Workspace } from '@/lib/workspace';

import { type ParsedPage, parsePage } from './page';
import { deleteUnconfirmedRows, listProvisionalIds } from './provisional';
import { downloadPage, type PageRequest, requestPage, storePage } from './pull';
import { pushOutbox } from './push';
import { hasQueuedEntries } from './records';
import { expireAcknowledgedWork } from './retention';

export interface SyncOptions {
  /** Called before each page, once the outbox is empty. */
  onPushed?: () => void;
  /** Called after each commit but the last. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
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

  /** Resolves to the next page if it has arrived, and needs no more than storing. */
  async function takeArrivedPage(orm: Orm, generation: string): Promise<ParsedPage | undefined> {
    const body = nextRequest?.arrivedBody;
    if (!body || signal?.aborted || (await hasQueuedEntries(orm))) return undefined;
    const page = await parsePage(orm, body);
    if (!page.hasMore || page.requiresReset || page.generation !== generation) return undefined;
    nextRequest = requestPage(workspace, page.cursor);
    return page;
  }

  for (let isFirstPage = true; ; isFirstPage = false) {
    if (await workspace.database.read(hasQueuedEntries)) {
      await pushOutbox(workspace);
      // A page that was read before the push would undo what the push brought back.
      nextRequest = undefined;
    }
    onPushed?.();
    const page = await downloadPage(workspace, nextRequest);
    // The next page downloads while this one is stored.
    nextRequest = page.hasMore ? requestPage(workspace, page.cursor) : undefined;
    // The first page is committed alone, because Today waits for it.
    const { hasMore, progress } = await storePage(
      workspace,
      page,
      isFirstPage ? undefined : (orm) => takeArrivedPage(orm, page.generation),
    );
    if (signal?.aborted) return;
    if (!hasMore) break;
    onProgress?.(progress);
  }

  const now = workspace.services.clock.now();
  await workspace.database.write(async (orm) => {
    await expireAcknowledgedWork(orm, now);
    await orm.update(syncState).set({ lastSyncedAt: now.toISOString() });
    await deleteUnconfirmedRows(orm, provisionalIds);
  });
  await deleteOrphanedFiles(workspace);
}
