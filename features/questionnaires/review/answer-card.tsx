import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { Question } from '@/lib/database/tables/questionnaires';

import { describeAnswer } from '../describe';
import { AnswerPhoto } from '../fill/photo-answer';
import { FailedBadge, QuestionHeading } from '../fill/question-card';
import type { ResponseDetails } from '../queries';
import { getAnswerValue, isFailedAnswer } from '../rules';
import { CorrectiveWorkButton } from './corrective-work-button';

interface AnswerCardProps extends ResponseDetails {
  question: Question;
  index: number;
}

export function AnswerCard({
  response,
  intervention,
  question,
  index,
}: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const value = getAnswerValue(response.answers, question);
  const text = describeAnswer(question, value, t, formatter);
  const isFailed = isFailedAnswer(question, value);

  function renderValue(): ReactNode {
    if (value === '') return <Text color="secondaryText">{t('questionnaires.noAnswer')}</Text>;
    if (question.type === 'photo') return <AnswerPhoto photoId={value} label={question.label} />;
    return (
      <Row wraps justify="space-between">
        <Text variant={question.type === 'text' ? 'body' : 'heading'} selectable>
          {text}
        </Text>
        {isFailed && <FailedBadge />}
      </Row>
    );
  }

  return (
    <Card isAlert={isFailed}>
      <Column gap="sm" padding="md">
        <QuestionHeading question={question} index={index} />
        {renderValue()}
        {isFailed && (
          <CorrectiveWorkButton
            response={response}
            intervention={intervention}
            question={question}
            answerText={text}
          />
        )}
      </Column>
    </Card>
  );
}
