import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { FieldProps } from '@/components/field';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';

import { LocationPicker } from './location-picker';
import { NewLocationSheet } from './new-location-sheet';
import { formatLocationPath, loadLocationPath, matchLocationChoices } from './queries';

interface LocationFieldProps extends FieldProps {
  value: string | null;
  onChange: (locationId: string | null) => void;
  placeholder?: string;
  /** Leaves this location and those inside it out of the choices. */
  excludedRootId?: string;
}

export function LocationField({
  value,
  onChange,
  excludedRootId,
  ...fieldProps
}: LocationFieldProps): ReactNode {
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
        <LocationPicker
          title={fieldProps.label}
          queryKey={['usableLocations', viewer, excludedRootId]}
          condition={matchLocationChoices(viewer, excludedRootId)}
          selectedId={value}
          onPick={handleChoice}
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
