import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { MeterList } from '@/features/meters';

import { MeterDetail } from './detail-screen';

export function MeterListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={(selection) => <MeterList {...selection} />}
      renderDetail={(id) => <MeterDetail id={id} />}
      onNavigate={(id) => navigation.navigate('MeterDetail', { id })}
      opensFirstRow
      placeholder={{ icon: MODULE_ICONS.meters, title: t('meters.selectOne') }}
    />
  );
}
