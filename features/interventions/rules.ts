/** The status rules. The server has the same ones, and both read tests/cases/status.json. */
import { OPEN_STATUSES, type Status, UNSTARTED_STATUSES } from '@/data/statuses';
import type { Intervention, TimeEntry } from '@/lib/database/tables/interventions';
import type { Step } from '@/lib/database/tables/procedures';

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
  return entry.end === null && isOpen(work.status) && work.assigneeIds.includes(entry.userId);
}

export function sumWorkedMs(
  entries: readonly TimeEntry[],
  work: Pick<Intervention, 'status' | 'assigneeIds' | 'completedAt' | 'updatedAt'>,
  now: Date,
): number {
  return entries.reduce((totalMs, entry) => {
    const stoppedAt = entry.end ?? work.completedAt ?? work.updatedAt;
    const endMs = isRunning(entry, work) ? now.getTime() : Date.parse(stoppedAt);
    return totalMs + Math.max(0, endMs - Date.parse(entry.start));
  }, 0);
}
