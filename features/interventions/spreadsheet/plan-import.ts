import { UNSTARTED_STATUSES } from '@/data/statuses';
import { EquipmentDirectory } from '@/features/equipment';
import type { FormatContext, ImportPlan } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import type { Intervention } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';
import { CellError } from '@/lib/import/errors';
import { loadProcedureNames } from '@/lib/import/named-records';
import { loadPeopleDirectory } from '@/lib/import/people';
import { ImportPlanner } from '@/lib/import/planner';

import { COLUMNS, type WorkRow } from './columns';
import { buildHistory, getFileStatus, isSameStatus } from './history';
import { loadWorkMatcher } from './matching';
import { getUnstartedStatus, isOpen } from '../rules';

type Spans = Partial<
  Pick<Intervention, 'plannedStart' | 'plannedEnd' | 'downtimeStart' | 'downtimeEnd'>
>;

function checkSpans({ plannedStart, plannedEnd, downtimeStart, downtimeEnd }: Spans): void {
  if (plannedStart && plannedEnd && plannedEnd < plannedStart) {
    throw new CellError('plannedEnd', 'validation.endBeforeStart');
  }
  if (!downtimeStart !== !downtimeEnd) throw new RuleError('formats.errors.incompleteDowntime');
  if (downtimeStart && downtimeEnd && downtimeEnd < downtimeStart) {
    throw new CellError('downtimeEnd', 'validation.endBeforeStart');
  }
}

export async function planImport(
  orm: Orm,
  rows: WorkRow[],
  context: FormatContext,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(COLUMNS, context);
  const machines = await EquipmentDirectory.load(orm, planner, rows);
  const people = await loadPeopleDirectory(orm);
  const procedures = await loadProcedureNames(orm);
  const matchWork = await loadWorkMatcher(orm, rows, machines.storedIds);

  function buildValues({ values: cells }: WorkRow, base: Intervention | null) {
    const { title, type, priority, description, report, failureCause } = cells;
    const { plannedStart, plannedEnd, downtimeStart, downtimeEnd } = cells;
    const procedure = procedures.resolve(cells.procedure, base?.procedureId);
    return {
      ...{ title, type, priority, description, report, failureCause },
      ...{ plannedStart, plannedEnd, downtimeStart, downtimeEnd },
      assigneeIds: people.resolveIds(
        planner,
        'assignees',
        cells.assignees,
        base?.assigneeIds ?? [],
      ),
      procedureId: procedure?.id,
      // Work keeps its copy of the steps when its procedure is edited.
      steps: procedure?.id === base?.procedureId ? null : procedure?.steps,
    };
  }

  function planCreate(row: WorkRow, equipmentId: string) {
    const values = buildValues(row, null);
    const { status, ...importedHistory } = buildHistory(
      row.values,
      values.assigneeIds ?? [],
      context.now,
    );
    if (row.values.completedAt && !importedHistory.completedAt) {
      planner.addNote('formats.notes.completionIgnored', values.title, String(row.line));
    }
    const payload = { ...values, equipmentId, status, importedHistory };
    const localValues = { ...importedHistory, createdById: context.userId };
    return planner.save('interventions', null, payload, { localValues });
  }

  /** Status changes have rules and effects of their own, so they are left to the app. */
  function planUpdate(row: WorkRow, equipmentId: string, base: Intervention) {
    const values = { ...buildValues(row, base), equipmentId };
    if (!isOpen(base.status) && planner.hasChanges(base, values)) {
      throw new RuleError('formats.errors.closedWork');
    }
    if (!isSameStatus(getFileStatus(row.values) ?? base.status, base.status)) {
      planner.addNote('formats.notes.statusKept', base.number ?? base.title, base.id);
    }
    const isReassigned = values.assigneeIds && UNSTARTED_STATUSES.includes(base.status);
    const localValues = isReassigned
      ? { status: getUnstartedStatus(values.assigneeIds ?? []) }
      : {};
    return planner.save('interventions', base, values, { localValues });
  }

  return planner.planRows(rows, (row) => {
    const candidateMachines = machines.listCandidates(row.values);
    const base = matchWork(
      row,
      candidateMachines,
      (work) => !planner.hasChanges(work, buildValues(row, work)),
    );
    const machine = machines.pickMachine(candidateMachines, base?.equipmentId);
    const saved = base ? planUpdate(row, machine.id, base) : planCreate(row, machine.id);
    checkSpans({ ...base, ...saved.changes });
    return {
      label: row.values.title,
      detail: machine.name,
      isNew: saved.isNew,
      changedColumns: saved.changedColumns.filter((key) => key !== 'steps'),
    };
  });
}
