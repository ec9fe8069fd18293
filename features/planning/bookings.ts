/** Which part of each day a job takes. Days are those of the device's time zone. */
import { addDays, isWeekend, parseISO, setHours, startOfWeek } from 'date-fns';

import { formatIsoDate } from '@/lib/calendar-dates';
import type { Intervention } from '@/lib/database/tables/interventions';

export const HOUR_MS = 3_600_000;
const WORKDAY_START_HOUR = 8;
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

/** The seven days, from Monday, of the week that holds `day`. */
export function listWeekDays(day: Day): Day[] {
  const monday = startOfWeek(parseISO(day), { weekStartsOn: 1 });
  return Array.from({ length: 7 }, (_, index) => formatIsoDate(addDays(monday, index)));
}

export function getDurationMs({
  plannedStart,
  plannedEnd,
}: Pick<Job, 'plannedStart' | 'plannedEnd'>): number {
  return plannedStart && plannedEnd
    ? Date.parse(plannedEnd) - Date.parse(plannedStart)
    : DEFAULT_DURATION_MS;
}

/** The instants that bound one day. They are computed once for all the jobs of the week. */
export interface DayBounds {
  startMs: number;
  endMs: number;
  openingMs: number;
  closingMs: number;
  isWeekend: boolean;
}

export function getDayBounds(day: Day): DayBounds {
  const start = parseISO(day);
  return {
    startMs: start.getTime(),
    endMs: addDays(start, 1).getTime(),
    openingMs: setHours(start, WORKDAY_START_HOUR).getTime(),
    closingMs: setHours(start, WORKDAY_END_HOUR).getTime(),
    isWeekend: isWeekend(start),
  };
}

/**
 * Finds the part of `job` on `day`. Work that spans several days takes only their working hours,
 * and no weekend day other than its first or last.
 */
export function findBooking(job: Job, day: DayBounds): Booking | null {
  if (!job.plannedStart) return null;
  const durationMs = getDurationMs(job);
  const jobStartMs = Date.parse(job.plannedStart);
  const jobEndMs = jobStartMs + durationMs;
  if (jobStartMs >= day.endMs) return null;

  const isFirstDay = jobStartMs >= day.startMs;
  const isLastDay = jobEndMs <= day.endMs;
  const isOneShift = durationMs <= MAX_SHIFT_MS || (isFirstDay && isLastDay);
  if (day.isWeekend && !isFirstDay && !isLastDay) return null;
  const [fromMs, toMs] = isOneShift ? [day.startMs, day.endMs] : [day.openingMs, day.closingMs];
  const startMs = isFirstDay ? jobStartMs : fromMs;
  const endMs = Math.max(startMs, Math.min(jobEndMs, toMs));
  return isFirstDay || endMs > startMs ? { job, startMs, endMs } : null;
}
