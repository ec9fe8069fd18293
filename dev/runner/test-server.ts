/** Runs the real server on a throwaway database, for the end-to-end tests and the simulation. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import waitOn from 'wait-on';

import { buildServerEnvironment, PYTHON, runSeedCommand, type ServerOptions } from './stack';

const START_TIMEOUT_MS = 120_000;

export interface TestServer {
  stateDirectory: string;
  serverEnvironment: Record<string, string>;
  /** Runs Python with `apiArguments`, and resolves once the API answers at `apiUrl`. */
  startApi(apiUrl: string, apiArguments: string[]): Promise<void>;
  /** Stops every API process, then deletes the database and the state directory. */
  stop(): Promise<void>;
}

function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/rivetlog_e2e_${randomBytes(8).toString('hex')}`;
  return url.href;
}

/** Creates and migrates the database. */
export function createTestServer(
  options: Pick<ServerOptions, 'previewOrigins' | 'publicUrl' | 'mailPort'>,
): TestServer {
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'rivetlog-e2e-'));
  const serverEnvironment = buildServerEnvironment({
    ...options,
    databaseUrl: buildDatabaseUrl(),
    secretKey: randomBytes(32).toString('hex'),
    stateDirectory,
  });
  runSeedCommand(serverEnvironment, 'prepare');
  const apiStoppers: (() => Promise<unknown>)[] = [];

  return {
    stateDirectory,
    serverEnvironment,

    async startApi(apiUrl, apiArguments) {
      const env = { ...process.env, ...serverEnvironment };
      const api = spawn(PYTHON, apiArguments, { env, stdio: 'inherit' });
      const exit = once(api, 'exit');
      apiStoppers.push(() => {
        // A graceful stop waits for idle connections, and never times out on a simulated clock.
        api.kill('SIGINT');
        return exit;
      });
      await waitOn({ resources: [`${apiUrl}/health`], timeout: START_TIMEOUT_MS });
    },

    async stop() {
      await Promise.all(apiStoppers.map((stopApi) => stopApi()));
      runSeedCommand(serverEnvironment, 'drop');
      rmSync(stateDirectory, { recursive: true });
    },
  };
}
