import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { PlanForm } from '@/features/preventives';
import { useRecord } from '@/hooks/use-local-query';

import type { PreventiveRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function PreventiveFormScreen({
  route: { params = {} },
}: ScreenProps<PreventiveRoutes['PreventiveForm']>): ReactNode {
  const query = useRecord('preventivePlans', params.id);

  if (!params.id) return <PlanForm plan={null} equipmentId={params.equipmentId} />;
  return <RecordScreen query={query}>{(plan) => <PlanForm plan={plan} />}</RecordScreen>;
}
