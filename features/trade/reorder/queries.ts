/** What to order so that every store is back at its minimum. */
import { and, eq, sql } from 'drizzle-orm';

import { filterItems, listItemsById, type StockedItem, sumQuantities } from '@/features/inventory';
import type { Orm } from '@/lib/database/database';
import { createRowDecoder, listColumns } from '@/lib/database/decode-rows';
import { ALL_ROWS, isAnyOf } from '@/lib/database/queries';
import { type Party, suppliers } from '@/lib/database/tables/parties';
import { itemPrices } from '@/lib/database/tables/prices';
import { orders } from '@/lib/database/tables/trade';
import { groupBy } from '@/lib/group-by';

import { isIndexedAsOpen } from '../conditions';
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
  const rows = await orm.values(sql`
    select ${listColumns(suppliers)}, ${itemPrices.itemId}
    from ${itemPrices} join ${suppliers} on ${suppliers.id} = ${itemPrices.supplierId}
    where ${isAnyOf(itemPrices.itemId, itemIds)}`);
  const decodeSupplier = createRowDecoder(suppliers);
  return new Map(rows.map((values) => [values.at(-1) as string, decodeSupplier(values)]));
}

/** Lists the lines of `itemIds` that a draft or an awaited order still expects. */
async function listOpenLines(orm: Orm, itemIds: string[]) {
  const hasItem = sql`exists (select 1 from jsonb_each(${orders.lines})
    where value ->> 'itemId' in (select value from json_each(${JSON.stringify(itemIds)})))`;
  const summaries = await listTradeSummaries(
    orm,
    'orders',
    and(isIndexedAsOpen, eq(orders.partyType, 'supplier'), hasItem),
  );
  return summaries
    .filter(({ status, isAwaited }) => status === 'draft' || isAwaited)
    .flatMap((order) =>
      order.lines.map((line) => ({ order, itemId: line.itemId, qty: getOutstandingQty(line) })),
    )
    .filter(({ qty }) => qty > 0);
}

async function listNeeds(orm: Orm, items: readonly StockedItem[]): Promise<ItemNeed[]> {
  const itemIds = items.map(({ id }) => id);
  const linesByItemId = groupBy(await listOpenLines(orm, itemIds), (line) => line.itemId);
  const suppliersByItemId = await loadSuppliersByItemId(orm, itemIds);

  return items.map((item) => {
    const lines = linesByItemId.get(item.id) ?? [];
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
  const groups = [...groupBy(needs, ({ supplier }) => supplier?.id ?? 'none')].map(
    ([id, members]) => ({ id, supplier: members[0]?.supplier ?? null, needs: members }),
  );
  return groups.sort(({ supplier: first }, { supplier: second }) =>
    first && second ? first.name.localeCompare(second.name) : Number(!first) - Number(!second),
  );
}
