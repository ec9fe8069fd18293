import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { QuoteBox } from '@/components/quote-box';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useFormatter } from '@/hooks/use-formatter';

import { CostDetail } from './costs/cost-detail';
import { parseCostSubject } from './costs/subjects';
import { FigureValue } from './figure-value';
import { describeScope } from './figures';
import { type Indicators, useIndicators } from './queries';
import { type IndicatorFilters, useScope } from './scope';
import { LatePlanList, MachineList, WorkList } from './subject-lists';
import { findSubject } from './subjects';

interface IndicatorDetailProps {
  subjectId: string;
  filters: IndicatorFilters;
}

function SubjectView({
  subjectId,
  filters,
  data,
}: IndicatorDetailProps & { data: Indicators }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = { t, formatter: useFormatter() };
  const subject = findSubject(subjectId, data, useViewer(), context);

  if (!subject) {
    return (
      <EmptyState
        icon={MODULE_ICONS.indicators}
        title={t('indicators.noData')}
        hint={t('indicators.emptyList')}
      />
    );
  }
  const header = (
    <Column gap="lg">
      <Card tone={subject.tone}>
        <Column gap="sm" padding="md">
          <Text variant="cardTitle" role="heading">
            {subject.label}
          </Text>
          <FigureValue value={subject.value} note={subject.note} />
          <QuoteBox title={t('indicators.formula')}>
            <Text>{subject.formula}</Text>
          </QuoteBox>
        </Column>
      </Card>
      <Text variant="secondary">{describeScope(data, context)}</Text>
    </Column>
  );

  const { list } = subject;
  const listProps = { subjectId, scope: data.scope, header };
  if (list.kind === 'work') return <WorkList {...listProps} {...list} />;
  if (list.kind === 'latePlans') return <LatePlanList {...listProps} />;
  return (
    <MachineList
      {...listProps}
      measure={list.measure}
      onOpenSubject={(id) =>
        navigation.dispatch(StackActions.push('IndicatorDetail', { ...filters, subjectId: id }))
      }
    />
  );
}

function WorkIndicatorDetail(props: IndicatorDetailProps): ReactNode {
  const { t } = useTranslation();
  const query = useIndicators(useScope(props.filters));
  return (
    <RecordScreen query={query}>
      {(data) => (
        <Screen title={t('indicators.detail')} body="fill" isFullWidth>
          <SubjectView {...props} data={data} />
        </Screen>
      )}
    </RecordScreen>
  );
}

/** One figure with its formula, above the records that it was computed from. */
export function IndicatorDetail(props: IndicatorDetailProps): ReactNode {
  const costSubject = parseCostSubject(props.subjectId);
  if (costSubject) return <CostDetail {...costSubject} filters={props.filters} />;
  return <WorkIndicatorDetail {...props} />;
}
