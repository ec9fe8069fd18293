import type { ReactNode } from 'react';

import { DEFAULT_PERIOD, IndicatorDetail } from '@/features/indicators';

import type { IndicatorRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function IndicatorDetailScreen({
  route,
}: ScreenProps<IndicatorRoutes['IndicatorDetail']>): ReactNode {
  const { subjectId, period = DEFAULT_PERIOD, locationId } = route.params;
  return <IndicatorDetail key={subjectId} subjectId={subjectId} filters={{ period, locationId }} />;
}
