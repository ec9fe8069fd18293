import { and, eq, sql } from 'drizzle-orm';

import { requireRow } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';
import { type Item, stockMoves, stocks } from '@/lib/database/tables/inventory';
import { RuleError } from '@/lib/errors';
import { joinParts } from '@/lib/format';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { findItemSharingCode } from './queries';
import { deriveStockId } from '../rules';

/** Creates an item when `base` is null. Resolves to its id. */
export function saveItem(
  workspace: Workspace,
  values: Pick<Item, 'name' | 'code' | 'unit'>,
  base: Item | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (values.code !== base?.code) {
      const duplicate = await findItemSharingCode(writer.orm, values.code, base?.id);
      if (duplicate) throw new RuleError('inventory.codeInUse', { name: duplicate.name });
    }
    if (!base) return writer.create('items', values);
    await writer.update('items', base, values);
    return base.id;
  });
}

export function deleteItem(workspace: Workspace, item: Item): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    if (await writer.orm.$count(stockMoves, eq(stockMoves.itemId, item.id))) {
      throw new RuleError('inventory.itemHasMoves');
    }
    const machine = await writer.orm
      .select({ name: equipment.name })
      .from(equipment)
      .where(sql`instr(${equipment.parts}, ${item.id})`)
      .get();
    if (machine) throw new RuleError('inventory.itemIsPart', { name: machine.name });
    await writer.delete('items', item);
  });
}

interface StockSettings {
  minQty: number;
  bin: string;
}

/** `base` holds the settings as the user saw them when they began the edit. */
export function saveStockSettings(
  workspace: Workspace,
  { itemId, storeId }: { itemId: string; storeId: string },
  values: StockSettings,
  base: StockSettings,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const { orm } = writer;
    const item = await requireRow(orm, 'items', itemId);
    const store = await requireRow(orm, 'stores', storeId);
    const label = joinParts(item.name, store.name);
    const existing = await orm
      .select({ id: stocks.id })
      .from(stocks)
      .where(and(eq(stocks.itemId, itemId), eq(stocks.storeId, storeId)))
      .get();
    // The server ignores a create whose stock exists already, so the values follow as an update.
    const id = existing?.id ?? deriveStockId(itemId, storeId);
    if (!existing) await writer.create('stocks', { itemId, storeId }, { id, label });
    const stock = await requireRow(orm, 'stocks', id);
    await writer.update('stocks', { ...stock, ...base }, values, { label });
  });
}
