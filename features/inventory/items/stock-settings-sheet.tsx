import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useRecord } from '@/hooks/use-local-query';

import { saveStockSettings } from './mutations';
import type { StockedItem } from './queries';
import { ItemSheet } from '../item-sheet';
import { QuantityField, useQuantityInput } from '../quantity-field';
import { findLevel } from '../stock-levels';

interface StockSettingsSheetProps {
  item: StockedItem;
  storeId: string;
  onClose: () => void;
}

export function StockSettingsSheet({ item, storeId, onClose }: StockSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { data: store } = useRecord('stores', storeId);
  const level = findLevel(item.levels, storeId);
  const [base] = useState({ minQty: level?.minQty ?? 0, bin: level?.bin ?? '' });
  const [bin, setBin] = useState(base.bin);
  const minimum = useQuantityInput(base.minQty, { allowsZero: true });

  async function handleSubmit(): Promise<void> {
    const minQty = minimum.validate();
    if (minQty === null) return;
    const values = { minQty, bin: bin.trim() };
    await saveStockSettings(workspace, { itemId: item.id, storeId }, values, base);
    onClose();
  }

  return (
    <ItemSheet
      title={t('inventory.settings')}
      subject={{ title: item.name, subtitle: store?.name }}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField variant="code" label={t('inventory.bin')} value={bin} onChangeText={setBin} />
      <QuantityField
        label={t('inventory.minimum')}
        hint={t('inventory.minimumHint')}
        unit={item.unit}
        input={minimum}
      />
    </ItemSheet>
  );
}
