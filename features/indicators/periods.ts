/** The periods that indicators cover, in whole days of the organisation's time zone. */
import { addWeeks, parseISO, startOfISOWeek } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import type { OrganisationDay } from '@/hooks/use-organisation-day';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  formatIsoDate,
  getInstantInZone,
} from '@/lib/calendar-dates';

export const ROLLING_PERIODS = ['7days', '30days', '12months'] as const;
export const DEFAULT_PERIOD = '30days';

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;
const LISTED_MONTH_COUNT = 24;

/** The days from `startDate` up to but excluding `endDate`, and the instants that bound them. */
export interface DateRange {
  startDate: string;
  endDate: string;
  from: string;
  until: string;
}

export type BucketUnit = 'day' | 'week' | 'month';

export interface Period extends DateRange {
  bucketUnit: BucketUnit;
}

function buildRange(startDate: string, endDate: string, timeZone: string): DateRange {
  const from = getInstantInZone(startDate, timeZone);
  return { startDate, endDate, from, until: getInstantInZone(endDate, timeZone) };
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Lists `YYYY-MM` period keys, from the current month back. */
export function listRecentMonths(today: string): string[] {
  return Array.from({ length: LISTED_MONTH_COUNT }, (_, index) =>
    addMonthsToDate(getMonthStart(today), -index).slice(0, 7),
  );
}

/** `key` is a rolling period, or a past or current month as `YYYY-MM`. Others give the default. */
export function resolvePeriod(key: string, { today, timeZone }: OrganisationDay): Period {
  const tomorrow = addDaysToDate(today, 1);
  const buildPeriod = (bucketUnit: BucketUnit, startDate: string, endDate = tomorrow): Period => ({
    ...buildRange(startDate, endDate < tomorrow ? endDate : tomorrow, timeZone),
    bucketUnit,
  });
  if (MONTH_PATTERN.test(key) && key < today) {
    return buildPeriod('week', `${key}-01`, addMonthsToDate(`${key}-01`, 1));
  }
  if (key === '7days') return buildPeriod('day', addDaysToDate(tomorrow, -7));
  if (key === '12months') return buildPeriod('month', addMonthsToDate(getMonthStart(today), -11));
  return buildPeriod('week', addDaysToDate(tomorrow, -30));
}

export function countHours({ from, until }: DateRange): number {
  return (Date.parse(until) - Date.parse(from)) / millisecondsInHour;
}

/** Returns the same number of days, just before `range`. */
export function getPreviousRange({ startDate, endDate }: DateRange, timeZone: string): DateRange {
  const dayCount = countDaysBetween(startDate, endDate);
  return buildRange(addDaysToDate(startDate, -dayCount), startDate, timeZone);
}

function getNextBucketStart(date: string, unit: BucketUnit): string {
  if (unit === 'day') return addDaysToDate(date, 1);
  if (unit === 'month') return addMonthsToDate(getMonthStart(date), 1);
  return formatIsoDate(addWeeks(startOfISOWeek(parseISO(date)), 1));
}

/** Splits `range` into days, weeks or months. The first and the last can be partial. */
export function splitRange(range: DateRange, unit: BucketUnit, timeZone: string): DateRange[] {
  const buckets: DateRange[] = [];
  let { startDate, from } = range;
  while (startDate < range.endDate) {
    const nextStart = getNextBucketStart(startDate, unit);
    const endDate = nextStart < range.endDate ? nextStart : range.endDate;
    const until = getInstantInZone(endDate, timeZone);
    buckets.push({ startDate, endDate, from, until });
    [startDate, from] = [endDate, until];
  }
  return buckets;
}
