import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { QuestionnaireList } from '@/features/questionnaires';

import { QuestionnairePane } from './detail-screen';

export function QuestionnaireListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      opensFirstRow
      renderList={(selection) => <QuestionnaireList {...selection} />}
      renderDetail={(id) => <QuestionnairePane id={id} />}
      onNavigate={(id) => navigation.navigate('QuestionnaireDetail', { id })}
      placeholder={{ icon: MODULE_ICONS.questionnaires, title: t('questionnaires.selectOne') }}
    />
  );
}
