import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';

export function NoPermissionScreen(): ReactNode {
  return (
    <Screen>
      <NoPermissionState />
    </Screen>
  );
}
