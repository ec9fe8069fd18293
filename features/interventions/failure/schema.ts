import { z } from 'zod';

import type { Intervention } from '@/lib/database/tables/interventions';

import { addSpanIssue } from '../time/rules';

export const FAILURE_CAUSES = [
  'wear',
  'lubrication',
  'contamination',
  'adjustment',
  'electrical',
  'misuse',
  'other',
] as const;

export type Failure = Pick<Intervention, 'failureCause' | 'downtimeStart' | 'downtimeEnd'>;

const fieldsSchema = z.object({
  hasStopped: z.boolean(),
  start: z.string(),
  end: z.string(),
  failureCause: z.enum(['', ...FAILURE_CAUSES]),
});

export type FailureInput = z.input<typeof fieldsSchema>;

export function buildFailureSchema(getNow: () => Date): z.ZodType<Failure, FailureInput> {
  return fieldsSchema
    .superRefine((input, context) => {
      if (input.hasStopped) addSpanIssue(input, getNow(), context);
    })
    .transform(({ hasStopped, start, end, failureCause }) => ({
      failureCause,
      downtimeStart: hasStopped ? start : null,
      downtimeEnd: hasStopped ? end : null,
    }));
}
