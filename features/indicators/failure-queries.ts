/** The figures that come from the downtime of corrective work. */
import { count, desc, eq, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { equipment } from '@/lib/database/tables/equipment';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';

import { computeRatio, selectUncoveredHours } from './durations';
import { countHours } from './periods';
import { matchFailures, matchStoppages, type Scope } from './scope';

export interface Downtime {
  failureCount: number;
  downtimeHours: number;
}

export interface Reliability extends Downtime {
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
  const stoppages = orm
    .select({
      equipmentId,
      isFailure: sql<number>`${downtimeStart} >= ${from}`.as('isFailure'),
      // The unary plus keeps SQLite from scanning every intervention in equipment order.
      hours: selectUncoveredHours(start, end, sql`+${equipmentId}`).as('hours'),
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
  return rows.map((row) => ({ ...row, ...computeReliability(row, countHours(scope.period)) }));
}

/** Pools the machines that stopped. Those that never did would only dilute the figures. */
export function poolReliability(machines: Downtime[], scope: Scope): Reliability {
  const total = {
    failureCount: machines.reduce((sum, machine) => sum + machine.failureCount, 0),
    downtimeHours: machines.reduce((sum, machine) => sum + machine.downtimeHours, 0),
  };
  return computeReliability(total, machines.length * countHours(scope.period));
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
