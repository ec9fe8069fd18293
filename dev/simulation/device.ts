import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { type Account, obtainTokens } from '@/lib/api/tokens';
import { createOrm, type Orm } from '@/lib/database/database';
import type { ConflictNote } from '@/lib/database/tables/device';
import type { SqlConnection } from '@/lib/device/types';
import { startSyncEngine, type SyncEngine } from '@/lib/sync/engine';
import { getStorageName, openWorkspace, type Workspace } from '@/lib/workspace';

import { AppProcess } from './app-process';
import type { RunContext } from './context';
import { checkPendingEdits } from './invariants/pending-edits';
import { LEDGER_SCHEMA } from './ledger';
import type { Network } from './network';
import type { Random } from './random';
import { SECOND_MS } from './scheduler';
import type { SimulatedServer } from './server';
import { createNodeServices, type NodeServices } from '../node/services';

const API_URL = 'https://simulation.test';

export interface DeviceOptions {
  name: string;
  account: Account;
  random: Random;
  network: Network;
  server: SimulatedServer;
}

/** A phone and its user, who launches the app again after a kill, and signs in again when asked. */
export class Device {
  readonly name: string;
  readonly account: Account;
  readonly directory: string;
  readonly phone: NodeServices;
  clockOffsetMs = 0;
  /** Undefined while the app is not running. */
  workspace: Workspace | undefined;
  /** Why the last sync failed, or null. */
  syncError: unknown = null;
  /** What the user has knowingly discarded, amended or resolved. */
  readonly releasedEntryIds = new Set<string>();
  readonly resolvedNotes: ConflictNote[] = [];
  /** The texts of the saves that the app has confirmed. */
  readonly confirmedTexts: string[] = [];
  /** The picture that the app copied in, by the file key that it gave it. */
  readonly sourcePaths = new Map<string, string>();
  private process: AppProcess | undefined;
  private engine: SyncEngine | undefined;
  private observer: { connection: SqlConnection; orm: Orm } | undefined;
  private isStopped = false;

  constructor(
    private readonly context: RunContext,
    private readonly options: DeviceOptions,
  ) {
    const { name, account, network, random } = options;
    this.name = name;
    this.account = account;
    this.directory = path.join(context.directory, name);
    mkdirSync(this.directory);

    const [networkRandom, uuidRandom] = [random.fork(), random.fork()];
    const services = createNodeServices(this.directory, API_URL, async (url, init) => {
      const response = await network.fetch(name, networkRandom, url, init);
      if (!(await services.network.isOnline())) throw new TypeError('The network went off.');
      return response;
    });
    this.phone = {
      ...services,
      files: {
        ...services.files,
        copyIn: (uri, filePath) => {
          this.sourcePaths.set(path.parse(filePath).name, fileURLToPath(uri));
          return services.files.copyIn(uri, filePath);
        },
      },
      clock: { now: () => new Date(context.scheduler.getTimeMs() + this.clockOffsetMs) },
      crypto: { ...services.crypto, createUuid: () => uuidRandom.createUuid() },
    };
  }

  /** Reads the committed state through a connection of its own, whether or not the app runs. */
  get orm(): Orm {
    if (!this.observer) throw new Error(`Device ${this.name} has not started.`);
    return this.observer.orm;
  }

  async start(): Promise<void> {
    await this.signIn();
    await this.launch();
    const connection = await this.phone.database.open(`${getStorageName(this.account)}.db`);
    this.observer = { connection, orm: createOrm(connection) };
    await this.syncNow();
    await connection.executeScript(LEDGER_SCHEMA);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.process?.kill();
    await this.observer?.connection.close();
  }

  /** Never resolves if the app is killed meanwhile. */
  async syncNow(): Promise<void> {
    await this.engine?.syncNow();
  }

  /** `Infinity` cancels a kill that has not happened yet. */
  killAfter(awaitCount: number): void {
    if (this.process) this.process.remainingAwaitCount = awaitCount;
  }

  /** Gives the app's own token exchange a new session, without the cost of a password hash. */
  private async signIn(): Promise<void> {
    const tokens = await this.options.server.control('sign-in', this.account);
    const fetch = async (): Promise<Response> => Response.json(tokens);
    const grant = { grant_type: 'refresh_token', refresh_token: '' } as const;
    await obtainTokens({ ...this.phone, fetch }, grant);
  }

  private async launch(): Promise<void> {
    this.process = new AppProcess(this.context, this.phone, {
      directory: this.directory,
      random: this.options.random.fork(),
      onCommit: async () => this.observer && checkPendingEdits(this),
      onKill: () => this.handleKill(),
    });
    this.workspace = await openWorkspace(this.process.services, this.account);
    this.startEngine();
  }

  private startEngine(): void {
    if (!this.workspace || this.engine) return;
    this.engine = startSyncEngine(this.workspace, {
      onStatusChange: ({ error }) => {
        if (error !== undefined) this.syncError = error;
      },
      onSessionExpired: () => {
        this.stopEngine();
        this.context.tally.add('Faults', 'expired session');
        this.runLater(() => this.signIn().then(() => this.startEngine()));
      },
    });
  }

  private stopEngine(): void {
    this.engine?.stop();
    this.engine = undefined;
  }

  private handleKill(): void {
    this.stopEngine();
    this.workspace = undefined;
    if (this.isStopped) return;
    this.context.tally.add('Faults', 'app killed');
    this.context.trace(this.name, () => 'app killed');
    this.runLater(() => this.launch());
  }

  private runLater(task: () => Promise<void>): void {
    const { scheduler } = this.context;
    const delayMs = this.options.random.getInteger(100, 8 * SECOND_MS);
    scheduler.runInBackground(scheduler.sleep(delayMs).then(task));
  }
}
