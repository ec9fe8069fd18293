import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type MenuItems } from '@/components/menu';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { Item } from '@/lib/database/tables/inventory';

import { deleteItem } from './mutations';
import { canManageInventory } from '../rules';

export function ItemMenu({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const canManage = canManageInventory(useViewer());
  const closeScreen = useCloseScreen();

  if (!canManage) return null;
  const items: MenuItems = [
    {
      label: t('common.edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('ItemForm', { id: item.id }),
    },
  ];
  return (
    <MenuButton
      items={items}
      deletion={{
        title: t('inventory.deleteItemTitle'),
        message: t('inventory.deleteMessage', { name: item.name }),
        onConfirm: () => deleteItem(workspace, item).then(closeScreen),
      }}
    />
  );
}
