import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';

/** Asks for the camera each time `isNeeded` becomes true. Returns null until the answer. */
export function useCameraPermission(isNeeded: boolean): boolean | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    if (!isNeeded) return undefined;
    const deny = (): void => setIsGranted(false);
    camera.requestPermission().then(setIsGranted, deny);
    // The user may return from the settings. Asking again here would loop on Android, where the
    // prompt itself moves the app to the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.hasPermission().then(setIsGranted, deny);
    });
    return () => subscription.remove();
  }, [camera, isNeeded]);

  return isGranted;
}
