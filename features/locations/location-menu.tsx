import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  ];
  return (
    <MenuButton
      items={items}
      deletion={
        isManager && {
          title: t('locations.deleteTitle'),
          message: t('locations.deleteMessage', { name: location.name }),
          onConfirm: () => deleteLocation(workspace, location).then(closeScreen),
        }
      }
    />
  );
}
