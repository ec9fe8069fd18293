/** The status and dates of imported work, which the server otherwise sets by itself. */
import { FINISHED_STATUSES, type Status, UNSTARTED_STATUSES } from '@/data/statuses';
import { findEarliestDate } from '@/lib/calendar-dates';
import type { Intervention } from '@/lib/database/tables/interventions';
import { getInstantPrefix } from '@/lib/import/changes';
import { CellError, refuseFutureInstant } from '@/lib/import/errors';

import type { WorkRow } from './columns';
import { getUnstartedStatus } from '../rules';

type Cells = WorkRow['values'];

/** A row with a completion date and no status is done. Returns null if it has neither. */
export function getFileStatus({ status, completedAt }: Cells): Status | null {
  return status ?? (completedAt ? 'done' : null);
}

/** Planned and assigned differ only by the work's assignees. */
export function isSameStatus(first: Status, second: Status): boolean {
  return first === second || [first, second].every((status) => UNSTARTED_STATUSES.includes(status));
}

export function buildHistory(
  cells: Cells,
  assigneeIds: string[],
  now: string,
): Pick<Intervention, 'status' | 'createdAt' | 'completedAt'> {
  const fileStatus = getFileStatus(cells) ?? 'planned';
  const status = UNSTARTED_STATUSES.includes(fileStatus)
    ? getUnstartedStatus(assigneeIds)
    : fileStatus;
  refuseFutureInstant('createdAt', cells.createdAt, now);
  if (!FINISHED_STATUSES.includes(status)) {
    return { status, createdAt: cells.createdAt ?? now, completedAt: null };
  }

  refuseFutureInstant('completedAt', cells.completedAt, now);
  const { plannedStart, plannedEnd, createdAt } = cells;
  const completedAt = [cells.completedAt, plannedEnd, plannedStart, createdAt].find(
    (instant) => instant && instant <= now,
  );
  if (!completedAt) throw new CellError('completedAt', 'formats.errors.completionRequired');
  const earliestInstant = findEarliestDate(plannedStart, completedAt) ?? completedAt;
  return { status, createdAt: createdAt ?? earliestInstant, completedAt };
}

/** Returns a test for the work whose dates are those that the row gives. */
export function buildDateTest(cells: Cells): (work: Intervention) => boolean {
  const prefixes = (['createdAt', 'plannedStart', 'plannedEnd'] as const).flatMap((field) => {
    const instant = cells[field];
    return instant ? { field, prefix: getInstantPrefix(instant) } : [];
  });
  const isFinished = FINISHED_STATUSES.includes(getFileStatus(cells) ?? 'planned');
  const completionPrefix = isFinished && cells.completedAt && getInstantPrefix(cells.completedAt);
  return (work) => {
    if (!prefixes.every(({ field, prefix }) => work[field]?.startsWith(prefix))) return false;
    if (!completionPrefix) return true;
    // Other dates can still identify work that was imported before it was finished.
    return work.completedAt ? work.completedAt.startsWith(completionPrefix) : prefixes.length > 0;
  };
}
