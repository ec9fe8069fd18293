import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceGroup } from '@/components/choice-group';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { MODULE_ICONS } from '@/data/modules';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Item } from '@/lib/database/tables/inventory';
import { requiredText } from '@/lib/validation';
import { showToast } from '@/stores/toast';

import { saveItem } from './mutations';

const itemSchema = z.object({
  name: requiredText,
  code: z.string().trim(),
  unit: z.string().trim(),
});

const COMMON_UNITS = ['m', 'L', 'kg'] as const;

/** Creates an item when `item` is null. */
export function ItemForm({ item }: { item: Item | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftForm({
    draftKey: `items/${item?.id ?? 'new'}`,
    schema: itemSchema,
    base: item,
    defaultValues: { name: item?.name ?? '', code: item?.code ?? '', unit: item?.unit ?? '' },
    save: saveItem,
    onSaved: (id) => {
      showToast(t('inventory.itemSaved'));
      if (item) navigation.goBack();
      else navigation.dispatch(StackActions.replace('ItemDetail', { id }));
    },
  });

  const { control } = draft.form;
  const [name, code, unit] = useWatch({ control, name: ['name', 'code', 'unit'] });
  const unitOptions = [
    { value: '', label: t('inventory.pieces') },
    ...COMMON_UNITS.map((value) => ({ value, label: t(`inventory.units.${value}`) })),
  ];
  return (
    <FormScreen title={t(item ? 'inventory.editItem' : 'inventory.newItem')} draft={draft}>
      <FormPreview
        icon={MODULE_ICONS.inventory}
        label={t('collections.items')}
        code={code}
        name={name}
        subtitle={unit.trim() ? t('inventory.countedIn', { unit }) : t('inventory.countedInPieces')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('inventory.name')}
        placeholder={t('inventory.nameExample')}
      />
      <FormTextField
        control={control}
        name="code"
        variant="code"
        icon="qr-code-2"
        label={t('inventory.code')}
        hint={t('inventory.codeHint')}
      />
      <FormTextField
        control={control}
        name="unit"
        autoCapitalize="none"
        label={t('inventory.unit')}
        hint={t('inventory.unitHint')}
      />
      <FormField
        control={control}
        name="unit"
        render={({ value, onChange }) => (
          <ChoiceGroup
            label={t('inventory.commonUnits')}
            isLabelHidden
            options={unitOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </FormScreen>
  );
}
