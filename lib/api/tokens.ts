import type { CoreServices } from '@/lib/device/types';

import { createPublicClient, unwrapResponse } from './http';
import type { Schemas } from './types';

export const CLIENT_ID = 'rivetlog-app';

export interface Account {
  organisationId: string;
  userId: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

function getStorageKey(account: Account): string {
  return `tokens.${account.userId}`;
}

export async function loadTokens(services: CoreServices, account: Account): Promise<Tokens | null> {
  const json = await services.secureStorage.get(getStorageKey(account));
  return json ? (JSON.parse(json) as Tokens) : null;
}

export function deleteTokens(services: CoreServices, account: Account): Promise<void> {
  return services.secureStorage.delete(getStorageKey(account));
}

type Grant =
  | { grant_type: 'authorization_code'; code: string; code_verifier: string; redirect_uri: string }
  | { grant_type: 'refresh_token'; refresh_token: string };

/** Exchanges `grant` for tokens, and stores them under the account that they belong to. */
export async function obtainTokens(
  services: CoreServices,
  grant: Grant,
): Promise<{ account: Account; tokens: Tokens }> {
  const response: Schemas['TokenResponse'] = await unwrapResponse(
    createPublicClient(services).POST('/auth/token', {
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: { ...grant, client_id: CLIENT_ID },
    }),
  );
  const account = { organisationId: response.organisation_id, userId: response.user_id };
  const tokens = { accessToken: response.access_token, refreshToken: response.refresh_token };
  await services.secureStorage.set(getStorageKey(account), JSON.stringify(tokens));
  return { account, tokens };
}
