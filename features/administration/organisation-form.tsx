import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Organisation } from '@/lib/database/tables/organisations';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { updateOrganisation } from './mutations';
import { organisationSchema } from './rules';
import { formatTimeZone, searchTimeZones } from './time-zones';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('administration.timeZone')}
        hint={t('administration.timeZoneHint')}
        icon="public"
        text={formatTimeZone(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('administration.timeZone')}
          searchLabel={t('administration.searchTimeZones')}
          icon="public"
          emptyTitle={t('states.nothingToChoose')}
          queryKey={['timeZones']}
          search={async (_orm, searchText, { offset, limit }) =>
            searchTimeZones(searchText)
              .slice(offset, offset + limit)
              .map((id) => ({ id }))
          }
          describeItem={({ id }) => ({ title: formatTimeZone(id) })}
          selectedIds={[value]}
          onPick={({ id }) => {
            onChange(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function OrganisationForm({ organisation }: { organisation: Organisation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, timeZone, currency } = organisation;
  const draft = useDraftForm({
    draftKey: `organisations/${organisation.id}`,
    schema: organisationSchema,
    base: organisation,
    defaultValues: { name, timeZone, currency },
    save: (workspace, values, base) => updateOrganisation(workspace, base, values),
    onSaved: () => {
      showToast(t('administration.saved'));
      navigation.goBack();
    },
  });
  const { control } = draft.form;
  const [newName, newTimeZone, newCurrency] = useWatch({
    control,
    name: ['name', 'timeZone', 'currency'],
  });

  return (
    <FormScreen title={t('administration.organisation')} draft={draft}>
      <FormPreview
        icon="factory"
        label={t('administration.organisation')}
        code={organisation.code}
        name={newName}
        subtitle={joinParts(formatTimeZone(newTimeZone), newCurrency)}
      />
      <FormTextField control={control} name="name" label={t('administration.organisationName')} />
      <FormField
        control={control}
        name="timeZone"
        render={(field) => <TimeZoneField {...field} />}
      />
      <FormTextField
        control={control}
        name="currency"
        variant="code"
        maxLength={3}
        label={t('administration.currency')}
        hint={t('administration.currencyHint')}
      />
    </FormScreen>
  );
}
