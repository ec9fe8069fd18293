import { z } from 'zod';

import { PARTY_TYPES } from '@/data/commercial';
import type { TradeDocument, TradeLine } from '@/lib/database/tables/trade';
import { formatNumberForInput, formatPriceForInput, parseNumber } from '@/lib/numbers';
import { buildNumberSchema, requiredChoice, requiredText, withMessage } from '@/lib/validation';

import { computeTotal } from '../rules';

export interface LineInput extends Pick<TradeLine, 'id' | 'description' | 'itemId'> {
  qty: string;
  unitPrice: string;
}

export type TradeOutput = Pick<
  TradeDocument,
  | 'partyType'
  | 'partyId'
  | 'title'
  | 'reference'
  | 'notes'
  | 'date'
  | 'dueDate'
  | 'interventionId'
  | 'lines'
>;

export interface TradeInput extends Omit<TradeOutput, 'partyId' | 'lines'> {
  partyId: string | null;
  lines: LineInput[];
}

function buildLineSchema(language: string): z.ZodType<TradeLine, LineInput> {
  const numberSchema = buildNumberSchema(language);
  return z
    .object({
      id: z.string(),
      description: requiredText,
      itemId: z.string().nullable(),
      qty: numberSchema.refine((qty) => qty > 0, withMessage('inventory.aboveZero')),
      unitPrice: numberSchema.refine((price) => price >= 0, withMessage('inventory.notNegative')),
    })
    .transform((line) => ({ ...line, receivedQty: 0 }));
}

export function buildTradeSchema(language: string): z.ZodType<TradeOutput, TradeInput> {
  return z
    .object({
      partyType: z.enum(PARTY_TYPES),
      partyId: requiredChoice,
      title: z.string().trim(),
      reference: z.string().trim(),
      notes: z.string(),
      date: z.string(),
      dueDate: z.string().nullable(),
      interventionId: z.string().nullable(),
      lines: z.array(buildLineSchema(language)),
    })
    .refine(({ date, dueDate }) => !dueDate || dueDate >= date, {
      path: ['dueDate'],
      ...withMessage('trade.dueBeforeDate'),
    });
}

/** A null `unitPrice` leaves the field empty, for the user to fill in. */
export type LineValues = Omit<TradeLine, 'unitPrice' | 'receivedQty'> & {
  unitPrice: number | null;
};

export function convertLineToInput(line: LineValues, language: string): LineInput {
  const { id, description, itemId, qty, unitPrice } = line;
  return {
    id,
    description,
    itemId,
    qty: formatNumberForInput(qty, language),
    unitPrice: formatPriceForInput(unitPrice, language),
  };
}

export function buildBlankLine(id: string): LineInput {
  return { id, description: '', itemId: null, qty: '1', unitPrice: '' };
}

export function isBlankLine({ description, itemId, unitPrice }: LineInput): boolean {
  return !description && !itemId && !unitPrice;
}

/** Totals the lines as they are typed. One whose numbers are not valid yet counts for nothing. */
export function computeInputTotal(lines: readonly LineInput[], language: string): number {
  function parseOrZero(text: string): number {
    const parsed = parseNumber(text, language);
    return 'value' in parsed ? Math.max(0, parsed.value) : 0;
  }
  return computeTotal(
    lines.map((line) => ({ qty: parseOrZero(line.qty), unitPrice: parseOrZero(line.unitPrice) })),
  );
}
