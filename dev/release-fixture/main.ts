/** `npm run generate:release-fixture`: stores what this version keeps on a phone and a server. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { pushOutbox } from '@/lib/sync/push';
import { getStorageName } from '@/lib/workspace';
import { version } from '@/package.json';
import getPort from 'get-port';

import { createDevices, type Device } from './devices';
import { dumpPhoneDatabase, dumpServerDatabase } from './dumps';
import { runScenario } from './scenario';
import { buildApiArguments, PYTHON, ROOT_DIRECTORY } from '../runner/stack';
import { createTestServer, type TestServer } from '../runner/test-server';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'tests/releases', version);
// Only the mail job issues password links, and it would also empty the mail queue.
const ISSUE_PASSWORD_LINK = `
import datetime, sys
from rivetlog.app import create_app, db
from rivetlog.auth.credentials import issue_password_token
with create_app().app_context():
    issue_password_token(sys.argv[1], datetime.timedelta(hours=1))
    db.session.commit()
`;

/** Resolves to the body of the device's next push, which never reaches the server. */
async function captureNextPush(device: Device): Promise<unknown> {
  let body = '';
  device.transport.fetch = async (_url, init) => {
    body = String(init.body);
    throw new TypeError('The network is off.');
  };
  await assert.rejects(pushOutbox(device.workspace));
  return JSON.parse(body);
}

async function writeFixture(server: TestServer, apiUrl: string): Promise<void> {
  const { phone, colleague } = await createDevices(server, apiUrl);
  await runScenario(phone, colleague);
  const { account } = phone.workspace;
  execFileSync(PYTHON, ['-c', ISSUE_PASSWORD_LINK, account.userId], {
    env: { ...process.env, ...server.serverEnvironment },
  });
  const phoneSql = dumpPhoneDatabase(path.join(phone.directory, `${getStorageName(account)}.db`));
  // This marks the entries as sent, so it follows the dump.
  const pushRequest = await captureNextPush(phone);

  const manifest = { createdAt: new Date().toISOString(), account, pushRequest };
  const files = {
    'manifest.json': `${JSON.stringify(manifest)}\n`,
    'phone.sql': phoneSql,
    'server.sql': dumpServerDatabase(server.serverEnvironment.DATABASE_URL ?? ''),
  };
  // This fails if the directory exists: a released fixture never changes.
  mkdirSync(OUTPUT_DIRECTORY);
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, name), text);
  }
  cpSync(path.join(server.stateDirectory, 'media'), path.join(OUTPUT_DIRECTORY, 'media'), {
    recursive: true,
  });
}

async function generateFixture(): Promise<void> {
  const address = `127.0.0.1:${await getPort()}`;
  const apiUrl = `http://${address}`;
  const server = createTestServer({
    previewOrigins: [],
    publicUrl: apiUrl,
    mailPort: await getPort(),
  });
  try {
    await server.startApi(apiUrl, buildApiArguments(address));
    await writeFixture(server, apiUrl);
  } finally {
    await server.stop();
  }
}

void generateFixture();
