import path from 'node:path';
import { setTimeout as sleepInRealTime } from 'node:timers/promises';

import type { RunContext } from './context';
import {
  buildJsonRequest,
  type RawRequest,
  type RawResponse,
  sendRawRequest,
  TimeoutError,
} from './http';
import type { Random } from './random';
import type { Stack } from './stack';

const POLL_INTERVAL_MS = 10;
// Bound at import, because the virtual clock also replaces the module's export.
const waitInRealTime = sleepInRealTime.bind(null);

/** Where a request stops. See `Interruption` in server/instrumentation.py. */
export interface Interruption {
  kind: 'pause' | 'kill';
  statementCount: number | null;
}

/** Null when the process was killed before it answered. */
type Outcome = RawResponse | null;

function parseControlResponse<Result>(name: string, response: Outcome): Result {
  if (response?.status !== 200) throw new Error(`Control route ${name} failed: ${response?.body}`);
  return JSON.parse(response.body.toString()) as Result;
}

/**
 * The real server, seen from virtual time. It handles one request at a time, except while one is
 * paused: others then run concurrently with it, until they finish or wait for one of its locks.
 */
export class SimulatedServer {
  private waitingRequests: { outcome: Promise<Outcome>; deliver(outcome: Outcome): void }[] = [];

  constructor(
    private readonly context: RunContext,
    private readonly stack: Stack,
    private readonly random: Random,
  ) {}

  send(request: RawRequest, interruption?: Interruption): Promise<Outcome> {
    const { scheduler } = this.context;
    return new Promise((deliver) => {
      const dispatch = async (): Promise<void> => {
        const outcome = this.start(request, interruption);
        const canWait = interruption?.kind === 'pause' || this.waitingRequests.length > 0;
        if (!canWait || !(await this.isWaiting(outcome))) return deliver(await outcome);
        if (this.waitingRequests.length > 0) this.context.tally.add('Faults', 'wait for a lock');
        this.waitingRequests.push({ outcome, deliver });
      };
      scheduler.runInBackground(scheduler.runIo(dispatch));
    });
  }

  /** Calls a route of server/control.py. */
  async control<Result>(name: string, body: object = {}): Promise<Result> {
    const request = buildJsonRequest(`/simulation/${name}`, body);
    return parseControlResponse(name, await this.send(request));
  }

  resume(): Promise<void> {
    return this.context.scheduler.runIo(() => this.finishWaitingRequests());
  }

  saveBackup(): Promise<void> {
    return this.context.scheduler.runIo(() => this.stack.saveBackup(this.getBackupDirectory()));
  }

  /** Replies that are already on their way to a device still arrive afterwards. */
  restoreBackup(): Promise<void> {
    return this.context.scheduler.runIo(async () => {
      await this.finishWaitingRequests();
      await this.controlAtOnce('clear');
      await this.stack.loadBackup(this.getBackupDirectory());
      await this.controlAtOnce('new-generation');
    });
  }

  /** Leaves the server empty for the next run. It works without the scheduler. */
  async clear(): Promise<void> {
    await this.controlAtOnce('resume');
    await Promise.allSettled(this.waitingRequests.splice(0).map(({ outcome }) => outcome));
    await this.controlAtOnce('clear');
    await this.stack.clearMedia();
  }

  private getBackupDirectory(): string {
    return path.join(this.context.directory, 'backup');
  }

  private start(request: RawRequest, interruption?: Interruption): Promise<Outcome> {
    const timeMs = this.context.scheduler.getTimeMs();
    const simulation = JSON.stringify({ timeMs, seed: this.random.createUuid(), interruption });
    const simulatedRequest = { ...request, headers: { ...request.headers, simulation } };
    return interruption?.kind === 'kill'
      ? sendRawRequest(this.stack.doomedApiUrl, simulatedRequest).catch((error) => {
          if (error instanceof TimeoutError) throw error;
          return null;
        })
      : sendRawRequest(this.stack.apiUrl, simulatedRequest);
  }

  private async controlAtOnce<Result>(name: string): Promise<Result> {
    const request = buildJsonRequest(`/simulation/${name}`, {});
    return parseControlResponse(name, await sendRawRequest(this.stack.apiUrl, request));
  }

  /** Resolves to true once the request waits on the server, or to false once it has finished. */
  private async isWaiting(outcome: Promise<Outcome>): Promise<boolean> {
    const finished = outcome.then(() => true);
    while (!(await Promise.race([finished, waitInRealTime(POLL_INTERVAL_MS, false)]))) {
      const { count } = await this.controlAtOnce<{ count: number }>('waiting');
      if (count > this.waitingRequests.length) return true;
    }
    return false;
  }

  private async finishWaitingRequests(): Promise<void> {
    if (this.waitingRequests.length === 0) return;
    await this.controlAtOnce('resume');
    for (const { outcome, deliver } of this.waitingRequests.splice(0)) deliver(await outcome);
  }
}
