/** The processes that every run shares. */
import { execFile } from 'node:child_process';
import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { buildApiArguments } from '../runner/stack';
import { createTestServer } from '../runner/test-server';

const runCommand = promisify(execFile);

export interface Stack {
  apiUrl: string;
  /** A second API process takes the pushes that it is killed in, so the first keeps its caches. */
  doomedApiUrl: string;
  mediaDirectory: string;
  saveBackup(directory: string): Promise<void>;
  /** The tables must be empty. */
  loadBackup(directory: string): Promise<void>;
  clearMedia(): Promise<void>;
  stop(): Promise<void>;
}

export async function startStack(): Promise<Stack> {
  const apiUrl = `http://127.0.0.1:${await getPort()}`;
  const doomedApiUrl = `http://127.0.0.1:${await getPort()}`;
  const server = createTestServer({
    previewOrigins: [],
    publicUrl: apiUrl,
    mailPort: await getPort(),
  });
  const { DATABASE_URL: databaseUrl = '', MEDIA_DIRECTORY: mediaDirectory = '' } =
    server.serverEnvironment;

  function startApi(url: string): Promise<void> {
    return server.startApi(url, [
      ...buildApiArguments(new URL(url).host, 'dev.simulation.server.wsgi:app'),
      '--preload',
    ]);
  }

  async function clearMedia(): Promise<void> {
    await rm(mediaDirectory, { recursive: true, force: true });
    await mkdir(mediaDirectory);
  }

  try {
    await clearMedia();
    await Promise.all([startApi(apiUrl), startApi(doomedApiUrl)]);
  } catch (error) {
    await server.stop();
    throw error;
  }

  return {
    apiUrl,
    doomedApiUrl,
    mediaDirectory,
    clearMedia,
    stop: server.stop,

    async saveBackup(directory) {
      await rm(directory, { recursive: true, force: true });
      await cp(mediaDirectory, path.join(directory, 'media'), { recursive: true });
      await runCommand('pg_dump', [
        ...['--data-only', '--no-sync', '--exclude-table', 'alembic_version'],
        ...['--file', path.join(directory, 'data.sql'), databaseUrl],
      ]);
    },

    async loadBackup(directory) {
      await clearMedia();
      await cp(path.join(directory, 'media'), mediaDirectory, { recursive: true });
      await runCommand('psql', [
        ...['--no-psqlrc', '--single-transaction', '--set', 'ON_ERROR_STOP=1'],
        ...['--file', path.join(directory, 'data.sql'), databaseUrl],
      ]);
    },
  };
}
