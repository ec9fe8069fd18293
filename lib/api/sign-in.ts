import type { CoreServices, DeviceServices } from '@/lib/device/types';
import { RuleError } from '@/lib/errors';

import { createPublicClient, unwrapResponse } from './http';
import { type Account, CLIENT_ID, deleteTokens, loadTokens, obtainTokens } from './tokens';
import type { Schemas } from './types';

export const MINIMUM_SERVER_VERSION = '1.0.0';

export class UnsupportedVersionError extends Error {
  constructor(readonly serverVersion: string) {
    super(`serverVersion ${serverVersion} is below ${MINIMUM_SERVER_VERSION}.`);
  }
}

function isVersionSupported(serverVersion: string): boolean {
  const actualParts = serverVersion.split('.').map((part) => parseInt(part, 10));
  const firstDifference = MINIMUM_SERVER_VERSION.split('.')
    .map((part, index) => (actualParts[index] ?? 0) - Number(part))
    .find((difference) => difference !== 0);
  return firstDifference === undefined || firstDifference > 0;
}

function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function discoverOrganisation(
  services: CoreServices,
  organisationCode: string,
): Promise<Schemas['DiscoverResponse']> {
  return unwrapResponse(
    createPublicClient(services).POST('/auth/discover', { body: { organisationCode } }),
  );
}

/** Runs the OAuth code flow with PKCE. Resolves to null if the user closes the sign-in page. */
export async function authenticateUser(
  services: DeviceServices,
  organisationCode: string,
  language: string,
): Promise<Account | null> {
  const { crypto, signInBrowser } = services;
  const { signInUrl, serverVersion } = await discoverOrganisation(services, organisationCode);
  if (!isVersionSupported(serverVersion)) throw new UnsupportedVersionError(serverVersion);

  const state = crypto.createUuid();
  const codeVerifier = crypto.createUuid() + crypto.createUuid() + crypto.createUuid();
  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    response_type: 'code',
    redirect_uri: signInBrowser.redirectUri,
    state,
    code_challenge: convertToBase64Url(await crypto.hashSha256Base64(codeVerifier)),
    code_challenge_method: 'S256',
    ui_locales: language,
  });
  const callbackUrl = await signInBrowser.open(`${signInUrl}?${query}`);
  if (callbackUrl === null) return null;

  const callback = new URL(callbackUrl).searchParams;
  const code = callback.get('code');
  if (!code || callback.get('state') !== state) throw new RuleError('errors.invalid_grant');
  const { account } = await obtainTokens(services, {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: signInBrowser.redirectUri,
  });
  return account;
}

/** Deletes this device's tokens, and asks the server to revoke them without waiting for it. */
export async function revokeTokens(services: CoreServices, account: Account): Promise<void> {
  const tokens = await loadTokens(services, account);
  await deleteTokens(services, account);
  if (!tokens) return;
  createPublicClient(services)
    .POST('/auth/sign-out', { body: { refreshToken: tokens.refreshToken } })
    .catch(() => {
      // Offline. The only copy of the tokens is gone, and the server lets the session expire.
    });
}
