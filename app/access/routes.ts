import type { ScreenDefinitions } from '../navigation/types';

export interface AccessRoutes {
  Access: undefined;
  ShareAccess: { collection?: 'equipment' | 'interventions' | 'locations'; id?: string };
}

export const ACCESS_SCREENS: ScreenDefinitions<AccessRoutes> = {
  Access: { component: () => null },
  ShareAccess: { component: () => null },
};
