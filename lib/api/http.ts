import createClient, { type Client } from 'openapi-fetch';

import type { CoreServices } from '@/lib/device/types';

import { HttpError, NetworkError } from './errors';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 60_000;

export type Sender = (url: string, init: RequestInit) => Promise<Response>;

/** Sends a request, and reads its whole body with `readBody`, within `timeoutMs`. */
async function sendWithTimeout<Result>(
  services: CoreServices,
  url: string,
  init: RequestInit,
  timeoutMs: number,
  readBody: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Aborting is not enough: Expo's `Response.text` may never settle once the body is interrupted.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The request timed out after ${timeoutMs} ms.`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    const result = services.fetch(url, { ...init, signal: controller.signal }).then(readBody);
    return await Promise.race([result, timeout]);
  } catch (error) {
    throw new NetworkError(`No response from ${url}.`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to a response whose body has already arrived. */
export function sendRequest(
  services: CoreServices,
  url: string,
  init: RequestInit,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  return sendWithTimeout(
    services,
    url,
    init,
    timeoutMs,
    async (response) => new Response((await response.text()) || null, { status: response.status }),
  );
}

export interface BinaryReply {
  status: number;
  /** Only for a successful request. */
  bytes?: Uint8Array;
  error?: Schemas['ErrorBody'];
}

/** Like `sendRequest`, without decoding the body. */
export function requestBytes(
  services: CoreServices,
  url: string,
  init: RequestInit,
): Promise<BinaryReply> {
  return sendWithTimeout(services, url, init, REQUEST_TIMEOUT_MS, async (response) => {
    const { ok, status } = response;
    if (ok) return { status, bytes: new Uint8Array(await response.arrayBuffer()) };
    // A proxy's error page is not JSON.
    return { status, error: await response.json().catch(() => undefined) };
  });
}

export function createTypedClient(baseUrl: string, send: Sender): Client<paths> {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) =>
      send(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
      }),
  });
}

export function createPublicClient(services: CoreServices): Client<paths> {
  return createTypedClient(services.apiUrl, (url, init) => sendRequest(services, url, init));
}

/** Resolves to the data of a typed client's call, or throws `HttpError`. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: Schemas['ErrorBody']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (data === undefined) throw new HttpError(response.status, error);
  return data;
}
