/** Which records each figure covers. A figure and the list behind it share one condition. */
import { and, type Column, eq, gte, inArray, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { OPEN_STATUSES } from '@/data/statuses';
import { type OrganisationDay, useOrganisationDay } from '@/hooks/use-organisation-day';
import type { Orm } from '@/lib/database/database';
import { hasMember, selectSubtreeIds } from '@/lib/database/queries';
import { createRowidSet, loadRowids, matchRowidSet, type RowidSet } from '@/lib/database/rowid-set';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions, timeEntries } from '@/lib/database/tables/interventions';
import { locations } from '@/lib/database/tables/locations';
import { preventivePlans } from '@/lib/database/tables/preventives';
import { hasGrant } from '@/lib/viewer';

import { type Period, resolvePeriod } from './periods';

export interface IndicatorFilters {
  /** A key that `resolvePeriod` accepts. */
  period: string;
  locationId?: string;
}

export interface Scope extends OrganisationDay {
  period: Period;
  locationId: string | null;
  /** Limits the figures to one person's work. */
  userId: string | null;
  /** The result of `loadLocationWork`. It changes no figure, and spares each statement a join. */
  locationWork?: RowidSet;
}

export function useScope({ period, locationId }: IndicatorFilters): Scope {
  const viewer = useViewer();
  const day = useOrganisationDay();
  const seesEveryone = viewer.isManager || hasGrant(viewer, 'indicators', 'view');
  return {
    ...day,
    period: resolvePeriod(period, day),
    locationId: locationId ?? null,
    userId: seesEveryone ? null : viewer.user.id,
  };
}

type Condition = SQL | undefined;

/** The instants that bound a period, as values or as SQL expressions. */
export type Bounds = Record<'from' | 'until', string | SQL>;

export function matchRange(column: Column, { from, until }: Bounds): Condition {
  return sql`(${column} >= ${from} and ${column} < ${until})`;
}

function matchLocation(equipmentIdColumn: Column, { locationId }: Scope): Condition {
  if (locationId === null) return undefined;
  // The unary plus keeps SQLite on the period's index, and off each machine's whole history.
  return sql`+${equipmentIdColumn} in (select id from ${equipment}
    where "locationId" in ${selectSubtreeIds(locations, [locationId])})`;
}

/** Resolves to the interventions on the equipment within `locationId`, from indexes alone. */
export async function loadLocationWork(orm: Orm, locationId: string): Promise<RowidSet> {
  const rowids = await loadRowids(
    orm,
    sql`select ${interventions}.rowid as rowid
      from ${equipment} cross join ${interventions} on ${interventions.equipmentId} = ${equipment.id}
      where ${equipment.locationId} in ${selectSubtreeIds(locations, [locationId])}`,
  );
  return createRowidSet(rowids);
}

export function matchWorkLocation(scope: Scope): Condition {
  return scope.locationWork
    ? matchRowidSet(sql`${interventions}.rowid`, scope.locationWork)
    : matchLocation(interventions.equipmentId, scope);
}

function matchWork(scope: Scope, ...conditions: Condition[]): Condition {
  const isOwn = scope.userId ? hasMember(interventions.assigneeIds, scope.userId) : undefined;
  return and(matchWorkLocation(scope), ...conditions, isOwn);
}

const isCorrective = eq(interventions.type, 'corrective');
const isNotCancelled = ne(interventions.status, 'cancelled');

/** Matches the work that is open at the end of the period. */
export function matchOpenWork(scope: Scope): Condition {
  const { until } = scope.period;
  const isOpenAtEnd = or(
    inArray(interventions.status, OPEN_STATUSES),
    gte(interventions.completedAt, until),
  );
  return matchWork(scope, isOpenAtEnd, sql`+${interventions.createdAt} < ${until}`);
}

export function matchOpenedWork(scope: Scope, range: Bounds): Condition {
  // Unlike `isNotCancelled`, this lets SQLite count from two indexes without reading any row.
  const isKept = sql`${interventions}.rowid not in (
    select rowid from ${interventions} where status = 'cancelled')`;
  return matchWork(scope, matchRange(interventions.createdAt, range), isKept);
}

export function matchClosedWork(scope: Scope, range: Bounds = scope.period): Condition {
  return matchWork(scope, matchRange(interventions.completedAt, range));
}

export function matchRepairs(scope: Scope): Condition {
  return and(matchClosedWork(scope), isCorrective);
}

/** Matches the corrective work whose downtime overlaps the period. */
export function matchStoppages(scope: Scope): Condition {
  const { from, until } = scope.period;
  const overlapsPeriod = and(
    gte(interventions.downtimeEnd, from),
    lt(interventions.downtimeStart, until),
  );
  return matchWork(scope, overlapsPeriod, isCorrective, isNotCancelled);
}

/** Matches the stoppages that began in the period. */
export function matchFailures(scope: Scope): Condition {
  return and(matchStoppages(scope), gte(interventions.downtimeStart, scope.period.from));
}

/** Matches the occurrences due in the period, except those that can still be done on time. */
export function matchDueOccurrences(scope: Scope): Condition {
  const { dueDate, status } = interventions;
  const { startDate, endDate } = scope.period;
  const isDecided = or(lt(dueDate, scope.today), sql`not ${inArray(status, OPEN_STATUSES)}`);
  return matchWork(scope, gte(dueDate, startDate), lt(dueDate, endDate), isDecided);
}

export function matchTimeEntries(scope: Scope): Condition {
  const isOwn = scope.userId ? eq(timeEntries.userId, scope.userId) : undefined;
  return and(matchRange(timeEntries.start, scope.period), isOwn);
}

/** Matches the preventive work on which time was recorded in the period. */
export function matchWorkedPreventives(scope: Scope): Condition {
  return and(
    sql`${interventions.id} in (
      select ${timeEntries.interventionId} from ${timeEntries} where ${matchTimeEntries(scope)})`,
    eq(interventions.type, 'preventive'),
    matchWorkLocation(scope),
  );
}

export function matchPlans(scope: Scope): Condition {
  const isOwn = scope.userId ? eq(preventivePlans.assigneeId, scope.userId) : undefined;
  return and(matchLocation(preventivePlans.equipmentId, scope), isOwn);
}
