import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListSelection, TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { InterventionList } from '@/features/interventions';

import { InterventionDetail } from './detail-screen';

export function InterventionPanes({
  renderList,
}: {
  renderList: (selection: ListSelection) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      renderList={renderList}
      renderDetail={(id) => <InterventionDetail id={id} />}
      onNavigate={(id) => navigation.navigate('InterventionDetail', { id })}
      opensFirstRow
      placeholder={{ icon: MODULE_ICONS.interventions, title: t('interventions.selectOne') }}
    />
  );
}

export function InterventionListScreen(): ReactNode {
  return <InterventionPanes renderList={(selection) => <InterventionList {...selection} />} />;
}
