import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { MODULE_ICONS } from '@/data/modules';
import { EquipmentField } from '@/features/equipment';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useRecord } from '@/hooks/use-local-query';
import type { Meter } from '@/lib/database/tables/meters';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { saveMeter } from './mutations';
import { meterSchema } from './rules';

const PRESETS = ['hours', 'distance', 'cycles', 'energy'] as const;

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

  const { control, setValue } = draft.form;
  const [chosenId, name, unit] = useWatch({ control, name: ['equipmentId', 'name', 'unit'] });
  const { data: equipment } = useRecord('equipment', chosenId);

  function applyPreset(preset: (typeof PRESETS)[number]): void {
    const options = { shouldDirty: true, shouldValidate: true };
    const presetNames = PRESETS.map((value) => t(`meters.presets.${value}.name`));
    const hasTypedName = name.trim() !== '' && !presetNames.includes(name);
    if (!hasTypedName) setValue('name', t(`meters.presets.${preset}.name`), options);
    setValue('unit', t(`meters.presets.${preset}.unit`), options);
  }

  return (
    <FormScreen title={t(meter ? 'meters.edit' : 'meters.new')} draft={draft}>
      <FormPreview
        icon={MODULE_ICONS.meters}
        label={t('collections.meters')}
        code={equipment?.code}
        name={name}
        subtitle={joinParts(
          equipment?.name ?? t('meters.noEquipment'),
          unit.trim() && t('meters.readIn', { unit }),
        )}
      />
      {!meter && (
        <>
          <FormField
            control={control}
            name="equipmentId"
            render={(field) => (
              <EquipmentField label={t('collections.equipment')} canAdd {...field} />
            )}
          />
          <ChoiceGroup
            label={t('meters.measures')}
            options={PRESETS.map((value) => ({ value, label: t(`meters.presets.${value}.label`) }))}
            value={PRESETS.find((preset) => t(`meters.presets.${preset}.unit`) === unit) ?? null}
            onChange={applyPreset}
          />
        </>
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
