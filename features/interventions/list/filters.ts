import { addDays, startOfDay, startOfISOWeek, subDays } from 'date-fns';
import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { OPEN_STATUSES, type Priority, type Status } from '@/data/statuses';
import type { Orm } from '@/lib/database/database';
import { hasMember } from '@/lib/database/queries';
import { matchPagedSearchText } from '@/lib/database/search';
import { interventions } from '@/lib/database/tables/interventions';

export const PERIODS = ['any', 'overdue', 'today', 'thisWeek', 'nextWeek', 'last30Days'] as const;
export type Period = (typeof PERIODS)[number];

export interface WorkFilters {
  searchText: string;
  status: Status | 'open' | null;
  priority: Priority | null;
  period: Period;
  assigneeId: string | null;
}

export const NO_FILTERS: WorkFilters = {
  searchText: '',
  status: null,
  priority: null,
  period: 'any',
  assigneeId: null,
};

export const isOpenWork = inArray(interventions.status, OPEN_STATUSES);

/** Matches work whose planned span touches the days. Unplanned work counts from its creation. */
function matchDays(firstDay: Date, dayCount: number): SQL {
  const { plannedStart, plannedEnd, createdAt } = interventions;
  const from = startOfDay(firstDay).toISOString();
  const until = addDays(startOfDay(firstDay), dayCount).toISOString();
  // No index serves `coalesce`, so without this a page that is not full would read all history.
  const recentRowids = [plannedStart, plannedEnd, createdAt].map(
    (column) => sql`select rowid from ${interventions} where ${column} >= ${from}`,
  );
  const isRecent = sql`${interventions}.rowid in (${sql.join(recentRowids, sql` union all `)})`;
  return sql`${isRecent} and coalesce(${plannedStart}, ${plannedEnd}, ${createdAt}) < ${until}
    and coalesce(${plannedEnd}, ${plannedStart}, ${createdAt}) >= ${from}`;
}

export function matchOverdue(now: Date): SQL | undefined {
  return and(isOpenWork, lt(interventions.plannedEnd, now.toISOString()));
}

function matchPeriod(period: Period, now: Date): SQL | undefined {
  switch (period) {
    case 'any':
      return undefined;
    case 'overdue':
      return matchOverdue(now);
    case 'today':
      return matchDays(now, 1);
    case 'thisWeek':
      return matchDays(startOfISOWeek(now), 7);
    case 'nextWeek':
      return matchDays(addDays(startOfISOWeek(now), 7), 7);
    case 'last30Days':
      return matchDays(subDays(now, 29), 30);
  }
}

function matchStatus(status: WorkFilters['status']): SQL | undefined {
  if (status === null) return undefined;
  return status === 'open' ? isOpenWork : eq(interventions.status, status);
}

export async function matchWorkFilters(
  orm: Orm,
  filters: WorkFilters,
  now: Date,
): Promise<SQL | undefined> {
  return and(
    await matchPagedSearchText(orm, 'interventions', filters.searchText),
    matchStatus(filters.status),
    matchPeriod(filters.period, now),
    filters.priority ? eq(interventions.priority, filters.priority) : undefined,
    filters.assigneeId ? hasMember(interventions.assigneeIds, filters.assigneeId) : undefined,
  );
}
