import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import type { Account } from '@/lib/api/tokens';
import type { SecureStorage } from '@/lib/device/types';

import type { Preferences } from './preferences';

const INDEX_KEY = 'profiles';

/** A user who stays signed in on a shared device, behind a PIN, while others use it. */
export interface Profile {
  account: Account;
  organisationCode: string;
  displayName: string;
  preferences: Preferences;
  pinSalt: string;
  pinHash: string;
  failedAttemptCount: number;
  /** True after the server ended the session. The user's data is still on the device. */
  hasExpired: boolean;
}

export const useProfiles = create<{ profiles: Profile[] }>(() => ({ profiles: [] }));

const storageMutex = new Mutex();

/** Each profile has a key of its own, because a keychain may refuse a value above 2 kB. */
function getStorageKey(userId: string): string {
  return `profile.${userId}`;
}

export function findProfile(userId: string): Profile | undefined {
  return useProfiles.getState().profiles.find(({ account }) => account.userId === userId);
}

export function useProfile(userId: string | null): Profile | undefined {
  return useProfiles(({ profiles }) => profiles.find(({ account }) => account.userId === userId));
}

function listOtherProfiles(userId: string): Profile[] {
  return useProfiles.getState().profiles.filter(({ account }) => account.userId !== userId);
}

async function storeIndex(storage: SecureStorage, profiles: Profile[]): Promise<void> {
  await storage.set(INDEX_KEY, JSON.stringify(profiles.map(({ account }) => account.userId)));
  useProfiles.setState({ profiles });
}

async function storeProfile(storage: SecureStorage, profile: Profile): Promise<void> {
  const { userId } = profile.account;
  await storage.set(getStorageKey(userId), JSON.stringify(profile));
  await storeIndex(storage, [...listOtherProfiles(userId), profile]);
}

export async function restoreProfiles(storage: SecureStorage): Promise<void> {
  const userIds = JSON.parse((await storage.get(INDEX_KEY)) ?? '[]') as string[];
  const jsonValues = await Promise.all(userIds.map((id) => storage.get(getStorageKey(id))));
  useProfiles.setState({
    profiles: jsonValues.flatMap((json) => (json ? [JSON.parse(json) as Profile] : [])),
  });
}

export function saveProfile(storage: SecureStorage, profile: Profile): Promise<void> {
  return storageMutex.runExclusive(() => storeProfile(storage, profile));
}

/** Does nothing if `userId` has no profile. */
export function updateProfile(
  storage: SecureStorage,
  userId: string,
  changes: Partial<Profile>,
): Promise<void> {
  return storageMutex.runExclusive(async () => {
    const profile = findProfile(userId);
    if (profile) await storeProfile(storage, { ...profile, ...changes });
  });
}

export function deleteProfile(storage: SecureStorage, userId: string): Promise<void> {
  return storageMutex.runExclusive(async () => {
    if (!findProfile(userId)) return;
    await storage.delete(getStorageKey(userId));
    await storeIndex(storage, listOtherProfiles(userId));
  });
}
