/** The dates of a plan beyond its current occurrence. */
import type { OrganisationDay } from '@/hooks/use-organisation-day';
import { addDaysToDate, compareDates, getDateInZone } from '@/lib/calendar-dates';

import { getNextCalendarDate } from './calendar';
import { estimateDayCount, type PlanSummary } from './summary';

export const FORECAST_DAYS = 90;

export interface ForecastItem {
  id: string;
  summary: PlanSummary;
  /** An overdue occurrence is listed today. */
  date: string;
  /** True for the plan's current occurrence. */
  isCurrent: boolean;
  /** True when `date` comes from the meter's recent usage. */
  isEstimate: boolean;
}

/** Returns the occurrence that follows one done on `date`. */
function predictNextOccurrence(
  { plan, meter }: PlanSummary,
  date: string,
): Pick<ForecastItem, 'date' | 'isEstimate'> | null {
  if (plan.calendar && plan.firstDueDate) {
    return { date: getNextCalendarDate(plan.calendar, plan.firstDueDate, date), isEstimate: false };
  }
  const meterDays = estimateDayCount(meter, plan.meterInterval);
  const dayCount = Math.min(meterDays ?? Infinity, plan.intervalDays ?? Infinity);
  if (dayCount === Infinity) return null;
  return { date: addDaysToDate(date, dayCount), isEstimate: dayCount !== plan.intervalDays };
}

function listPlanForecast(summary: PlanSummary, today: string, lastDate: string): ForecastItem[] {
  const { expectedDate, dueDate, state } = summary;
  if (expectedDate === null) return [];
  const items: ForecastItem[] = [];
  let next: ReturnType<typeof predictNextOccurrence> = {
    date: expectedDate < today ? today : expectedDate,
    isEstimate: state === 'upcoming' && expectedDate !== dueDate,
  };
  while (next && next.date <= lastDate) {
    const { date, isEstimate } = next;
    items.push({
      id: `${summary.id}/${date}`,
      summary,
      date,
      isCurrent: !items.length,
      isEstimate,
    });
    next = predictNextOccurrence(summary, date);
  }
  return items;
}

/** Lists the occurrences of the next `FORECAST_DAYS` days, if each is done on its date. */
export function buildForecast(summaries: PlanSummary[], today: string): ForecastItem[] {
  const lastDate = addDaysToDate(today, FORECAST_DAYS);
  return summaries
    .flatMap((summary) => listPlanForecast(summary, today, lastDate))
    .sort((left, right) => compareDates(left.date, right.date));
}

/** Lists the due dates before today that no intervention accounts for yet. */
export function listUnrecordedDates(
  { plan, dueDate, openWork }: PlanSummary,
  { today, timeZone }: OrganisationDay,
): string[] {
  if (dueDate === null || dueDate >= today) return [];
  const dates = openWork ? [] : [dueDate];
  const { calendar, firstDueDate, lastDoneAt } = plan;
  if (!calendar || !firstDueDate) return dates;

  // No date was missed before the plan existed, or before reopened work was first completed.
  const startDate = getDateInZone(lastDoneAt ?? plan.createdAt, timeZone);
  let date = getNextCalendarDate(calendar, firstDueDate, dueDate > startDate ? dueDate : startDate);
  while (date < today) {
    dates.push(date);
    date = getNextCalendarDate(calendar, firstDueDate, date);
  }
  return dates;
}
