import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { searchStores } from './queries';
import { StoreSheet } from './store-sheet';
import type { StockedItem } from '../items/queries';
import { canManageInventory } from '../rules';
import { findLevel } from '../stock-levels';
import { useQuantityFormat } from '../use-quantity-format';

interface StorePickerProps {
  /** Shows how many of this item each store holds. */
  item?: StockedItem;
  selectedId?: string | null;
  onPick: (storeId: string) => void;
  onClose: () => void;
}

/** Calls `onClose` before `onPick`. */
export function StorePicker({
  item,
  selectedId = null,
  onPick,
  onClose,
}: StorePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const canManage = canManageInventory(useViewer());
  const [isCreating, setIsCreating] = useState(false);

  function handlePick(storeId: string): void {
    onClose();
    onPick(storeId);
  }

  if (isCreating) {
    return <StoreSheet store={null} onSaved={handlePick} onClose={() => setIsCreating(false)} />;
  }
  const createButton = (
    <Button icon="add" label={t('inventory.newStore')} onPress={() => setIsCreating(true)} />
  );
  return (
    <PickerSheet
      title={t('inventory.whichStore')}
      searchLabel={t('inventory.searchStores')}
      icon="warehouse"
      emptyTitle={t('inventory.noStores')}
      queryKey={['storePicker']}
      search={searchStores}
      describeItem={(store) => ({
        title: store.name,
        subtitle: store.locationName ?? undefined,
        code: item && formatQuantity(findLevel(item.levels, store.id)?.qty ?? 0, item.unit),
      })}
      selectedIds={[selectedId]}
      onPick={({ id }) => handlePick(id)}
      onClose={onClose}
      footer={canManage && createButton}
    />
  );
}

interface StoreFieldProps {
  label: string;
  item: StockedItem;
  value: string | null;
  onChange: (storeId: string) => void;
}

export function StoreField({ label, item, value, onChange }: StoreFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const { data: store } = useRecord('stores', value);
  const [isOpen, setIsOpen] = useState(false);

  const level = findLevel(item.levels, value);
  const hint = joinParts(
    t('inventory.inStock', { qty: formatQuantity(level?.qty ?? 0, item.unit) }),
    level?.bin && t('inventory.binName', { bin: level.bin }),
  );
  return (
    <>
      <SelectField
        label={label}
        icon="warehouse"
        text={store?.name}
        hint={value ? hint : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StorePicker
          item={item}
          selectedId={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
