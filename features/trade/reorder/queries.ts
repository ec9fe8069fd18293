/** What to order so that every store is back at its minimum. */
import { and, eq, inArray, or } from 'drizzle-orm';

import { filterItems, listItemsById, type StockedItem, sumQuantities } from '@/features/inventory';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS, isAnyOf } from '@/lib/database/queries';
import { type Party, suppliers } from '@/lib/database/tables/parties';
import { itemPrices } from '@/lib/database/tables/prices';
import { orders } from '@/lib/database/tables/trade';

import { matchAwaited } from '../conditions';
import { listTradeSummaries, type TradeSummary } from '../queries';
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

async function loadSuppliersByItemId(orm: Orm, itemIds: string[]): Promise<Map<string, Party>> {
  const parties = new Map((await orm.select().from(suppliers)).map((party) => [party.id, party]));
  const prices = await orm.select().from(itemPrices).where(isAnyOf(itemPrices.itemId, itemIds));
  return new Map(
    prices.flatMap(({ itemId, supplierId }) => {
      const supplier = supplierId && parties.get(supplierId);
      return supplier ? [[itemId, supplier]] : [];
    }),
  );
}

async function listNeeds(orm: Orm, items: readonly StockedItem[]): Promise<ItemNeed[]> {
  const isOpen = or(eq(orders.status, 'draft'), matchAwaited('orders'));
  // The status condition is implied by `isOpen`, but lets SQLite use its index.
  const hasOpenStatus = inArray(orders.status, ['draft', 'sent', 'accepted']);
  const condition = and(eq(orders.partyType, 'supplier'), hasOpenStatus, isOpen);
  const openLines = (await listTradeSummaries(orm, 'orders', condition)).flatMap((order) =>
    order.lines.map((line) => ({ order, itemId: line.itemId, qty: getOutstandingQty(line) })),
  );

  const suppliersByItemId = await loadSuppliersByItemId(
    orm,
    items.map(({ id }) => id),
  );

  return items.map((item) => {
    const lines = openLines.filter(({ itemId, qty }) => itemId === item.id && qty > 0);
    const onOrderQty = sumQuantities(lines.map(({ qty }) => qty));
    const shortages = item.levels.map(({ qty, minQty }) =>
      Math.max(0, sumQuantities([minQty, -qty])),
    );
    return {
      item,
      supplier: suppliersByItemId.get(item.id) ?? null,
      orders: [...new Set(lines.map(({ order }) => order))],
      onOrderQty,
      suggestedQty: Math.max(0, sumQuantities([...shortages, -onOrderQty])),
    };
  });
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
