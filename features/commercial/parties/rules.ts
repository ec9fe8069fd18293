import { z } from 'zod';

import { requiredText, withMessage } from '@/lib/validation';

export const partySchema = z.object({
  name: requiredText,
  contact: z.string().trim(),
  email: z
    .string()
    .trim()
    .regex(/^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/, withMessage('commercial.invalidEmail')),
  phone: z.string().trim(),
  address: z.string().trim(),
  notes: z.string().trim(),
});

export type PartyValues = z.output<typeof partySchema>;
