import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { QuestionnaireForm } from '@/features/questionnaires';
import { useRecord } from '@/hooks/use-local-query';

import type { QuestionnaireRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function QuestionnaireFormScreen({
  route: { params = {} },
}: ScreenProps<QuestionnaireRoutes['QuestionnaireForm']>): ReactNode {
  const query = useRecord('questionnaires', params.id);

  if (!params.id) return <QuestionnaireForm questionnaire={null} />;
  return (
    <RecordScreen query={query}>
      {(questionnaire) => <QuestionnaireForm questionnaire={questionnaire} />}
    </RecordScreen>
  );
}
