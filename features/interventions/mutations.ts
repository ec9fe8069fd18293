/** Creating, editing and assigning interventions. */
import { and, eq } from 'drizzle-orm';

import { type Status, UNSTARTED_STATUSES } from '@/data/statuses';
import type { Payload } from '@/lib/api/types';
import { findRow, isAnyOf, requireRow } from '@/lib/database/queries';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import { stockMoves } from '@/lib/database/tables/inventory';
import { questionnaireResponses } from '@/lib/database/tables/questionnaires';
import { RuleError } from '@/lib/errors';
import { rebaseValues } from '@/lib/sync/entries';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { findTransitionError, getUnstartedStatus } from './rules';

type InterventionValues = Payload<'interventions'>;

export function loadWork(writer: ChangeWriter, id: string): Promise<Intervention> {
  return requireRow(writer.orm, 'interventions', id);
}

/** Throws if the work was validated while a form or sheet was open on it. */
export async function loadUnlockedWork(writer: ChangeWriter, id: string): Promise<Intervention> {
  const work = await loadWork(writer, id);
  if (work.status === 'validated') throw new RuleError('errors.work_locked');
  return work;
}

/**
 * Work keeps a copy of its procedure's steps, so later edits to the procedure leave it alone.
 * A procedure that was deleted meanwhile, or whose module is off, counts as none.
 */
async function copyProcedure(
  writer: ChangeWriter,
  procedureId: string | null | undefined,
): Promise<Pick<Intervention, 'procedureId' | 'steps'>> {
  const procedure = procedureId ? await findRow(writer.orm, 'procedures', procedureId) : null;
  return { procedureId: procedure?.id ?? null, steps: procedure?.steps ?? [] };
}

/** `id` is for derived ids, such as that of a preventive occurrence. Resolves to the id. */
export async function createIntervention(
  writer: ChangeWriter,
  values: InterventionValues,
  id?: string,
): Promise<string> {
  const procedure = await copyProcedure(writer, values.procedureId);
  const localValues = {
    status: getUnstartedStatus(values.assigneeIds ?? []),
    createdById: writer.userId,
    createdAt: writer.now,
  };
  return writer.create('interventions', { ...values, ...procedure }, { id, localValues });
}

/** The server moves unstarted work between planned and assigned by itself. */
export async function updateAssignees(
  writer: ChangeWriter,
  base: Intervention,
  assigneeIds: string[],
): Promise<void> {
  // A pull may have started or reassigned the work since `base` was loaded.
  const work = await loadWork(writer, base.id);
  const mergedIds = rebaseValues('interventions', work, base, { assigneeIds })
    .assigneeIds as string[];
  const isUnstarted = UNSTARTED_STATUSES.includes(work.status);
  const localValues = isUnstarted ? { status: getUnstartedStatus(mergedIds) } : {};
  await writer.update('interventions', base, { assigneeIds }, { localValues });
}

/** Creates an intervention when `base` is null. Resolves to its id. */
export function saveIntervention(
  workspace: Workspace,
  values: InterventionValues,
  base: Intervention | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return createIntervention(writer, values);
    const { assigneeIds = base.assigneeIds, ...definition } = values;
    const hasNewProcedure =
      values.procedureId !== undefined && values.procedureId !== base.procedureId;
    const procedure = hasNewProcedure ? await copyProcedure(writer, values.procedureId) : {};
    await writer.update('interventions', base, { ...definition, ...procedure });
    await updateAssignees(writer, base, assigneeIds);
    return base.id;
  });
}

export function assignWork(
  workspace: Workspace,
  base: Intervention,
  assigneeIds: string[],
): Promise<void> {
  return saveChanges(workspace, (writer) => updateAssignees(writer, base, assigneeIds));
}

export function deleteIntervention(workspace: Workspace, base: Intervention): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    for (const table of [stockMoves, questionnaireResponses]) {
      const rowCount = await writer.orm.$count(table, eq(table.interventionId, base.id));
      if (rowCount > 0) throw new RuleError('interventions.hasDependants');
    }
    await writer.delete('interventions', base);
  });
}

/** Queues a status change as an entry of its own. */
export async function changeStatus(
  writer: ChangeWriter,
  base: Intervention,
  status: Status,
  localValues: Partial<Intervention> = {},
): Promise<void> {
  const { role } = await requireRow(writer.orm, 'users', writer.userId);
  const errorCode = findTransitionError(base.status, status, role === 'manager');
  if (errorCode) throw new RuleError(`errors.${errorCode}`);
  await writer.update('interventions', base, { status }, { localValues });
}

export function validateWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) =>
    changeStatus(writer, await loadWork(writer, id), 'validated'),
  );
}

/** Skips work that is no longer done. Resolves to the number validated. */
export function validateSeveral(workspace: Workspace, ids: readonly string[]): Promise<number> {
  return saveChanges(workspace, async (writer) => {
    const doneWork = await writer.orm
      .select()
      .from(interventions)
      .where(and(isAnyOf(interventions.id, ids), eq(interventions.status, 'done')));
    for (const work of doneWork) await changeStatus(writer, work, 'validated');
    return doneWork.length;
  });
}

export function reopenWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await loadWork(writer, id);
    await changeStatus(writer, work, getUnstartedStatus(work.assigneeIds), { completedAt: null });
  });
}
