import type { ReactNode } from 'react';

import { CloseScreenButton } from '@/components/close-screen-button';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';

export function NoPermissionScreen(): ReactNode {
  return (
    <Screen>
      <NoPermissionState>
        <CloseScreenButton />
      </NoPermissionState>
    </Screen>
  );
}
