import isEqual from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/export-button';
import { ImportButton } from '@/components/import-button';
import { ListScreen } from '@/components/list-screen';
import { ListHeader } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';

import { NewInterventionButton } from '../form/new-intervention-button';
import { listInterventions } from '../queries';
import { FilterBar } from './filter-bar';
import { matchWorkFilters, NO_FILTERS, type WorkFilters } from './filters';
import { InterventionCard } from './intervention-card';
import { exportInterventions } from '../spreadsheet/format';

export function InterventionList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedQuery(
    ['interventionList', filters, filters.period !== 'any' && now],
    async (orm, page) => listInterventions(orm, await matchWorkFilters(orm, filters, now), page),
  );

  function updateFilters(changes: Partial<WorkFilters>): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  const isFiltered = !isEqual(filters, NO_FILTERS);
  const exportButton = (
    <ExportButton
      title={t('modules.interventions')}
      load={async (orm) => exportInterventions(orm, await matchWorkFilters(orm, filters, now))}
    />
  );
  return (
    <ListScreen
      title={t('tabs.Work')}
      actions={exportButton}
      footer={<NewInterventionButton />}
      filterBar={
        <ListHeader>
          <SearchField
            label={t('interventions.search')}
            value={filters.searchText}
            onChangeText={(searchText) => updateFilters({ searchText })}
          />
          <FilterBar filters={filters} onChange={updateFilters} />
        </ListHeader>
      }
      query={query}
      gap="lg"
      renderItem={(summary) => (
        <InterventionCard
          summary={summary}
          isSelected={summary.id === selectedId}
          onPress={() => onOpen(summary.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.interventions}
          tagIcon="build"
          title={t('interventions.empty')}
          hint={t('interventions.emptyHint')}
        >
          <NewInterventionButton />
          <ImportButton collection="interventions" />
        </EmptyState>
      }
      onClearFilters={isFiltered ? () => setFilters(NO_FILTERS) : undefined}
    />
  );
}
