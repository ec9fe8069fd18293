import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormTextField } from '@/components/form';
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
  return (
    <FormScreen title={t(item ? 'inventory.editItem' : 'inventory.newItem')} draft={draft}>
      <FormTextField control={control} name="name" label={t('inventory.name')} />
      <FormTextField
        control={control}
        name="code"
        variant="code"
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
    </FormScreen>
  );
}
