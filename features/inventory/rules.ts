import Big from 'big.js';
import { v5 as deriveUuid } from 'uuid';

import type { StockMove } from '@/lib/database/tables/inventory';
import { isInAudience, type Viewer } from '@/lib/viewer';

export function canManageInventory(viewer: Viewer): boolean {
  return isInAudience(viewer, { module: 'inventory', role: 'manager' });
}

/** The server derives the same id, so offline devices never create one stock twice. */
export function deriveStockId(itemId: string, storeId: string): string {
  return deriveUuid(storeId, itemId);
}

export function sumQuantities(quantities: readonly number[]): number {
  // Whole numbers add exactly, and much faster than decimals.
  if (quantities.every(Number.isSafeInteger)) return quantities.reduce((sum, qty) => sum + qty, 0);
  return quantities.reduce((sum, qty) => sum.plus(qty), new Big(0)).toNumber();
}

export function isLow({ qty, minQty }: { qty: number; minQty: number }): boolean {
  return qty < minQty;
}

/** A move as one store sees it: a transfer is negative at its source and positive at its end. */
export type StockChange = Pick<StockMove, 'kind' | 'qty' | 'at'>;

/** Returns the quantity after `change`, given the `appliedChanges` that `qty` already reflects. */
export function applyStockChange(
  qty: number,
  change: StockChange,
  appliedChanges: readonly StockChange[],
): number {
  const laterChanges = appliedChanges.filter(({ at }) => at > change.at);
  if (laterChanges.some(({ kind }) => kind === 'count')) return qty;
  const terms = change.kind === 'count' ? laterChanges.map((later) => later.qty) : [qty];
  return Math.max(0, sumQuantities([change.qty, ...terms]));
}
