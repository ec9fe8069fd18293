import { FakeAuth } from './auth';
import { FakeMedia } from './media';
import { replyWithError } from './replies';
import { FakeSync } from './sync';

/** Replaces the handling of a request. `respond` runs the route as usual. */
export type Fault = (respond: () => Promise<Response>, init: RequestInit) => Promise<Response>;

export function failWithStatus(status: number): Fault {
  return async () => new Response('Failure', { status });
}

/** The server applies the request, but the device never hears of it. */
export const loseReply: Fault = async (respond) => {
  await respond();
  throw new TypeError('The reply was lost.');
};

/** The server applies the request, and the reply waits for `release`. */
export function delayReply(release: () => Promise<unknown>): Fault {
  return async (respond) => {
    const response = await respond();
    await release();
    return response;
  };
}

/** The stand-in for the whole server, which answers `fetch` calls in memory. */
export class FakeServer {
  readonly auth = new FakeAuth();
  readonly sync = new FakeSync();
  readonly media: FakeMedia;
  /** The path of every request that arrived. */
  readonly requestedPaths: string[] = [];
  private readonly faults: { path: string; fault: Fault; remainingCount: number }[] = [];

  constructor(mediaDirectory: string) {
    this.media = new FakeMedia(mediaDirectory);
  }

  /** Applies `fault` to the next `count` requests for `path`. */
  injectFault(path: string, fault: Fault, count: number = 1): void {
    this.faults.push({ path, fault, remainingCount: count });
  }

  fetch(address: string, init: RequestInit): Promise<Response> {
    const url = new URL(address);
    this.requestedPaths.push(url.pathname);
    const injected = this.faults.find(
      ({ path, remainingCount }) => path === url.pathname && remainingCount > 0,
    );
    if (!injected) return this.routeRequest(url, init);
    injected.remainingCount -= 1;
    return injected.fault(() => this.routeRequest(url, init), init);
  }

  private async routeRequest(url: URL, { headers, body }: RequestInit): Promise<Response> {
    const path = url.pathname;
    if (path === '/auth/discover') return this.auth.discover(JSON.parse(String(body)));
    if (path === '/auth/token') return this.auth.exchangeToken(new URLSearchParams(String(body)));
    if (path === '/auth/sign-out') return this.auth.signOut();
    if (!this.auth.isAuthorized(new Headers(headers))) return replyWithError(401, 'unauthorized');
    if (path === '/sync/push') return Response.json(this.sync.push(JSON.parse(String(body))));
    if (path === '/sync/pull') return Response.json(this.sync.pull(url.searchParams.get('since')));
    if (path === '/media') return this.media.upload(body as FormData);
    return this.media.download(path.replace('/media/', ''));
  }
}
