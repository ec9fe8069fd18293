import { addDays, startOfDay } from 'date-fns';
import { and, asc, eq, gte, inArray, isNull, lt, ne, not, or, type SQL, sql } from 'drizzle-orm';

import { STARTED_STATUSES } from '@/data/statuses';
import type { Orm } from '@/lib/database/database';
import { hasMember } from '@/lib/database/queries';
import { interventions } from '@/lib/database/tables/interventions';

import { type InterventionSummary, listInterventions } from '../queries';
import { isOpenWork } from './filters';

const { assigneeIds, completedAt, createdAt, plannedEnd, plannedStart, priority, status } =
  interventions;

const URGENCY_ORDER = [
  sql`${status} = 'done'`,
  sql`${status} != 'in_progress'`,
  asc(priority),
  sql`coalesce(${plannedStart}, ${plannedEnd}, ${createdAt})`,
];

export interface WorkPage {
  summaries: InterventionSummary[];
  totalCount: number;
}

async function loadWorkPage(
  orm: Orm,
  condition: SQL | undefined,
  limit: number,
): Promise<WorkPage> {
  const summaries = await listInterventions(orm, condition, { limit, offset: 0 }, URGENCY_ORDER);
  const isComplete = summaries.length < limit;
  const totalCount = isComplete ? summaries.length : await orm.$count(interventions, condition);
  return { summaries, totalCount };
}

/** Work that is started, unscheduled or planned up to the end of `day`, and work done that day. */
function matchWorkOfDay(day: Date): SQL | undefined {
  const dayStart = startOfDay(day);
  const isDue = or(
    inArray(status, STARTED_STATUSES),
    isNull(plannedStart),
    lt(plannedStart, addDays(dayStart, 1).toISOString()),
  );
  const isDoneThatDay = and(eq(status, 'done'), gte(completedAt, dayStart.toISOString()));
  return or(and(isOpenWork, isDue), isDoneThatDay);
}

export function loadMyWork(orm: Orm, userId: string, day: Date, limit: number): Promise<WorkPage> {
  return loadWorkPage(orm, and(hasMember(assigneeIds, userId), matchWorkOfDay(day)), limit);
}

/** The day's work that is assigned to other people. */
export function loadTeamWork(
  orm: Orm,
  userId: string,
  day: Date,
  limit: number,
): Promise<WorkPage> {
  const isAssignedToOthers = and(ne(status, 'planned'), not(hasMember(assigneeIds, userId)));
  return loadWorkPage(orm, and(isAssignedToOthers, matchWorkOfDay(day)), limit);
}

/** Unassigned work, and colleagues' paused work. The device holds only the user's sites. */
export function loadSiteWork(orm: Orm, userId: string, limit: number): Promise<WorkPage> {
  const condition = and(
    inArray(status, ['planned', 'paused']),
    not(hasMember(assigneeIds, userId)),
  );
  return loadWorkPage(orm, condition, limit);
}
