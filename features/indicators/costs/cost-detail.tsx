import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { QuoteBox } from '@/components/quote-box';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { usePagedQuery, useRecord } from '@/hooks/use-local-query';

import { CostCard, useDescribeCost } from './cost-card';
import { loadCosts } from './queries';
import { type CostSubject, getCostSubjectId } from './subjects';
import { useCosts } from './use-costs';
import { describeScope } from '../figures';
import { type IndicatorFilters, useScope } from '../scope';
import { SubjectList } from '../subject-list';

interface CostDetailProps extends CostSubject {
  filters: IndicatorFilters;
}

function CostBreakdown({ filters, siteId, equipmentId }: CostDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const describeCost = useDescribeCost();
  // A location filter lies within the only site that it leaves.
  const scope = {
    ...useScope({ ...filters, locationId: filters.locationId ?? siteId }),
    equipmentId,
  };
  const { data: location } = useRecord('locations', scope.locationId);
  const { data: machine } = useRecord('equipment', equipmentId);
  const totalQuery = useCosts(scope, 0);
  const rowQuery = usePagedQuery(
    ['costRows', scope],
    async (orm, page) => (await loadCosts(orm, scope, page)).rows,
  );

  function openRow(id: string): void {
    const subjectId = getCostSubjectId('machine', id);
    if (equipmentId) navigation.navigate('InterventionDetail', { id });
    else navigation.dispatch(StackActions.push('IndicatorDetail', { ...filters, subjectId }));
  }

  const locationName = location?.name ?? null;
  return (
    <RecordScreen query={totalQuery}>
      {(costs) => {
        const header = (
          <Column gap="lg">
            <CostCard title={machine?.name ?? t('indicators.costs.title')} costs={costs}>
              <QuoteBox title={t('indicators.formula')}>
                <Text>{t('indicators.costs.formula')}</Text>
              </QuoteBox>
              <LinkButton
                icon="schedule"
                label={t('prices.rates')}
                onPress={() => navigation.navigate('HourlyRates')}
              />
            </CostCard>
            <Text variant="secondary">
              {describeScope({ scope, locationName }, { t, formatter })}
            </Text>
          </Column>
        );
        if (costs.sites.length === 0)
          return <Screen title={t('indicators.detail')}>{header}</Screen>;
        return (
          <Screen title={t('indicators.detail')} body="fill" isFullWidth>
            <SubjectList
              query={rowQuery}
              gap="sm"
              header={header}
              renderItem={(row) => (
                <ListCard {...describeCost(row)} onPress={() => openRow(row.id)} />
              )}
              emptyState={null}
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}

/** A cost with its formula, above the machines or the jobs that make it up. */
export function CostDetail(props: CostDetailProps): ReactNode {
  const { isManager } = useViewer();
  if (isManager) return <CostBreakdown {...props} />;
  return (
    <Screen>
      <NoPermissionState />
    </Screen>
  );
}
