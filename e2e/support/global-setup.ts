/** Exports the preview, and serves it with a real server on a throwaway database. */
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';
import waitOn from 'wait-on';

import { publishStack } from './stack';
import {
  buildApiArguments,
  buildMailArguments,
  buildServerEnvironment,
  copyVendorFiles,
  EXPO_ENVIRONMENT,
  PYTHON,
  ROOT_DIRECTORY,
  runSeedCommand,
} from '../../dev/runner/stack';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

function exportPreview() {
  copyVendorFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/rivetlog_e2e_${randomBytes(8).toString('hex')}`;
  return url.href;
}

export default async function startStack() {
  if (!process.env.E2E_REUSE_EXPORT) exportPreview();

  const [apiPort, previewPort, mailPort] = [await getPort(), await getPort(), await getPort()];
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const stateDirectory = mkdtempSync(path.join(tmpdir(), 'rivetlog-e2e-'));
  const serverEnvironment = buildServerEnvironment({
    databaseUrl: buildDatabaseUrl(),
    secretKey: randomBytes(32).toString('hex'),
    stateDirectory,
    previewOrigins: [previewUrl],
    publicUrl: apiUrl,
    mailPort,
  });

  function deleteState() {
    runSeedCommand(serverEnvironment, 'drop');
    rmSync(stateDirectory, { recursive: true });
  }

  runSeedCommand(serverEnvironment, 'prepare');
  try {
    if (process.env.E2E_SEED_DEMO) runSeedCommand(serverEnvironment, 'demo');
  } catch (error) {
    deleteState();
    throw error;
  }

  const api = spawn(
    PYTHON,
    [...buildApiArguments(`127.0.0.1:${apiPort}`), '--log-level', 'warning'],
    {
      env: { ...process.env, ...serverEnvironment },
      stdio: 'inherit',
    },
  );
  const mail = spawn(PYTHON, buildMailArguments(mailPort, stateDirectory), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const preview = createServer(sirv(EXPORT_DIRECTORY, { single: true })).listen(
    previewPort,
    '127.0.0.1',
  );
  await waitOn({ resources: [`${apiUrl}/health`], timeout: 60_000 });
  publishStack({ apiUrl, previewUrl, stateDirectory, serverEnvironment });

  return async function stopStack() {
    preview.close();
    mail.kill();
    api.kill();
    await once(api, 'exit');
    deleteState();
  };
}
