/** Signs in the two devices of a release fixture, on the real server. */
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import path from 'node:path';

import { CLIENT_ID, obtainTokens } from '@/lib/api/tokens';
import type { CoreServices } from '@/lib/device/types';
import { openWorkspace, type Workspace } from '@/lib/workspace';

import { createNodeServices } from '../node/services';
import { runSeedCommand } from '../runner/stack';
import type { TestServer } from '../runner/test-server';

const ORGANISATION_CODE = 'release';
const REDIRECT_URI = 'rivetlog://auth/callback';

export interface Device {
  directory: string;
  workspace: Workspace;
  /** Replace `fetch` to inject a fault. */
  transport: Pick<CoreServices, 'fetch'>;
}

interface Login {
  email: string;
  password: string;
}

async function requestCode(apiUrl: string, login: Login, verifier: string): Promise<string> {
  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const response = await fetch(`${apiUrl}/auth/${ORGANISATION_CODE}/sign-in?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ email: login.email, password: login.password }),
    redirect: 'manual',
  });
  return new URL(response.headers.get('Location') ?? '').searchParams.get('code') ?? '';
}

async function signInDevice(server: TestServer, apiUrl: string, login: Login): Promise<Device> {
  const directory = mkdtempSync(path.join(server.stateDirectory, 'device-'));
  const transport: Device['transport'] = { fetch };
  const services = createNodeServices(directory, apiUrl, (url, init) => transport.fetch(url, init));
  const verifier = randomUUID() + randomUUID();
  // An abandoned sign-in leaves its code in the database.
  await requestCode(apiUrl, login, verifier);
  const { account } = await obtainTokens(services, {
    grant_type: 'authorization_code',
    code: await requestCode(apiUrl, login, verifier),
    code_verifier: verifier,
    redirect_uri: REDIRECT_URI,
  });
  return { directory, workspace: await openWorkspace(services, account), transport };
}

export async function createDevices(
  server: TestServer,
  apiUrl: string,
): Promise<{ phone: Device; colleague: Device }> {
  const password = randomUUID();
  const administrator = { email: 'admin@example.org', password, role: 'manager', isAdmin: true };
  const manager = { email: 'manager@example.org', password, role: 'manager', isAdmin: false };
  const accounts = [{ organisationCode: ORGANISATION_CODE, users: [administrator, manager] }];
  runSeedCommand(server.serverEnvironment, 'accounts', JSON.stringify(accounts));
  return {
    phone: await signInDevice(server, apiUrl, administrator),
    colleague: await signInDevice(server, apiUrl, manager),
  };
}
