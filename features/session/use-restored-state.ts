import { useEffect, useState } from 'react';

import type { SecureStorage } from '@/lib/device/types';
import { restorePreferences } from '@/stores/preferences';
import { restoreSession } from '@/stores/session';

/** Loads the session and preferences. If storage is unreadable, the app starts at Sign-in. */
export function useRestoredState(storage: SecureStorage): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreSession(storage), restorePreferences(storage)]).then(() =>
      setIsRestored(true),
    );
  }, [storage]);

  return isRestored;
}
