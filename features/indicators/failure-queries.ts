/** The figures that come from the downtime of corrective work. */
import { and, count, desc, eq, exists, lt, or, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import { locations } from '@/lib/database/tables/locations';
import { matchSubtree } from '@/lib/database/trees';

import { computeRatio, selectUncoveredHours } from './durations';
import { countHours } from './periods';
import { matchFailures, matchStoppages, type Scope } from './scope';

interface Downtime {
  failureCount: number;
  downtimeHours: number;
}

interface Reliability extends Downtime {
  mtbfHours: number | null;
  availability: number | null;
}

export interface EquipmentReliability extends Reliability {
  id: string;
  name: string;
}

/** `machineHours` is the length of the period times the number of machines. */
function computeReliability(downtime: Downtime, machineHours: number): Reliability {
  const uptimeHours = machineHours - downtime.downtimeHours;
  return {
    ...downtime,
    mtbfHours: computeRatio(uptimeHours, downtime.failureCount),
    availability: computeRatio(uptimeHours, machineHours),
  };
}

/** Lists the equipment that was stopped during the period, with the most failures first. */
export async function listEquipmentReliability(
  orm: Orm,
  scope: Scope,
): Promise<EquipmentReliability[]> {
  const { equipmentId, downtimeStart, downtimeEnd } = interventions;
  const { from, until } = scope.period;
  const [start, end] = [sql`max(${downtimeStart}, ${from})`, sql`min(${downtimeEnd}, ${until})`];
  // The unary plus keeps SQLite from scanning every intervention in equipment order.
  const coveredUntil = sql`max(${end}) over (partition by +${equipmentId} order by ${start}
    rows between unbounded preceding and 1 preceding)`;
  const stoppages = orm
    .select({
      equipmentId,
      isFailure: sql<number>`${downtimeStart} >= ${from}`.as('isFailure'),
      hours: selectUncoveredHours(start, end, coveredUntil).as('hours'),
    })
    .from(interventions)
    .where(matchStoppages(scope))
    .as('stoppages');
  const failureCount = sql<number>`sum(${stoppages.isFailure})`;
  const downtimeHours = sql<number>`sum(${stoppages.hours})`;
  const rows = await orm
    .select({ id: equipment.id, name: equipment.name, failureCount, downtimeHours })
    .from(stoppages)
    .innerJoin(equipment, eq(equipment.id, stoppages.equipmentId))
    .groupBy(stoppages.equipmentId)
    .orderBy(desc(failureCount), desc(downtimeHours));
  const periodHours = countHours(scope.period);
  return rows.map((row) => ({ ...row, ...computeReliability(row, periodHours) }));
}

/** Counts `stoppedIds`, and the equipment that had any intervention by the end of the period. */
function countMaintainedMachines(orm: Orm, scope: Scope, stoppedIds: string[]): Promise<number> {
  const { id, equipmentId, createdAt } = interventions;
  const earlierWork = orm
    .select({ id })
    .from(interventions)
    .where(and(eq(equipmentId, equipment.id), lt(createdAt, scope.period.until)));
  const isMaintained = or(exists(earlierWork), isAnyOf(equipment.id, stoppedIds));
  const { locationId } = scope;
  const isAtSite = locationId
    ? matchSubtree(equipment.locationId, locations, locationId)
    : undefined;
  return orm.$count(equipment, and(isAtSite, isMaintained));
}

export interface OverallReliability extends Reliability {
  machineCount: number;
}

/**
 * Pools every maintained machine. Over `stoppedMachines` alone, a short stop of one more machine
 * would raise the figures.
 */
export async function loadOverallReliability(
  orm: Orm,
  scope: Scope,
  stoppedMachines: EquipmentReliability[],
): Promise<OverallReliability> {
  const stoppedIds = stoppedMachines.map((machine) => machine.id);
  const machineCount = await countMaintainedMachines(orm, scope, stoppedIds);
  const total = {
    failureCount: stoppedMachines.reduce((sum, machine) => sum + machine.failureCount, 0),
    downtimeHours: stoppedMachines.reduce((sum, machine) => sum + machine.downtimeHours, 0),
  };
  // Without any recorded stop, 100% availability could also mean that nobody records them.
  const machineHours = stoppedIds.length > 0 ? machineCount * countHours(scope.period) : 0;
  return { machineCount, ...computeReliability(total, machineHours) };
}

export interface CauseCount {
  cause: Intervention['failureCause'];
  failureCount: number;
}

export function listFailureCauses(orm: Orm, scope: Scope): Promise<CauseCount[]> {
  return orm
    .select({ cause: interventions.failureCause, failureCount: count() })
    .from(interventions)
    .where(matchFailures(scope))
    .groupBy(interventions.failureCause)
    .orderBy(desc(count()), interventions.failureCause);
}
