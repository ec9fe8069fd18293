import { desc } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { PickerSheet } from '@/components/picker-sheet';
import { ScanButton } from '@/components/scan-button';
import { Sheet } from '@/components/sheet';
import { QueryView } from '@/components/states';
import { MODULE_ICONS } from '@/data/modules';
import type { Orm } from '@/lib/database/database';
import { isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { items } from '@/lib/database/tables/inventory';
import { joinParts } from '@/lib/format';

import { type ItemDetails, listItems, type StockedItem, useItemDetails } from './queries';
import { useQuantityFormat } from '../use-quantity-format';

interface ItemPickerProps {
  /** Defaults to that of adding a part. */
  title?: string;
  /** The parts of the equipment being worked on, which are listed first. */
  suggestedIds?: readonly string[];
  onPick: (itemId: string) => void;
  onClose: () => void;
}

/** Calls `onClose` before `onPick`. */
export function ItemPicker({
  title,
  suggestedIds = [],
  onPick,
  onClose,
}: ItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();

  function searchItems(orm: Orm, searchText: string, page: Page): Promise<StockedItem[]> {
    const order = suggestedIds.length > 0 ? [desc(isAnyOf(items.id, suggestedIds))] : [];
    return listItems(orm, matchSearchText('items', searchText), page, order);
  }

  function handlePick(itemId: string): void {
    onClose();
    onPick(itemId);
  }

  return (
    <PickerSheet
      title={title ?? t('inventory.addPart')}
      searchLabel={t('inventory.search')}
      icon={MODULE_ICONS.inventory}
      emptyTitle={t('inventory.empty')}
      queryKey={['itemPicker', suggestedIds]}
      search={searchItems}
      describeItem={(item) => {
        const isSuggested = suggestedIds.includes(item.id);
        return {
          title: item.name,
          subtitle: joinParts(item.code, isSuggested && t('inventory.fitsEquipment')),
          code: formatQuantity(item.availableQty, item.unit),
          leading: isSuggested && <Icon name={MODULE_ICONS.equipment} color="link" />,
        };
      }}
      searchAction={<ScanButton collection="items" onPick={handlePick} />}
      onPick={({ id }) => handlePick(id)}
      onClose={onClose}
    />
  );
}

interface PickedItemProps {
  itemId: string;
  onClose: () => void;
  /** Renders its own sheet. */
  children: (item: ItemDetails) => ReactNode;
}

/** Loads an item for a sheet. A failed load or a deleted item shows in a sheet of its own. */
export function PickedItem({ itemId, onClose, children }: PickedItemProps): ReactNode {
  const { t } = useTranslation();
  const query = useItemDetails(itemId);

  if (query.data) return children(query.data);
  if (query.isPending) return null;
  return (
    <Sheet title={t('collections.items')} onClose={onClose}>
      <QueryView query={query}>{children}</QueryView>
    </Sheet>
  );
}
