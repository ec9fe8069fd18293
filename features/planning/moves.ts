/** The assignees and dates that a move gives a job. */
import { addDays, differenceInCalendarDays, isSameDay, parseISO } from 'date-fns';

import { type Day, getDayBounds, getDurationMs, HOUR_MS, type Job } from './bookings';
import type { Cell } from './week';

const QUARTER_HOUR_MS = HOUR_MS / 4;

export type Schedule = Pick<Job, 'assigneeIds' | 'plannedStart' | 'plannedEnd'>;

/** A job where it is shown. `cell` is null in the tray. */
export interface JobCard {
  job: Job;
  cell: Cell | null;
}

export type DropTarget =
  | { kind: 'cell'; cell: Cell }
  /** Keeps the assignees. */
  | { kind: 'day'; day: Day }
  | { kind: 'tray' };

/** The first time from the start of the working day, and from now, at which `cell` has room. */
export function findFreeStart(cell: Cell, durationMs: number, now: Date): Date {
  const { startMs: dayStart, openingMs } = getDayBounds(cell.day);
  const nextQuarterMs = Math.ceil(now.getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  let startMs = isSameDay(now, dayStart) ? Math.max(openingMs, nextQuarterMs) : openingMs;
  for (const booking of cell.bookings) {
    const overlaps = booking.startMs < startMs + durationMs && startMs < booking.endMs;
    if (overlaps) startMs = booking.endMs;
  }
  // A full day takes the job anyway, and shows the overlap.
  return new Date(isSameDay(startMs, dayStart) ? startMs : openingMs);
}

/** Hands the card's share of a job to `userId`. The job's other assignees stay. */
function replaceAssignee({ job, cell }: JobCard, userId: string): string[] {
  if (!cell) return job.assigneeIds.includes(userId) ? job.assigneeIds : [userId];
  return [...new Set(job.assigneeIds.map((id) => (id === cell.userId ? userId : id)))];
}

/** Moves the card's day to `day`, keeping the times of day across a daylight saving change. */
function shiftDates({ job, cell }: JobCard, day: Day): Omit<Schedule, 'assigneeIds'> {
  const { plannedStart, plannedEnd } = job;
  if (!plannedStart) return { plannedStart, plannedEnd };
  const dayCount = differenceInCalendarDays(parseISO(day), parseISO(cell?.day ?? plannedStart));
  const shift = (instant: string): string => addDays(parseISO(instant), dayCount).toISOString();
  return { plannedStart: shift(plannedStart), plannedEnd: plannedEnd && shift(plannedEnd) };
}

export function planMove(card: JobCard, target: DropTarget, now: Date): Schedule {
  const { assigneeIds, plannedStart, plannedEnd } = card.job;
  if (target.kind === 'tray') {
    const remainingIds = assigneeIds.filter((id) => id !== card.cell?.userId);
    return { assigneeIds: remainingIds, plannedStart, plannedEnd };
  }
  if (target.kind === 'day') return { assigneeIds, ...shiftDates(card, target.day) };

  const newAssigneeIds = replaceAssignee(card, target.cell.userId);
  if (plannedStart) return { assigneeIds: newAssigneeIds, ...shiftDates(card, target.cell.day) };
  const durationMs = getDurationMs(card.job);
  const start = findFreeStart(target.cell, durationMs, now);
  return {
    assigneeIds: newAssigneeIds,
    plannedStart: start.toISOString(),
    plannedEnd: new Date(start.getTime() + durationMs).toISOString(),
  };
}

export function getSchedule({ assigneeIds, plannedStart, plannedEnd }: Schedule): Schedule {
  return { assigneeIds, plannedStart, plannedEnd };
}
