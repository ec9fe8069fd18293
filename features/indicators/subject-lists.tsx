/** The records behind a figure. */
import { useNavigation } from '@react-navigation/native';
import type { SQL } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListCard, ListGroup } from '@/components/list-row';
import { InterventionCard, listInterventions } from '@/features/interventions';
import { listPlanSummaries, PlanCard } from '@/features/preventives';
import { useFormatter } from '@/hooks/use-formatter';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useWholeListQuery } from '@/hooks/use-whole-list-query';

import { listEquipmentReliability, listStoppages } from './failure-queries';
import { formatHours, formatPercent } from './figures';
import { getMachineSubject } from './rankings';
import { matchPlans, type Scope } from './scope';
import { SubjectList } from './subject-list';
import { describeDowntime } from './subjects';

interface ListProps {
  subjectId: string;
  scope: Scope;
  header: ReactNode;
}

function EmptyHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <HintRow text={t('indicators.emptyList')} />
    </ListGroup>
  );
}

export function WorkList({
  subjectId,
  scope,
  header,
  condition,
  order,
}: ListProps & { condition: SQL | undefined; order: SQL }): ReactNode {
  const navigation = useNavigation();
  // `subjectId` and `scope` determine `condition` and `order`.
  const query = usePagedQuery(['indicatorWork', subjectId, scope], (orm, page) =>
    listInterventions(orm, condition, page, [order]),
  );
  return (
    <SubjectList
      query={query}
      header={header}
      gap="lg"
      emptyState={<EmptyHint />}
      renderItem={(summary) => (
        <InterventionCard
          summary={summary}
          onPress={() => navigation.navigate('InterventionDetail', { id: summary.id })}
        />
      )}
    />
  );
}

export function LatePlanList({ scope, header }: ListProps): ReactNode {
  const navigation = useNavigation();
  const query = useWholeListQuery(['indicatorLatePlans', scope], async (orm) => {
    const summaries = await listPlanSummaries(orm, matchPlans(scope), scope);
    return summaries.filter((summary) => summary.state === 'overdue');
  });
  return (
    <SubjectList
      query={query}
      header={header}
      gap="lg"
      emptyState={<EmptyHint />}
      renderItem={(summary) => (
        <PlanCard
          summary={summary}
          onPress={() => navigation.navigate('PreventiveDetail', { id: summary.id })}
        />
      )}
    />
  );
}

interface MachineListProps extends ListProps {
  measure: 'mtbfHours' | 'availability';
  onOpenSubject: (subjectId: string) => void;
}

/** Lists the machine with the lowest `measure` first. */
export function MachineList({
  scope,
  header,
  measure,
  onOpenSubject,
}: MachineListProps): ReactNode {
  const { t } = useTranslation();
  const context = { t, formatter: useFormatter() };
  const query = useWholeListQuery(['indicatorMachines', measure, scope], async (orm) => {
    const stoppages = await listStoppages(orm, scope);
    return listEquipmentReliability(stoppages, scope.period)
      .filter((machine) => machine[measure] !== null)
      .sort((left, right) => Number(left[measure]) - Number(right[measure]));
  });

  const formatMeasure = measure === 'mtbfHours' ? formatHours : formatPercent;
  return (
    <SubjectList
      query={query}
      header={header}
      gap="sm"
      emptyState={<EmptyHint />}
      renderItem={(machine) => (
        <ListCard
          title={machine.name}
          subtitle={describeDowntime(machine, context)}
          code={formatMeasure(machine[measure], context) ?? undefined}
          onPress={() => onOpenSubject(getMachineSubject(machine.id))}
        />
      )}
    />
  );
}
