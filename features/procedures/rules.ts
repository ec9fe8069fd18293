import { z } from 'zod';

import { requiredText } from '@/lib/validation';
import { isInAudience, type Viewer } from '@/lib/viewer';

/** The server's limit on the length of a list. */
export const MAX_STEP_COUNT = 500;

export const procedureSchema = z.object({
  name: requiredText,
  steps: z.array(z.object({ id: z.string(), text: requiredText, required: z.boolean() })).min(1),
});

export type ProcedureValues = z.infer<typeof procedureSchema>;

export function canEditProcedures(viewer: Viewer): boolean {
  return isInAudience(viewer, { module: 'procedures', role: 'manager' });
}
