/** The status rules. The server has the same ones, and both read tests/cases/status.json. */
import { OPEN_STATUSES, STARTED_STATUSES, type Status, UNSTARTED_STATUSES } from '@/data/statuses';
import type { Intervention, TimeEntry } from '@/lib/database/tables/interventions';
import type { Step } from '@/lib/database/tables/procedures';

import { getSpanMs } from './time/rules';

const TRANSITIONS: Record<Status, Status[]> = {
  planned: ['assigned', 'cancelled'],
  assigned: ['planned', 'in_progress', 'cancelled'],
  in_progress: ['paused', 'done', 'cancelled'],
  paused: ['in_progress', 'done', 'cancelled'],
  done: ['validated', ...UNSTARTED_STATUSES],
  validated: UNSTARTED_STATUSES,
  cancelled: UNSTARTED_STATUSES,
};

export function isOpen(status: Status): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Validating, cancelling and reopening are for managers. */
export function findTransitionError(
  from: Status,
  to: Status,
  isManager: boolean,
): 'invalid_transition' | 'forbidden' | null {
  if (!TRANSITIONS[from].includes(to)) return 'invalid_transition';
  const isManagerTransition = to === 'validated' || to === 'cancelled' || !isOpen(from);
  return isManagerTransition && !isManager ? 'forbidden' : null;
}

export function listMissingSteps(work: Pick<Intervention, 'steps' | 'stepsDone'>): Step[] {
  return work.steps.filter((step) => step.required && !work.stepsDone.includes(step.id));
}

export function findCompletionError(
  work: Pick<Intervention, 'steps' | 'stepsDone' | 'report'>,
): 'steps_required' | 'report_required' | null {
  if (listMissingSteps(work).length > 0) return 'steps_required';
  return work.report.trim() ? null : 'report_required';
}

export function getUnstartedStatus(assigneeIds: readonly string[]): Status {
  return assigneeIds.length > 0 ? 'assigned' : 'planned';
}

export function countDoneSteps(work: Pick<Intervention, 'steps' | 'stepsDone'>): number {
  return work.steps.filter((step) => work.stepsDone.includes(step.id)).length;
}

/** Nobody else knows of new work until the server has numbered it. */
export function isUrgentAndUnsent(
  work: Pick<Intervention, 'priority' | 'number' | 'status'>,
): boolean {
  return work.priority === 1 && work.number === null && isOpen(work.status);
}

/** Returns how late open work is, or 0 if it is not overdue. */
export function getOverdueMs(work: Pick<Intervention, 'status' | 'plannedEnd'>, now: Date): number {
  if (!work.plannedEnd || !isOpen(work.status)) return 0;
  return Math.max(0, now.getTime() - Date.parse(work.plannedEnd));
}

/** Closing work or leaving it stops a timer, even before the server has ended the entry. */
export function isRunning(
  entry: TimeEntry,
  work: Pick<Intervention, 'status' | 'assigneeIds'>,
): boolean {
  return (
    entry.end === null &&
    STARTED_STATUSES.includes(work.status) &&
    work.assigneeIds.includes(entry.userId)
  );
}

type TimedWork = Pick<Intervention, 'status' | 'assigneeIds' | 'completedAt' | 'updatedAt'>;

/** Returns null while the timer runs, and an estimate if the server has yet to end it. */
export function getEntryEnd(entry: TimeEntry, work: TimedWork): string | null {
  if (isRunning(entry, work)) return null;
  const end = entry.end ?? work.completedAt ?? work.updatedAt;
  return end > entry.start ? end : entry.start;
}

export function sumWorkedMs(entries: readonly TimeEntry[], work: TimedWork, now: Date): number {
  return entries.reduce((totalMs, entry) => {
    const end = getEntryEnd(entry, work) ?? now.toISOString();
    return totalMs + getSpanMs({ start: entry.start, end });
  }, 0);
}
