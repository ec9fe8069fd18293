import { derivePriceId } from '@/features/prices';
import type { Orm } from '@/lib/database/database';
import { loadManyRows } from '@/lib/database/decode-rows';
import { isAnyOf } from '@/lib/database/queries';
import type { Item } from '@/lib/database/tables/inventory';
import { type ItemPrice, itemPrices } from '@/lib/database/tables/prices';
import type { ImportPlanner } from '@/lib/import/planner';

import type { ItemRow } from './columns';

export interface PricePlanner {
  isUnchanged(itemId: string, row: ItemRow): boolean;
  /** Returns the columns that change. `isNewItem` is as for `planStock`. */
  planPrices(item: Pick<Item, 'id' | 'name'>, row: ItemRow, isNewItem: boolean): string[];
}

export async function loadPricePlanner(
  orm: Orm,
  planner: ImportPlanner,
  itemIds: string[],
): Promise<PricePlanner> {
  const records = await loadManyRows(orm, itemPrices, isAnyOf(itemPrices.itemId, itemIds));
  const pricesByItem = new Map(records.map((prices) => [prices.itemId, prices]));

  function isUnchanged(itemId: string, { values: { cost, salePrice } }: ItemRow): boolean {
    return !planner.hasChanges(pricesByItem.get(itemId) ?? {}, { cost, salePrice });
  }

  return {
    isUnchanged,

    planPrices({ id: itemId, name }, row, isNewItem) {
      if (isUnchanged(itemId, row)) return [];
      const { cost, salePrice } = row.values;
      const stored = pricesByItem.get(itemId);
      const id = stored?.id ?? derivePriceId(itemId);
      const base = stored ?? ({ id, rev: 0, itemId, cost: null, salePrice: null } as ItemPrice);
      const values = { itemId, cost, salePrice };
      const options = { id, label: name };
      if (!stored && !isNewItem) planner.save('itemPrices', null, { itemId }, options);
      const saved = planner.save('itemPrices', isNewItem && !stored ? null : base, values, options);
      pricesByItem.set(itemId, { ...base, ...saved.changes });
      return saved.changedColumns;
    },
  };
}
