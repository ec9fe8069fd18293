/** One row for each item and store. */
import { MODULE_ICONS } from '@/data/modules';
import type { ExportTable, FormatContext, ImportFormat, ImportPlan } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ignoreCase } from '@/lib/database/queries';
import { type Item, items } from '@/lib/database/tables/inventory';
import { RuleError } from '@/lib/errors';
import { joinParts } from '@/lib/format';
import { groupBy } from '@/lib/group-by';
import { CodedRecordIndex } from '@/lib/import/coded-records';
import { buildKey, loadByText } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';
import { ImportPlanner } from '@/lib/import/planner';

import { COLUMNS, EXPORTED_COLUMNS, type ItemRow } from './columns';
import { loadPricePlanner } from './price-planner';
import { loadStockPlanner } from './stock-planner';
import { type ItemFilters, matchItemFilters, NO_FILTERS } from '../items/queries';
import { listStockLevels } from '../stock-levels';

async function planImport(orm: Orm, rows: ItemRow[], context: FormatContext): Promise<ImportPlan> {
  const planner = new ImportPlanner(COLUMNS, context);
  const texts = rows.flatMap(({ values }) => [values.name, values.code]);
  const records = await loadByText(orm, 'items', [items.name, items.code], texts);
  const fileCodes = rows.map(({ values }) => values.code);
  const index = new CodedRecordIndex(records, fileCodes);
  const storedIds = new Set(records.map(({ id }) => id));
  const stockPlanner = await loadStockPlanner(orm, planner, [...storedIds]);
  const pricePlanner = await loadPricePlanner(orm, planner, [...storedIds]);
  const matcher = new RowMatcher();
  const firstLinesById = new Map<string, number>();

  return planner.planRows(rows, (row) => {
    const { name, code, unit, store } = row.values;
    const values = { name, code, unit };
    // Each store's row may claim the same item.
    const storeKey = buildKey(store);
    const getClaimId = (itemId: string): string => `${itemId}/${storeKey}`;
    const match = matcher.match({
      line: row.line,
      key: code ? buildKey(store, code) : buildKey(store, '', name),
      candidates: index.listCandidates(values).map((item) => ({ id: getClaimId(item.id), item })),
      isUnchanged: ({ item }) =>
        !planner.hasChanges(item, values) && stockPlanner.isUnchanged(item, row),
    });
    const base = match?.item ?? null;
    const line = base && firstLinesById.get(base.id);
    if (line && (planner.hasChanges(base, values) || !pricePlanner.isUnchanged(base.id, row))) {
      throw new RuleError('formats.errors.differentItem', { line });
    }

    const { id, changes, changedColumns } = planner.save('items', base, values);
    const isNew = !storedIds.has(id);
    const stock = stockPlanner.planStock({ id, name }, row, isNew);
    const changedPrices = pricePlanner.planPrices({ id, name }, row, isNew);

    if (base) index.update(base, changes);
    else index.add({ code: '', unit: '', ...changes, id } as Item);
    matcher.claim(getClaimId(id));
    firstLinesById.set(id, line ?? row.line);
    return {
      label: name,
      detail: joinParts(code, stock.storeName),
      isNew,
      changedColumns: [...changedColumns, ...stock.changedColumns, ...changedPrices],
    };
  });
}

export async function exportItems(orm: Orm, filters: ItemFilters): Promise<ExportTable> {
  const records = await orm
    .select()
    .from(items)
    .where(await matchItemFilters(orm, filters))
    .orderBy(ignoreCase(items.name));
  const itemIds = records.map(({ id }) => id);
  const shownLevels = (await listStockLevels(orm, itemIds)).filter(
    ({ storeId }) => !filters.storeId || storeId === filters.storeId,
  );
  const levelsByItem = groupBy(shownLevels, ({ itemId }) => itemId);
  const rows = records.flatMap(({ id, name, code, unit }) => {
    const levels = levelsByItem.get(id);
    if (!levels) return { values: { name, code, unit } };
    return levels.map(({ storeName: store, bin, qty, minQty }) => ({
      values: { name, code, unit, store, bin, qty, minQty },
    }));
  });
  return { columns: EXPORTED_COLUMNS, rows };
}

export const itemFormat: ImportFormat<typeof COLUMNS> = {
  name: 'items',
  labelKey: 'formats.labels.items',
  icon: MODULE_ICONS.inventory,
  module: 'inventory',
  columns: COLUMNS,
  planImport,
  loadExport: (orm) => exportItems(orm, NO_FILTERS),
};
