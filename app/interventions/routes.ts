import type { InterventionPresets, QueueName } from '@/features/interventions';

import { InterventionDetailScreen } from './detail-screen';
import { InterventionFormScreen } from './form-screen';
import { WorkQueueScreen } from './queue-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface InterventionRoutes {
  InterventionDetail: { id: string };
  /** Without `id`, the form creates an intervention from the presets. */
  InterventionForm: { id?: string } & InterventionPresets;
  WorkQueue: { queue: QueueName };
}

export const INTERVENTION_SCREENS: ScreenDefinitions<InterventionRoutes> = {
  InterventionDetail: {
    component: InterventionDetailScreen,
    module: 'interventions',
    path: 'work/:id',
  },
  InterventionForm: {
    component: InterventionFormScreen,
    module: 'interventions',
    path: 'edit-work',
  },
  WorkQueue: {
    component: WorkQueueScreen,
    module: 'interventions',
    role: 'manager',
    path: 'work-queue/:queue',
  },
};
