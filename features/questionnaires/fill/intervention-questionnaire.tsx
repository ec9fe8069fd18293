import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useLocalQuery, useRecord } from '@/hooks/use-local-query';
import { loadDraft } from '@/lib/database/drafts';
import type { Intervention } from '@/lib/database/tables/interventions';
import type { Questionnaire } from '@/lib/database/tables/questionnaires';
import { joinParts } from '@/lib/format';

import { buildAnswerDraftKey, listInterventionResponses } from '../queries';
import { ResponseRow, RowBadges } from '../review/response-row';

interface BlankFormRowProps {
  questionnaire: Questionnaire;
  interventionId: string;
  canWork: boolean;
}

function BlankFormRow({ questionnaire, interventionId, canWork }: BlankFormRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = { interventionId, questionnaireId: questionnaire.id };
  const { data: hasDraft } = useLocalQuery(
    ['hasAnswerDraft', target],
    async (orm) => (await loadDraft(orm, buildAnswerDraftKey(target))) !== null,
  );

  const count = t('questionnaires.questionCount', { count: questionnaire.questions.length });
  return (
    <ListRow
      icon={MODULE_ICONS.questionnaires}
      title={questionnaire.title}
      subtitle={joinParts(count, !canWork && t('questionnaires.notFilledIn'))}
      onPress={canWork ? () => navigation.navigate('QuestionnaireAnswers', target) : undefined}
    >
      {canWork && (
        <RowBadges>
          <Badge
            tone={hasDraft ? 'orange' : 'blue'}
            icon="edit"
            label={t(hasDraft ? 'questionnaires.continueDraft' : 'questionnaires.fillIn')}
          />
        </RowBadges>
      )}
    </ListRow>
  );
}

interface InterventionQuestionnaireProps {
  intervention: Intervention;
  canWork: boolean;
}

export function InterventionQuestionnaire({
  intervention,
  canWork,
}: InterventionQuestionnaireProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  const { data: questionnaire } = useRecord('questionnaires', intervention.questionnaireId);
  const { data: allResponses } = useLocalQuery(['interventionResponses', intervention.id], (orm) =>
    listInterventionResponses(orm, intervention.id),
  );

  if (!allResponses) return null;
  const responses = allResponses.filter((response) => response.status !== 'draft');
  const authorIds = responses
    .filter((response) => response.questionnaireId === questionnaire?.id)
    .map((response) => response.userId);
  const mayAddOwn = canWork && intervention.assigneeIds.includes(user.id);
  const showsBlankForm =
    questionnaire?.status === 'published' &&
    (authorIds.length === 0 || (mayAddOwn && !authorIds.includes(user.id)));
  if (!showsBlankForm && responses.length === 0) return null;
  return (
    <Section title={t('collections.questionnaires')}>
      <ListGroup>
        {responses.map((response) => (
          <ResponseRow key={response.id} response={response} title={response.title} />
        ))}
        {showsBlankForm && (
          <BlankFormRow
            questionnaire={questionnaire}
            interventionId={intervention.id}
            canWork={canWork}
          />
        )}
      </ListGroup>
    </Section>
  );
}
