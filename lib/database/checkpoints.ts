/**
 * Checkpoints the WAL on a second connection. SQLite's automatic checkpoint is part of a commit, so
 * saves and screens would wait while it syncs two files.
 *
 * It needs SQLite 3.51.3 or later, where a checkpoint is safe while another connection writes.
 */
import type { SqlConnection } from '@/lib/device/types';
import { createSerialTask } from '@/lib/sync/serial-task';

const MIB = 2 ** 20;
export const CHECKPOINT_WAL_BYTES = 8 * MIB;
export const MAX_WAL_BYTES = 48 * MIB;

export interface Checkpointer {
  /** Call it after each commit, before the next statement. It neither throws nor waits for the disk. */
  startIfDue(): Promise<void>;
  /**
   * The WAL is reused only after a checkpoint that no commit overlapped. A caller that commits
   * without pause must therefore wait for one when this is true.
   */
  isOverLimit(): boolean;
  /** Resolves once the commits so far are copied. It never throws. */
  run(): Promise<void>;
  close(): Promise<void>;
}

/** `openConnection` opens the file of `writer` again. It is called for the first checkpoint. */
export function createCheckpointer(
  writer: SqlConnection,
  openConnection: () => Promise<SqlConnection>,
): Checkpointer {
  let connection: SqlConnection | undefined;
  let pageSize: number | undefined;
  let walBytes = 0;
  let lastRun = Promise.resolve();

  function ignoreFailure(): void {
    // The commits stay in the WAL, and the next one tries again, as SQLite's own checkpoint does.
  }

  async function runCheckpoint(): Promise<void> {
    connection ??= await openConnection();
    await connection.executeScript('pragma wal_checkpoint(passive)');
  }

  const task = createSerialTask(() => runCheckpoint().catch(ignoreFailure));

  function run(): Promise<void> {
    lastRun = task.run();
    return lastRun;
  }

  async function startIfDue(): Promise<void> {
    pageSize ??= Number((await writer.query('pragma page_size', []))[0]?.[0]);
    const [[, frameCount] = []] = await writer.query('pragma wal_checkpoint(noop)', []);
    walBytes = Number(frameCount) * pageSize;
    if (walBytes >= CHECKPOINT_WAL_BYTES) void run();
  }

  return {
    startIfDue: () => startIfDue().catch(ignoreFailure),
    isOverLimit: () => walBytes >= MAX_WAL_BYTES,
    run,

    async close() {
      task.stop();
      await lastRun;
      await connection?.close();
    },
  };
}
