import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { IconButton } from '@/components/icon-button';
import { ErrorText, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SideBySide } from '@/components/side-by-side';
import { QueryView } from '@/components/states';
import { useServices } from '@/contexts/services';
import { useViewer } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { shareAsPdf } from '@/lib/print/document';

import { CostSection } from './costs/cost-section';
import { useCosts } from './costs/use-costs';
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

interface DashboardContentProps {
  data: Indicators;
  costSection: ReactNode;
  onOpen: (subjectId: string) => void;
}

function DashboardContent({ data, costSection, onOpen }: DashboardContentProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const viewer = useViewer();
  const isWide = useIsWideLayout();

  const tiles = describeFigures(data, viewer, { t, formatter }).map((figure) => (
    <FigureTile
      key={figure.key}
      testID={`figure-${figure.key}`}
      label={figure.label}
      value={figure.value ?? t('indicators.noData')}
      isMissing={figure.value === null}
      note={figure.note}
      tone={figure.tone}
      onPress={() => onOpen(figure.key)}
    />
  ));
  const chart = <WorkChart buckets={data.buckets} unit={data.scope.period.bucketUnit} />;
  const rankings = describeRankings(data, t).map((ranking) => (
    <RankingSection key={ranking.title} ranking={ranking} onOpen={onOpen} />
  ));
  if (isWide) {
    return (
      <>
        <FigureGrid columnCount={4}>{tiles}</FigureGrid>
        <SideBySide
          main={
            <>
              {chart}
              {costSection}
            </>
          }
          side={rankings}
        />
      </>
    );
  }
  return (
    <>
      <FigureGrid>{tiles.slice(0, FIGURE_COUNT_ABOVE_CHART)}</FigureGrid>
      {chart}
      <FigureGrid>{tiles.slice(FIGURE_COUNT_ABOVE_CHART)}</FigureGrid>
      {rankings}
      {costSection}
    </>
  );
}

export function Dashboard({
  filters,
  onChange,
  onOpen,
}: FilterBarProps & Pick<DashboardContentProps, 'onOpen'>): ReactNode {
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
  const costSection = viewer.isManager && (
    <QueryView query={costQuery}>
      {(costs) => <CostSection costs={costs} onOpen={onOpen} />}
    </QueryView>
  );
  return (
    <Screen title={t('modules.indicators')} actions={shareButton} isRefreshable isFullWidth>
      <ErrorText message={share.errorMessage} />
      <FilterBar filters={filters} onChange={onChange} />
      {scope.userId !== null && <Notice icon="person" message={t('indicators.ownWorkNotice')} />}
      <QueryView query={query}>
        {(indicators) => (
          <DashboardContent data={indicators} costSection={costSection} onOpen={onOpen} />
        )}
      </QueryView>
    </Screen>
  );
}
