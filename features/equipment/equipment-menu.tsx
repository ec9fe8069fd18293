import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton, type MenuItems } from '@/components/menu';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { deleteEquipment, unlinkTag } from './mutations';
import type { EquipmentDetails } from './queries';

export function EquipmentMenu({ details }: { details: EquipmentDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { isManager, organisation } = useViewer();
  const closeScreen = useCloseScreen();
  const [sheet, setSheet] = useState<'unlinkTag' | null>(null);

  const { equipment, canUse } = details;
  const items: MenuItems = [
    canUse && {
      label: t('common.edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('EquipmentForm', { id: equipment.id }),
    },
    {
      label: t('common.shareAccess'),
      icon: 'vpn-key',
      onPress: () =>
        navigation.navigate('ShareAccess', { collection: 'equipment', id: equipment.id }),
    },
    canUse &&
      organisation.isNfcEnabled &&
      equipment.tagId !== null && {
        label: t('equipment.unlinkTag'),
        icon: 'nfc',
        onPress: () => setSheet('unlinkTag'),
      },
  ];
  return (
    <>
      <MenuButton
        items={items}
        deletion={
          isManager && {
            title: t('equipment.deleteTitle'),
            message: t('equipment.deleteMessage', { name: equipment.name }),
            onConfirm: () => deleteEquipment(workspace, equipment).then(closeScreen),
          }
        }
      />
      {sheet === 'unlinkTag' && (
        <ConfirmSheet
          title={t('equipment.unlinkTag')}
          message={t('equipment.unlinkTagMessage', { name: equipment.name })}
          confirmLabel={t('equipment.unlinkTag')}
          onConfirm={() => unlinkTag(workspace, equipment)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
