import type { ReactElement } from 'react';

import { CrashBoundary } from '@/components/crash-boundary';
import { Screen } from '@/components/screen';

/** A navigator's `screenLayout`. After a crash in one screen, Back and the tabs still work. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <CrashBoundary Frame={Screen}>{children}</CrashBoundary>;
}
