import { useWorkspace } from '@/contexts/workspace';
import { listPlanSummaries, listUnrecordedDates } from '@/features/preventives';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow } from '@/lib/database/queries';
import { getCurrentInstant } from '@/lib/workspace';

import {
  type CauseCount,
  type EquipmentReliability,
  listEquipmentReliability,
  listFailureCauses,
  listStoppages,
  loadOverallReliability,
  type OverallReliability,
} from './failure-queries';
import { loadLocationWork, matchPlans, type Scope } from './scope';
import {
  type Compliance,
  loadRecordedCompliance,
  loadRepairs,
  loadWorkCounts,
  loadWorkedHours,
  type Repairs,
  type WorkCounts,
  type WorkedHours,
} from './work-queries';

interface PlanFigures extends Compliance {
  planCount: number;
  latePlanCount: number;
}

export interface Indicators
  extends WorkCounts, Repairs, WorkedHours, OverallReliability, PlanFigures {
  scope: Scope;
  locationName: string | null;
  machines: EquipmentReliability[];
  causes: CauseCount[];
}

async function loadPlanFigures(orm: Orm, scope: Scope): Promise<PlanFigures> {
  const summaries = await listPlanSummaries(orm, matchPlans(scope), scope);
  const { onTimeCount, dueCount } = await loadRecordedCompliance(orm, scope);
  const unrecordedDates = summaries
    .flatMap((summary) => listUnrecordedDates(summary, scope))
    .filter((date) => date >= scope.period.startDate && date < scope.period.endDate);
  return {
    planCount: summaries.length,
    latePlanCount: summaries.filter((summary) => summary.state === 'overdue').length,
    onTimeCount,
    dueCount: dueCount + unrecordedDates.length,
  };
}

export async function loadIndicators(
  orm: Orm,
  requestedScope: Scope,
  now: string,
): Promise<Indicators> {
  const { locationId } = requestedScope;
  const location = await findRow(orm, 'locations', locationId ?? '');
  const locationWork = locationId === null ? undefined : await loadLocationWork(orm, locationId);
  const scope = { ...requestedScope, locationWork };
  const stoppages = await listStoppages(orm, scope);
  const machines = listEquipmentReliability(stoppages, scope.period);
  return {
    scope: requestedScope,
    locationName: location?.name ?? null,
    machines,
    causes: listFailureCauses(stoppages),
    ...(await loadOverallReliability(orm, scope, machines)),
    ...(await loadWorkCounts(orm, scope, now)),
    ...(await loadRepairs(orm, scope)),
    ...(await loadWorkedHours(orm, scope, now)),
    ...(await loadPlanFigures(orm, scope)),
  };
}

export function useIndicators(scope: Scope): LocalQuery<Indicators> {
  const workspace = useWorkspace();
  return useLocalQuery(
    ['indicators', scope],
    (orm) => loadIndicators(orm, scope, getCurrentInstant(workspace)),
    { keepsPreviousData: true },
  );
}
