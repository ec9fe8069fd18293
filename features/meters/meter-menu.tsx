import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type MenuItems } from '@/components/menu';
import { useWorkspace } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useExport } from '@/hooks/use-export';

import { deleteMeter } from './mutations';
import type { MeterSummary } from './queries';
import { exportReadings } from './spreadsheet/format';

export function MeterMenu({ meter }: { meter: MeterSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const exportItem = useExport({
    title: `${meter.equipmentName} ${meter.name}`,
    load: (orm) => exportReadings(orm, meter.id),
  });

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
    !!meter.latest && exportItem,
  ];
  return (
    <MenuButton
      items={items}
      deletion={{
        title: t('meters.deleteTitle'),
        message: t('meters.deleteMessage', { name: meter.name }),
        onConfirm: () => deleteMeter(workspace, meter.id).then(closeScreen),
      }}
    />
  );
}
