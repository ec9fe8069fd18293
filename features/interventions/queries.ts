import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { canUseEquipment } from '@/features/equipment';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow, isAnyOf, matchPage, type Page } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';
import {
  type Intervention,
  interventions,
  timeEntries,
  type TimeEntry,
} from '@/lib/database/tables/interventions';
import { locations } from '@/lib/database/tables/locations';
import { hasGrant, type Viewer } from '@/lib/viewer';

import { getInterventionRights, type InterventionRights } from './rights';
import { isRunning } from './rules';

export interface InterventionSummary {
  id: string;
  intervention: Intervention;
  /** Null while the equipment has not been downloaded. */
  equipmentName: string | null;
  equipmentCode: string | null;
  locationName: string | null;
  timeEntries: TimeEntry[];
}

export async function listInterventions(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
  order: SQL[] = [desc(interventions.createdAt)],
): Promise<InterventionSummary[]> {
  const rows = await orm
    .select({
      intervention: interventions,
      equipmentName: equipment.name,
      equipmentCode: equipment.code,
      locationName: locations.name,
    })
    .from(interventions)
    .leftJoin(equipment, eq(equipment.id, interventions.equipmentId))
    .leftJoin(locations, eq(locations.id, equipment.locationId))
    .where(matchPage(interventions, condition, order, page))
    .orderBy(...order);

  const ids = rows.map((row) => row.intervention.id);
  const entries = await orm
    .select()
    .from(timeEntries)
    .where(isAnyOf(timeEntries.interventionId, ids))
    .orderBy(timeEntries.start);
  return rows.map((row) => ({
    ...row,
    id: row.intervention.id,
    timeEntries: entries.filter((entry) => entry.interventionId === row.intervention.id),
  }));
}

export async function findInterventionSummary(
  orm: Orm,
  id: string,
): Promise<InterventionSummary | undefined> {
  const [summary] = await listInterventions(orm, eq(interventions.id, id), { limit: 1, offset: 0 });
  return summary;
}

export function listOpenEntries(orm: Orm, condition: SQL): Promise<TimeEntry[]> {
  return orm
    .select()
    .from(timeEntries)
    .where(and(isNull(timeEntries.end), condition));
}

/** Finds the intervention, other than `exceptId`, on which the user's timer is running. */
export async function findRunningWork(
  orm: Orm,
  userId: string,
  exceptId: string,
): Promise<Intervention | null> {
  const isOwnElsewhere = and(
    eq(timeEntries.userId, userId),
    ne(timeEntries.interventionId, exceptId),
  );
  for (const entry of await listOpenEntries(orm, isOwnElsewhere as SQL)) {
    const intervention = await findRow(orm, 'interventions', entry.interventionId);
    if (intervention && isRunning(entry, intervention)) return intervention;
  }
  return null;
}

export interface InterventionDetails extends InterventionSummary {
  rights: InterventionRights;
  /** The work that starting this one would pause. */
  runningWork: Intervention | null;
}

export async function loadInterventionDetails(
  orm: Orm,
  viewer: Viewer,
  id: string,
): Promise<InterventionDetails | null> {
  const summary = await findInterventionSummary(orm, id);
  if (!summary) return null;
  const canCreateWork =
    viewer.isManager ||
    hasGrant(viewer, 'interventions', 'use') ||
    (await canUseEquipment(orm, viewer, summary.intervention.equipmentId));
  const canUse = canCreateWork || hasGrant(viewer, id, 'use');
  return {
    ...summary,
    rights: getInterventionRights({ ...summary, viewer, canUse, canCreateWork }),
    runningWork: await findRunningWork(orm, viewer.user.id, id),
  };
}

export function useInterventionDetails(id: string): LocalQuery<InterventionDetails | null> {
  const viewer = useViewer();
  return useLocalQuery(['interventionDetails', id, viewer], (orm) =>
    loadInterventionDetails(orm, viewer, id),
  );
}
