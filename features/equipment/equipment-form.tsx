import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { FieldButton } from '@/components/text-field';
import { useViewer } from '@/contexts/workspace';
import { LocationField } from '@/features/locations';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { Equipment } from '@/lib/database/tables/equipment';
import { showToast } from '@/stores/toast';

import { EquipmentField } from './equipment-field';
import { saveEquipment } from './mutations';
import {
  buildEquipmentSchema,
  CRITICALITIES,
  type EquipmentInput,
  type EquipmentValues,
} from './rules';

type EquipmentControl = Control<EquipmentInput, unknown, EquipmentValues>;

const PART_WIDTH_SHARES = { key: 2, value: 3 };

function CharacteristicFields({ control }: { control: EquipmentControl }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'characteristics' });
  const isStacked = useHasLargeText();

  return (
    <Section title={t('equipment.characteristics')}>
      {fields.map((field, index) => (
        <Row key={field.id} gap="none" align="flex-start">
          <Column gap="sm" isFlexible style={!isStacked && { flexDirection: 'row' }}>
            {(['key', 'value'] as const).map((part) => (
              <Column key={part} style={!isStacked && { flex: PART_WIDTH_SHARES[part] }}>
                <FormTextField
                  control={control}
                  name={`characteristics.${index}.${part}`}
                  label={t(`equipment.characteristic.${part}`, { number: index + 1 })}
                  placeholder={t(`equipment.characteristic.${part}Example`)}
                  isLabelHidden
                />
              </Column>
            ))}
          </Column>
          <FieldButton
            icon="delete"
            label={t('equipment.characteristic.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        variant="dashed"
        icon="add"
        label={t('equipment.characteristic.add')}
        onPress={() => append({ key: '', value: '' })}
      />
    </Section>
  );
}

/** Where new equipment goes. */
export interface EquipmentPreset {
  locationId?: string;
  parentId?: string;
}

interface EquipmentFormProps {
  /** Null creates equipment. */
  equipment: Equipment | null;
  preset?: EquipmentPreset;
}

export function EquipmentForm({ equipment, preset = {} }: EquipmentFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const draft = useDraftForm({
    draftKey: `equipment/${equipment?.id ?? `new/${preset.parentId ?? preset.locationId ?? ''}`}`,
    schema: buildEquipmentSchema(viewer, equipment),
    base: equipment,
    defaultValues: {
      name: equipment?.name ?? '',
      code: equipment?.code ?? '',
      locationId: equipment?.locationId ?? preset.locationId ?? null,
      parentId: equipment?.parentId ?? preset.parentId ?? null,
      criticality: equipment?.criticality ?? 'normal',
      characteristics: equipment?.characteristics ?? [],
    },
    save: saveEquipment,
    onSaved: () => {
      showToast(t('equipment.saved'));
      navigation.goBack();
    },
  });

  const { control } = draft.form;
  return (
    <FormScreen title={t(equipment ? 'equipment.edit' : 'equipment.new')} draft={draft}>
      <FormTextField
        control={control}
        name="name"
        autoFocus={!equipment}
        label={t('equipment.name')}
      />
      <FormTextField
        control={control}
        name="code"
        variant="code"
        label={t('equipment.code')}
        hint={t('equipment.codeHint')}
      />
      <FormField
        control={control}
        name="locationId"
        render={(field) => <LocationField label={t('equipment.location')} {...field} />}
      />
      <FormField
        control={control}
        name="parentId"
        render={(field) => (
          <EquipmentField
            label={t('equipment.parent')}
            placeholder={t('equipment.noParent')}
            hint={equipment ? undefined : t('equipment.parentHint')}
            excludedRootId={equipment?.id}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="criticality"
        render={(field) => (
          <ChoiceGroup
            label={t('equipment.criticality')}
            options={CRITICALITIES.map((value) => ({
              value,
              label: t(`equipment.criticalities.${value}`),
            }))}
            {...field}
          />
        )}
      />
      <CharacteristicFields control={control} />
    </FormScreen>
  );
}
