import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LinkButton } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ExportButton } from '@/components/export-button';
import { Column } from '@/components/layout';
import { HintRow, ListGroup } from '@/components/list-row';
import { MenuButton, type MenuItems } from '@/components/menu';
import { Screen } from '@/components/screen';
import { QueryView } from '@/components/states';
import { TabStrip } from '@/components/tab-strip';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Questionnaire } from '@/lib/database/tables/questionnaires';

import { describeStatus } from '../describe';
import { deleteQuestionnaire, publishQuestionnaire } from '../mutations';
import { loadQuestionnaireResponses } from '../queries';
import { ResponseRow } from '../review/response-row';
import { canManageQuestionnaires } from '../rules';
import { QuestionnairePreview } from './questionnaire-preview';
import { exportResponses } from '../spreadsheet';

const RESPONSE_PAGE_SIZE = 20;
const TABS = ['questions', 'answers'] as const;

function ResponseHistory({ questionnaireId }: { questionnaireId: string }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(RESPONSE_PAGE_SIZE);
  const query = useLocalQuery(
    ['questionnaireResponses', questionnaireId, limit],
    (orm) => loadQuestionnaireResponses(orm, questionnaireId, limit),
    { keepsPreviousData: true },
  );
  return (
    <QueryView query={query}>
      {({ summaries, totalCount }) => (
        <>
          <ListGroup>
            {totalCount === 0 && <HintRow text={t('questionnaires.noResponses')} />}
            {summaries.map(({ response, workTitle }) => (
              <ResponseRow
                key={response.id}
                response={response}
                title={workTitle ?? response.title}
              />
            ))}
          </ListGroup>
          {totalCount > summaries.length && (
            <LinkButton
              label={t('common.showOlder')}
              onPress={() => setLimit(limit + RESPONSE_PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function QuestionnaireDetail({
  questionnaire,
}: {
  questionnaire: Questionnaire;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const canManage = canManageQuestionnaires(useViewer());
  const [tab, setTab] = useState<(typeof TABS)[number]>('questions');
  const [confirmation, setConfirmation] = useState<'publish' | 'delete' | null>(null);

  const { id, title, questions } = questionnaire;
  const isDraft = questionnaire.status === 'draft';
  const status = describeStatus(questionnaire.status, t);
  const edit = {
    label: t('common.edit'),
    icon: 'edit',
    onPress: () => navigation.navigate('QuestionnaireForm', { id }),
  } as const;
  const publish = {
    label: t('questionnaires.publish'),
    icon: 'publish',
    onPress: () => setConfirmation('publish'),
  } as const;
  const menuItems: MenuItems = [
    edit,
    {
      label: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => setConfirmation('delete'),
    },
  ];
  const actions = (
    <>
      {tab === 'answers' && (
        <ExportButton title={title} load={(orm, context) => exportResponses(orm, context, id)} />
      )}
      {canManage && <MenuButton items={menuItems} />}
    </>
  );
  return (
    <Screen
      title={t('collections.questionnaires')}
      actions={actions}
      footer={canManage && <Button variant="primary" {...(isDraft ? publish : edit)} />}
      isRefreshable
    >
      <Card tone={status.tone}>
        <CardBand {...status} />
        <Column gap="xs" padding="md">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="secondary">
            {t('questionnaires.questionCount', { count: questions.length })}
          </Text>
        </Column>
      </Card>
      <ConflictNotes docId={id} />
      {!isDraft && (
        <TabStrip
          options={TABS.map((value) => ({ value, label: t(`questionnaires.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'questions' ? (
        <QuestionnairePreview questions={questions} />
      ) : (
        <ResponseHistory questionnaireId={id} />
      )}
      {confirmation === 'publish' && (
        <ConfirmSheet
          variant="primary"
          title={t('questionnaires.publishTitle')}
          message={t('questionnaires.publishMessage', { title })}
          confirmLabel={publish.label}
          onConfirm={() => publishQuestionnaire(workspace, id)}
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'delete' && (
        <ConfirmSheet
          title={t('questionnaires.deleteTitle')}
          message={t('questionnaires.deleteMessage', { title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteQuestionnaire(workspace, questionnaire).then(closeScreen)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}
