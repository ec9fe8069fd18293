import createClient, { type Client } from 'openapi-fetch';

import type { CoreServices } from '@/lib/device/types';

import { HttpError, NetworkError } from './errors';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 60_000;

export type Sender = (url: string, init: RequestInit) => Promise<Response>;

async function fetchWholeResponse(
  services: CoreServices,
  url: string,
  init: RequestInit,
): Promise<Response> {
  const response = await services.fetch(url, init);
  return new Response((await response.text()) || null, { status: response.status });
}

/** Sends a request and reads its whole body within `timeoutMs`. */
export async function sendRequest(
  services: CoreServices,
  url: string,
  init: RequestInit,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Response> {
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
    const response = fetchWholeResponse(services, url, { ...init, signal: controller.signal });
    return await Promise.race([response, timeout]);
  } catch (error) {
    throw new NetworkError(`No response from ${url}.`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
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
