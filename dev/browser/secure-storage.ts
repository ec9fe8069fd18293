import type { Tokens } from '@/lib/api/tokens';
import type { SecureStorage } from '@/lib/device/types';

export const browserSecureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  delete: async (key) => localStorage.removeItem(key),
};

/** Makes the server refuse the stored tokens, as it does once they expire. */
export function invalidateTokens(names: (keyof Tokens)[]): void {
  for (const key of Object.keys(localStorage).filter((name) => name.startsWith('tokens.'))) {
    const tokens = JSON.parse(localStorage.getItem(key) ?? '{}') as Tokens;
    for (const name of names) tokens[name] = 'expired';
    localStorage.setItem(key, JSON.stringify(tokens));
  }
}
