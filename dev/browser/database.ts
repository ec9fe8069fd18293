import type { DatabaseService, SqlValue } from '@/lib/device/types';

import { useControls } from '../preview/controls';

const STALL_POLL_INTERVAL_MS = 100;

interface Reply {
  result: SqlValue[][];
  errorMessage?: string;
}

/** Waits while the toolbar stalls the database, and throws while it fails it. */
async function applyFaults(): Promise<void> {
  while (useControls.getState().isDatabaseStalled) {
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
  if (useControls.getState().isDatabaseFailing) throw new Error('isDatabaseFailing is on.');
}

/** expo-sqlite's web build lacks FTS5, so the preview runs SQLite's own build in a worker. */
export function createBrowserDatabase(): DatabaseService {
  const worker = new Worker('/sqlite-worker.mjs', { type: 'module' });

  function callWorker(...message: unknown[]): Promise<SqlValue[][]> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<Reply>) => {
        port1.close();
        if (data.errorMessage) reject(new Error(data.errorMessage));
        else resolve(data.result);
      };
      worker.postMessage(message, [port2]);
    });
  }

  return {
    async open(name) {
      await callWorker('open', name);
      return {
        executeScript: async (sql) => void (await callWorker('query', name, sql)),
        query: async (sql, parameters) => {
          await applyFaults();
          return callWorker('query', name, sql, parameters.length > 0 ? parameters : undefined);
        },
        close: async () => void (await callWorker('close', name)),
      };
    },
    delete: async (name) => void (await callWorker('delete', name)),
  };
}
