import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { EquipmentForm } from '@/features/equipment';
import { useRecord } from '@/hooks/use-local-query';

import type { EquipmentRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function EquipmentFormScreen({
  route: { params = {} },
}: ScreenProps<EquipmentRoutes['EquipmentForm']>): ReactNode {
  const query = useRecord('equipment', params.id);

  if (!params.id) return <EquipmentForm equipment={null} preset={params} />;
  return (
    <RecordScreen query={query}>
      {(equipment) => <EquipmentForm equipment={equipment} />}
    </RecordScreen>
  );
}
