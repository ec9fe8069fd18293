import type { ScreenDefinitions } from '../navigation/types';

export interface MeterRoutes {
  Meters: undefined;
  MeterDetail: { id: string };
}

export const METER_SCREENS: ScreenDefinitions<MeterRoutes> = {
  Meters: { component: () => null },
  MeterDetail: { component: () => null },
};
