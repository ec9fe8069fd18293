/** The texts and colours that present a plan. */
import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { countDaysBetween } from '@/lib/calendar-dates';
import type { Formatter } from '@/lib/format';

import type { PlanState, PlanSummary } from './summary';

export const STATE_STYLES: Record<PlanState, { tone: Tone; icon: IconName }> = {
  overdue: { tone: 'red', icon: 'warning' },
  due: { tone: 'orange', icon: 'today' },
  upcoming: { tone: 'grey', icon: 'event-repeat' },
};

/** "1,150 h" */
export function formatUsage(value: number, { meter }: PlanSummary, formatter: Formatter): string {
  return `${formatter.formatNumber(value)} ${meter?.unit ?? ''}`.trim();
}

/** "Every 90 days or 500 h" */
export function describeFrequency(
  summary: PlanSummary,
  t: TFunction,
  formatter: Formatter,
): string {
  const { calendar, intervalDays: count, meterInterval } = summary.plan;
  if (calendar) return t(`preventives.calendars.${calendar}`);
  const usage = summary.meter && meterInterval && formatUsage(meterInterval, summary, formatter);
  if (count && usage) return t('preventives.everyDaysOrUsage', { count, usage });
  if (count) return t('preventives.everyDays', { count });
  return usage ? t('preventives.everyUsage', { usage }) : t('preventives.triggers.meter');
}

/** "Due 12 Jan or at 1,150 h" */
export function describeDue(summary: PlanSummary, t: TFunction, formatter: Formatter): string {
  const { dueDate, dueValue } = summary;
  // A meter that was replaced while the plan was overdue leaves a due value below 0.
  if (dueValue !== null && dueValue < 0) return t('preventives.dueOnOldMeter');
  const date = dueDate && formatter.formatDay(dueDate);
  const value = dueValue !== null && formatUsage(dueValue, summary, formatter);
  // The due date of a meter-only plan's open work is no alternative to its threshold.
  const isMeterOnlyWork = summary.openWork !== null && summary.plan.intervalDays === null;
  if (date && value && !isMeterOnlyWork) return t('preventives.dueOnOrAt', { date, value });
  if (value) return t('preventives.dueAt', { value });
  return date ? t('preventives.dueOn', { date }) : t('preventives.meterUnavailable');
}

/** "3 days overdue", "Due now" or "In 12 days" */
export function describeState(summary: PlanSummary, today: string, t: TFunction): string {
  const { state, dueDate } = summary;
  if (state === 'due' || dueDate === null) return t(`preventives.states.${state}`);
  const count = countDaysBetween(today, dueDate);
  if (count < 0) return t('preventives.daysOverdue', { count: -count });
  const isMeterFirst = state === 'overdue' || summary.expectedDate !== dueDate;
  return isMeterFirst ? t(`preventives.states.${state}`) : t('preventives.inDays', { count });
}
