import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { PlanList } from '@/features/preventives';

import { PreventiveDetail } from './detail-screen';

export function PreventiveListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      opensFirstRow
      renderList={(selection) => <PlanList {...selection} />}
      renderDetail={(id) => <PreventiveDetail id={id} />}
      onNavigate={(id) => navigation.navigate('PreventiveDetail', { id })}
      placeholder={{ icon: MODULE_ICONS.preventives, title: t('preventives.selectOne') }}
    />
  );
}
