import type { Schemas } from '@/lib/api/types';

import type { RunContext } from './context';
import { encodeRequest, type RawRequest, type RawResponse } from './http';
import type { Random } from './random';
import { SECOND_MS } from './scheduler';
import type { Interruption, SimulatedServer } from './server';

const FAULTS = [
  'lost request',
  'lost reply',
  'duplicated request',
  'delayed request',
  'delayed reply',
  '5xx instead of the request',
  '5xx instead of the reply',
] as const;
/** Longer than the app's request timeout. */
const MAX_DELAY_MS = 90 * SECOND_MS;

/** An interruption that waits for the next request to `route`. */
export interface ArmedInterruption extends Interruption {
  route: '/sync/push' | '/sync/pull';
  onStart(): void;
}

function getRoute({ method, path }: RawRequest): string {
  const route = path.replace(/\?.*/, '');
  return method === 'GET' && route.startsWith('/media/') ? '/media/<fileKey>' : route;
}

/** Carries the requests of every device to the server, and spoils a share of them. */
export class Network {
  faultRate = 0;
  armedInterruption: ArmedInterruption | undefined;
  /** The true time at which each outbox entry first reached the server, by entry id. */
  readonly arrivalTimes = new Map<string, number>();
  /** The ids of the entries that the server has ever answered in these ways. */
  readonly rejectedIds = new Set<string>();
  readonly conflictIds = new Set<string>();

  constructor(
    private readonly context: RunContext,
    private readonly server: SimulatedServer,
  ) {}

  async fetch(source: string, random: Random, url: string, init: RequestInit): Promise<Response> {
    const { scheduler, tally, trace } = this.context;
    const request = await scheduler.runIo(() => encodeRequest(url, init));
    const fault = random.getBoolean(this.faultRate) ? random.pickOne(FAULTS) : undefined;
    if (fault) {
      tally.add('Faults', fault);
      trace(source, () => `${fault}: ${request.path}`);
    }

    function simulateLatency(isDelayed: boolean): Promise<void> {
      return scheduler.sleep(random.getInteger(20, isDelayed ? MAX_DELAY_MS : 400));
    }

    /** The connection either breaks, or stays silent until the app gives up. */
    function loseConnection(): Promise<never> {
      return random.getBoolean(0.7)
        ? Promise.reject(new TypeError('The connection was reset.'))
        : scheduler.sleep(MAX_DELAY_MS).then(loseConnection);
    }

    function buildGatewayError(): Response {
      return new Response('<h1>Error</h1>', { status: random.pickOne([500, 502, 503, 504]) });
    }

    await simulateLatency(fault === 'delayed request');
    if (fault === 'lost request') return loseConnection();
    if (fault === '5xx instead of the request') return buildGatewayError();
    if (fault === 'duplicated request') {
      const duplicate = simulateLatency(random.getBoolean()).then(() =>
        this.deliver(source, request),
      );
      scheduler.runInBackground(duplicate);
    }
    const response = await this.deliver(source, request);
    await simulateLatency(fault === 'delayed reply');
    if (!response || fault === 'lost reply') return loseConnection();
    if (fault === '5xx instead of the reply') return buildGatewayError();
    return new Response(new Uint8Array(response.body), { status: response.status });
  }

  private async deliver(source: string, request: RawRequest): Promise<RawResponse | null> {
    const { scheduler, tally, trace } = this.context;
    const route = getRoute(request);
    const interruption = this.armedInterruption?.route === route && this.armedInterruption;
    if (interruption) {
      this.armedInterruption = undefined;
      interruption.onStart();
    }
    if (route === '/sync/push') this.recordArrivals(request);
    tally.add('Requests', route);

    const response = await this.server.send(request, interruption || undefined);
    const isSync = route.startsWith('/sync/');
    trace(source, () => `${request.path} ${isSync ? request.body : ''}`);
    trace('server', () => `${response?.status} ${isSync ? response?.body : ''}`);
    if (route === '/sync/push' && response?.status === 200) this.recordResults(response);
    if (response?.status === 401 && route !== '/auth/token') {
      tally.add('Faults', 'expired or revoked token');
    }
    // The app would retry or set aside such a request, which would hide the defect.
    if (response && (response.status >= 500 || response.body.includes('"internal_error"'))) {
      scheduler.fail(new Error(`The server failed on ${route}: ${response.body}`));
    }
    return response;
  }

  private recordResults({ body }: RawResponse): void {
    const { results } = JSON.parse(body.toString()) as Schemas['PushResponse'];
    for (const { id, status } of results) {
      if (status === 'rejected') this.rejectedIds.add(id);
      if (status === 'conflict') this.conflictIds.add(id);
    }
  }

  private recordArrivals({ body }: RawRequest): void {
    const { entries } = JSON.parse(body.toString()) as Schemas['PushRequest'];
    for (const { id } of entries) {
      if (!this.arrivalTimes.has(id)) this.arrivalTimes.set(id, this.context.scheduler.getTimeMs());
    }
  }
}
