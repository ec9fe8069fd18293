import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseNumber } from '@/lib/numbers';

import type { Delivery } from './mutations';
import type { DetailedLine } from '../queries';
import { getOutstandingQty } from '../rules';

export interface DeliveryInput {
  storeId: string | null;
  /** Typed text, by line id. Blank text means that none arrived. */
  quantities: Record<string, string>;
}

/** `openLines` are those that the order still expects. Input for any other line is dropped. */
export function buildDeliverySchema(
  openLines: readonly DetailedLine[],
  language: string,
): z.ZodType<Delivery, DeliveryInput> {
  return z
    .object({ storeId: z.string().nullable(), quantities: z.record(z.string(), z.string()) })
    .transform((input, context) => {
      function addIssue(path: string[], message: ParseKeys): void {
        context.addIssue({ code: 'custom', path, message });
      }

      const quantities: Delivery['quantities'] = {};
      for (const line of openLines) {
        const path = ['quantities', line.id];
        const parsed = parseNumber(input.quantities[line.id]?.trim() || '0', language);
        if ('errorKey' in parsed) addIssue(path, parsed.errorKey);
        else if (parsed.value < 0) addIssue(path, 'inventory.notNegative');
        else if (parsed.value > getOutstandingQty(line)) addIssue(path, 'trade.receipt.tooMany');
        else quantities[line.id] = parsed.value;
      }
      const needsStore = openLines.some(({ id, item }) => item && quantities[id]);
      if (needsStore && !input.storeId) addIssue(['storeId'], 'validation.choose');
      return { storeId: input.storeId, quantities };
    });
}
