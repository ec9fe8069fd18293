import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { QuestionnaireDetail } from '@/features/questionnaires';
import { useRecord } from '@/hooks/use-local-query';

import type { QuestionnaireRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function QuestionnairePane({ id }: { id: string }): ReactNode {
  const query = useRecord('questionnaires', id);
  return (
    <RecordScreen query={query}>
      {(questionnaire) => <QuestionnaireDetail questionnaire={questionnaire} />}
    </RecordScreen>
  );
}

export function QuestionnaireDetailScreen({
  route,
}: ScreenProps<QuestionnaireRoutes['QuestionnaireDetail']>): ReactNode {
  return <QuestionnairePane key={route.params.id} id={route.params.id} />;
}
