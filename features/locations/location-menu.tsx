import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton, type MenuItems } from '@/components/menu';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { Location } from '@/lib/database/tables/locations';

import { deleteLocation } from './mutations';

export function LocationMenu({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { isManager } = useViewer();
  const closeScreen = useCloseScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  const { id } = location;
  const items: MenuItems = [
    isManager && {
      label: t('locations.editOrMove'),
      icon: 'edit',
      onPress: () => navigation.navigate('LocationForm', { id }),
    },
    isManager && {
      label: t('locations.addChild'),
      icon: 'add-location-alt',
      onPress: () => navigation.navigate('LocationForm', { parentId: id }),
    },
    {
      label: t('common.shareAccess'),
      icon: 'vpn-key',
      onPress: () => navigation.navigate('ShareAccess', { collection: 'locations', id }),
    },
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
          title={t('locations.deleteTitle')}
          message={t('locations.deleteMessage', { name: location.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteLocation(workspace, location).then(closeScreen)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
