import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, FormTextField } from '@/components/form';
import { EquipmentField } from '@/features/equipment';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Meter } from '@/lib/database/tables/meters';
import { showToast } from '@/stores/toast';

import { saveMeter } from './mutations';
import { meterSchema } from './rules';

interface MeterFormProps {
  /** Null creates a meter. */
  meter: Meter | null;
  /** The equipment that a new meter starts with. */
  equipmentId?: string;
}

export function MeterForm({ meter, equipmentId }: MeterFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftForm({
    draftKey: `meters/${meter?.id ?? `new/${equipmentId ?? ''}`}`,
    schema: meterSchema,
    base: meter,
    defaultValues: {
      equipmentId: meter?.equipmentId ?? equipmentId ?? null,
      name: meter?.name ?? '',
      unit: meter?.unit ?? '',
    },
    save: saveMeter,
    onSaved: () => {
      showToast(t('meters.saved'));
      navigation.goBack();
    },
  });

  const { control } = draft.form;
  return (
    <FormScreen title={t(meter ? 'meters.edit' : 'meters.new')} draft={draft}>
      {!meter && (
        <FormField
          control={control}
          name="equipmentId"
          render={(field) => <EquipmentField label={t('collections.equipment')} {...field} />}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('meters.name')}
        placeholder={t('meters.nameExample')}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('meters.unit')}
        hint={t('meters.unitHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
