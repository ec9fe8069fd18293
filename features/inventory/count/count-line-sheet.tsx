import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/workspace';
import { joinParts } from '@/lib/format';

import { saveCountLine } from './mutations';
import { ItemSheet } from '../item-sheet';
import type { StockedItem } from '../items/queries';
import { QuantityField, useQuantityInput } from '../quantity-field';
import { findLevel } from '../stock-levels';

interface CountLineSheetProps {
  storeId: string;
  item: StockedItem;
  /** What this count already holds for the item. */
  countedQty: number | null;
  submitLabel: string;
  onSaved: () => void;
  onClose: () => void;
}

export function CountLineSheet({
  storeId,
  item,
  countedQty,
  submitLabel,
  onSaved,
  onClose,
}: CountLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const quantity = useQuantityInput(countedQty, { allowsZero: true });

  async function handleSubmit(): Promise<void> {
    const qty = quantity.validate();
    if (qty === null) return;
    await saveCountLine(workspace, { storeId, itemId: item.id, qty });
    onSaved();
  }

  const bin = findLevel(item.levels, storeId)?.bin;
  const subtitle = joinParts(item.code, bin && t('inventory.binName', { bin }));
  return (
    <ItemSheet
      title={t('inventory.count.howMany')}
      subject={{ title: item.name, subtitle }}
      submitLabel={submitLabel}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <QuantityField
        label={t('inventory.countedQuantity')}
        hint={countedQty === null ? undefined : t('inventory.count.alreadyCounted')}
        unit={item.unit}
        input={quantity}
        autoFocus
      />
    </ItemSheet>
  );
}
