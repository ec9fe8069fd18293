import { type ApiClient, createApiClient } from '@/lib/api/client';
import type { Account } from '@/lib/api/tokens';
import type { Database } from '@/lib/database/database';
import { openDatabase } from '@/lib/database/open';
import type { CoreServices } from '@/lib/device/types';

/** One user's data on this device, and their connection to the server. */
export interface Workspace {
  account: Account;
  api: ApiClient;
  database: Database;
  services: CoreServices;
}

/** Names both the account's database and its directory of files. */
export function getStorageName(account: Account): string {
  return `${account.organisationId}_${account.userId}`;
}

export async function openWorkspace(services: CoreServices, account: Account): Promise<Workspace> {
  const database = await openDatabase(services.database, `${getStorageName(account)}.db`);
  return { account, api: createApiClient(services, account), database, services };
}

export async function deleteWorkspace({ account, database, services }: Workspace): Promise<void> {
  await database.close();
  await services.database.delete(`${getStorageName(account)}.db`);
  await services.files.delete(getStorageName(account));
}

export function getCurrentInstant(workspace: Workspace): string {
  return workspace.services.clock.now().toISOString();
}
