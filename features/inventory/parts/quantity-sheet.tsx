import type { ReactNode } from 'react';

import type { Item } from '@/lib/database/tables/inventory';

import { ItemSheet } from '../item-sheet';
import { QuantityField, useQuantityInput } from '../quantity-field';

interface QuantitySheetProps {
  title: string;
  item: Item;
  label: string;
  hint?: string;
  initialQty: number | null;
  allowsZero?: boolean;
  submitLabel: string;
  save: (qty: number) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one quantity of an item. */
export function QuantitySheet({
  item,
  label,
  hint,
  initialQty,
  allowsZero,
  save,
  ...sheetProps
}: QuantitySheetProps): ReactNode {
  const quantity = useQuantityInput(initialQty, { allowsZero });

  async function handleSubmit(): Promise<void> {
    const qty = quantity.validate();
    if (qty === null) return;
    await save(qty);
    sheetProps.onClose();
  }

  return (
    <ItemSheet
      {...sheetProps}
      subject={{ title: item.name, subtitle: item.code }}
      onSubmit={handleSubmit}
    >
      <QuantityField label={label} hint={hint} unit={item.unit} input={quantity} />
    </ItemSheet>
  );
}
