import { z } from 'zod';

import { PRIORITIES } from '@/data/statuses';
import { requiredChoice, requiredText, withMessage } from '@/lib/validation';

export const INTERVENTION_TYPES = ['corrective', 'preventive'] as const;

export const interventionSchema = z
  .object({
    title: requiredText,
    equipmentId: requiredChoice,
    description: z.string(),
    type: z.enum(INTERVENTION_TYPES),
    priority: z.literal(PRIORITIES),
    assigneeIds: z.array(z.string()),
    plannedStart: z.string().nullable(),
    plannedEnd: z.string().nullable(),
    procedureId: z.string().nullable(),
    questionnaireId: z.string().nullable(),
    followUpOfId: z.string().nullable(),
  })
  .refine(
    ({ plannedStart, plannedEnd }) => !plannedStart || !plannedEnd || plannedStart <= plannedEnd,
    {
      path: ['plannedEnd'],
      ...withMessage('validation.endBeforeStart'),
    },
  );

export type InterventionInput = z.input<typeof interventionSchema>;
