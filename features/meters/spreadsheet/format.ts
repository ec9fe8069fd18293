import { eq } from 'drizzle-orm';

import { MODULE_ICONS } from '@/data/modules';
import { loadEquipmentCells } from '@/features/equipment';
import type { ExportTable, ImportFormat } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS } from '@/lib/database/queries';
import { meterReadings, meters } from '@/lib/database/tables/meters';
import { defineExportColumn } from '@/lib/import/columns';
import { loadPeopleDirectory } from '@/lib/import/people';

import { METER_COLUMNS, READING_COLUMNS } from './columns';
import { planMeters, planReadings } from './plan-import';
import { NEWEST_FIRST, searchMeters } from '../queries';

export async function exportMeters(orm: Orm, searchText: string): Promise<ExportTable> {
  const getEquipmentCells = await loadEquipmentCells(orm);
  const summaries = await searchMeters(orm, searchText, ALL_ROWS);
  const rows = summaries.map(({ equipmentId, name, unit, latest }) => ({
    values: { ...getEquipmentCells(equipmentId), name, unit, ...latest },
  }));
  return { columns: METER_COLUMNS, rows };
}

/** Without `meterId`, it exports the readings of every meter. */
export async function exportReadings(orm: Orm, meterId?: string): Promise<ExportTable> {
  const getEquipmentCells = await loadEquipmentCells(orm);
  const people = await loadPeopleDirectory(orm);
  const { equipmentId, name, unit } = meters;
  const { value, takenAt, replaced, finalValue, userId } = meterReadings;
  const readings = await orm
    .select({ equipmentId, name, unit, value, takenAt, replaced, finalValue, userId })
    .from(meterReadings)
    .innerJoin(meters, eq(meters.id, meterReadings.meterId))
    .where(meterId ? eq(meters.id, meterId) : undefined)
    .orderBy(...NEWEST_FIRST);
  const rows = readings.map((reading) => ({
    values: {
      ...reading,
      ...getEquipmentCells(reading.equipmentId),
      author: people.formatNames([reading.userId]),
    },
  }));
  const authorColumn = defineExportColumn('author', 'text', 'collections.users');
  return { columns: [...READING_COLUMNS, authorColumn], rows };
}

export const meterFormat: ImportFormat<typeof METER_COLUMNS> = {
  name: 'meters',
  labelKey: 'modules.meters',
  icon: MODULE_ICONS.meters,
  module: 'meters',
  columns: METER_COLUMNS,
  planImport: planMeters,
  loadExport: (orm) => exportMeters(orm, ''),
};

export const readingFormat: ImportFormat<typeof READING_COLUMNS> = {
  name: 'meterReadings',
  labelKey: 'formats.labels.meterReadings',
  icon: 'show-chart',
  module: 'meters',
  columns: READING_COLUMNS,
  planImport: planReadings,
  loadExport: (orm) => exportReadings(orm),
};
