import { and, desc, eq, inArray, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { OPEN_STATUSES } from '@/data/statuses';
import { canUseEquipment } from '@/features/equipment';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import { type OrganisationDay, useOrganisationDay } from '@/hooks/use-organisation-day';
import { addDaysToDate } from '@/lib/calendar-dates';
import type { Orm } from '@/lib/database/database';
import { createRowDecoder, listColumns } from '@/lib/database/decode-rows';
import { ignoreCase } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { locations } from '@/lib/database/tables/locations';
import { preventivePlans } from '@/lib/database/tables/preventives';
import { isInAudience, type Viewer } from '@/lib/viewer';

import { applyLocalProgress } from './local-progress';
import { loadPlanMeters } from './meter-queries';
import { compareByUrgency, type PlanSource, type PlanSummary, summarizePlan } from './summary';

const USAGE_WINDOW_DAYS = 90;

export function canManagePlans(viewer: Viewer): boolean {
  return isInAudience(viewer, { module: 'preventives', role: 'manager' });
}

/** Matches the title of a plan, or the name or code of its equipment. */
export function matchPlanSearch(searchText: string): SQL | undefined {
  return or(
    matchSearchText('preventivePlans', searchText),
    matchSearchText('equipment', searchText),
  );
}

async function loadOpenWork(orm: Orm): Promise<Map<string | null, PlanSource['openWork']>> {
  const { id, number, status, dueDate, preventivePlanId } = interventions;
  const rows = await orm
    .select({ id, number, status, dueDate, preventivePlanId })
    .from(interventions)
    .where(and(inArray(status, OPEN_STATUSES), isNotNull(preventivePlanId)))
    // Of a plan's several open interventions, the map keeps the one due first.
    .orderBy(desc(dueDate));
  return new Map(rows.map((row) => [row.preventivePlanId, row]));
}

async function listPlanRows(orm: Orm, condition: SQL | undefined) {
  const rows = await orm.values(sql`
    select ${listColumns(preventivePlans)}, ${equipment.name}, ${locations.name}
    from ${preventivePlans}
    left join ${equipment} on ${equipment.id} = ${preventivePlans.equipmentId}
    left join ${locations} on ${locations.id} = ${equipment.locationId}
    where ${condition ?? sql`true`} order by ${ignoreCase(preventivePlans.title)}`);
  const decodePlan = createRowDecoder(preventivePlans);
  return rows.map((values) => ({
    plan: decodePlan(values),
    equipmentName: values.at(-2) as string | null,
    locationName: values.at(-1) as string | null,
  }));
}

/** Lists the most urgent plan first. `condition` may use the columns of `equipment`. */
export async function listPlanSummaries(
  orm: Orm,
  condition: SQL | undefined,
  day: OrganisationDay,
): Promise<PlanSummary[]> {
  const storedRows = await listPlanRows(orm, condition);
  if (storedRows.length === 0) return [];

  const rows = await applyLocalProgress(orm, storedRows, day.timeZone);
  const meterIds = rows.flatMap(({ plan }) => plan.meterId ?? []);
  const meters = await loadPlanMeters(orm, meterIds, addDaysToDate(day.today, -USAGE_WINDOW_DAYS));
  const openWorkByPlan = await loadOpenWork(orm);
  return rows
    .map(({ plan, equipmentName, locationName }) => {
      const meter = meters.get(plan.meterId ?? '') ?? null;
      const openWork = openWorkByPlan.get(plan.id) ?? null;
      return summarizePlan({ plan, equipmentName, locationName, meter, openWork }, day);
    })
    .sort(compareByUrgency);
}

export async function findPlanSummary(
  orm: Orm,
  id: string,
  day: OrganisationDay,
): Promise<PlanSummary | null> {
  const [summary] = await listPlanSummaries(orm, eq(preventivePlans.id, id), day);
  return summary ?? null;
}

export function useEquipmentPlans(equipmentId: string): LocalQuery<PlanSummary[]> {
  const day = useOrganisationDay();
  return useLocalQuery(['equipmentPlans', equipmentId, day], (orm) =>
    listPlanSummaries(orm, eq(preventivePlans.equipmentId, equipmentId), day),
  );
}

export interface PlanDetails extends PlanSummary {
  canGenerate: boolean;
}

export function usePlanDetails(id: string): LocalQuery<PlanDetails | null> {
  const viewer = useViewer();
  const day = useOrganisationDay();
  return useLocalQuery(['planDetails', id, viewer, day], async (orm) => {
    const summary = await findPlanSummary(orm, id, day);
    if (!summary) return null;
    const canGenerate =
      canManagePlans(viewer) && (await canUseEquipment(orm, viewer, summary.plan.equipmentId));
    return { ...summary, canGenerate };
  });
}
