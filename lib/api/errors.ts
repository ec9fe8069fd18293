import type { ErrorCode, Schemas } from './types';

/** The request timed out or never reached the server. */
export class NetworkError extends Error {}

/** The server refused the refresh token. The user must sign in again. */
export class SessionExpiredError extends Error {}

export class HttpError extends Error {
  /** Undefined when a proxy, rather than the server, produced the response. */
  readonly code: ErrorCode | undefined;

  constructor(
    readonly status: number,
    body?: Partial<Schemas['ErrorBody']>,
  ) {
    super(body?.message ?? `The request failed with status ${status}.`);
    this.code = body?.code;
  }
}
