import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { FieldButton } from '@/components/text-field';
import { formatLocationPath, loadLocationPath, LocationField } from '@/features/locations';
import { useLocalQuery } from '@/hooks/use-local-query';

function LocationRow({ id, onRemove }: { id: string; onRemove?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: path } = useLocalQuery(['locationPath', id], (orm) => loadLocationPath(orm, id));

  const name = path ? formatLocationPath(path) || t('administration.unavailableLocation') : '';
  const label = t('administration.removeLocation', { name });
  return (
    <ListRow
      icon="place"
      title={name}
      trailing={onRemove && <FieldButton icon="close" label={label} onPress={onRemove} />}
    />
  );
}

interface LocationScopeProps {
  /** Null means every location. */
  locationIds: string[] | null;
  onRemove?: (locationId: string) => void;
}

export function LocationScope({ locationIds, onRemove }: LocationScopeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {locationIds === null && <ListRow icon="public" title={t('administration.allLocations')} />}
      {locationIds?.length === 0 && <HintRow text={t('administration.noLocations')} />}
      {locationIds?.map((id) => (
        <LocationRow key={id} id={id} onRemove={onRemove && (() => onRemove(id))} />
      ))}
    </ListGroup>
  );
}

interface LocationScopeFieldProps {
  value: string[] | null;
  onChange: (locationIds: string[] | null) => void;
}

export function LocationScopeField({ value, onChange }: LocationScopeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceGroup
        label={t('administration.locations')}
        options={[
          { value: false, label: t('administration.everywhere') },
          { value: true, label: t('administration.someLocations') },
        ]}
        value={value !== null}
        onChange={(isLimited) => onChange(isLimited ? (value ?? []) : null)}
      />
      {value !== null && (
        <>
          <LocationScope
            locationIds={value}
            onRemove={(removedId) => onChange(value.filter((id) => id !== removedId))}
          />
          <LocationField
            label={t('administration.addLocation')}
            hint={t('administration.addLocationHint')}
            value={null}
            onChange={(id) => id && !value.includes(id) && onChange([...value, id])}
          />
        </>
      )}
    </>
  );
}
