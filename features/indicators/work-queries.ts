/** The figures that come from interventions and the time spent on them. */
import { and, count, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { interventions, timeEntries } from '@/lib/database/tables/interventions';

import { computeRatio, selectHours, selectUncoveredHours } from './durations';
import { type DateRange, getPreviousRange, splitRange } from './periods';
import {
  type Bounds,
  matchClosedWork,
  matchDueOccurrences,
  matchOpenedWork,
  matchOpenWork,
  matchRepairs,
  matchTimeEntries,
  matchWorkLocation,
  type Scope,
} from './scope';

export interface Bucket {
  startDate: string;
  openedCount: number;
  closedCount: number;
}

export interface WorkCounts {
  openCount: number;
  overdueCount: number;
  closedCount: number;
  previousClosedCount: number;
  buckets: Bucket[];
}

/** Counts the work that `matchRangeWork` matches in each of `ranges`, in one statement. */
async function countByRange(
  orm: Orm,
  ranges: DateRange[],
  matchRangeWork: (range: Bounds) => SQL | undefined,
): Promise<number[]> {
  const bounds = { from: sql`span.value ->> 'from'`, until: sql`span.value ->> 'until'` };
  const rows = await orm.values<[number]>(sql`
    select (select count(*) from ${interventions} where ${matchRangeWork(bounds)})
    from json_each(${JSON.stringify(ranges)}) span order by span.key`);
  return rows.map(([workCount]) => workCount);
}

export async function loadWorkCounts(orm: Orm, scope: Scope, now: string): Promise<WorkCounts> {
  const { period, timeZone } = scope;
  const ranges = splitRange(period, period.bucketUnit, timeZone);
  const openedCounts = await countByRange(orm, ranges, (range) => matchOpenedWork(scope, range));
  const [previousClosedCount = 0, ...closedCounts] = await countByRange(
    orm,
    [getPreviousRange(period, timeZone), ...ranges],
    (range) => matchClosedWork(scope, range),
  );
  const isOverdue = lt(interventions.plannedEnd, now < period.until ? now : period.until);
  const [openCounts] = await orm
    .select({ openCount: count(), overdueCount: sql<number>`count(*) filter (where ${isOverdue})` })
    .from(interventions)
    .where(matchOpenWork(scope));
  return {
    ...openCounts!,
    closedCount: closedCounts.reduce((sum, closedCount) => sum + closedCount, 0),
    previousClosedCount,
    buckets: ranges.map(({ startDate }, index) => ({
      startDate,
      openedCount: openedCounts[index] ?? 0,
      closedCount: closedCounts[index] ?? 0,
    })),
  };
}

export interface Repairs {
  repairCount: number;
  mttrHours: number | null;
}

/** The hours during which anyone worked on the intervention of the enclosing query. */
function selectRepairHours(): SQL {
  // A colleague's timer stays open on the device until the server ends it.
  const openEnd = sql`${interventions}."completedAt"`;
  // A job has few entries, so looking them up again is faster than a window function.
  const coveredUntil = sql`(select max(coalesce(earlier."end", ${openEnd})) from ${timeEntries} earlier
    where earlier."interventionId" = entry."interventionId"
      and earlier.start <= entry.start and (earlier.start < entry.start or earlier.rowid < entry.rowid))`;
  const [start, end] = [sql`entry.start`, sql`coalesce(entry."end", ${openEnd})`];
  const entries = sql`${timeEntries} entry where entry."interventionId" = ${interventions}.id`;
  const mergedHours = sql`(select total(${selectUncoveredHours(start, end, coveredUntil)})
    from ${entries})`;
  // A single entry overlaps nothing, so it needs no further lookup.
  return sql`(select iif(count(*) > 1, ${mergedHours}, ${selectHours(start, end)}) from ${entries})`;
}

export async function loadRepairs(orm: Orm, scope: Scope): Promise<Repairs> {
  const [totals] = await orm
    .select({ repairCount: count(), hours: sql<number>`total(${selectRepairHours()})` })
    .from(interventions)
    .where(matchRepairs(scope));
  const { repairCount, hours } = totals!;
  return { repairCount, mttrHours: hours ? computeRatio(hours, repairCount) : null };
}

export interface WorkedHours {
  preventiveHours: number;
  totalHours: number;
}

/** Sums everyone's time, so two people who work for an hour count as two hours. */
export async function loadWorkedHours(orm: Orm, scope: Scope, now: string): Promise<WorkedHours> {
  const end = sql`coalesce(${timeEntries.end}, ${interventions.completedAt}, ${now})`;
  const hours = selectHours(timeEntries.start, end);
  const [totals] = await orm
    .select({
      preventiveHours: sql<number>`total(${hours}) filter (where ${eq(interventions.type, 'preventive')})`,
      totalHours: sql<number>`total(${hours})`,
    })
    .from(timeEntries)
    .innerJoin(interventions, eq(interventions.id, timeEntries.interventionId))
    .where(and(matchTimeEntries(scope), matchWorkLocation(scope)));
  return totals ?? { preventiveHours: 0, totalHours: 0 };
}

export interface Compliance {
  onTimeCount: number;
  dueCount: number;
}

/** Counts the occurrences that have an intervention, and the dates that those record as missed. */
export async function loadRecordedCompliance(orm: Orm, scope: Scope): Promise<Compliance> {
  const { completedAt, dueDate, missedCount, preventivePlanId } = interventions;
  // SQLite knows no time zones, so it is given the instant at which each day ends.
  const days = splitRange(scope.period, 'day', scope.timeZone);
  const dayEnds = JSON.stringify(Object.fromEntries(days.map((day) => [day.startDate, day.until])));
  // Work that was cancelled ahead of time and generated again is one occurrence.
  const occurrences = orm
    .select({
      isOnTime: sql<number>`min(${completedAt}) < day.value`.as('isOnTime'),
      missedCount: sql<number>`sum(${missedCount})`.as('missedTotal'),
    })
    .from(sql`json_each(${dayEnds}) day`)
    .crossJoin(interventions)
    .where(and(eq(dueDate, sql`day.key`), matchDueOccurrences(scope)))
    .groupBy(dueDate, preventivePlanId)
    .as('occurrences');
  const [totals] = await orm
    .select({
      onTimeCount: sql<number>`total(${occurrences.isOnTime})`,
      dueCount: sql<number>`${count()} + total(${occurrences.missedCount})`,
    })
    .from(occurrences);
  return totals ?? { onTimeCount: 0, dueCount: 0 };
}
