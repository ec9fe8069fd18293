import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { AnswerForm, useAnswerContext } from '@/features/questionnaires';

import type { QuestionnaireRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function AnswersScreen({
  route: { params },
}: ScreenProps<QuestionnaireRoutes['QuestionnaireAnswers']>): ReactNode {
  const query = useAnswerContext(params);
  const key = `${params.interventionId}/${params.questionnaireId}`;
  return (
    <RecordScreen query={query}>
      {(context) => <AnswerForm key={key} context={context} />}
    </RecordScreen>
  );
}
