/** A fake `/auth`: one user, one version, and tokens that can be made to expire. */
import type { Account } from '@/lib/api/tokens';
import type { Schemas } from '@/lib/api/types';

import { replyWithError } from './replies';

export const FAKE_ACCOUNT: Account = {
  organisationId: '00000000-0000-4000-8000-000000000001',
  userId: '00000000-0000-4000-8000-000000000002',
};
export const FAKE_ORGANISATION_CODE = 'demo';

export class FakeAuth {
  serverVersion = '1.0.0';
  account = FAKE_ACCOUNT;
  refusesRefresh = false;
  isSignedOut = false;
  private tokenNumber = 0;

  get accessToken(): string {
    return `access-${this.tokenNumber}`;
  }

  expireAccessToken(): void {
    this.tokenNumber += 1;
  }

  isAuthorized(headers: Headers): boolean {
    return headers.get('Authorization') === `Bearer ${this.accessToken}`;
  }

  discover({ organisationCode }: Schemas['DiscoverRequest']): Response {
    if (organisationCode !== FAKE_ORGANISATION_CODE)
      return replyWithError(404, 'organisation_not_found');
    return Response.json({
      signInUrl: 'https://server.test/sign-in',
      serverVersion: this.serverVersion,
    } satisfies Schemas['DiscoverResponse']);
  }

  exchangeToken(form: URLSearchParams): Response {
    if (form.get('grant_type') === 'refresh_token' && this.refusesRefresh) {
      return replyWithError(401, 'invalid_grant');
    }
    this.tokenNumber += 1;
    return Response.json({
      access_token: this.accessToken,
      refresh_token: `refresh-${this.tokenNumber}`,
      token_type: 'Bearer',
      expires_in: 900,
      user_id: this.account.userId,
      organisation_id: this.account.organisationId,
    } satisfies Schemas['TokenResponse']);
  }

  signOut(): Response {
    this.isSignedOut = true;
    return new Response(null, { status: 204 });
  }
}
