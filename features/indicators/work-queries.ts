/** The figures that come from interventions and the time spent on them. */
import { and, count, eq, lt, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { interventions, timeEntries } from '@/lib/database/tables/interventions';

import { computeRatio, selectHours, selectUncoveredHours } from './durations';
import { getPreviousRange, splitRange } from './periods';
import {
  matchClosedWork,
  matchDueOccurrences,
  matchLocation,
  matchOpenedWork,
  matchOpenWork,
  matchRepairs,
  matchTimeEntries,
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

export async function loadWorkCounts(orm: Orm, scope: Scope, now: string): Promise<WorkCounts> {
  const { period, timeZone } = scope;
  const buckets: Bucket[] = [];
  for (const range of splitRange(period, period.bucketUnit, timeZone)) {
    buckets.push({
      startDate: range.startDate,
      openedCount: await orm.$count(interventions, matchOpenedWork(scope, range)),
      closedCount: await orm.$count(interventions, matchClosedWork(scope, range)),
    });
  }
  // The unary plus keeps SQLite off the plannedEnd index, which would visit all past work.
  const isOverdue = lt(sql`+${interventions.plannedEnd}`, now < period.until ? now : period.until);
  const previousRange = getPreviousRange(period, timeZone);
  return {
    openCount: await orm.$count(interventions, matchOpenWork(scope)),
    overdueCount: await orm.$count(interventions, and(matchOpenWork(scope), isOverdue)),
    closedCount: buckets.reduce((sum, bucket) => sum + bucket.closedCount, 0),
    previousClosedCount: await orm.$count(interventions, matchClosedWork(scope, previousRange)),
    buckets,
  };
}

export interface Repairs {
  repairCount: number;
  mttrHours: number | null;
}

export async function loadRepairs(orm: Orm, scope: Scope): Promise<Repairs> {
  // A colleague's timer stays open on the device until the server ends it.
  const end = sql`coalesce(${timeEntries.end}, ${interventions.completedAt})`;
  // The unary plus keeps SQLite from scanning every intervention in id order.
  const hours = selectUncoveredHours(timeEntries.start, end, sql`+${interventions}.rowid`);
  const entries = orm
    .select({ hours: hours.as('hours') })
    .from(interventions)
    .innerJoin(timeEntries, eq(timeEntries.interventionId, interventions.id))
    .where(matchRepairs(scope))
    .as('entries');
  const [total] = await orm
    .select({ hours: sql<number | null>`sum(${entries.hours})` })
    .from(entries);
  const repairCount = await orm.$count(interventions, matchRepairs(scope));
  return { repairCount, mttrHours: total?.hours ? computeRatio(total.hours, repairCount) : null };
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
    .where(and(matchTimeEntries(scope), matchLocation(interventions.equipmentId, scope)));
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
  const dueInstant = sql`json_extract(${dayEnds}, '$."' || ${dueDate} || '"')`;
  // Work that was cancelled ahead of time and generated again is one occurrence.
  const occurrences = orm
    .select({
      isOnTime: sql<number>`min(${completedAt}) < ${dueInstant}`.as('isOnTime'),
      missedCount: sql<number>`sum(${missedCount})`.as('missedTotal'),
    })
    .from(interventions)
    .where(matchDueOccurrences(scope))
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
