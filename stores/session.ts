import { create } from 'zustand';

import type { Account } from '@/lib/api/tokens';
import type { SecureStorage } from '@/lib/device/types';

const STORAGE_KEY = 'session';

export interface Session {
  account: Account | null;
  /** The code of the last sign-in, offered again at the next. */
  organisationCode: string;
  /** True after the server ended the session. The user's data is still on the device. */
  hasExpired: boolean;
}

export const useSession = create<Session>(() => ({
  account: null,
  organisationCode: '',
  hasExpired: false,
}));

export async function restoreSession(storage: SecureStorage): Promise<void> {
  const json = await storage.get(STORAGE_KEY);
  useSession.setState(json ? (JSON.parse(json) as Session) : useSession.getInitialState());
}

export async function updateSession(
  storage: SecureStorage,
  changes: Partial<Session>,
): Promise<void> {
  await storage.set(STORAGE_KEY, JSON.stringify({ ...useSession.getState(), ...changes }));
  useSession.setState(changes);
}
