/** The lists that are exported, but not imported. */
import { LocationDirectory } from '@/features/locations';
import type { ExportTable } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS } from '@/lib/database/queries';
import { defineExportChoiceColumn, defineExportColumn } from '@/lib/import/columns';
import { loadPeopleDirectory } from '@/lib/import/people';

import { listMoves } from '../moves/queries';
import { searchStores } from '../stores/queries';

const MOVE_KINDS = ['issue', 'return', 'receipt', 'transfer', 'count'];

export async function exportMoves(orm: Orm, itemId: string | undefined): Promise<ExportTable> {
  const people = await loadPeopleDirectory(orm);
  const summaries = await listMoves(orm, itemId, ALL_ROWS);
  return {
    columns: [
      defineExportColumn('at', 'dateTime', 'inventory.time'),
      defineExportChoiceColumn('kind', 'inventory.kind', 'inventory.kinds', MOVE_KINDS),
      defineExportColumn('itemName', 'text', 'collections.items'),
      defineExportColumn('itemCode', 'code', 'inventory.code'),
      defineExportColumn('qty', 'number', 'inventory.quantity'),
      defineExportColumn('storeName', 'text', 'collections.stores'),
      defineExportColumn('toStoreName', 'text', 'inventory.toStore'),
      defineExportColumn('workNumber', 'code', 'formats.columns.workNumber'),
      defineExportColumn('workTitle', 'text', 'collections.interventions'),
      defineExportColumn('author', 'text', 'collections.users'),
    ],
    rows: summaries.map(({ move: { at, kind, qty, userId }, ...names }) => ({
      values: { ...names, at, kind, qty, author: people.formatNames([userId]) },
    })),
  };
}

export async function exportStores(orm: Orm): Promise<ExportTable> {
  const locations = await LocationDirectory.load(orm);
  const stores = await searchStores(orm, '', ALL_ROWS);
  return {
    columns: [
      defineExportColumn('name', 'text', 'inventory.name'),
      defineExportColumn('location', 'text', 'inventory.location'),
    ],
    rows: stores.map(({ name, locationId }) => ({
      values: { name, location: locations.formatPath(locationId) },
    })),
  };
}
