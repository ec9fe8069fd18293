import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { LocationForm } from '@/features/locations';
import { useRecord } from '@/hooks/use-local-query';

import type { LocationRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function LocationFormScreen({
  route: { params },
}: ScreenProps<LocationRoutes['LocationForm']>): ReactNode {
  const query = useRecord('locations', params.id);

  if (!params.id) return <LocationForm location={null} parentId={params.parentId} />;
  return (
    <RecordScreen query={query}>{(location) => <LocationForm location={location} />}</RecordScreen>
  );
}
