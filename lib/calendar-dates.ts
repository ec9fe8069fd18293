/** `YYYY-MM-DD` dates, and their instants in an organisation's time zone. */
import { rawTimeZones } from '@vvo/tzdb';
import { addMonths, formatISO, parseISO } from 'date-fns';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** By days since 1970. A list of plans formats the same few dates thousands of times. */
const formattedDates = new Map<number, string>();

/** `Date.parse` reads a date as UTC, where every day has the same length. */
function formatUtcDate(timeMs: number): string {
  const dayNumber = Math.floor(timeMs / millisecondsInDay);
  const date = formattedDates.get(dayNumber) ?? new Date(timeMs).toISOString().slice(0, 10);
  formattedDates.set(dayNumber, date);
  return date;
}

const clockFormats = new Map<string, Intl.DateTimeFormat>();

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Hermes accepts only the names that the OS lists, which may be Asia/Calcutta for Asia/Kolkata, or
 * Europe/Kiev for Europe/Kyiv. A zone newer than the OS gives undefined, which is the device's zone.
 */
function findSupportedTimeZone(timeZone: string): string | undefined {
  const equivalentNames = rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
  return [timeZone, ...equivalentNames].find(isTimeZoneSupported);
}

/** Uses numeric fields only, because Hermes lacks the offset names that time zone libraries read. */
function getClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    clockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: findSupportedTimeZone(timeZone),
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  clockFormats.set(timeZone, format);
  return format;
}

/** `timeMs` must be a whole minute. */
function readOffsetMs(timeMs: number, timeZone: string): number {
  const fields = getClockFormat(timeZone).format(timeMs).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - timeMs;
}

/** By time zone, then by weeks since 1970. */
const weekOffsets = new Map<string, Map<number, number | null>>();

/** Returns null if the offset changes during the week of `timeMs`. `Intl` is too slow per row. */
function getWeekOffsetMs(timeMs: number, timeZone: string): number | null {
  if (!weekOffsets.has(timeZone)) weekOffsets.set(timeZone, new Map());
  const offsets = weekOffsets.get(timeZone)!;
  const weekNumber = Math.floor(timeMs / millisecondsInWeek);
  if (!offsets.has(weekNumber)) {
    const weekStartMs = weekNumber * millisecondsInWeek;
    const offsetMs = readOffsetMs(weekStartMs, timeZone);
    const isConstant = offsetMs === readOffsetMs(weekStartMs + millisecondsInWeek, timeZone);
    offsets.set(weekNumber, isConstant ? offsetMs : null);
  }
  return offsets.get(weekNumber) ?? null;
}

/** Returns the date, hour and minute that `timeZone` shows at `timeMs`, as a UTC timestamp. */
export function getLocalTimeMs(timeMs: number, timeZone: string): number {
  const minuteMs = Math.floor(timeMs / millisecondsInMinute) * millisecondsInMinute;
  return minuteMs + (getWeekOffsetMs(minuteMs, timeZone) ?? readOffsetMs(minuteMs, timeZone));
}

export function getDateInZone(instant: Date | string, timeZone: string): string {
  return formatUtcDate(getLocalTimeMs(new Date(instant).getTime(), timeZone));
}

/** Returns the instant at which `date` reaches `hour` o'clock in `timeZone`. */
export function getInstantInZone(date: string, timeZone: string, hour: number = 0): string {
  const localTimeMs = Date.parse(date) + hour * millisecondsInHour;
  const applyOffsetAt = (timeMs: number): number =>
    localTimeMs - (getLocalTimeMs(timeMs, timeZone) - timeMs);
  // Around a clock change, the offsets before and after it give different instants.
  const before = applyOffsetAt(localTimeMs - millisecondsInDay);
  const after = applyOffsetAt(localTimeMs + millisecondsInDay);
  if (before === after) return new Date(before).toISOString();
  const match = [before, after].find((timeMs) => getLocalTimeMs(timeMs, timeZone) === localTimeMs);
  return new Date(match ?? before).toISOString();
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

export function compareDates(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

type OptionalDate = string | null | undefined;

export function findEarliestDate(first: OptionalDate, second: OptionalDate): string | null {
  if (!first || !second) return first || second || null;
  return first < second ? first : second;
}

export function findLatestDate(first: OptionalDate, second: OptionalDate): string | null {
  if (!first || !second) return first || second || null;
  return first > second ? first : second;
}
