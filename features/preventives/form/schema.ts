import { z } from 'zod';

import type { Calendar, PreventivePlan } from '@/lib/database/tables/preventives';
import { formatNumberForInput } from '@/lib/numbers';
import { buildNumberSchema, requiredChoice, requiredText, withMessage } from '@/lib/validation';

import { CALENDARS } from '../calendar';

export const MAX_INTERVAL_DAYS = 36_500;
export const MAX_LEAD_DAYS = 365;
export const MAX_DURATION_MINUTES = 60_000;
const DEFAULT_DURATION_MINUTES = 60;

export const TRIGGERS = ['days', 'meter', 'either', 'calendar'] as const;
export type Trigger = (typeof TRIGGERS)[number];

export interface PlanInput {
  title: string;
  equipmentId: string | null;
  trigger: Trigger;
  intervalDays: string;
  calendar: Calendar;
  meterId: string | null;
  meterInterval: string;
  firstDueDate: string | null;
  lastDoneAt: string | null;
  lastDoneValue: string;
  leadDays: string;
  durationMinutes: string;
  assigneeId: string | null;
  procedureId: string | null;
  questionnaireId: string | null;
}

export type PlanValues = Pick<PreventivePlan, Exclude<keyof PlanInput, 'trigger'>>;

export function hasMeter(trigger: Trigger): boolean {
  return trigger === 'meter' || trigger === 'either';
}

export function hasIntervalDays(trigger: Trigger): boolean {
  return trigger === 'days' || trigger === 'either';
}

function getTrigger(plan: PreventivePlan | null): Trigger {
  if (plan?.calendar) return 'calendar';
  if (!plan?.meterId) return 'days';
  return plan.intervalDays ? 'either' : 'meter';
}

export function buildPlanInput(
  plan: PreventivePlan | null,
  equipmentId: string | undefined,
  language: string,
): PlanInput {
  const formatValue = (value: number | null = null): string =>
    value === null ? '' : formatNumberForInput(value, language);
  return {
    title: plan?.title ?? '',
    equipmentId: plan?.equipmentId ?? equipmentId ?? null,
    trigger: getTrigger(plan),
    intervalDays: formatValue(plan?.intervalDays),
    calendar: plan?.calendar ?? 'monthly',
    meterId: plan?.meterId ?? null,
    meterInterval: formatValue(plan?.meterInterval),
    firstDueDate: plan?.firstDueDate ?? null,
    lastDoneAt: plan?.lastDoneAt ?? null,
    lastDoneValue: formatValue(plan?.lastDoneValue),
    leadDays: formatValue(plan?.leadDays ?? 0),
    durationMinutes: formatValue(plan?.durationMinutes ?? DEFAULT_DURATION_MINUTES),
    assigneeId: plan?.assigneeId ?? null,
    procedureId: plan?.procedureId ?? null,
    questionnaireId: plan?.questionnaireId ?? null,
  };
}

/** A field that the chosen trigger hides keeps its input in the form, and is saved as null. */
function ignoreInput<Input>(): z.ZodType<null, Input> {
  return z.custom<Input>().transform(() => null);
}

export function buildPlanSchema(
  language: string,
  getNow: () => Date,
): z.ZodType<PlanValues, PlanInput> {
  const positive = z.number().positive(withMessage('preventives.validation.positive'));
  const nonNegative = z.number().nonnegative(withMessage('preventives.validation.nonNegative'));
  const buildCountSchema = (range: z.ZodNumber, max: number): z.ZodType<number, string> =>
    buildNumberSchema(language, 0).pipe(range.max(max, withMessage('validation.tooLarge')));
  const optionalId = z.string().nullable();

  const common = z.object({
    title: requiredText,
    equipmentId: requiredChoice,
    intervalDays: ignoreInput<string>(),
    calendar: ignoreInput<Calendar>(),
    meterId: ignoreInput<string | null>(),
    meterInterval: ignoreInput<string>(),
    lastDoneValue: ignoreInput<string>(),
    firstDueDate: z.string().nullable(),
    lastDoneAt: z
      .string()
      .refine((at) => new Date(at) <= getNow(), withMessage('preventives.validation.future'))
      .nullable(),
    leadDays: buildCountSchema(nonNegative, MAX_LEAD_DAYS),
    durationMinutes: buildCountSchema(positive, MAX_DURATION_MINUTES),
    assigneeId: optionalId,
    procedureId: optionalId,
    questionnaireId: optionalId,
  });
  const dayFields = { intervalDays: buildCountSchema(positive, MAX_INTERVAL_DAYS) };
  const meterFields = {
    meterId: requiredChoice,
    meterInterval: buildNumberSchema(language).pipe(positive),
    lastDoneValue: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(buildNumberSchema(language).pipe(nonNegative).nullable()),
  };
  const calendarFields = { calendar: z.enum(CALENDARS), firstDueDate: requiredChoice };

  return z
    .discriminatedUnion('trigger', [
      common.extend({ trigger: z.literal('days'), ...dayFields }),
      common.extend({ trigger: z.literal('meter'), ...meterFields }),
      common.extend({ trigger: z.literal('either'), ...dayFields, ...meterFields }),
      common.extend({ trigger: z.literal('calendar'), ...calendarFields }),
    ])
    .transform(({ trigger, ...values }) => values);
}
