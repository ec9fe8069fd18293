import type { ScreenDefinitions } from '../navigation/types';

export interface AdministrationRoutes {
  Administration: undefined;
}

export const ADMINISTRATION_SCREENS: ScreenDefinitions<AdministrationRoutes> = {
  Administration: { component: () => null },
};
