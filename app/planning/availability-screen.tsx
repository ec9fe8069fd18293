import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { Availability } from '@/features/planning';
import { useRecord } from '@/hooks/use-local-query';

import type { PlanningRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function AvailabilityScreen({
  route,
}: ScreenProps<PlanningRoutes['Availability']>): ReactNode {
  const query = useRecord('users', route.params.userId);
  return <RecordScreen query={query}>{(person) => <Availability person={person} />}</RecordScreen>;
}
