import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useFormatter } from '@/hooks/use-formatter';
import type { Question } from '@/lib/database/tables/questionnaires';
import { joinParts } from '@/lib/format';

import { describeAcceptable, describeAnswer } from '../describe';
import { AnswerPhoto } from '../fill/photo-answer';
import { FailedBadge, QuestionHeading } from '../fill/question-card';
import type { ResponseDetails } from '../queries';
import { getAnswerValue, isFailedAnswer } from '../rules';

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
  const navigation = useNavigation();
  const formatter = useFormatter();

  const value = getAnswerValue(response.answers, question);
  const text = describeAnswer(question, value, t, formatter);
  const isFailed = isFailedAnswer(question, value);

  function openCorrectiveWork(): void {
    const finding = `${question.label} — ${text}`;
    const source = joinParts(response.title, intervention.number ?? intervention.title);
    navigation.navigate('InterventionForm', {
      type: 'corrective',
      equipmentId: intervention.equipmentId,
      title: finding.slice(0, MAX_LINE_LENGTH),
      description: [finding, describeAcceptable(question, t, formatter), source].join('\n'),
    });
  }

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
          <Button
            icon="build"
            label={t('questionnaires.createCorrective')}
            onPress={openCorrectiveWork}
          />
        )}
      </Column>
    </Card>
  );
}
