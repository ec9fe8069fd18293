import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { FieldProps } from '@/components/field';
import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';

import { NewLocationSheet } from './new-location-sheet';
import { formatLocationPath, loadLocationPath, searchUsableLocations } from './queries';

interface LocationFieldProps extends FieldProps {
  value: string | null;
  onChange: (locationId: string | null) => void;
}

export function LocationField({ value, onChange, ...fieldProps }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const [sheet, setSheet] = useState<'pick' | 'create' | null>(null);
  const { data: path } = useLocalQuery(['locationPath', value], (orm) =>
    loadLocationPath(orm, value),
  );

  function handleChoice(locationId: string): void {
    onChange(locationId);
    setSheet(null);
  }

  const createButton = (
    <Button icon="add" label={t('locations.new')} onPress={() => setSheet('create')} />
  );
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="place"
        text={path && formatLocationPath(path)}
        onPress={() => setSheet('pick')}
        onClear={() => onChange(null)}
      />
      {sheet === 'pick' && (
        <PickerSheet
          title={fieldProps.label}
          searchLabel={t('locations.search')}
          icon="place"
          emptyTitle={t('locations.empty')}
          queryKey={['usableLocations', viewer]}
          search={(orm, searchText, page) => searchUsableLocations(orm, viewer, searchText, page)}
          describeItem={(location) => ({ title: location.name, subtitle: location.parentPath })}
          selectedIds={[value]}
          onPick={(location) => handleChoice(location.id)}
          onClose={() => setSheet(null)}
          footer={viewer.isManager && createButton}
        />
      )}
      {sheet === 'create' && (
        <NewLocationSheet onCreated={handleChoice} onClose={() => setSheet('pick')} />
      )}
    </>
  );
}
