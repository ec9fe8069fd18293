import type { ScreenDefinitions } from '../navigation/types';

export interface PlanningRoutes {
  Planning: undefined;
}

export const PLANNING_SCREENS: ScreenDefinitions<PlanningRoutes> = {
  Planning: { component: () => null },
};
