import { SessionExpiredError } from '@/lib/api/errors';
import { downloadOpenWorkFiles } from '@/lib/media/prefetch';
import { uploadPendingFiles } from '@/lib/media/uploads';
import type { Workspace } from '@/lib/workspace';

import { getRetryDelayMs } from './backoff';
import { isTextEdit } from './outbox';
import { findLastUnsentEntry } from './pending';
import { createSerialTask } from './serial-task';
import { synchronizeRecords } from './synchronize';

export const SYNC_INTERVAL_MS = 5 * 60_000;
export const WRITE_DELAY_MS = 200;
/** Text is saved as it is typed. Waiting longer lets many saves share one outbox entry. */
export const TEXT_EDIT_DELAY_MS = 5000;

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** From 0 to 1 during a pull of several pages. */
  progress: number | null;
  /** Why the last sync failed. */
  error: unknown;
}

export interface SyncListener {
  onStatusChange(status: Partial<SyncStatus>): void;
  onSessionExpired(): void;
}

export interface SyncEngine {
  /** Resolves when records are in sync or the attempt has failed. It never throws. */
  syncNow(): Promise<void>;
  /** Syncs after `delayMs`, unless another sync begins sooner. */
  scheduleSync(delayMs: number): void;
  stop(): void;
}

/** Syncs at once, then on reconnect, after a write, after a failure, and at an interval. */
export function startSyncEngine(workspace: Workspace, listener: SyncListener): SyncEngine {
  const { network } = workspace.services;
  let failureCount = 0;

  function handleFailure(error: unknown, signal: AbortSignal): void {
    if (signal.aborted) return;
    if (error instanceof SessionExpiredError) return listener.onSessionExpired();
    failureCount += 1;
    listener.onStatusChange({ error });
    recordTask.schedule(getRetryDelayMs(failureCount));
  }

  // Files have tasks of their own, so that a record never waits for a file.
  const uploadTask = createSerialTask(async (signal) => {
    try {
      const retryDelayMs = await uploadPendingFiles(workspace);
      if (retryDelayMs !== null) recordTask.schedule(retryDelayMs);
    } catch (error) {
      handleFailure(error, signal);
    }
  });
  const downloadTask = createSerialTask((signal) =>
    downloadOpenWorkFiles(workspace).catch((error) => handleFailure(error, signal)),
  );

  const recordTask = createSerialTask(async (signal) => {
    const report = (status: Partial<SyncStatus>): void => {
      if (!signal.aborted) listener.onStatusChange(status);
    };
    try {
      const isOnline = await network.isOnline();
      report({ isOnline, isSyncing: isOnline });
      if (!isOnline) return;
      await synchronizeRecords(workspace, {
        signal,
        // A file waits for its record, but not for a long or failing pull.
        onPushed: () => void uploadTask.run(),
        onProgress: (progress) => report({ progress }),
      });
      failureCount = 0;
      report({ error: null });
      void uploadTask.run();
      void downloadTask.run();
    } catch (error) {
      handleFailure(error, signal);
    } finally {
      report({ isSyncing: false, progress: null });
      recordTask.schedule(SYNC_INTERVAL_MS);
    }
  });

  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    failureCount = 0;
    listener.onStatusChange({ isOnline, error: null });
    if (isOnline) void recordTask.run();
  });
  const unsubscribeFromDatabase = workspace.database.subscribe((changedTables) => {
    // After a failure, the backoff decides when to try again.
    if (!changedTables.has('outbox') || failureCount > 0) return;
    workspace.database.read(findLastUnsentEntry).then(
      (entry) =>
        entry && recordTask.schedule(isTextEdit(entry) ? TEXT_EDIT_DELAY_MS : WRITE_DELAY_MS),
      (error) => listener.onStatusChange({ error }),
    );
  });
  void recordTask.run();

  return {
    syncNow: recordTask.run,
    scheduleSync: recordTask.schedule,
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromDatabase();
      [recordTask, uploadTask, downloadTask].forEach((task) => task.stop());
    },
  };
}
