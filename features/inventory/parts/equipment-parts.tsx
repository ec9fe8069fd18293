import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { type MenuItems, MenuSheet } from '@/components/menu';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useAction } from '@/hooks/use-action';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Equipment } from '@/lib/database/tables/equipment';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { setEquipmentPart } from './mutations';
import { QuantitySheet } from './quantity-sheet';
import { ItemPicker, PickedItem } from '../items/item-picker';
import { listItemsById, type StockedItem } from '../items/queries';
import { useQuantityFormat } from '../use-quantity-format';

interface PartRowProps {
  item: StockedItem;
  qty: number;
  onPress: () => void;
}

function PartRow({ item, qty, onPress }: PartRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();

  const availability =
    item.availableQty === 0
      ? t('inventory.outOfStock')
      : t('inventory.inStock', { qty: formatQuantity(item.availableQty, item.unit) });
  return (
    <ListRow
      title={item.name}
      code={`× ${formatQuantity(qty, item.unit)}`}
      trailing={null}
      onPress={onPress}
    >
      <Text variant="secondary" color={item.availableQty < qty ? 'error' : undefined}>
        {joinParts(item.code, availability)}
      </Text>
    </ListRow>
  );
}

interface EquipmentPartsProps {
  equipment: Equipment;
  canEdit: boolean;
}

export function EquipmentParts({ equipment, canEdit }: EquipmentPartsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  const [menuItem, setMenuItem] = useState<StockedItem | null>(null);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const quantities = new Map(equipment.parts.map(({ itemId, qty }) => [itemId, qty]));
  const itemIds = [...quantities.keys()];
  const query = useLocalQuery(['itemsById', itemIds], (orm) => listItemsById(orm, itemIds), {
    keepsPreviousData: true,
  });

  const savePart = (itemId: string, qty: number): Promise<void> =>
    setEquipmentPart(workspace, equipment.id, { itemId, qty });
  const restorePart = useAction(savePart);
  const removePart = useAction(async (itemId: string) => {
    const qty = quantities.get(itemId) ?? 0;
    await savePart(itemId, 0);
    const onPress = (): void => void restorePart.run(itemId, qty);
    showToast(t('inventory.partRemoved'), { label: t('common.undo'), onPress });
  });

  const openItem = (id: string): void => navigation.navigate('ItemDetail', { id });
  const closeQuantitySheet = (): void => setEditedItemId(null);
  const buildMenuItems = (itemId: string): MenuItems => [
    {
      label: t('inventory.openItem'),
      icon: MODULE_ICONS.inventory,
      onPress: () => openItem(itemId),
    },
    { label: t('inventory.changeQuantity'), icon: 'edit', onPress: () => setEditedItemId(itemId) },
    {
      label: t('inventory.removePart'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => void removePart.run(itemId),
    },
  ];
  const addAction = {
    icon: 'add',
    label: t('inventory.addPart'),
    onPress: () => setIsPicking(true),
  } as const;

  function renderPart(item: StockedItem): ReactNode {
    const qty = quantities.get(item.id);
    const onPress = (): void => (canEdit ? setMenuItem(item) : openItem(item.id));
    return qty !== undefined && <PartRow key={item.id} item={item} qty={qty} onPress={onPress} />;
  }

  if (query.isPending) return null;
  return (
    <Section title={t('inventory.spareParts')} action={canEdit ? addAction : undefined}>
      <QueryView query={query}>
        {(items) => (
          <ListGroup>
            {items.length === 0 && <HintRow text={t('inventory.noSpareParts')} />}
            {items.map(renderPart)}
          </ListGroup>
        )}
      </QueryView>
      <ErrorText message={removePart.errorMessage ?? restorePart.errorMessage} />
      {isPicking && <ItemPicker onPick={setEditedItemId} onClose={() => setIsPicking(false)} />}
      {menuItem && (
        <MenuSheet
          title={menuItem.name}
          items={buildMenuItems(menuItem.id)}
          onClose={() => setMenuItem(null)}
        />
      )}
      {editedItemId && (
        <PickedItem itemId={editedItemId} onClose={closeQuantitySheet}>
          {(item) => (
            <QuantitySheet
              title={equipment.name}
              item={item}
              label={t('inventory.quantityFitted')}
              initialQty={quantities.get(item.id) ?? 1}
              submitLabel={t('common.save')}
              save={(qty) => savePart(item.id, qty)}
              onClose={closeQuantitySheet}
            />
          )}
        </PickedItem>
      )}
    </Section>
  );
}
