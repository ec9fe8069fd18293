import { authenticateUser, revokeTokens } from '@/lib/api/sign-in';
import type { CoreServices, DeviceServices } from '@/lib/device/types';
import type { SyncEngine } from '@/lib/sync/engine';
import { deleteWorkspace, type Workspace } from '@/lib/workspace';
import { updateSession } from '@/stores/session';

export async function signIn(
  services: DeviceServices,
  organisationCode: string,
  language: string,
): Promise<void> {
  const account = await authenticateUser(services, organisationCode, language);
  if (!account) return;
  await updateSession(services.secureStorage, { account, organisationCode, hasExpired: false });
}

/** Returns to Sign-in. The user's database, outbox and files stay on the device. */
export function expireSession(services: CoreServices): Promise<void> {
  return updateSession(services.secureStorage, { account: null, hasExpired: true });
}

/** Revokes this device's tokens and deletes the user's local data. */
export async function signOut(workspace: Workspace, engine: SyncEngine): Promise<void> {
  const { services, account } = workspace;
  engine.stop();
  await updateSession(services.secureStorage, { account: null, hasExpired: false });
  await revokeTokens(services, account);
  await deleteWorkspace(workspace);
}
