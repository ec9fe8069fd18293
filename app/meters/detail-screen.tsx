import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { type MeterDetails, MeterView, useMeterDetails } from '@/features/meters';
import { useServiceValues } from '@/features/preventives';

import type { MeterRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

function MeterWithServiceValue({ details }: { details: MeterDetails }): ReactNode {
  const serviceValues = useServiceValues(details.meter.equipmentId);
  return <MeterView details={details} serviceValue={serviceValues[details.meter.id]} />;
}

export function MeterDetail({ id }: { id: string }): ReactNode {
  const query = useMeterDetails(id);
  return (
    <RecordScreen query={query}>
      {(details) => <MeterWithServiceValue details={details} />}
    </RecordScreen>
  );
}

export function MeterDetailScreen({ route }: ScreenProps<MeterRoutes['MeterDetail']>): ReactNode {
  return <MeterDetail key={route.params.id} id={route.params.id} />;
}
