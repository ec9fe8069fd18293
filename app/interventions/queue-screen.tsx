import type { ReactNode } from 'react';

import { WorkQueue } from '@/features/interventions';

import { InterventionPanes } from './list-screen';
import type { InterventionRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function WorkQueueScreen({
  route,
}: ScreenProps<InterventionRoutes['WorkQueue']>): ReactNode {
  return (
    <InterventionPanes
      renderList={(selection) => <WorkQueue queue={route.params.queue} {...selection} />}
    />
  );
}
