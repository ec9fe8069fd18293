import { parseISO } from 'date-fns';

export const MONDAY = '2027-01-11';

/** `dayAndTime` is a local time in January 2027, such as `11T08:00`. */
export function buildInstant(dayAndTime: string) {
  return parseISO(`2027-01-${dayAndTime}`).toISOString();
}

export function buildDates(start: string, end: string) {
  return { plannedStart: buildInstant(start), plannedEnd: buildInstant(end) };
}
