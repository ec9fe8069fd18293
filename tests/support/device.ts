import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { MODULE_ICONS, type ModuleName } from '@/data/modules';
import { createNodeServices } from '@/dev/node/services';
import { FAKE_ACCOUNT } from '@/dev/stand-ins/auth';
import { FakeServer } from '@/dev/stand-ins/server';
import { obtainTokens } from '@/lib/api/tokens';
import type { ApiRecord, CollectionName } from '@/lib/api/types';
import { getTable, type Row } from '@/lib/database/collections';
import { findRow } from '@/lib/database/queries';
import { outbox } from '@/lib/database/tables/device';
import { synchronizeRecords } from '@/lib/sync/synchronize';
import { openWorkspace, type Workspace } from '@/lib/workspace';

export const { userId: USER_ID, organisationId: ORGANISATION_ID } = FAKE_ACCOUNT;

// openapi-fetch tests `headers.get instanceof Function`, which is false across Jest's realms.
Object.setPrototypeOf(Headers.prototype.get, Function.prototype);

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export interface DeviceOptions {
  user?: Partial<ApiRecord<'users'>>;
  organisation?: Partial<ApiRecord<'organisations'>>;
}

/** A phone's services on real SQLite and files, and a stand-in server that knows one user. */
export function createTestServices({ user, organisation }: DeviceOptions = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rivetlog-test-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  mkdirSync(path.join(directory, 'media'));

  const server = new FakeServer(path.join(directory, 'media'));
  server.sync.storeRecord('organisations', {
    id: ORGANISATION_ID,
    code: 'demo',
    name: 'Test plant',
    timeZone: 'Europe/Paris',
    currency: 'EUR',
    enabledModules: Object.keys(MODULE_ICONS) as ModuleName[],
    isNfcEnabled: false,
    ...organisation,
  });
  server.sync.storeRecord('users', { id: USER_ID, ...buildUserFields(user) });
  const services = createNodeServices(directory, 'https://server.test', (url, init) =>
    server.fetch(url, init),
  );

  /** Writes a file outside the documents directory, as a camera or picker does. Returns its URI. */
  function createCacheFile(content = 'image bytes') {
    const filePath = path.join(directory, `cache-${randomUUID()}`);
    writeFileSync(filePath, content);
    return pathToFileURL(filePath).href;
  }

  return { directory, server, services, createCacheFile };
}

export function buildUserFields(fields: Partial<ApiRecord<'users'>> = {}) {
  return {
    email: 'sam@example.org',
    displayName: 'Sam Okafor',
    role: 'technician' as const,
    isAdmin: false,
    isActive: true,
    locale: 'en' as const,
    weeklyHours: 35,
    locationIds: null,
    ...fields,
  };
}

/** A signed-in device that has synced once. */
export async function createTestDevice(options?: DeviceOptions) {
  const testServices = createTestServices(options);
  await obtainTokens(testServices.services, {
    grant_type: 'refresh_token',
    refresh_token: 'initial',
  });
  const workspace = await openWorkspace(testServices.services, FAKE_ACCOUNT);
  addCleanup(() => workspace.database.close());
  await synchronizeRecords(workspace);
  return { ...testServices, workspace };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Stores a row as if a sync had delivered it. Omitted columns take their defaults. */
export async function insertRow<Name extends CollectionName>(
  workspace: Workspace,
  collection: Name,
  values: Partial<Row<Name>>,
) {
  const row = { id: randomUUID(), rev: 1, updatedAt: new Date().toISOString(), ...values };
  await workspace.database.write((orm) => orm.insert(getTable(collection)).values(row as never));
  return (await readRow(workspace, collection, row.id))!;
}

export function readRow<Name extends CollectionName>(
  workspace: Workspace,
  collection: Name,
  id: string,
) {
  return workspace.database.read((orm) => findRow(orm, collection, id));
}

export function readRows<Name extends CollectionName>(workspace: Workspace, collection: Name) {
  return workspace.database.read((orm) => orm.select().from(getTable(collection))) as Promise<
    Row<Name>[]
  >;
}

export function readOutbox(workspace: Workspace) {
  return workspace.database.read((orm) => orm.select().from(outbox).orderBy(outbox.sequence));
}

/** Stores an intervention assigned to the user, with equipment unless `values` names some. */
export async function insertIntervention(
  workspace: Workspace,
  values: Partial<Row<'interventions'>> = {},
) {
  const equipmentId =
    values.equipmentId ?? (await insertRow(workspace, 'equipment', { name: 'Feed pump' })).id;
  return insertRow(workspace, 'interventions', {
    number: 'INT-1001',
    title: 'Replace seal',
    status: 'assigned',
    assigneeIds: [USER_ID],
    createdAt: new Date().toISOString(),
    equipmentId,
    ...values,
  });
}
