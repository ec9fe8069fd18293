import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { ImportButton } from '@/components/import-button';
import { ListHeader, PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { TabStrip } from '@/components/tab-strip';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { useWholeListQuery } from '@/hooks/use-whole-list-query';
import { preventivePlans } from '@/lib/database/tables/preventives';

import { buildForecast, FORECAST_DAYS } from './forecast';
import { addWeekTotals, ForecastRow } from './forecast-row';
import { PlanCard } from './plan-card';
import { canManagePlans, listPlanSummaries, matchPlanSearch } from './queries';
import { exportForecast, exportPlans } from './spreadsheet/format';

interface TabProps extends ListSelection {
  searchText: string;
  onClearSearch?: () => void;
}

function PlansTab({
  searchText,
  onClearSearch,
  selectedId,
  onOpen,
  emptyState,
}: TabProps & { emptyState: ReactNode }): ReactNode {
  const day = useOrganisationDay();
  const query = useWholeListQuery(['plans', searchText, day], (orm) =>
    listPlanSummaries(orm, matchPlanSearch(searchText), day),
  );
  return (
    <PagedList
      query={query}
      gap="lg"
      renderItem={(summary) => (
        <PlanCard
          summary={summary}
          isSelected={summary.id === selectedId}
          onPress={() => onOpen(summary.id)}
        />
      )}
      emptyState={emptyState}
      onClearFilters={onClearSearch}
    />
  );
}

function ForecastTab({ searchText, onClearSearch, selectedId, onOpen }: TabProps): ReactNode {
  const { t } = useTranslation();
  const day = useOrganisationDay();
  const query = useWholeListQuery(['planForecast', searchText, day], async (orm) => {
    const summaries = await listPlanSummaries(orm, matchPlanSearch(searchText), day);
    return addWeekTotals(buildForecast(summaries, day.today));
  });
  return (
    <PagedList
      query={query}
      gap="sm"
      renderItem={(entry) => (
        <ForecastRow
          entry={entry}
          isSelected={entry.summary.id === selectedId}
          onPress={() => onOpen(entry.summary.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="event-available"
          title={t('preventives.emptyForecast')}
          hint={t('preventives.emptyForecastHint', { dayCount: FORECAST_DAYS })}
        />
      }
      onClearFilters={onClearSearch}
    />
  );
}

export function PlanList(selection: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManagePlans(useViewer());
  const [tab, setTab] = useState<'plans' | 'forecast'>('plans');
  const [searchText, setSearchText] = useState('');
  const { data: planCount } = useLocalQuery(['planCount'], (orm) => orm.$count(preventivePlans));

  const isEmpty = planCount === 0;
  const onClearSearch = searchText && !isEmpty ? () => setSearchText('') : undefined;
  const tabProps = { ...selection, searchText, onClearSearch };
  const addButton = canManage && (
    <Button
      variant="primary"
      icon="add"
      label={t('preventives.new')}
      onPress={() => navigation.navigate('PreventiveForm', {})}
    />
  );
  const emptyState = (
    <EmptyState
      icon={MODULE_ICONS.preventives}
      tagIcon="build"
      title={t('preventives.empty')}
      hint={t(canManage ? 'preventives.emptyHint' : 'preventives.emptyHintViewOnly')}
    >
      {addButton}
      <ImportButton collection="preventivePlans" />
    </EmptyState>
  );
  const exportTab = tab === 'plans' ? exportPlans : exportForecast;
  const exportButton = (
    <ExportButton
      title={t('modules.preventives')}
      load={(orm, context) => exportTab(orm, context, searchText)}
    />
  );
  return (
    <Screen
      title={t('modules.preventives')}
      actions={!isEmpty && exportButton}
      body="fill"
      footer={!isEmpty && addButton}
    >
      {!isEmpty && (
        <ListHeader>
          <SearchField
            label={t('preventives.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <TabStrip
            value={tab}
            onChange={setTab}
            options={[
              { value: 'plans', label: t('preventives.plans') },
              { value: 'forecast', label: t('preventives.forecast', { dayCount: FORECAST_DAYS }) },
            ]}
          />
        </ListHeader>
      )}
      {tab === 'forecast' && !isEmpty ? (
        <ForecastTab {...tabProps} />
      ) : (
        <PlansTab {...tabProps} emptyState={emptyState} />
      )}
    </Screen>
  );
}
