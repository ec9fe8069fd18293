import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, LinkButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { HintRow, ListGroup, ValueRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import type { Location } from '@/lib/database/tables/locations';
import { PermissionDeniedError } from '@/lib/device/errors';
import type { Coordinates, Position } from '@/lib/device/scan';
import type { Formatter } from '@/lib/format';

import { saveLocation } from './mutations';
import { computeDistanceMetres, COORDINATE_DECIMALS } from './rules';

function formatCoordinates(
  { lat, lng }: Coordinates,
  { formatNumber }: Formatter,
  t: TFunction,
): string {
  const formatDegrees = (value: number): string =>
    formatNumber(Math.abs(value), COORDINATE_DECIMALS);
  return [
    t(lat < 0 ? 'locations.south' : 'locations.north', { degrees: formatDegrees(lat) }),
    t(lng < 0 ? 'locations.west' : 'locations.east', { degrees: formatDegrees(lng) }),
  ].join('\n');
}

function formatDistance(metres: number, { formatNumber }: Formatter): string {
  return metres < 1000 ? `${formatNumber(metres, 0)} m` : `${formatNumber(metres / 1000, 1)} km`;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** A location's coordinates and, on request, where the device is. */
export function LocationCoordinates({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const workspace = useWorkspace();
  const { isManager } = useViewer();
  const [position, setPosition] = useState<Position | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const locate = useAction(() => services.position.getCurrentPosition().then(setPosition));

  const { lat, lng } = location;
  const coordinates = lat !== null && lng !== null ? { lat, lng } : null;
  return (
    <Section title={t('locations.coordinates')}>
      <ListGroup>
        {coordinates ? (
          <ValueRow
            isCode
            label={t('collections.locations')}
            value={formatCoordinates(coordinates, formatter, t)}
          />
        ) : (
          <HintRow text={t('locations.noCoordinates')} />
        )}
        {position && (
          <ValueRow
            isCode
            label={t('locations.position.yours')}
            value={formatCoordinates(position, formatter, t)}
          />
        )}
        {typeof position?.accuracyMetres === 'number' && (
          <ValueRow
            label={t('locations.position.accuracy')}
            value={`± ${formatDistance(position.accuracyMetres, formatter)}`}
          />
        )}
        {position && coordinates && (
          <ValueRow
            label={t('locations.position.distance')}
            value={formatDistance(computeDistanceMetres(position, coordinates), formatter)}
          />
        )}
      </ListGroup>
      <Button
        icon="my-location"
        label={t(position ? 'locations.position.update' : 'locations.position.show')}
        isBusy={locate.isPending}
        onPress={() => void locate.run()}
      />
      <ErrorText message={locate.errorMessage} />
      {locate.error instanceof PermissionDeniedError && (
        <LinkButton label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      {position && isManager && (
        <LinkButton
          icon="edit-location-alt"
          label={t('locations.position.use')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {position && isConfirming && (
        <ConfirmSheet
          variant="primary"
          title={t('locations.position.use')}
          message={t('locations.position.useMessage', { name: location.name })}
          confirmLabel={t('common.save')}
          onConfirm={() => {
            const values = { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) };
            return saveLocation(workspace, values, location);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
