import { addDays, parseISO } from 'date-fns';
import { and, desc, eq, gt, gte, inArray, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import { OPEN_STATUSES } from '@/data/statuses';
import { formatIsoDate } from '@/lib/calendar-dates';
import type { Orm } from '@/lib/database/database';
import { hasMember, ignoreCase, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { interventions } from '@/lib/database/tables/interventions';
import { users } from '@/lib/database/tables/organisations';
import { type Absence, absences } from '@/lib/database/tables/planning';
import type { Viewer } from '@/lib/viewer';

import { type Day, type Job, listWeekDays } from './bookings';
import { canViewTeam } from './rights';
import { buildStaffRows, type StaffRow } from './week';

const { id, title, status, priority, assigneeIds, plannedStart, plannedEnd } = interventions;
const JOB_COLUMNS = { id, title, status, priority, assigneeIds, plannedStart, plannedEnd };

export interface Week {
  days: Day[];
  rows: StaffRow[];
}

function buildViewerFilter(viewer: Viewer): SQL | undefined {
  return canViewTeam(viewer) ? undefined : hasMember(assigneeIds, viewer.user.id);
}

function listJobsBetween(orm: Orm, viewer: Viewer, start: string, end: string): Promise<Job[]> {
  const beginsWithin = and(gte(plannedStart, start), lt(plannedStart, end));
  // The unary plus keeps SQLite off the index of starts, where this term matches all of history.
  const beganEarlier = and(gt(plannedEnd, start), sql`+${plannedStart} < ${start}`);
  return orm
    .select(JOB_COLUMNS)
    .from(interventions)
    .where(
      and(or(beginsWithin, beganEarlier), sql`${status} != 'cancelled'`, buildViewerFilter(viewer)),
    );
}

/** Technicians come first, then managers. */
export async function loadWeek(orm: Orm, viewer: Viewer, monday: Day): Promise<Week> {
  const days = listWeekDays(monday);
  const [start, end] = [parseISO(monday), addDays(parseISO(monday), days.length)];
  const jobs = await listJobsBetween(orm, viewer, start.toISOString(), end.toISOString());
  const people = await orm
    .select()
    .from(users)
    .where(canViewTeam(viewer) ? undefined : eq(users.id, viewer.user.id))
    .orderBy(desc(users.role), ignoreCase(users.displayName));
  const weekAbsences = await orm
    .select()
    .from(absences)
    .where(and(gte(absences.end, monday), lte(absences.start, formatIsoDate(addDays(end, -1)))));
  return { days, rows: buildStaffRows(days, people, jobs, weekAbsences) };
}

export async function listMatchingUserIds(orm: Orm, searchText: string): Promise<string[]> {
  const rows = await orm
    .select({ id: users.id })
    .from(users)
    .where(matchSearchText('users', searchText));
  return rows.map((row) => row.id);
}

/** Matches open work that has no place in the grid: it lacks an assignee or a start. */
function buildTrayFilter(viewer: Viewer): SQL | undefined {
  const isUnplaced = or(sql`json_array_length(${assigneeIds}) = 0`, isNull(plannedStart));
  return and(inArray(status, OPEN_STATUSES), isUnplaced, buildViewerFilter(viewer));
}

export function countTrayJobs(orm: Orm, viewer: Viewer): Promise<number> {
  return orm.$count(interventions, buildTrayFilter(viewer));
}

/** The most urgent come first. */
export function listTrayJobs(
  orm: Orm,
  viewer: Viewer,
  searchText: string,
  page: Page,
): Promise<Job[]> {
  return orm
    .select(JOB_COLUMNS)
    .from(interventions)
    .where(and(buildTrayFilter(viewer), matchSearchText('interventions', searchText)))
    .orderBy(
      priority,
      sql`coalesce(${plannedStart}, ${plannedEnd}, ${interventions.createdAt})`,
      id,
    )
    .limit(page.limit)
    .offset(page.offset);
}

/** The latest come first. */
export function listAbsences(orm: Orm, userId: string): Promise<Absence[]> {
  return orm
    .select()
    .from(absences)
    .where(eq(absences.userId, userId))
    .orderBy(desc(absences.start));
}
