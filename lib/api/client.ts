import { Mutex } from 'async-mutex';

import type { CoreServices } from '@/lib/device/types';

import { HttpError, NetworkError, SessionExpiredError } from './errors';
import { createTypedClient, requestBytes, sendRequest, unwrapResponse } from './http';
import { type Account, loadTokens, obtainTokens, type Tokens } from './tokens';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 300_000;

/** The calls of a signed-in user. Each refreshes an expired access token by itself. */
export interface ApiClient {
  push(request: Schemas['PushRequest']): Promise<Schemas['PushResponse']>;
  /** Resolves to the JSON of a `PullPage`, in UTF-8. */
  pull(cursor: string | null): Promise<Uint8Array>;
  uploadFile(fileKey: string, path: string): Promise<void>;
  /** Resolves to the file's size in bytes. */
  downloadFile(
    fileKey: string,
    path: string,
    onProgress?: (fraction: number) => void,
  ): Promise<number>;
}

export function createApiClient(services: CoreServices, account: Account): ApiClient {
  const refreshMutex = new Mutex();

  async function requireTokens(): Promise<Tokens> {
    const tokens = await loadTokens(services, account);
    if (!tokens) throw new SessionExpiredError('No tokens are stored.');
    return tokens;
  }

  async function refreshTokens(refusedTokens: Tokens): Promise<Tokens> {
    const storedTokens = await requireTokens();
    const isAlreadyRefreshed = storedTokens.accessToken !== refusedTokens.accessToken;
    if (isAlreadyRefreshed) return storedTokens;
    try {
      const { tokens } = await obtainTokens(services, {
        grant_type: 'refresh_token',
        refresh_token: storedTokens.refreshToken,
      });
      return tokens;
    } catch (error) {
      if (error instanceof HttpError && error.status === 401) {
        throw new SessionExpiredError('The refresh token was refused.', { cause: error });
      }
      // Not an HttpError: callers would take its status for an answer to their own request.
      throw new NetworkError('The token refresh failed.', { cause: error });
    }
  }

  async function sendAuthorized<Result extends { status: number }>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const tokens = await requireTokens();
    const result = await send({ Authorization: `Bearer ${tokens.accessToken}` });
    if (result.status !== 401) return result;
    const newTokens = await refreshMutex.runExclusive(() => refreshTokens(tokens));
    return send({ Authorization: `Bearer ${newTokens.accessToken}` });
  }

  const client = createTypedClient(services.apiUrl, (url, init) =>
    sendAuthorized((headers) =>
      sendRequest(services, url, { ...init, headers: { ...init.headers, ...headers } }),
    ),
  );

  return {
    push: (body) => unwrapResponse(client.POST('/sync/push', { body })),

    async pull(cursor) {
      const query = cursor === null ? '' : `?since=${encodeURIComponent(cursor)}`;
      const { status, bytes, error } = await sendAuthorized((headers) =>
        requestBytes(services, `${services.apiUrl}/sync/pull${query}`, { method: 'GET', headers }),
      );
      if (!bytes) throw new HttpError(status, error);
      return bytes;
    },

    async uploadFile(fileKey, path) {
      const body = new FormData();
      body.append('fileKey', fileKey);
      body.append('file', await services.files.readBlob(path), fileKey);
      const url = `${services.apiUrl}/media`;
      const response = await sendAuthorized((headers) =>
        sendRequest(services, url, { method: 'POST', headers, body }, UPLOAD_TIMEOUT_MS),
      );
      if (!response.ok) {
        // A proxy's error page is not JSON.
        const errorBody = (await response.json().catch(() => ({}))) as Schemas['ErrorBody'];
        throw new HttpError(response.status, errorBody);
      }
      // A captive portal also answers 200, so only the echoed key proves that the file is stored.
      const reply = (await response.json()) as Schemas['FileReference'];
      if (reply.fileKey !== fileKey) throw new NetworkError(`No receipt for fileKey ${fileKey}.`);
    },

    async downloadFile(fileKey, path, onProgress) {
      const url = `${services.apiUrl}/media/${fileKey}`;
      const { status, size } = await sendAuthorized((headers) =>
        services.files.download({ url, headers, path, onProgress }),
      );
      if (status !== 200) throw new HttpError(status);
      return size;
    },
  };
}
