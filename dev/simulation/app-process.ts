import path from 'node:path';

import type { CoreServices, SqlConnection } from '@/lib/device/types';

import type { RunContext } from './context';
import type { Random } from './random';
import { createNodeFiles } from '../node/services';

/** The share of statements that take virtual time, so that edits and sync contend for the database. */
const SLOW_STATEMENT_RATE = 0.03;

interface ProcessOptions {
  directory: string;
  random: Random;
  /** Runs after each commit, before the app continues. */
  onCommit(): Promise<void>;
  onKill(): void;
}

/**
 * One launch of the app. Every effect of the app goes through a service, so killing it just before
 * or just after a service call covers every `await`. After the kill, no call ever returns.
 */
export class AppProcess {
  isKilled = false;
  /** The number of service calls and returns that remain before the kill. */
  remainingAwaitCount = Infinity;
  readonly services: CoreServices;
  private readonly connections: SqlConnection[] = [];

  constructor(
    private readonly context: RunContext,
    phone: CoreServices,
    private readonly options: ProcessOptions,
  ) {
    const { files, network, secureStorage } = phone;
    const runIo = <Result>(operation: () => Promise<Result>): Promise<Result> =>
      this.call(() => context.scheduler.runIo(operation));

    this.services = {
      ...phone,
      fetch: (url, init) => this.call(() => phone.fetch(url, init)),
      network: { ...network, isOnline: () => this.call(network.isOnline) },
      database: {
        ...phone.database,
        open: (name) => this.call(async () => this.wrapConnection(await phone.database.open(name))),
      },
      secureStorage: {
        get: (key) => this.call(() => secureStorage.get(key)),
        set: (key, value) => this.call(() => secureStorage.set(key, value)),
        delete: (key) => this.call(() => secureStorage.delete(key)),
      },
      files: {
        copyIn: (uri, filePath) => runIo(() => files.copyIn(uri, filePath)),
        getUri: (filePath) => runIo(() => files.getUri(filePath)),
        readBlob: (filePath) => runIo(() => files.readBlob(filePath)),
        readBase64: (filePath) => runIo(() => files.readBase64(filePath)),
        delete: (filePath) => runIo(() => files.delete(filePath)),
        download: async (request) => {
          // The transfer takes virtual time, which the write to disk must not wait for.
          const response = await this.services.fetch(request.url, { headers: request.headers });
          const documentsDirectory = path.join(options.directory, 'documents');
          const writer = createNodeFiles(documentsDirectory, async () => response);
          return runIo(() => writer.download(request));
        },
      },
    };
  }

  /** Closing a connection rolls back its open transaction, as SQLite's recovery would. */
  kill(): void {
    if (this.isKilled) return;
    this.isKilled = true;
    for (const connection of this.connections) void connection.close();
    this.options.onKill();
  }

  private survivesAwait(): boolean {
    this.remainingAwaitCount -= 1;
    if (this.remainingAwaitCount < 0) this.kill();
    return !this.isKilled;
  }

  private call<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (!this.survivesAwait()) return;
      operation().then(
        (result) => this.survivesAwait() && resolve(result),
        (error) => this.survivesAwait() && reject(error),
      );
    });
  }

  private wrapConnection(connection: SqlConnection): SqlConnection {
    const { scheduler } = this.context;
    const { random, onCommit } = this.options;
    this.connections.push(connection);

    // Sync would retry after a failed statement, which would hide the defect.
    const failRun = (error: unknown): never => {
      scheduler.fail(error);
      throw error;
    };

    return {
      ...connection,
      executeScript: (sql) =>
        this.call(async () => {
          await connection.executeScript(sql).catch(failRun);
          if (sql === 'commit') await onCommit().catch(failRun);
        }),
      query: async (sql, parameters) => {
        if (random.getBoolean(SLOW_STATEMENT_RATE))
          await scheduler.sleep(random.getInteger(1, 200));
        return this.call(() => connection.query(sql, parameters).catch(failRun));
      },
    };
  }
}
