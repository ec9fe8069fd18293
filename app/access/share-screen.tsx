import type { ReactNode } from 'react';

import { GrantForm } from '@/features/access';

import type { AccessRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ShareAccessScreen({
  route: { params = {} },
}: ScreenProps<AccessRoutes['ShareAccess']>): ReactNode {
  return <GrantForm key={params.id} collection={params.collection} id={params.id} />;
}
