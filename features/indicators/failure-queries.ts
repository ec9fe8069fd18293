/** The figures that come from the downtime of corrective work. */
import { secondsInHour } from 'date-fns/constants';
import { and, eq, exists, lt, or, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import { locations } from '@/lib/database/tables/locations';
import { matchSubtree } from '@/lib/database/trees';
import { groupBy } from '@/lib/group-by';

import { computeRatio } from './durations';
import { countHours, type Period } from './periods';
import { matchStoppages, type Scope } from './scope';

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
function computeReliability(
  { failureCount, downtimeHours }: Downtime,
  machineHours: number,
): Reliability {
  const uptimeHours = machineHours - downtimeHours;
  return {
    failureCount,
    downtimeHours,
    mtbfHours: computeRatio(uptimeHours, failureCount),
    availability: computeRatio(uptimeHours, machineHours),
  };
}

/** The part of a downtime that lies in the period, in seconds since 1970. */
export interface Stoppage {
  equipmentId: string;
  /** Null while the device does not have the equipment. */
  equipmentName: string | null;
  start: number;
  end: number;
  /** Null for a stoppage that began before the period, which is not one of its failures. */
  cause: Intervention['failureCause'] | null;
}

type StoppageValues = [string, string | null, number, number, Stoppage['cause']];

/** Lists the stoppages by equipment, then by start. */
export async function listStoppages(orm: Orm, scope: Scope): Promise<Stoppage[]> {
  const { from, until } = scope.period;
  // The unary plus keeps SQLite from scanning every intervention in equipment order.
  const rows = await orm.values<StoppageValues>(sql`
    select "equipmentId", (select name from ${equipment} where id = "equipmentId"),
      unixepoch(max("downtimeStart", ${from})) as start, unixepoch(min("downtimeEnd", ${until})),
      iif("downtimeStart" >= ${from}, "failureCause", null)
    from ${interventions} where ${matchStoppages(scope)} order by +"equipmentId", start`);
  return rows.map(([equipmentId, equipmentName, start, end, cause]) => ({
    equipmentId,
    equipmentName,
    start,
    end,
    cause,
  }));
}

/** `stoppages` must be in the order of their starts. Overlapping time counts once. */
function sumDowntime(stoppages: Stoppage[]): Downtime {
  let [failureCount, downtimeSeconds, coveredUntil] = [0, 0, -Infinity];
  for (const { start, end, cause } of stoppages) {
    if (cause !== null) failureCount += 1;
    downtimeSeconds += Math.max(0, end - Math.max(start, coveredUntil));
    coveredUntil = Math.max(coveredUntil, end);
  }
  return { failureCount, downtimeHours: downtimeSeconds / secondsInHour };
}

/** Lists the equipment of `stoppages`, with the most failures first. */
export function listEquipmentReliability(
  stoppages: Stoppage[],
  period: Period,
): EquipmentReliability[] {
  const periodHours = countHours(period);
  const machines: EquipmentReliability[] = [];
  for (const [id, machineStoppages] of groupBy(stoppages, ({ equipmentId }) => equipmentId)) {
    const name = machineStoppages[0]!.equipmentName;
    if (name === null) continue;
    machines.push({ id, name, ...computeReliability(sumDowntime(machineStoppages), periodHours) });
  }
  return machines.sort(
    (left, right) =>
      right.failureCount - left.failureCount || right.downtimeHours - left.downtimeHours,
  );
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

/** Lists the most frequent cause first. */
export function listFailureCauses(stoppages: Stoppage[]): CauseCount[] {
  return [...groupBy(stoppages, ({ cause }) => cause)]
    .flatMap(([cause, failures]) =>
      cause === null ? [] : { cause, failureCount: failures.length },
    )
    .sort(
      (left, right) =>
        right.failureCount - left.failureCount || left.cause.localeCompare(right.cause),
    );
}
