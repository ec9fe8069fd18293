import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { MeterForm } from '@/features/meters';
import { useRecord } from '@/hooks/use-local-query';

import type { MeterRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function MeterFormScreen({
  route: { params = {} },
}: ScreenProps<MeterRoutes['MeterForm']>): ReactNode {
  const { isManager } = useViewer();
  const query = useRecord('meters', params.id);

  // The route's `role` would also admit the holder of a grant, who may only add readings.
  if (!isManager) {
    return (
      <Screen>
        <NoPermissionState />
      </Screen>
    );
  }
  if (!params.id) return <MeterForm meter={null} equipmentId={params.equipmentId} />;
  return <RecordScreen query={query}>{(meter) => <MeterForm meter={meter} />}</RecordScreen>;
}
