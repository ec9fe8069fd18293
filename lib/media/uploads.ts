import { and, eq } from 'drizzle-orm';

import { HttpError, SessionExpiredError } from '@/lib/api/errors';
import type { ErrorCode } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';
import { type LocalFile, localFiles } from '@/lib/database/tables/device';
import { getRetryDelayMs } from '@/lib/sync/backoff';
import { loadSyncState } from '@/lib/sync/state';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

export const MAX_UPLOAD_ATTEMPTS = 5;
const RATE_LIMIT_DELAY_MS = 60_000;
/** The statuses that another attempt cannot change, with the reason to show if a proxy gave none. */
const REFUSAL_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  409: 'file_key_in_use',
  413: 'too_large',
  415: 'unsupported_file_type',
};

function findRefusalCode(error: unknown): ErrorCode | null {
  if (!(error instanceof HttpError)) return null;
  const defaultCode = REFUSAL_CODES_BY_STATUS[error.status];
  return defaultCode ? (error.code ?? defaultCode) : null;
}

async function recordAttempt(
  workspace: Workspace,
  orm: Orm,
  file: LocalFile,
  state: LocalFile['state'],
  errorCode: ErrorCode | null = null,
): Promise<void> {
  const transferredAt = getCurrentInstant(workspace);
  await orm
    .update(localFiles)
    .set({ state, errorCode, attempts: file.attempts + 1, transferredAt })
    .where(and(eq(localFiles.fileKey, file.fileKey), eq(localFiles.state, 'pending')));
}

/** Resolves to false if the server was restored meanwhile, and so may lack the file again. */
async function uploadFile(workspace: Workspace, file: LocalFile): Promise<boolean> {
  const { generation } = await workspace.database.read(loadSyncState);
  await workspace.api.uploadFile(file.fileKey, file.path);
  return workspace.database.write(async (orm) => {
    if ((await loadSyncState(orm)).generation !== generation) return false;
    await recordAttempt(workspace, orm, file, 'uploaded');
    return true;
  });
}

/** Returns how long `file` must still wait after its last failed attempt. */
function getRemainingDelayMs(workspace: Workspace, file: LocalFile): number {
  if (file.attempts === 0 || !file.transferredAt) return 0;
  const elapsedMs = workspace.services.clock.now().getTime() - Date.parse(file.transferredAt);
  // A negative value means that the clock was set back, which must not postpone the upload.
  return elapsedMs < 0 ? 0 : getRetryDelayMs(file.attempts) - elapsedMs;
}

/** Tries each due file once. Resolves to the delay until the next is due, or null if none is. */
export async function uploadPendingFiles(workspace: Workspace): Promise<number | null> {
  const files = await workspace.database.read((orm) =>
    orm.select().from(localFiles).where(eq(localFiles.state, 'pending')),
  );
  const delaysMs: number[] = [];
  for (const file of files) {
    const remainingDelayMs = getRemainingDelayMs(workspace, file);
    if (remainingDelayMs > 0) {
      delaysMs.push(remainingDelayMs);
      continue;
    }
    try {
      if (!(await uploadFile(workspace, file))) delaysMs.push(0);
    } catch (error) {
      if (error instanceof SessionExpiredError) throw error;
      // An attempt made offline does not count. Reconnecting starts the next one.
      if (!(await workspace.services.network.isOnline())) return null;
      // Nor does one that the rate limit refused, which would also refuse the other files.
      if (error instanceof HttpError && error.status === 429) return RATE_LIMIT_DELAY_MS;
      const refusalCode = findRefusalCode(error);
      const hasAttemptsLeft = !refusalCode && file.attempts + 1 < MAX_UPLOAD_ATTEMPTS;
      const state = hasAttemptsLeft ? 'pending' : 'failed';
      await workspace.database.write((orm) =>
        recordAttempt(workspace, orm, file, state, refusalCode),
      );
      if (hasAttemptsLeft) delaysMs.push(getRetryDelayMs(file.attempts + 1));
    }
  }
  return delaysMs.length > 0 ? Math.min(...delaysMs) : null;
}

/** Gives a failed upload a new set of attempts, starting with the next sync. */
export async function resetFailedUpload(workspace: Workspace, fileKey: string): Promise<void> {
  await workspace.database.write((orm) =>
    orm
      .update(localFiles)
      .set({ state: 'pending', attempts: 0 })
      .where(and(eq(localFiles.fileKey, fileKey), eq(localFiles.state, 'failed'))),
  );
}
