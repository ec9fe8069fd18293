import type { Account } from '@/lib/api/tokens';
import type { CoreServices } from '@/lib/device/types';
import { RuleError } from '@/lib/errors';
import type { Viewer } from '@/lib/viewer';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { findProfile, type Profile, saveProfile, updateProfile } from '@/stores/profiles';
import { updateSession } from '@/stores/session';

export const PIN_LENGTH = 4;
/** A count rather than a delay, because anyone at the device can change its clock. */
export const MAX_PIN_ATTEMPTS = 5;

export function needsPassword(profile: Profile): boolean {
  return profile.hasExpired || profile.failedAttemptCount >= MAX_PIN_ATTEMPTS;
}

function hashPin(services: CoreServices, pinSalt: string, pin: string): Promise<string> {
  return services.crypto.hashSha256Base64(`${pinSalt}:${pin}`);
}

function describeViewer(viewer: Viewer): Pick<Profile, 'displayName' | 'preferences'> {
  return { displayName: viewer.user.displayName, preferences: usePreferences.getState() };
}

export async function savePin(services: CoreServices, viewer: Viewer, pin: string): Promise<void> {
  const pinSalt = services.crypto.createUuid();
  await saveProfile(services.secureStorage, {
    ...describeViewer(viewer),
    account: { organisationId: viewer.organisation.id, userId: viewer.user.id },
    organisationCode: viewer.organisation.code,
    pinSalt,
    pinHash: await hashPin(services, pinSalt, pin),
    failedAttemptCount: 0,
    hasExpired: false,
  });
}

/** Leaves the device to the next user. `viewer` must have a PIN. */
export async function lockSession({ secureStorage }: CoreServices, viewer: Viewer): Promise<void> {
  await updateProfile(secureStorage, viewer.user.id, describeViewer(viewer));
  await updateSession(secureStorage, { account: null, hasExpired: false });
}

/** Throws if `pin` is wrong, which counts as an attempt. Resolves to the account's profile. */
export async function verifyPin(
  services: CoreServices,
  account: Account,
  pin: string,
): Promise<Profile> {
  const { secureStorage } = services;
  const profile = findProfile(account.userId);
  if (!profile || needsPassword(profile)) throw new RuleError('switchUser.needsPassword');

  // Stored before the check, so that killing the app after a wrong PIN gains no attempt.
  const failedAttemptCount = profile.failedAttemptCount + 1;
  await updateProfile(secureStorage, account.userId, { failedAttemptCount });
  if ((await hashPin(services, profile.pinSalt, pin)) !== profile.pinHash) {
    throw new RuleError('switchUser.wrongPin', { count: MAX_PIN_ATTEMPTS - failedAttemptCount });
  }

  await updateProfile(secureStorage, account.userId, { failedAttemptCount: 0 });
  return profile;
}

export async function unlockSession(
  services: CoreServices,
  account: Account,
  pin: string,
): Promise<void> {
  const { secureStorage } = services;
  const { preferences, organisationCode } = await verifyPin(services, account, pin);
  await updatePreferences(secureStorage, preferences);
  await updateSession(secureStorage, { account, organisationCode, hasExpired: false });
}
