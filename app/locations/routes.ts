import type { ScreenDefinitions } from '../navigation/types';

export interface LocationRoutes {
  Locations: undefined;
  LocationDetail: { id: string };
}

export const LOCATION_SCREENS: ScreenDefinitions<LocationRoutes> = {
  Locations: { component: () => null },
  LocationDetail: { component: () => null },
};
