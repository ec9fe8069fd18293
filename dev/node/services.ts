/** The services that sync needs, on Node: for tests and benchmarks. */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type {
  CoreServices,
  DatabaseService,
  FileService,
  NetworkService,
  SecureStorage,
  SqlValue,
} from '@/lib/device/types';

function createNodeDatabase(directory: string): DatabaseService {
  return {
    async open(name) {
      const database = new DatabaseSync(path.join(directory, name), { returnArrays: true });
      const statements = new Map<string, StatementSync>();
      return {
        executeScript: async (sql) => database.exec(sql),
        async query(sql, parameters) {
          const statement = statements.get(sql) ?? database.prepare(sql);
          statements.set(sql, statement);
          return statement.all(...parameters) as unknown as SqlValue[][];
        },
        close: async () => database.close(),
      };
    },
    delete: (name) => rm(path.join(directory, name)),
  };
}

export function createNodeFiles(directory: string, fetchFile: CoreServices['fetch']): FileService {
  const resolvePath = (relativePath: string): string => path.join(directory, relativePath);

  async function storeFile(relativePath: string, content: Uint8Array): Promise<number> {
    await mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    await writeFile(resolvePath(relativePath), content);
    return content.length;
  }

  return {
    copyIn: async (sourceUri, relativePath) =>
      storeFile(relativePath, await readFile(fileURLToPath(sourceUri))),
    getUri: async (relativePath) =>
      existsSync(resolvePath(relativePath)) ? pathToFileURL(resolvePath(relativePath)).href : null,
    readBlob: async (relativePath) => new Blob([await readFile(resolvePath(relativePath))]),
    readBase64: (relativePath) => readFile(resolvePath(relativePath), 'base64'),
    async download({ url, headers, path: relativePath }) {
      const response = await fetchFile(url, { headers });
      const size = response.ok ? await storeFile(relativePath, await response.bytes()) : 0;
      return { status: response.status, size };
    },
    delete: (relativePath) => rm(resolvePath(relativePath), { recursive: true, force: true }),
  };
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

export interface SwitchableNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

function createSwitchableNetwork(): SwitchableNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export type NodeServices = CoreServices & { network: SwitchableNetwork };

/** `directory` must exist. It receives the databases and the documents directory. */
export function createNodeServices(
  directory: string,
  apiUrl: string,
  fetchFromServer: CoreServices['fetch'],
): NodeServices {
  const network = createSwitchableNetwork();

  async function fetchIfOnline(url: string, init: RequestInit): Promise<Response> {
    if (!(await network.isOnline())) throw new TypeError('The network is off.');
    return fetchFromServer(url, init);
  }

  return {
    apiUrl,
    fetch: fetchIfOnline,
    clock: { now: () => new Date() },
    crypto: {
      createUuid: randomUUID,
      hashSha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
    },
    database: createNodeDatabase(directory),
    files: createNodeFiles(path.join(directory, 'documents'), fetchIfOnline),
    network,
    secureStorage: createMemoryStorage(),
  };
}
