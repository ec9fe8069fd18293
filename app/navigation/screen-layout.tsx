import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { CrashBoundary } from '@/components/crash-boundary';
import { Screen } from '@/components/screen';
import { ScreenFocusContext } from '@/contexts/screen-focus';

function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** A navigator's `screenLayout`. After a crash in one screen, Back and the tabs still work. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScreenFocusProvider>
      <CrashBoundary Frame={Screen}>{children}</CrashBoundary>
    </ScreenFocusProvider>
  );
}
