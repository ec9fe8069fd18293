/** What to order so that every store is back at its minimum. */
import { and, eq, or } from 'drizzle-orm';

import { filterItems, listItemsById, type StockedItem, sumQuantities } from '@/features/inventory';
import { findItemPrice } from '@/features/prices';
import type { Orm } from '@/lib/database/database';
import { findRow } from '@/lib/database/queries';
import type { Party } from '@/lib/database/tables/parties';
import { orders } from '@/lib/database/tables/trade';

import { matchAwaited } from '../conditions';
import { ALL_ROWS, listTradeSummaries, type TradeSummary } from '../queries';
import { getOutstandingQty } from '../rules';

export interface ItemNeed {
  item: StockedItem;
  /** The item's usual supplier. */
  supplier: Party | null;
  /** The drafts and open orders that still expect the item. */
  orders: TradeSummary[];
  onOrderQty: number;
  /** What the stores lack of their minimums, less `onOrderQty`. It is never below 0. */
  suggestedQty: number;
}

async function listNeeds(orm: Orm, items: readonly StockedItem[]): Promise<ItemNeed[]> {
  const isOpen = or(eq(orders.status, 'draft'), matchAwaited('orders'));
  const condition = and(eq(orders.partyType, 'supplier'), isOpen);
  const openLines = (await listTradeSummaries(orm, 'orders', condition)).flatMap((order) =>
    order.lines.map((line) => ({ order, itemId: line.itemId, qty: getOutstandingQty(line) })),
  );

  const needs: ItemNeed[] = [];
  for (const item of items) {
    const lines = openLines.filter(({ itemId, qty }) => itemId === item.id && qty > 0);
    const onOrderQty = sumQuantities(lines.map(({ qty }) => qty));
    const shortages = item.levels.map(({ qty, minQty }) =>
      Math.max(0, sumQuantities([minQty, -qty])),
    );
    const supplierId = (await findItemPrice(orm, item.id))?.supplierId;
    needs.push({
      item,
      supplier: supplierId ? await findRow(orm, 'suppliers', supplierId) : null,
      orders: [...new Set(lines.map(({ order }) => order))],
      onOrderQty,
      suggestedQty: Math.max(0, sumQuantities([...shortages, -onOrderQty])),
    });
  }
  return needs;
}

export async function loadItemNeed(orm: Orm, itemId: string): Promise<ItemNeed | null> {
  const [need] = await listNeeds(orm, await listItemsById(orm, [itemId]));
  return need ?? null;
}

/** Lists the low items that open orders do not cover, by name. */
export async function listReorderNeeds(orm: Orm): Promise<ItemNeed[]> {
  const filters = { searchText: '', storeId: null, status: 'low' } as const;
  const needs = await listNeeds(orm, await filterItems(orm, filters, ALL_ROWS));
  return needs.filter(({ suggestedQty }) => suggestedQty > 0);
}

export interface SupplierNeeds {
  id: string;
  supplier: Party | null;
  needs: ItemNeed[];
}

/** Sorts the suppliers by name. The items that have none come last. */
export function groupBySupplier(needs: readonly ItemNeed[]): SupplierNeeds[] {
  const groups = new Map<string, SupplierNeeds>();
  for (const need of needs) {
    const id = need.supplier?.id ?? 'none';
    const group = groups.get(id) ?? { id, supplier: need.supplier, needs: [] };
    group.needs.push(need);
    groups.set(id, group);
  }
  return [...groups.values()].sort(({ supplier: first }, { supplier: second }) =>
    first && second ? first.name.localeCompare(second.name) : Number(!first) - Number(!second),
  );
}
