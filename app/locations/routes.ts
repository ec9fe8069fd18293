import { LocationDetailScreen } from './detail-screen';
import { LocationFormScreen } from './form-screen';
import { LocationTreeScreen } from './tree-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface LocationRoutes {
  Locations: undefined;
  LocationDetail: { id: string };
  /** Without `id`, the form creates a location, inside `parentId` if that is given. */
  LocationForm: { id?: string; parentId?: string };
}

export const LOCATION_SCREENS: ScreenDefinitions<LocationRoutes> = {
  Locations: { component: LocationTreeScreen, module: 'equipment', path: 'locations' },
  LocationDetail: { component: LocationDetailScreen, module: 'equipment', path: 'locations/:id' },
  // No module is named, because a grant on the equipment module does not cover editing locations.
  LocationForm: { component: LocationFormScreen, role: 'manager' },
};
