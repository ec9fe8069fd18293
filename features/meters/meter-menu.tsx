import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuButton, type MenuItems } from '@/components/menu';
import { useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { deleteMeter } from './mutations';
import type { MeterSummary } from './queries';

export function MeterMenu({ meter }: { meter: MeterSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const [isDeleting, setIsDeleting] = useState(false);

  const items: MenuItems = [
    {
      label: t('common.edit'),
      icon: 'edit',
      onPress: () => navigation.navigate('MeterForm', { id: meter.id }),
    },
    {
      label: t('meters.addAnother'),
      icon: 'add',
      onPress: () => navigation.navigate('MeterForm', { equipmentId: meter.equipmentId }),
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
          title={t('meters.deleteTitle')}
          message={t('meters.deleteMessage', { name: meter.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMeter(workspace, meter.id).then(closeScreen)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
