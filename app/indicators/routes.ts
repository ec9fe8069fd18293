import type { IndicatorFilters } from '@/features/indicators';

import { IndicatorsScreen } from './dashboard-screen';
import { IndicatorDetailScreen } from './detail-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface IndicatorRoutes {
  Indicators: undefined;
  IndicatorDetail: Partial<IndicatorFilters> & { subjectId: string };
}

export const INDICATOR_SCREENS: ScreenDefinitions<IndicatorRoutes> = {
  Indicators: { component: IndicatorsScreen, module: 'indicators', path: 'indicators' },
  IndicatorDetail: {
    component: IndicatorDetailScreen,
    module: 'indicators',
    path: 'indicators/:subjectId',
  },
};
