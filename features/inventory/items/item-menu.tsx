import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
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
  const [isDeleting, setIsDeleting] = useState(false);

  if (!canManage) return null;
  const items: MenuItems = [
    {
      label: t('common.edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('ItemForm', { id: item.id }),
    },
    {
      label: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  return (
    <>
      <MenuButton items={items} />
      {isDeleting && (
        <ConfirmSheet
          title={t('inventory.deleteItemTitle')}
          message={t('inventory.deleteMessage', { name: item.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteItem(workspace, item).then(closeScreen)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
