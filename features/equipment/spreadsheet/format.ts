import { eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { MODULE_ICONS } from '@/data/modules';
import { LocationDirectory } from '@/features/locations';
import type { ExportTable, ImportFormat } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ignoreCase } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';

import { convertToCells } from './characteristics';
import { COLUMNS } from './columns';
import { planImport } from './plan-import';

export async function exportEquipment(orm: Orm, condition?: SQL): Promise<ExportTable> {
  const locations = await LocationDirectory.load(orm);
  const parents = alias(equipment, 'parents');
  const records = await orm
    .select({ record: equipment, parent: parents.name, parentCode: parents.code })
    .from(equipment)
    .leftJoin(parents, eq(parents.id, equipment.parentId))
    .where(condition)
    .orderBy(ignoreCase(equipment.name));
  const rows = records.map(({ record, parent, parentCode }) => {
    const { name, code, criticality } = record;
    const location = locations.formatPath(record.locationId);
    return {
      values: { name, code, location, parent, parentCode, criticality },
      extras: convertToCells(record.characteristics),
    };
  });
  return { columns: COLUMNS, rows };
}

export const equipmentFormat: ImportFormat<typeof COLUMNS> = {
  name: 'equipment',
  labelKey: 'modules.equipment',
  icon: MODULE_ICONS.equipment,
  module: 'equipment',
  columns: COLUMNS,
  keepsUnknownColumns: true,
  planImport,
  loadExport: (orm) => exportEquipment(orm),
};
