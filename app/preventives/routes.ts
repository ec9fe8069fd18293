import type { ScreenDefinitions } from '../navigation/types';

export interface PreventiveRoutes {
  Preventives: undefined;
  PreventiveDetail: { id: string };
}

export const PREVENTIVE_SCREENS: ScreenDefinitions<PreventiveRoutes> = {
  Preventives: { component: () => null },
  PreventiveDetail: { component: () => null },
};
