import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { LocationEquipment } from '@/features/equipment';
import {
  ChildLocations,
  LocationCoordinates,
  type LocationDetails,
  LocationHeading,
  LocationMenu,
  useLocationDetails,
} from '@/features/locations';
import { ConflictNotes } from '@/features/sync';

import type { LocationRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

function LocationView({ details }: { details: LocationDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const { location, canAddEquipment } = details;
  const footer = canAddEquipment && (
    <Button
      variant="primary"
      icon="add"
      label={t('locations.addEquipment')}
      onPress={() => navigation.navigate('EquipmentForm', { locationId: location.id })}
    />
  );
  return (
    <Screen
      title={t('collections.locations')}
      actions={<LocationMenu location={location} />}
      footer={footer}
      isRefreshable
    >
      <LocationHeading details={details} />
      <ConflictNotes docId={location.id} />
      <LocationCoordinates location={location} />
      <ChildLocations parentId={location.id} />
      <LocationEquipment locationId={location.id} />
    </Screen>
  );
}

export function LocationDetail({ id }: { id: string }): ReactNode {
  const query = useLocationDetails(id);
  return (
    <RecordScreen query={query}>{(details) => <LocationView details={details} />}</RecordScreen>
  );
}

export function LocationDetailScreen({
  route,
}: ScreenProps<LocationRoutes['LocationDetail']>): ReactNode {
  return <LocationDetail key={route.params.id} id={route.params.id} />;
}
