import { and, desc, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { canUseEquipment } from '@/features/equipment';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { createRowDecoder, listColumns, selectRows } from '@/lib/database/decode-rows';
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

type SummaryValues = [
  equipmentName: string | null,
  equipmentCode: string | null,
  locationName: string | null,
  ...interventionValues: unknown[],
];

export async function listInterventions(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
  order: SQL[] = [desc(interventions.createdAt)],
): Promise<InterventionSummary[]> {
  const rows = await orm.values<SummaryValues>(sql`
    select ${equipment.name}, ${equipment.code}, ${locations.name}, ${listColumns(interventions)}
    from ${interventions}
    left join ${equipment} on ${equipment.id} = ${interventions.equipmentId}
    left join ${locations} on ${locations.id} = ${equipment.locationId}
    where ${matchPage(interventions, condition, order, page)}
    order by ${sql.join(order, sql`, `)}`);
  const decodeIntervention = createRowDecoder(interventions);
  const summaries = rows.map(([equipmentName, equipmentCode, locationName, ...values]) => {
    const intervention = decodeIntervention(values);
    return { id: intervention.id, intervention, equipmentName, equipmentCode, locationName };
  });

  const isOfPage = isAnyOf(
    timeEntries.interventionId,
    summaries.map(({ id }) => id),
  );
  const entries = await selectRows(
    orm,
    timeEntries,
    sql`where ${isOfPage} order by ${timeEntries.start}`,
  );
  return summaries.map((summary) => ({
    ...summary,
    timeEntries: entries.filter((entry) => entry.interventionId === summary.id),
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
