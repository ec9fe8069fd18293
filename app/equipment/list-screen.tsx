import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { EquipmentList } from '@/features/equipment';

import { EquipmentDetail } from './detail-screen';

export function EquipmentListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={(selection) => <EquipmentList {...selection} />}
      renderDetail={(id) => <EquipmentDetail id={id} />}
      onNavigate={(id) => navigation.navigate('EquipmentDetail', { id })}
      opensFirstRow
      placeholder={{ icon: MODULE_ICONS.equipment, title: t('equipment.selectOne') }}
    />
  );
}
