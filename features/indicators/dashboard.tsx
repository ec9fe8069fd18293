import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { ErrorText, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { QueryView } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { useServices } from '@/contexts/services';
import { useViewer } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { shareAsPdf } from '@/lib/print/document';

import { CostSection } from './costs/cost-section';
import { useCosts } from './costs/use-costs';
import { FigureGrid } from './figure-grid';
import { describeFigures } from './figures';
import { FilterBar, type FilterBarProps } from './filter-bar';
import { type Indicators, useIndicators } from './queries';
import { RankingSection } from './ranking-section';
import { describeRankings } from './rankings';
import { buildReport } from './report';
import { useScope } from './scope';
import { WorkChart } from './work-chart';

const FIGURE_COUNT_ABOVE_CHART = 4;
const COSTLIEST_MACHINE_COUNT = 5;

function DashboardContent({ data, ...selection }: ListSelection & { data: Indicators }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const viewer = useViewer();

  const figures = describeFigures(data, viewer, { t, formatter });
  return (
    <>
      <FigureGrid figures={figures.slice(0, FIGURE_COUNT_ABOVE_CHART)} {...selection} />
      <WorkChart buckets={data.buckets} unit={data.scope.period.bucketUnit} />
      <FigureGrid figures={figures.slice(FIGURE_COUNT_ABOVE_CHART)} {...selection} />
      {describeRankings(data, t).map((ranking) => (
        <RankingSection key={ranking.title} ranking={ranking} onOpen={selection.onOpen} />
      ))}
    </>
  );
}

export function Dashboard({
  filters,
  onChange,
  ...selection
}: FilterBarProps & ListSelection): ReactNode {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const viewer = useViewer();
  const scope = useScope(filters);
  const query = useIndicators(scope);
  const costQuery = useCosts(scope, COSTLIEST_MACHINE_COUNT);
  const share = useAction((data: Indicators) =>
    shareAsPdf(
      services,
      buildReport(data, viewer, { t, formatter }, i18n.language, costQuery.data),
    ),
  );

  const { data } = query;
  const shareButton = data && (
    <IconButton icon="share" label={t('indicators.share')} onPress={() => void share.run(data)} />
  );
  return (
    <Screen title={t('modules.indicators')} actions={shareButton} isRefreshable>
      <ErrorText message={share.errorMessage} />
      <FilterBar filters={filters} onChange={onChange} />
      {scope.userId !== null && <Notice icon="person" message={t('indicators.ownWorkNotice')} />}
      <QueryView query={query}>
        {(indicators) => <DashboardContent data={indicators} {...selection} />}
      </QueryView>
      {viewer.isManager && data && (
        <QueryView query={costQuery}>
          {(costs) => <CostSection costs={costs} {...selection} />}
        </QueryView>
      )}
    </Screen>
  );
}
