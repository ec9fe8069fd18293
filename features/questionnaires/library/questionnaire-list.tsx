import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { IconTile } from '@/components/icon-tile';
import { ListCard } from '@/components/list-row';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';

import { describeStatus } from '../describe';
import { searchQuestionnaires } from '../queries';
import { RowBadges } from '../review/response-row';
import { canManageQuestionnaires } from '../rules';
import { exportQuestionnaires } from '../spreadsheet';

export function QuestionnaireList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManageQuestionnaires(useViewer());
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['questionnaireList', searchText], (orm, page) =>
    searchQuestionnaires(orm, searchText, page),
  );

  const createButton = canManage && (
    <Button
      variant="primary"
      icon="add"
      label={t('questionnaires.new')}
      onPress={() => navigation.navigate('QuestionnaireForm', {})}
    />
  );
  return (
    <SearchListScreen
      title={t('modules.questionnaires')}
      actions={
        <ExportButton
          title={t('modules.questionnaires')}
          load={(orm) => exportQuestionnaires(orm, searchText)}
        />
      }
      searchLabel={t('questionnaires.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={createButton}
      query={query}
      renderItem={({ id, title, questions, status }) => (
        <ListCard
          leading={
            <IconTile icon={MODULE_ICONS.questionnaires} tone={describeStatus(status, t).tone} />
          }
          title={title}
          subtitle={t('questionnaires.questionCount', { count: questions.length })}
          isSelected={id === selectedId}
          onPress={() => onOpen(id)}
        >
          {status === 'draft' && (
            <RowBadges>
              <Badge {...describeStatus(status, t)} />
            </RowBadges>
          )}
        </ListCard>
      )}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.questionnaires}
          tagIcon="check"
          title={t('questionnaires.empty')}
          hint={t(canManage ? 'questionnaires.emptyHint' : 'questionnaires.emptyHintForViewer')}
        >
          {createButton}
        </EmptyState>
      }
    />
  );
}
