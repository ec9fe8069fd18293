/** Real HTTP. `fetch` is no use here, because its timers would run on the virtual clock. */
import { Agent, request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A paused request lasts for as long as the steps that run meanwhile. */
const TIMEOUT_MS = 180_000;
/** Shorter than the server's, so that it never closes a connection that is about to be used. */
const IDLE_TIMEOUT_MS = 60_000;

const agent = new Agent({ keepAlive: true, timeout: IDLE_TIMEOUT_MS });

export class TimeoutError extends Error {}

export interface RawRequest {
  method: string;
  /** With its query string. */
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

export interface RawResponse {
  status: number;
  body: Buffer;
}

export async function encodeRequest(url: string, init: RequestInit): Promise<RawRequest> {
  const { pathname, search } = new URL(url);
  const request = new Request(url, { ...init, signal: null });
  return {
    method: request.method,
    path: pathname + search,
    headers: Object.fromEntries(request.headers),
    body: Buffer.from(await request.arrayBuffer()),
  };
}

export function buildJsonRequest(path: string, body: object): RawRequest {
  const headers = { 'content-type': 'application/json' };
  return { method: 'POST', path, headers, body: Buffer.from(JSON.stringify(body)) };
}

export function sendRawRequest(origin: string, request: RawRequest): Promise<RawResponse> {
  const { method, headers } = request;
  return new Promise((resolve, reject) => {
    const options = { method, headers, agent, timeout: TIMEOUT_MS };
    sendHttpRequest(origin + request.path, options, (response) => {
      buffer(response).then((body) => resolve({ status: response.statusCode ?? 0, body }), reject);
    })
      .on('timeout', () => reject(new TimeoutError(`No response to ${request.path}.`)))
      .on('error', reject)
      .end(request.body);
  });
}
