import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { ErrorText } from '@/components/notice';
import { useWorkspace } from '@/contexts/workspace';
import { showToast } from '@/stores/toast';

import { issueStock } from './mutations';
import { type MoveSheetProps, requireStoreId } from './stock-sheets';
import { WorkField } from './work-field';
import { useRunningWorkId } from './work-queries';
import { ItemSheet } from '../item-sheet';
import { QuantityField, useQuantityInput } from '../quantity-field';
import { findLevel } from '../stock-levels';
import { StoreField } from '../stores/store-field';
import { useQuantityFormat } from '../use-quantity-format';

interface IssueSheetProps extends MoveSheetProps {
  /** Without it, the user may pick the intervention. */
  interventionId?: string;
}

/** Issues an item. When the store has too few, it offers to count and issue in one step. */
export function IssueSheet({
  item,
  initialStoreId,
  interventionId,
  onClose,
}: IssueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const workspace = useWorkspace();
  const runningWorkId = useRunningWorkId();
  const [pickedWorkId, setPickedWorkId] = useState<string | null>();
  const [storeId, setStoreId] = useState(initialStoreId);
  const [blockedInput, setBlockedInput] = useState<{ text: string; storeId: string }>();
  const quantity = useQuantityInput(1);
  const counted = useQuantityInput(null);

  const workId = interventionId ?? (pickedWorkId === undefined ? runningWorkId : pickedWorkId);
  const stockQty = findLevel(item.levels, storeId)?.qty ?? 0;
  const isBlocked = blockedInput?.text === quantity.text && blockedInput.storeId === storeId;

  async function handleSubmit(): Promise<void> {
    const qty = quantity.validate();
    if (qty === null) return;
    const values = { itemId: item.id, storeId: requireStoreId(storeId), qty };
    if (!isBlocked && qty > stockQty) {
      setBlockedInput({ text: quantity.text, storeId: values.storeId });
      return;
    }
    const countedQty = isBlocked ? counted.validate() : undefined;
    if (countedQty === null) return;
    await issueStock(workspace, { ...values, interventionId: workId }, countedQty);
    showToast(t('inventory.saved.issue'));
    onClose();
  }

  return (
    <ItemSheet
      title={t('inventory.titles.issue')}
      subject={{ title: item.name, subtitle: item.code }}
      submitLabel={t(isBlocked ? 'inventory.countAndIssue' : 'inventory.actions.issue')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <QuantityField label={t('inventory.quantity')} unit={item.unit} input={quantity} />
      {isBlocked && (
        <>
          <ErrorText
            message={t('inventory.issueBlocked', { qty: formatQuantity(stockQty, item.unit) })}
          />
          <QuantityField
            label={t('inventory.countedQuantity')}
            hint={t('inventory.countedHint')}
            unit={item.unit}
            input={counted}
          />
        </>
      )}
      <StoreField
        label={t('inventory.fromStore')}
        item={item}
        value={storeId}
        onChange={setStoreId}
      />
      {!interventionId && (
        <IfModuleEnabled module="interventions">
          <WorkField value={workId} onChange={setPickedWorkId} />
        </IfModuleEnabled>
      )}
    </ItemSheet>
  );
}
