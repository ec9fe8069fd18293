import { authenticateUser, revokeTokens } from '@/lib/api/sign-in';
import type { Account } from '@/lib/api/tokens';
import type { CoreServices, DeviceServices } from '@/lib/device/types';
import { RuleError } from '@/lib/errors';
import type { SyncEngine } from '@/lib/sync/engine';
import { deleteWorkspace, openWorkspace, type Workspace } from '@/lib/workspace';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { deleteProfile, findProfile, updateProfile } from '@/stores/profiles';
import { updateSession, useSession } from '@/stores/session';

import { lifecycleMutex } from './lifecycle';
import { countWorkAtRisk } from './queries';

/** The password also resets the user's PIN, which may be forgotten or blocked. */
export async function signIn(
  services: DeviceServices,
  organisationCode: string,
  language: string,
): Promise<void> {
  const account = await authenticateUser(services, organisationCode, language);
  if (!account) return;
  const profile = findProfile(account.userId);
  if (profile) await updatePreferences(services.secureStorage, profile.preferences);
  await deleteProfile(services.secureStorage, account.userId);
  await updateSession(services.secureStorage, { account, organisationCode, hasExpired: false });
}

/** Makes the user sign in again. Their database, outbox and files stay on the device. */
export async function expireSession(services: CoreServices, { userId }: Account): Promise<void> {
  if (useSession.getState().account?.userId === userId) {
    await updateSession(services.secureStorage, { account: null, hasExpired: true });
    await updateProfile(services.secureStorage, userId, { preferences: usePreferences.getState() });
  }
  await updateProfile(services.secureStorage, userId, { hasExpired: true });
}

/** Each step runs even if the other fails. */
async function eraseAccount(workspace: Workspace): Promise<void> {
  await Promise.all([
    revokeTokens(workspace.services, workspace.account),
    deleteWorkspace(workspace),
  ]);
}

/**
 * Revokes this device's tokens and deletes the user's local data. If the session cannot be
 * stored, it throws before either, and the user stays signed in and in sync.
 */
export async function signOut(workspace: Workspace, engine: SyncEngine): Promise<void> {
  const { secureStorage } = workspace.services;
  await updateSession(secureStorage, { account: null, hasExpired: false });
  engine.stop();
  await Promise.all([
    deleteProfile(secureStorage, workspace.account.userId),
    lifecycleMutex.runExclusive(() => eraseAccount(workspace)),
  ]);
}

/** Anyone at the device may do this, so it refuses to delete work that exists nowhere else. */
export function removeExpiredUser(services: CoreServices, account: Account): Promise<void> {
  return lifecycleMutex.runExclusive(async () => {
    const workspace = await openWorkspace(services, account);
    try {
      const work = await workspace.database.read((orm) => countWorkAtRisk(orm, account));
      if (Object.values(work).some((count) => count > 0))
        throw new RuleError('switchUser.hasUnsentWork');
      await eraseAccount(workspace);
      await deleteProfile(services.secureStorage, account.userId);
    } finally {
      await workspace.database.close();
    }
  });
}
