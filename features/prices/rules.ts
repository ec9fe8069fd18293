import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import { buildNumberSchema, withMessage } from '@/lib/validation';

/** Null is a price that nobody has set. */
export interface Prices {
  cost: number | null;
  salePrice: number | null;
}

export const PRICE_FIELDS = ['cost', 'salePrice'] as const;

export type PriceInput = Record<keyof Prices, string>;

/** Returns the id that every device gives the prices of an item, a user or an organisation. */
export function derivePriceId(ownerId: string): string {
  return deriveUuid('price', ownerId);
}

export function buildPriceSchema(language: string): z.ZodType<Prices, PriceInput> {
  const price = buildNumberSchema(language).refine(
    (value) => value >= 0,
    withMessage('prices.negative'),
  );
  const optionalPrice = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(price.nullable());
  return z.object({ cost: optionalPrice, salePrice: optionalPrice });
}
