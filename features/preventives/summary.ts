/** Where a plan stands today. */
import Big from 'big.js';

import type { OrganisationDay } from '@/hooks/use-organisation-day';
import {
  addDaysToDate,
  compareDates,
  findEarliestDate,
  findLatestDate,
  getDateInZone,
} from '@/lib/calendar-dates';
import type { Intervention } from '@/lib/database/tables/interventions';
import type { PreventivePlan } from '@/lib/database/tables/preventives';

import type { PlanMeter } from './meter-queries';
import { getDueDate, getDueValue } from './schedule';

const MAX_ESTIMATE_DAYS = 3650;

/** The most urgent first. */
export const PLAN_STATES = ['overdue', 'due', 'upcoming'] as const;
export type PlanState = (typeof PLAN_STATES)[number];

export interface PlanSource {
  plan: PreventivePlan;
  /** Null while the device does not have the equipment. */
  equipmentName: string | null;
  locationName: string | null;
  meter: PlanMeter | null;
  openWork: Pick<Intervention, 'id' | 'number' | 'status' | 'dueDate'> | null;
}

export interface PlanSummary extends PlanSource {
  id: string;
  state: PlanState;
  dueDate: string | null;
  dueValue: number | null;
  /** The usage left until `dueValue`. It is negative beyond it. */
  remainingUsage: number | null;
  /** The due date or, if that is earlier, the day when the meter should reach `dueValue`. */
  expectedDate: string | null;
}

/** Returns the days that `usage` takes at the meter's recent rate, if that is foreseeable. */
export function estimateDayCount(meter: PlanMeter | null, usage: number | null): number | null {
  if (!meter?.dailyUsage || usage === null) return null;
  const dayCount = Math.ceil(usage / meter.dailyUsage);
  return dayCount <= MAX_ESTIMATE_DAYS ? dayCount : null;
}

function estimateMeterDate(
  meter: PlanMeter | null,
  remainingUsage: number | null,
  { today, timeZone }: OrganisationDay,
): string | null {
  if (remainingUsage !== null && remainingUsage <= 0) return today;
  const dayCount = estimateDayCount(meter, remainingUsage);
  if (dayCount === null || !meter?.lastTakenAt) return null;
  return findLatestDate(today, addDaysToDate(getDateInZone(meter.lastTakenAt, timeZone), dayCount));
}

function getState(dueDate: string | null, remainingUsage: number | null, today: string): PlanState {
  if ((dueDate && dueDate < today) || (remainingUsage ?? 0) < 0) return 'overdue';
  return dueDate === today || remainingUsage === 0 ? 'due' : 'upcoming';
}

export function summarizePlan(source: PlanSource, day: OrganisationDay): PlanSummary {
  // In V8, spread syntax would take longer than the rest of this function, which runs per plan.
  const { plan, equipmentName, locationName, meter, openWork } = source;
  const context = { today: day.today, timeZone: day.timeZone, meter };
  // Reopened work makes the plan due again, although its completion had moved the plan on.
  const dueDate = findEarliestDate(getDueDate(plan, context), openWork?.dueDate);
  const dueValue = getDueValue(plan, context);
  const lastValue = meter?.lastValue ?? null;
  const remainingUsage =
    dueValue === null || lastValue === null ? null : new Big(dueValue).minus(lastValue).toNumber();
  return {
    id: plan.id,
    plan,
    equipmentName,
    locationName,
    meter,
    openWork,
    state: getState(dueDate, remainingUsage, day.today),
    dueDate,
    dueValue,
    remainingUsage,
    expectedDate: findEarliestDate(dueDate, estimateMeterDate(meter, remainingUsage, day)),
  };
}

export function compareByUrgency(left: PlanSummary, right: PlanSummary): number {
  if (left.state !== right.state) {
    return PLAN_STATES.indexOf(left.state) - PLAN_STATES.indexOf(right.state);
  }
  return compareDates(left.expectedDate ?? '9999', right.expectedDate ?? '9999');
}
