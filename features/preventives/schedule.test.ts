import { getDateInZone } from '@/lib/calendar-dates';
import type { PreventivePlan } from '@/lib/database/tables/preventives';
import cases from '@/tests/cases/preventives.json';

import {
  completeOccurrence,
  deriveOccurrenceId,
  getDueDate,
  getDueValue,
  getWorkDates,
  isReadyToGenerate,
  type MeterState,
  skipOccurrence,
} from './schedule';

function buildSituation(testCase: { plan: object; now: string; meter?: MeterState }) {
  const { timeZone } = cases;
  const today = getDateInZone(testCase.now, timeZone);
  return {
    plan: { ...cases.basePlan, ...testCase.plan } as PreventivePlan,
    context: { today, timeZone, meter: testCase.meter ?? null },
  };
}

test.each(cases.schedules)('$name', ({ closing, expected, ...testCase }) => {
  const { context, plan: initialPlan } = buildSituation(testCase);

  let plan = initialPlan;
  if (closing?.outcome === 'done') {
    plan = completeOccurrence(plan, context, testCase.now, closing.dueDate ?? null);
  } else if (closing) {
    plan = skipOccurrence(plan, context, testCase.now);
  }

  expect({
    dueDate: getDueDate(plan, context),
    dueValue: getDueValue(plan, context),
    isReady: isReadyToGenerate(plan, context),
  }).toEqual(expected);
});

test.each(cases.workDates)('$name', (testCase) => {
  const { plan, context } = buildSituation(testCase);

  expect(getWorkDates(plan, context, testCase.now)).toEqual(testCase.expected);
});

test('the occurrence id is derived from the plan', () => {
  expect(deriveOccurrenceId(cases.occurrenceIds.planId)).toBe(cases.occurrenceIds.expected);
});
