/** The sheets that record a receipt, a count or a transfer of one item. */
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/workspace';
import { RuleError } from '@/lib/errors';
import { showToast } from '@/stores/toast';

import { countStock, receiveStock, transferStock } from './mutations';
import { ItemSheet } from '../item-sheet';
import type { StockedItem } from '../items/queries';
import { QuantityField, useQuantityInput } from '../quantity-field';
import { StoreField } from '../stores/store-field';

export interface MoveSheetProps {
  item: StockedItem;
  initialStoreId: string | null;
  onClose: () => void;
}

export function requireStoreId(storeId: string | null): string {
  if (!storeId) throw new RuleError('inventory.chooseStore');
  return storeId;
}

interface StockSheetProps extends MoveSheetProps {
  action: 'receive' | 'count' | 'transfer';
  save: (values: { itemId: string; storeId: string; qty: number }) => Promise<unknown>;
  /** Fields between the store and the quantity. */
  children?: ReactNode;
}

function StockSheet({
  item,
  initialStoreId,
  action,
  save,
  onClose,
  children,
}: StockSheetProps): ReactNode {
  const { t } = useTranslation();
  const [storeId, setStoreId] = useState(initialStoreId);
  const isCount = action === 'count';
  const quantity = useQuantityInput(isCount ? null : 1, { allowsZero: isCount });

  async function handleSubmit(): Promise<void> {
    const qty = quantity.validate();
    if (qty === null) return;
    await save({ itemId: item.id, storeId: requireStoreId(storeId), qty });
    showToast(t(`inventory.saved.${action}`));
    onClose();
  }

  return (
    <ItemSheet
      title={t(`inventory.titles.${action}`)}
      subject={{ title: item.name, subtitle: item.code }}
      submitLabel={t(isCount ? 'inventory.saveCount' : `inventory.actions.${action}`)}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <StoreField
        label={t(action === 'transfer' ? 'inventory.fromStore' : 'collections.stores')}
        item={item}
        value={storeId}
        onChange={setStoreId}
      />
      {children}
      <QuantityField
        label={t(isCount ? 'inventory.countedQuantity' : 'inventory.quantity')}
        unit={item.unit}
        input={quantity}
      />
    </ItemSheet>
  );
}

export function ReceiptSheet(props: MoveSheetProps): ReactNode {
  const workspace = useWorkspace();
  return (
    <StockSheet {...props} action="receive" save={(values) => receiveStock(workspace, values)} />
  );
}

export function CountSheet(props: MoveSheetProps): ReactNode {
  const workspace = useWorkspace();
  return <StockSheet {...props} action="count" save={(values) => countStock(workspace, values)} />;
}

export function TransferSheet(props: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [toStoreId, setToStoreId] = useState<string | null>(null);

  return (
    <StockSheet
      {...props}
      action="transfer"
      save={(values) =>
        transferStock(workspace, { ...values, toStoreId: requireStoreId(toStoreId) })
      }
    >
      <StoreField
        label={t('inventory.toStore')}
        item={props.item}
        value={toStoreId}
        onChange={setToStoreId}
      />
    </StockSheet>
  );
}
