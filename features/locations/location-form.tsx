import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldPair } from '@/components/field-pair';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Location } from '@/lib/database/tables/locations';
import { formatNumberForInput } from '@/lib/numbers';
import { showToast } from '@/stores/toast';

import { LocationField } from './location-field';
import { saveLocation } from './mutations';
import { formatLocationPath, loadLocationPath } from './queries';
import { buildLocationSchema } from './rules';

interface LocationFormProps {
  /** Null creates a location. */
  location: Location | null;
  /** Where a new location goes. */
  parentId?: string;
}

export function LocationForm({ location, parentId }: LocationFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  function formatDegrees(degrees: number | null | undefined): string {
    return typeof degrees === 'number' ? formatNumberForInput(degrees, i18n.language) : '';
  }

  const draft = useDraftForm({
    draftKey: `locations/${location?.id ?? `new/${parentId ?? ''}`}`,
    schema: buildLocationSchema(i18n.language),
    base: location,
    defaultValues: {
      name: location?.name ?? '',
      parentId: location?.parentId ?? parentId ?? null,
      lat: formatDegrees(location?.lat),
      lng: formatDegrees(location?.lng),
    },
    save: saveLocation,
    onSaved: () => {
      showToast(t('locations.saved'));
      navigation.goBack();
    },
  });

  const { control } = draft.form;
  const [name, chosenParentId] = useWatch({ control, name: ['name', 'parentId'] });
  const { data: parentPath = [] } = useLocalQuery(['locationPath', chosenParentId], (orm) =>
    loadLocationPath(orm, chosenParentId),
  );
  return (
    <FormScreen title={t(location ? 'locations.edit' : 'locations.new')} draft={draft}>
      <FormPreview
        icon="place"
        label={t(chosenParentId ? 'collections.locations' : 'locations.site')}
        name={name}
        subtitle={formatLocationPath(parentPath) || t('locations.siteHint')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('locations.name')}
        placeholder={t('locations.nameExample')}
      />
      <FormField
        control={control}
        name="parentId"
        render={(field) => (
          <LocationField
            label={t('locations.parent')}
            placeholder={t('locations.noParent')}
            excludedRootId={location?.id}
            {...field}
          />
        )}
      />
      <FieldPair>
        {(['lat', 'lng'] as const).map((axis) => (
          <FormTextField
            key={axis}
            control={control}
            name={axis}
            variant="number"
            // The decimal keypad of iOS has no minus sign.
            inputMode={undefined}
            keyboardType="numbers-and-punctuation"
            label={t(axis === 'lat' ? 'locations.latitude' : 'locations.longitude')}
            hint={t(`locations.axisHints.${axis}`)}
          />
        ))}
      </FieldPair>
    </FormScreen>
  );
}
