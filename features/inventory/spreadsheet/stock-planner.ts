/** Plans the stock of an imported item. A quantity is saved as a count, like any other. */
import { max } from 'drizzle-orm';

import { LocationDirectory } from '@/features/locations';
import type { Orm } from '@/lib/database/database';
import { loadManyRows } from '@/lib/database/decode-rows';
import { isAnyOf } from '@/lib/database/queries';
import {
  type Item,
  type Stock,
  stockMoves,
  stocks,
  type Store,
  stores,
} from '@/lib/database/tables/inventory';
import { RuleError } from '@/lib/errors';
import { joinParts } from '@/lib/format';
import { groupBy } from '@/lib/group-by';
import { translateNames } from '@/lib/import/columns';
import { CellError } from '@/lib/import/errors';
import { pickRecord, TextIndex } from '@/lib/import/lookup';
import { preferCandidates } from '@/lib/import/matcher';
import type { ImportPlanner } from '@/lib/import/planner';
import { formatNumberForInput } from '@/lib/numbers';

import type { ItemRow } from './columns';
import { deriveStockId } from '../rules';
import { listStockLevels, type StockLevel } from '../stock-levels';

type StoreName = Pick<Store, 'id' | 'name'>;

const EMPTY_STOCK = { rev: 0, minQty: 0, bin: '' };

export interface StockPlanner {
  isUnchanged(item: Item, row: ItemRow): boolean;
  /** `isNewItem` spares the update that protects the settings of a colleague's concurrent stock. */
  planStock(
    item: Pick<Item, 'id' | 'name'>,
    row: ItemRow,
    isNewItem: boolean,
  ): { storeName?: string; changedColumns: string[] };
}

export async function loadStockPlanner(
  orm: Orm,
  planner: ImportPlanner,
  itemIds: string[],
): Promise<StockPlanner> {
  const { language, now, userId } = planner.context;
  const locations = await LocationDirectory.load(orm);
  const allStores = await orm.select().from(stores);
  const storesByName = new TextIndex<StoreName>(allStores, ({ name }) => name);
  const levelsByItem = groupBy(await listStockLevels(orm, itemIds), ({ itemId }) => itemId);
  const storedStocks = await loadManyRows(orm, stocks, isAnyOf(stocks.itemId, itemIds));
  const stocksById = new Map(storedStocks.map((stock) => [stock.id, stock]));
  const latestMoves = await orm
    .select({ itemId: stockMoves.itemId, at: max(stockMoves.at) })
    .from(stockMoves)
    .where(isAnyOf(stockMoves.itemId, itemIds))
    .groupBy(stockMoves.itemId);
  const latestMoveTimes = new Map(latestMoves.map(({ itemId, at }) => [itemId, at]));
  const defaultNames = translateNames('formats.defaultStore');
  const linesByStock = new Map<string, number>();

  function findLevel(itemId: string, storeId: string): StockLevel | undefined {
    return levelsByItem.get(itemId)?.find((level) => level.storeId === storeId);
  }

  function isSameLevel(level: StockLevel | undefined, { values }: ItemRow): boolean {
    const { qty, minQty, bin } = values;
    return !!level && !planner.hasChanges({ ...level }, { qty, minQty, bin });
  }

  /** Without a name, that is the item's own store, the only store, or the default one. */
  function listStores(itemId: string, { values }: ItemRow): readonly StoreName[] {
    if (values.store) return storesByName.find(values.store);
    const levels = levelsByItem.get(itemId);
    if (levels) return levels.map((level) => ({ id: level.storeId, name: level.storeName }));
    if (allStores.length === 1) return allStores;
    return Object.values(defaultNames).flatMap(([name]) => storesByName.find(name));
  }

  function resolveStore(itemId: string, row: ItemRow): StoreName {
    const candidates = listStores(itemId, row);
    if (candidates.length > 1 && !row.values.store) {
      throw new CellError('store', 'formats.errors.storeRequired');
    }
    const stockedStores = preferCandidates(candidates, ({ id }) => !!findLevel(itemId, id));
    const unchangedStore = stockedStores.find(
      ({ id }) => isSameLevel(findLevel(itemId, id), row) && !linesByStock.has(itemId + id),
    );
    const storedStore = unchangedStore ?? pickRecord(stockedStores, 'store');
    if (storedStore) return storedStore;

    const name = row.values.store ?? defaultNames[language][0];
    const [locationId, otherLocationId] = locations.findIds(name);
    const values = { name, locationId: otherLocationId ? undefined : locationId };
    const store = { id: planner.addRelated('stores', values), name };
    storesByName.add(name, store);
    return store;
  }

  function hasStockCells({ values }: ItemRow): boolean {
    return (values.store ?? values.qty ?? values.minQty ?? values.bin ?? null) !== null;
  }

  return {
    isUnchanged: (item, row) =>
      !hasStockCells(row) ||
      listStores(item.id, row).some(({ id }) => isSameLevel(findLevel(item.id, id), row)),

    planStock({ id: itemId, name }, row, isNewItem) {
      if (!hasStockCells(row)) return { changedColumns: [] };
      const { id: storeId, name: storeName } = resolveStore(itemId, row);
      const line = linesByStock.get(itemId + storeId);
      if (line) throw new RuleError('formats.errors.duplicateRow', { line });
      linesByStock.set(itemId + storeId, row.line);
      const level = findLevel(itemId, storeId);
      if (isSameLevel(level, row)) return { storeName, changedColumns: [] };

      const { qty, minQty, bin } = row.values;
      const id = level?.id ?? deriveStockId(itemId, storeId);
      const options = { id, label: joinParts(name, storeName) };
      const changedColumns = level ? [] : ['store'];
      if (isNewItem) {
        planner.save('stocks', null, { itemId, storeId, minQty, bin }, options);
      } else {
        // The server ignores a create whose stock exists already, so the values follow as an update.
        if (!stocksById.has(id)) planner.save('stocks', null, { itemId, storeId }, options);
        const base = stocksById.get(id) ?? ({ ...EMPTY_STOCK, id } as Stock);
        changedColumns.push(
          ...planner.save('stocks', base, { minQty, bin }, options).changedColumns,
        );
      }
      if (typeof qty === 'number' && qty !== (level?.qty ?? 0)) {
        // On a slow clock, the count would otherwise date from before the latest move.
        const at = [now, latestMoveTimes.get(itemId) ?? now].sort()[1];
        const move = { itemId, storeId, kind: 'count', qty, at } as const;
        planner.save('stockMoves', null, move, { label: name, localValues: { userId } });
        changedColumns.push('qty');
        if (level) {
          const [before, after] = [level.qty, qty].map((each) =>
            formatNumberForInput(each, language),
          );
          planner.addNote('formats.notes.stockReplaced', `${name} (${before} → ${after})`, id);
        }
      }
      return { storeName, changedColumns };
    },
  };
}
