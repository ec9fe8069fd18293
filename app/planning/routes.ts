import { PlanningBoard } from '@/features/planning';

import { AbsenceFormScreen } from './absence-form-screen';
import { AvailabilityScreen } from './availability-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface PlanningRoutes {
  Planning: undefined;
  Availability: { userId: string };
  /** Without `id`, the form creates an absence. */
  AbsenceForm: { userId: string; id?: string };
}

export const PLANNING_SCREENS: ScreenDefinitions<PlanningRoutes> = {
  Planning: { component: PlanningBoard, module: 'planning', path: 'planning' },
  Availability: { component: AvailabilityScreen, module: 'planning', path: 'planning/:userId' },
  AbsenceForm: {
    component: AbsenceFormScreen,
    module: 'planning',
    role: 'manager',
    path: 'planning/:userId/edit-absence',
  },
};
