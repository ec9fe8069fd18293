import { z } from 'zod';

import { PARTY_TYPES, type PartyType } from '@/data/commercial';
import { buildNumberSchema, requiredChoice, requiredText, withMessage } from '@/lib/validation';

export const CONTRACT_STATES = ['ending', 'active', 'upcoming', 'ended'] as const;
export type ContractState = (typeof CONTRACT_STATES)[number];

const MAX_NOTICE_DAYS = 365;

export interface ContractValues {
  title: string;
  partyType: PartyType;
  partyId: string;
  reference: string;
  start: string;
  end: string;
  noticeDays: number;
  equipmentIds: string[];
  notes: string;
}

export interface ContractInput extends Omit<ContractValues, 'partyId' | 'noticeDays'> {
  partyId: string | null;
  noticeDays: string;
}

export function buildContractSchema(language: string): z.ZodType<ContractValues, ContractInput> {
  return z
    .object({
      title: requiredText,
      partyType: z.enum(PARTY_TYPES),
      partyId: requiredChoice,
      reference: z.string().trim(),
      start: z.string(),
      end: z.string(),
      noticeDays: buildNumberSchema(language, 0).refine(
        (dayCount) => dayCount >= 0 && dayCount <= MAX_NOTICE_DAYS,
        withMessage('contracts.invalidNotice'),
      ),
      equipmentIds: z.array(z.string()),
      notes: z.string().trim(),
    })
    .refine(({ start, end }) => start <= end, {
      path: ['end'],
      ...withMessage('validation.endBeforeStart'),
    });
}
