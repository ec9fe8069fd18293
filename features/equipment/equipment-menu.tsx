import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton, type MenuItems } from '@/components/menu';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { deleteEquipment } from './mutations';
import type { EquipmentDetails } from './queries';

interface EquipmentMenuProps {
  details: EquipmentDetails;
  /** Items from other modules. */
  extraItems?: MenuItems;
}

export function EquipmentMenu({ details, extraItems = [] }: EquipmentMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { isManager } = useViewer();
  const closeScreen = useCloseScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  const { equipment, canUse } = details;
  const items: MenuItems = [
    canUse && {
      label: t('common.edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('EquipmentForm', { id: equipment.id }),
    },
    ...extraItems,
    isManager && {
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
          title={t('equipment.deleteTitle')}
          message={t('equipment.deleteMessage', { name: equipment.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteEquipment(workspace, equipment).then(closeScreen)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
