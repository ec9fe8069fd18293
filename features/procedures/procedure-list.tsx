import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { IconTile } from '@/components/icon-tile';
import { ImportButton } from '@/components/import-button';
import { ListCard } from '@/components/list-row';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';
import { searchRecords } from '@/lib/database/search';
import type { Procedure } from '@/lib/database/tables/procedures';

import { describeSteps } from './describe-steps';
import { canEditProcedures } from './rules';
import { exportProcedures } from './spreadsheet';

export function ProcedureList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = canEditProcedures(useViewer());
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    ['procedureList', searchText],
    (orm, page) => searchRecords(orm, 'procedures', searchText, page) as Promise<Procedure[]>,
  );

  const newButton = canEdit && (
    <Button
      variant="primary"
      icon="add"
      label={t('procedures.new')}
      onPress={() => navigation.navigate('ProcedureForm', {})}
    />
  );
  return (
    <SearchListScreen
      title={t('modules.procedures')}
      actions={
        <ExportButton
          title={t('modules.procedures')}
          load={(orm) => exportProcedures(orm, searchText)}
        />
      }
      searchLabel={t('procedures.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={newButton}
      query={query}
      renderItem={({ id, name, steps }) => (
        <ListCard
          leading={<IconTile icon={MODULE_ICONS.procedures} tone="blue" />}
          title={name}
          subtitle={describeSteps(steps, t)}
          isSelected={id === selectedId}
          onPress={() => onOpen(id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.procedures}
          tagIcon="edit"
          title={t('procedures.empty')}
          hint={t(canEdit ? 'procedures.emptyHint' : 'procedures.emptyHintForReaders')}
        >
          {newButton}
          <ImportButton collection="procedures" />
        </EmptyState>
      }
    />
  );
}
