import { createHash, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { ApiRecord, CollectionName, Payload, WritableCollectionName } from '@/lib/api/types';

import { getStack } from './stack';

export interface Login {
  organisationCode: string;
  email: string;
  password: string;
}

// The server closes an idle connection sooner than Node stops reusing it.
const NO_KEEP_ALIVE = { Connection: 'close' };
const OAUTH_CLIENT = { client_id: 'rivetlog-app', redirect_uri: 'rivetlog://auth/callback' };

async function requestTokens({ organisationCode, email, password }: Login) {
  const { apiUrl } = getStack();
  const verifier = randomUUID() + randomUUID();
  const query = new URLSearchParams({
    ...OAUTH_CLIENT,
    response_type: 'code',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const redirect = await fetch(`${apiUrl}/auth/${organisationCode}/sign-in?${query}`, {
    method: 'POST',
    headers: NO_KEEP_ALIVE,
    body: new URLSearchParams({ email, password }),
    redirect: 'manual',
  });
  const code = new URL(redirect.headers.get('Location')!).searchParams.get('code')!;
  const response = await fetch(`${apiUrl}/auth/token`, {
    method: 'POST',
    headers: NO_KEEP_ALIVE,
    body: new URLSearchParams({
      ...OAUTH_CLIENT,
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
    }),
  });
  return response.json();
}

/** A user who acts through the API, to arrange a test's records or to check what the server has. */
export class ApiUser {
  private constructor(
    readonly userId: string,
    readonly organisationId: string,
    readonly accessToken: string,
  ) {}

  static async signIn(login: Login) {
    const tokens = await requestTokens(login);
    return new ApiUser(tokens.user_id, tokens.organisation_id, tokens.access_token);
  }

  request(path: string, body?: object) {
    return fetch(getStack().apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...NO_KEEP_ALIVE,
        Authorization: `Bearer ${this.accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
  }

  create<Name extends WritableCollectionName>(
    collection: Name,
    payload: Payload<Name>,
    docId: string = randomUUID(),
  ) {
    return this.push<Name>({ collection, docId, baseRev: 0, payload });
  }

  update<Name extends WritableCollectionName>(
    collection: Name,
    record: ApiRecord<Name>,
    payload: Payload<Name>,
  ) {
    return this.push<Name>({
      collection,
      docId: record.id,
      baseRev: record.rev,
      payload,
      baseValues: record,
    });
  }

  /** Lists a collection's records. The organisation must fit in one page. */
  async list<Name extends CollectionName>(collection: Name): Promise<ApiRecord<Name>[]> {
    const page = await (await this.request('/sync/pull')).json();
    return page.changes[collection] ?? [];
  }

  private async push<Name extends CollectionName>(entry: object): Promise<ApiRecord<Name>> {
    const entries = [{ id: randomUUID(), op: 'upsert', ...entry }];
    const { results } = await (await this.request('/sync/push', { entries })).json();
    expect(results[0]).toMatchObject({ status: 'ok', error: null });
    return results[0].record;
  }
}
