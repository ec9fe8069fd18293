/** The dates of a fixed calendar. */
import { addDaysToDate, addMonthsToDate, countDaysBetween } from '@/lib/calendar-dates';
import type { Calendar } from '@/lib/database/tables/preventives';

export const CALENDARS = ['weekly', 'monthly', 'quarterly', 'yearly'] as const satisfies Calendar[];

const MONTH_COUNTS = { monthly: 1, quarterly: 3, yearly: 12 };
const MAX_STEP_DAYS: Record<Calendar, number> = {
  weekly: 7,
  monthly: 31,
  quarterly: 92,
  yearly: 366,
};

function getCalendarDate(calendar: Calendar, firstDate: string, index: number): string {
  return calendar === 'weekly'
    ? addDaysToDate(firstDate, index * 7)
    : addMonthsToDate(firstDate, index * MONTH_COUNTS[calendar]);
}

/** Returns the first date of `calendar` from `firstDate` that is later than `after`. */
export function getNextCalendarDate(
  calendar: Calendar,
  firstDate: string,
  after: string | null,
): string {
  if (after === null || after < firstDate) return firstDate;
  let index = Math.floor(countDaysBetween(firstDate, after) / MAX_STEP_DAYS[calendar]);
  while (getCalendarDate(calendar, firstDate, index) <= after) index += 1;
  return getCalendarDate(calendar, firstDate, index);
}
