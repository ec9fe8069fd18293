/** Exports the preview, and serves it with a real server on a throwaway database. */
import { execFileSync, spawn } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

import { publishStack } from './stack';
import {
  buildApiArguments,
  buildMailArguments,
  copyVendorFiles,
  EXPO_ENVIRONMENT,
  PYTHON,
  ROOT_DIRECTORY,
  runSeedCommand,
} from '../../dev/runner/stack';
import { createTestServer } from '../../dev/runner/test-server';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

function exportPreview() {
  copyVendorFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export default async function startStack() {
  if (!process.env.E2E_REUSE_EXPORT) exportPreview();

  const [apiPort, previewPort, mailPort] = [await getPort(), await getPort(), await getPort()];
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const server = createTestServer({ previewOrigins: [previewUrl], publicUrl: apiUrl, mailPort });
  const { stateDirectory, serverEnvironment } = server;
  try {
    if (process.env.E2E_SEED_DEMO) runSeedCommand(serverEnvironment, 'demo');
    const apiArguments = buildApiArguments(`127.0.0.1:${apiPort}`);
    await server.startApi(apiUrl, apiArguments);
  } catch (error) {
    await server.stop();
    throw error;
  }

  const mail = spawn(PYTHON, buildMailArguments(mailPort, stateDirectory), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const preview = createServer(sirv(EXPORT_DIRECTORY, { single: true })).listen(
    previewPort,
    '127.0.0.1',
  );
  publishStack({ apiUrl, previewUrl, stateDirectory, serverEnvironment });

  return async function stopStack() {
    preview.close();
    mail.kill();
    await server.stop();
  };
}
