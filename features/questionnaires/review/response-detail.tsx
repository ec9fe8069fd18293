import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { ConflictNotes } from '@/features/sync';

import { describeStatus } from '../describe';
import type { ResponseDetails } from '../queries';
import { canAnswer, canReviewResponse, isEditable } from '../rules';
import { AnswerCard } from './answer-card';
import { useAuthorLine } from './response-row';
import { ReviewActions } from './review-actions';
import { ReviewNote } from './review-note';

export function ResponseDetail({ response, intervention }: ResponseDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const authorLine = useAuthorLine(response);

  const { interventionId, questionnaireId } = response;
  const status = describeStatus(response.status, t);
  const canCorrect =
    response.userId === viewer.user.id && canAnswer(viewer, intervention, response);
  const correctButton = canCorrect && (
    <Button
      variant="primary"
      icon="edit"
      label={t('questionnaires.correct')}
      onPress={() =>
        navigation.navigate('QuestionnaireAnswers', { interventionId, questionnaireId })
      }
    />
  );
  return (
    <Screen
      title={t('questionnaires.answers')}
      footer={
        canReviewResponse(viewer, response) ? <ReviewActions response={response} /> : correctButton
      }
      isRefreshable
    >
      <Card tone={status.tone}>
        <CardBand {...status} />
        <Column gap="xs" padding="md">
          <Text variant="heading" role="heading">
            {response.title}
          </Text>
          <Text variant="secondary">{authorLine}</Text>
        </Column>
        <Divider bold />
        <ListRow
          icon={MODULE_ICONS.interventions}
          title={intervention.title}
          code={intervention.number ?? undefined}
          onPress={() => navigation.navigate('InterventionDetail', { id: interventionId })}
        />
      </Card>
      <ConflictNotes docId={response.id} />
      <ReviewNote response={response} />
      {isEditable(response) && intervention.status === 'validated' && (
        <Notice icon="lock" message={t('errors.work_locked')} />
      )}
      {response.questions.map((question, index) => (
        <AnswerCard
          key={question.id}
          response={response}
          intervention={intervention}
          question={question}
          index={index}
        />
      ))}
    </Screen>
  );
}
