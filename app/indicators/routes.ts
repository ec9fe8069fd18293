import type { ScreenDefinitions } from '../navigation/types';

export interface IndicatorRoutes {
  Indicators: undefined;
}

export const INDICATOR_SCREENS: ScreenDefinitions<IndicatorRoutes> = {
  Indicators: { component: () => null },
};
