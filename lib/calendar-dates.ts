/** `YYYY-MM-DD` dates, and their instants in an organisation's time zone. */
import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths, formatISO, parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** `Date.parse` reads a date as UTC, where every day has the same length. */
function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getDateInZone(instant: Date | string, timeZone: string): string {
  const date = new Date(instant);
  return formatUtcDate(date.getTime() + tzOffset(timeZone, date) * millisecondsInMinute);
}

/** Returns the instant at which `date` reaches `hour` o'clock in `timeZone`. */
export function getInstantInZone(date: string, timeZone: string, hour: number = 0): string {
  const day = parseISO(date);
  const zoned = new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hour, timeZone);
  return new Date(zoned.getTime()).toISOString();
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** A day that the target month lacks becomes its last day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return formatIsoDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function findEarliestDate(...dates: (string | null | undefined)[]): string | null {
  return dates.filter(Boolean).sort()[0] ?? null;
}

export function findLatestDate(...dates: (string | null | undefined)[]): string | null {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}
