import { create } from 'zustand';

import type { SecureStorage } from '@/lib/device/types';
import type { Language } from '@/locales';

const STORAGE_KEY = 'preferences';

export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
}

export const usePreferences = create<Preferences>(() => ({ language: 'system', theme: 'system' }));

export async function restorePreferences(storage: SecureStorage): Promise<void> {
  const json = await storage.get(STORAGE_KEY);
  usePreferences.setState(
    json ? (JSON.parse(json) as Preferences) : usePreferences.getInitialState(),
  );
}

export async function updatePreferences(
  storage: SecureStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferences.setState(changes);
  await storage.set(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}
