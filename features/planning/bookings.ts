/** Which part of each day a job takes. Days are those of the device's time zone. */
import {
  addDays,
  format,
  isSameDay,
  isWeekend,
  max,
  min,
  parseISO,
  setHours,
  startOfWeek,
} from 'date-fns';

import type { Intervention } from '@/lib/database/tables/interventions';

export const HOUR_MS = 3_600_000;
export const WORKDAY_START_HOUR = 8;
const WORKDAY_END_HOUR = 16;
/** Work up to this long is one shift, even across midnight. */
const MAX_SHIFT_MS = 12 * HOUR_MS;
const DEFAULT_DURATION_MS = HOUR_MS;

export type Job = Pick<
  Intervention,
  'id' | 'title' | 'status' | 'priority' | 'assigneeIds' | 'plannedStart' | 'plannedEnd'
>;

/** The part of a job that falls on one day. */
export interface Booking {
  job: Job;
  startMs: number;
  endMs: number;
}

/** A `YYYY-MM-DD` calendar date. */
export type Day = string;

export function formatDayKey(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

/** The seven days, from Monday, of the week that holds `day`. */
export function listWeekDays(day: Day): Day[] {
  const monday = startOfWeek(parseISO(day), { weekStartsOn: 1 });
  return Array.from({ length: 7 }, (_, index) => formatDayKey(addDays(monday, index)));
}

export function getDurationMs({
  plannedStart,
  plannedEnd,
}: Pick<Job, 'plannedStart' | 'plannedEnd'>): number {
  return plannedStart && plannedEnd
    ? Date.parse(plannedEnd) - Date.parse(plannedStart)
    : DEFAULT_DURATION_MS;
}

/**
 * Finds the part of `job` on the day that begins at `dayStart`. Work that spans several days takes
 * only their working hours, and no weekend day other than its first or last.
 */
export function findBooking(job: Job, dayStart: Date): Booking | null {
  if (!job.plannedStart) return null;
  const durationMs = getDurationMs(job);
  const start = new Date(job.plannedStart);
  const end = new Date(start.getTime() + durationMs);
  const dayEnd = addDays(dayStart, 1);
  const isFirstDay = isSameDay(start, dayStart);
  if (!isFirstDay && (start >= dayEnd || end <= dayStart)) return null;

  const isLastDay = end <= dayEnd;
  const isOneShift = durationMs <= MAX_SHIFT_MS || (isFirstDay && isLastDay);
  if (!isOneShift && isWeekend(dayStart) && !isFirstDay && !isLastDay) return null;
  const opening = isOneShift ? dayStart : setHours(dayStart, WORKDAY_START_HOUR);
  const closing = isOneShift ? dayEnd : setHours(dayStart, WORKDAY_END_HOUR);
  const startMs = (isFirstDay ? start : opening).getTime();
  const endMs = max([startMs, min([end, closing])]).getTime();
  return isFirstDay || endMs > startMs ? { job, startMs, endMs } : null;
}
