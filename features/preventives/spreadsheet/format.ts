import { MODULE_ICONS } from '@/data/modules';
import { loadEquipmentCells } from '@/features/equipment';
import { getDateInZone } from '@/lib/calendar-dates';
import type { ExportTable, FormatContext, ImportFormat } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import {
  defineExportChoiceColumn,
  defineExportColumn,
  EQUIPMENT_COLUMNS,
} from '@/lib/import/columns';
import { loadProcedureNames, loadQuestionnaireNames } from '@/lib/import/named-records';
import { loadPeopleDirectory } from '@/lib/import/people';

import { COLUMNS } from './columns';
import { planImport } from './plan-import';
import { buildForecast } from '../forecast';
import { listPlanSummaries, matchPlanSearch } from '../queries';
import { PLAN_STATES } from '../summary';

export async function exportPlans(
  orm: Orm,
  { now, timeZone }: FormatContext,
  searchText: string = '',
): Promise<ExportTable> {
  const getEquipmentCells = await loadEquipmentCells(orm);
  const people = await loadPeopleDirectory(orm);
  const procedures = await loadProcedureNames(orm);
  const questionnaires = await loadQuestionnaireNames(orm);
  const day = { today: getDateInZone(now, timeZone), timeZone };
  const summaries = await listPlanSummaries(orm, matchPlanSearch(searchText), day);
  return {
    columns: [
      ...COLUMNS,
      defineExportChoiceColumn('state', 'interventions.status', 'preventives.states', PLAN_STATES),
      defineExportColumn('expectedDate', 'date', 'formats.columns.expectedDate'),
    ],
    rows: summaries.map(({ plan, meter, state, expectedDate }) => ({
      values: {
        ...plan,
        ...getEquipmentCells(plan.equipmentId),
        meter: meter?.name,
        assignee: people.formatNames([plan.assigneeId]),
        procedure: procedures.getName(plan.procedureId),
        questionnaire: questionnaires.getName(plan.questionnaireId),
        state,
        expectedDate,
      },
    })),
  };
}

export async function exportForecast(
  orm: Orm,
  { now, timeZone }: FormatContext,
  searchText: string,
): Promise<ExportTable> {
  const getEquipmentCells = await loadEquipmentCells(orm);
  const day = { today: getDateInZone(now, timeZone), timeZone };
  const summaries = await listPlanSummaries(orm, matchPlanSearch(searchText), day);
  return {
    columns: [
      defineExportColumn('date', 'date', 'formats.columns.expectedDate'),
      defineExportColumn('title', 'text', 'preventives.fields.title'),
      ...EQUIPMENT_COLUMNS,
      defineExportColumn('durationMinutes', 'number', 'preventives.fields.durationMinutes'),
      defineExportColumn('isEstimate', 'boolean', 'formats.columns.isEstimate'),
    ],
    rows: buildForecast(summaries, day.today).map(({ date, isEstimate, summary: { plan } }) => ({
      values: { ...plan, ...getEquipmentCells(plan.equipmentId), date, isEstimate },
    })),
  };
}

export const planFormat: ImportFormat<typeof COLUMNS> = {
  name: 'preventivePlans',
  labelKey: 'formats.labels.preventivePlans',
  icon: MODULE_ICONS.preventives,
  module: 'preventives',
  columns: COLUMNS,
  planImport,
  loadExport: exportPlans,
};
