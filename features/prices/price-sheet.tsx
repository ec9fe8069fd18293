import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form';
import { Column } from '@/components/layout';
import { SubmitSheet } from '@/components/submit-sheet';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { formatPriceForInput } from '@/lib/numbers';

import { buildPriceSchema, PRICE_FIELDS, type PriceInput, type Prices } from './rules';

interface PriceSheetProps {
  kind: 'item' | 'rate';
  /** The item or the person that the prices belong to. */
  ownerName: string;
  prices: Prices;
  onSave: (prices: Prices) => Promise<void>;
  onClose: () => void;
  /** More fields. */
  children?: ReactNode;
}

export function PriceSheet({
  kind,
  ownerName,
  prices,
  onSave,
  onClose,
  children,
}: PriceSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { currency } = useViewer().organisation;
  const { control, handleSubmit } = useForm<PriceInput, unknown, Prices>({
    resolver: zodResolver(buildPriceSchema(i18n.language)),
    defaultValues: {
      cost: formatPriceForInput(prices.cost, i18n.language),
      salePrice: formatPriceForInput(prices.salePrice, i18n.language),
    },
  });

  return (
    <SubmitSheet
      title={t(`prices.${kind}.title`)}
      onClose={onClose}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit((values) => onSave(values).then(onClose))}
    >
      <Text variant="cardTitle">{ownerName}</Text>
      {PRICE_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          variant="number"
          label={t(`prices.${name}`)}
          hint={t(`prices.${kind}.hints.${name}`)}
          trailing={
            <Column padding="md">
              <Text variant="secondary">{currency}</Text>
            </Column>
          }
        />
      ))}
      {children}
    </SubmitSheet>
  );
}
