import { z } from 'zod';

import { buildNumberSchema, requiredChoice, withMessage } from '@/lib/validation';

export const ABSENCE_REASONS = ['leave', 'sick', 'training', 'other'] as const;
const HOURS_PER_WEEK = 168;

export const absenceSchema = z
  .object({ reason: z.enum(ABSENCE_REASONS), start: requiredChoice, end: requiredChoice })
  .refine(({ start, end }) => start <= end, {
    path: ['end'],
    ...withMessage('validation.endBeforeStart'),
  });

export function buildHoursSchema(
  language: string,
): z.ZodType<{ weeklyHours: number }, { weeklyHours: string }> {
  return z.object({
    weeklyHours: buildNumberSchema(language, 2).refine(
      (hours) => hours >= 0 && hours <= HOURS_PER_WEEK,
      withMessage('planning.hoursOutOfRange'),
    ),
  });
}
