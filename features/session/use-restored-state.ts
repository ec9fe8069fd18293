import { useEffect, useState } from 'react';

import type { SecureStorage } from '@/lib/device/types';
import { restorePreferences } from '@/stores/preferences';
import { restoreProfiles } from '@/stores/profiles';
import { restoreSession } from '@/stores/session';

/** Loads the stored state. If storage is unreadable, the app starts at Sign-in. */
export function useRestoredState(storage: SecureStorage): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled(
      [restoreSession, restoreProfiles, restorePreferences].map((restore) => restore(storage)),
    ).then(() => setIsRestored(true));
  }, [storage]);

  return isRestored;
}
