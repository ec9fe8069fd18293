import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField, FormTextField } from '@/components/form';
import { SubmitSheet } from '@/components/submit-sheet';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { EquipmentField } from '@/features/equipment';
import { useFormatter } from '@/hooks/use-formatter';
import { requiredChoice, requiredText } from '@/lib/validation';

import { convertQuoteToWork } from './mutations';
import type { TradeDetails } from '../queries';

const workSchema = z.object({ title: requiredText, equipmentId: requiredChoice });

interface QuoteWorkSheetProps {
  quote: TradeDetails;
  onClose: () => void;
}

/** Asks for what an intervention needs and its quote does not say. */
export function QuoteWorkSheet({ quote, onClose }: QuoteWorkSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatNumber } = useFormatter();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(workSchema),
    defaultValues: { title: quote.title, equipmentId: null },
  });
  const submit = handleSubmit(async (values) => {
    const id = await convertQuoteToWork(workspace, quote.id, values, formatNumber);
    onClose();
    navigation.navigate('InterventionDetail', { id });
  });

  const label = t('trade.actions.interventions');
  return (
    <SubmitSheet title={label} submitLabel={label} onSubmit={submit} onClose={onClose}>
      <Text>{t('trade.work.fromQuoteHint')}</Text>
      <FormTextField control={control} name="title" label={t('interventions.title')} />
      <FormField
        control={control}
        name="equipmentId"
        render={(field) => <EquipmentField label={t('collections.equipment')} {...field} />}
      />
    </SubmitSheet>
  );
}
