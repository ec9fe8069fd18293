import { desc, type SQL } from 'drizzle-orm';

import { MODULE_ICONS } from '@/data/modules';
import { loadEquipmentCells } from '@/features/equipment';
import type { ExportTable, ImportFormat } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { interventions } from '@/lib/database/tables/interventions';
import { loadProcedureNames } from '@/lib/import/named-records';
import { loadPeopleDirectory } from '@/lib/import/people';

import { COLUMNS } from './columns';
import { planImport } from './plan-import';

export async function exportInterventions(
  orm: Orm,
  condition?: SQL,
  order: SQL[] = [desc(interventions.createdAt)],
): Promise<ExportTable> {
  const getEquipmentCells = await loadEquipmentCells(orm);
  const people = await loadPeopleDirectory(orm);
  const procedures = await loadProcedureNames(orm);
  const records = await orm
    .select()
    .from(interventions)
    .where(condition)
    .orderBy(...order);
  const rows = records.map(({ assigneeIds, steps, stepsDone, stepTicks, ...work }) => ({
    values: {
      ...work,
      ...getEquipmentCells(work.equipmentId),
      assignees: people.formatNames(assigneeIds),
      procedure: procedures.getName(work.procedureId),
      failureCause: work.failureCause || null,
    },
  }));
  return { columns: COLUMNS, rows };
}

export const interventionFormat: ImportFormat<typeof COLUMNS> = {
  name: 'interventions',
  labelKey: 'modules.interventions',
  icon: MODULE_ICONS.interventions,
  module: 'interventions',
  columns: COLUMNS,
  planImport,
  loadExport: (orm) => exportInterventions(orm),
};
