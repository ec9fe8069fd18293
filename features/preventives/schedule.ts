/** When a plan falls due. The server has the same rules, and both read tests/cases/preventives.json. */
import Big from 'big.js';
import { addMinutes } from 'date-fns';
import { v5 as createNameUuid } from 'uuid';

import type { OrganisationDay } from '@/hooks/use-organisation-day';
import {
  addDaysToDate,
  findLatestDate,
  getDateInZone,
  getInstantInZone,
} from '@/lib/calendar-dates';
import type { PreventivePlan } from '@/lib/database/tables/preventives';

import { getNextCalendarDate } from './calendar';

const OCCURRENCE_NAMESPACE = '5d0c3f0e-6f0b-4c55-9a43-7f1f6e2b8a19';
const WORK_START_HOUR = 8;

export const NO_SKIP = { settledDate: null, skippedAt: null, skippedValue: null };

/** Changing one of these restarts the schedule, which forgets any skipped occurrence. */
export const STARTING_POINT_FIELDS = [
  'lastDoneAt',
  'lastDoneValue',
  'meterId',
  'firstDueDate',
] as const;

export interface Replacement {
  takenAt: string;
  finalValue: number;
  initialValue: number;
}

export interface MeterState {
  lastValue: number | null;
  replacements: Replacement[];
}

/** The day on which a plan is evaluated, and its meter on that day. */
export interface PlanContext extends OrganisationDay {
  /** Null when the plan has no meter, or the device does not have it. */
  meter: MeterState | null;
}

/** Returns the id of the occurrence after `previousId`. The first follows the plan's own id. */
export function deriveOccurrenceId(previousId: string): string {
  return createNameUuid(previousId, OCCURRENCE_NAMESPACE);
}

export function getDueDate(plan: PreventivePlan, { timeZone }: PlanContext): string | null {
  const { calendar, firstDueDate, intervalDays, lastDoneAt } = plan;
  const lastDoneDate = lastDoneAt && getDateInZone(lastDoneAt, timeZone);
  const anchorDate = findLatestDate(lastDoneDate, plan.settledDate);
  if (calendar && firstDueDate) return getNextCalendarDate(calendar, firstDueDate, anchorDate);
  if (anchorDate) return intervalDays ? addDaysToDate(anchorDate, intervalDays) : null;
  if (firstDueDate) return firstDueDate;
  const isCountingOnMeter = intervalDays === null && plan.lastDoneValue !== null;
  return isCountingOnMeter ? null : getDateInZone(plan.createdAt, timeZone);
}

/** Expresses `value`, which was read at `takenAt`, on the scale of the current meter. */
export function convertToCurrentMeter(value: Big, takenAt: string, meter: MeterState): number {
  return meter.replacements
    .filter((replacement) => replacement.takenAt > takenAt)
    .reduce((sum, { initialValue, finalValue }) => sum.plus(initialValue).minus(finalValue), value)
    .toNumber();
}

/** Returns the reading of the current meter at which `plan` falls due. */
export function getDueValue(plan: PreventivePlan, { meter }: PlanContext): number | null {
  const startAt = plan.skippedAt ?? plan.lastDoneAt;
  const startValue = plan.skippedAt ? plan.skippedValue : plan.lastDoneValue;
  const isStarted = startAt !== null || startValue !== null;
  if (!meter || plan.meterInterval === null || !isStarted) return null;
  const dueValue = new Big(startValue ?? 0).plus(plan.meterInterval);
  return convertToCurrentMeter(dueValue, startAt ?? plan.createdAt, meter);
}

function isMeterDue(plan: PreventivePlan, context: PlanContext): boolean {
  const dueValue = getDueValue(plan, context);
  const lastValue = context.meter?.lastValue ?? null;
  return dueValue !== null && lastValue !== null && lastValue >= dueValue;
}

/** Returns the latest due date that is within the plan's lead time. */
function getLeadLimit(plan: PreventivePlan, context: PlanContext): string {
  return addDaysToDate(context.today, plan.leadDays);
}

function isDateInLeadTime(plan: PreventivePlan, context: PlanContext): boolean {
  const dueDate = getDueDate(plan, context);
  return dueDate !== null && dueDate <= getLeadLimit(plan, context);
}

export function isReadyToGenerate(plan: PreventivePlan, context: PlanContext): boolean {
  return isDateInLeadTime(plan, context) || isMeterDue(plan, context);
}

/** Work that the meter makes due has the lead time in which to be done. */
export function getWorkDates(
  plan: PreventivePlan,
  context: PlanContext,
  now: string,
): { dueDate: string; plannedStart: string; plannedEnd: string } {
  const leadLimit = getLeadLimit(plan, context);
  let dueDate = getDueDate(plan, context) ?? leadLimit;
  if (isMeterDue(plan, context) && leadLimit < dueDate) dueDate = leadLimit;
  const dueStart = getInstantInZone(dueDate, context.timeZone, WORK_START_HOUR);
  const plannedStart = isDateInLeadTime(plan, context) && dueStart > now ? dueStart : now;
  const plannedEnd = addMinutes(plannedStart, plan.durationMinutes).toISOString();
  return { dueDate, plannedStart, plannedEnd };
}

/** Restarts the intervals at `completedAt`, unless a later completion is already recorded. */
export function completeOccurrence(
  plan: PreventivePlan,
  context: PlanContext,
  completedAt: string,
  dueDate: string | null,
): PreventivePlan {
  if (plan.lastDoneAt && plan.lastDoneAt > completedAt) return plan;
  const settledDate = findLatestDate(plan.settledDate, dueDate);
  const isEarlyOnCalendar = plan.calendar && settledDate && settledDate > context.today;
  return {
    ...plan,
    ...NO_SKIP,
    settledDate: isEarlyOnCalendar ? settledDate : null,
    lastDoneAt: completedAt,
    lastDoneValue: context.meter?.lastValue ?? null,
  };
}

/** Moves on without a completion. Work that was generated ahead of time skips nothing. */
export function skipOccurrence(
  plan: PreventivePlan,
  context: PlanContext,
  skippedAt: string,
): PreventivePlan {
  if (!isReadyToGenerate(plan, context)) return plan;
  const dueDate = isDateInLeadTime(plan, context) ? getDueDate(plan, context) : null;
  return {
    ...plan,
    settledDate: findLatestDate(dueDate, context.today),
    skippedAt,
    skippedValue: context.meter?.lastValue ?? null,
  };
}
