import type { SQL } from 'drizzle-orm';

import { PARTY_TYPES } from '@/data/commercial';
import type { ExportTable } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS } from '@/lib/database/queries';
import { defineExportChoiceColumn, defineExportColumn } from '@/lib/import/columns';

import { listContracts, listCoveredEquipment } from './queries';
import { CONTRACT_STATES } from './rules';

export async function exportContracts(
  orm: Orm,
  condition: SQL | undefined,
  today: string,
): Promise<ExportTable> {
  const contracts = await listContracts(orm, condition, today, ALL_ROWS);
  const coveredIds = contracts.flatMap(({ equipmentIds }) => equipmentIds);
  const machines = await listCoveredEquipment(orm, coveredIds);
  const machineNames = new Map(machines.map(({ id, name }) => [id, name]));
  return {
    columns: [
      defineExportColumn('title', 'text', 'commercial.subject'),
      defineExportColumn('partyName', 'text', 'commercial.party'),
      defineExportChoiceColumn(
        'partyType',
        'interventions.type',
        'formats.partyTypes',
        PARTY_TYPES,
      ),
      defineExportColumn('reference', 'code', 'commercial.reference'),
      defineExportChoiceColumn('state', 'commercial.status', 'contracts.states', CONTRACT_STATES),
      defineExportColumn('start', 'date', 'contracts.start'),
      defineExportColumn('end', 'date', 'contracts.end'),
      defineExportColumn('noticeDays', 'number', 'contracts.noticeDays'),
      defineExportColumn('equipment', 'text', 'contracts.equipment'),
      defineExportColumn('notes', 'paragraph', 'commercial.notes'),
    ],
    rows: contracts.map(({ equipmentIds, ...values }) => ({
      values: {
        ...values,
        equipment: equipmentIds.flatMap((id) => machineNames.get(id) ?? []).join('; '),
      },
    })),
  };
}
