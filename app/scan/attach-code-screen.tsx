import type { ReactNode } from 'react';

import { AttachCodeForm } from '@/features/scan';

import type { ScanRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function AttachCodeScreen({ route }: ScreenProps<ScanRoutes['AttachCode']>): ReactNode {
  return <AttachCodeForm reading={route.params} />;
}
