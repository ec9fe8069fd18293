/** The work that waits for a manager. */
import { and, asc, eq, isNull, not, type SQL, sql } from 'drizzle-orm';

import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import type { Orm } from '@/lib/database/database';
import { isAnyOf, type Page } from '@/lib/database/queries';
import { activities, interventions, timeEntries } from '@/lib/database/tables/interventions';
import { refusedIssues } from '@/lib/database/tables/inventory';
import { users } from '@/lib/database/tables/organisations';

import { matchOverdue } from '../list/filters';
import { type InterventionSummary, listInterventions } from '../queries';
import { isRunning } from '../rules';

export const QUEUE_STYLES = {
  requests: { tone: 'blue', icon: 'move-to-inbox' },
  unassigned: { tone: 'grey', icon: 'person-off' },
  overdue: { tone: 'red', icon: 'alarm' },
  toValidate: { tone: 'green', icon: 'done-all' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export type QueueName = keyof typeof QUEUE_STYLES;
export const QUEUE_NAMES = Object.keys(QUEUE_STYLES) as QueueName[];

const { completedAt, createdAt, createdById, plannedEnd, preventivePlanId, priority, status } =
  interventions;

const isRaisedByTechnician = sql`(${preventivePlanId} is null and exists (
  select 1 from ${users} where ${users.id} = ${createdById} and ${users.role} = 'technician'))`;

export const QUEUE_ORDERS: Record<QueueName, SQL[]> = {
  requests: [asc(priority), asc(createdAt)],
  unassigned: [asc(priority), asc(createdAt)],
  overdue: [asc(plannedEnd)],
  toValidate: [asc(completedAt)],
};

export function matchQueue(queue: QueueName, now: Date): SQL | undefined {
  switch (queue) {
    case 'requests':
      return and(eq(status, 'planned'), isRaisedByTechnician);
    case 'unassigned':
      return and(eq(status, 'planned'), not(isRaisedByTechnician));
    case 'overdue':
      return matchOverdue(now);
    case 'toValidate':
      return eq(status, 'done');
  }
}

export async function countQueues(
  orm: Orm,
  now: Date,
): Promise<{ queue: QueueName; workCount: number }[]> {
  const counts = [];
  for (const queue of QUEUE_NAMES) {
    counts.push({ queue, workCount: await orm.$count(interventions, matchQueue(queue, now)) });
  }
  return counts;
}

export interface QueueItem extends InterventionSummary {
  /** True when Activity holds a report or steps that lost a conflict. */
  hasLostVersion: boolean;
  /** True when a part of the work awaits a recount. */
  hasRefusedPart: boolean;
}

/** Other work is validated on its own screen, which shows what is in doubt. */
export function canValidateInBulk(item: QueueItem): boolean {
  return !item.hasLostVersion && !item.hasRefusedPart;
}

export async function listQueue(
  orm: Orm,
  queue: QueueName,
  now: Date,
  page: Page,
): Promise<QueueItem[]> {
  const summaries = await listInterventions(orm, matchQueue(queue, now), page, [
    ...QUEUE_ORDERS[queue],
    asc(interventions.id),
  ]);
  const ids = summaries.map(({ id }) => id);
  const { recordId, lostValues } = activities;
  const conflicts = await orm
    .selectDistinct({ recordId })
    .from(activities)
    .where(
      and(
        isAnyOf(recordId, ids),
        sql`coalesce(${lostValues} -> 'report', ${lostValues} -> 'stepsDone') is not null`,
      ),
    );
  const refusals = await orm
    .select()
    .from(refusedIssues)
    .where(isAnyOf(refusedIssues.interventionId, ids));
  const conflictedIds = new Set(conflicts.map((conflict) => conflict.recordId));
  return summaries.map((summary) => ({
    ...summary,
    hasLostVersion: conflictedIds.has(summary.id),
    hasRefusedPart: refusals.some(({ interventionId }) => interventionId === summary.id),
  }));
}

export interface RunningTimer {
  userId: string;
  summary: InterventionSummary;
}

/** Lists who is working now, longest-running first. Each summary holds only that person's timer. */
export async function listRunningTimers(orm: Orm): Promise<RunningTimer[]> {
  const openEntries = await orm
    .select()
    .from(timeEntries)
    .where(isNull(timeEntries.end))
    // The unary plus keeps SQLite on the small index of open entries.
    .orderBy(sql`+${timeEntries.start}`);
  const ids = openEntries.map((entry) => entry.interventionId);
  const summaries = await listInterventions(orm, isAnyOf(interventions.id, ids), {
    limit: ids.length,
    offset: 0,
  });
  return openEntries.flatMap((entry) => {
    const summary = summaries.find(({ id }) => id === entry.interventionId);
    return summary && isRunning(entry, summary.intervention)
      ? [{ userId: entry.userId, summary: { ...summary, timeEntries: [entry] } }]
      : [];
  });
}
