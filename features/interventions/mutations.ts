/** Creating, editing and assigning interventions. */
import { type Status, UNSTARTED_STATUSES } from '@/data/statuses';
import type { Payload } from '@/lib/api/types';
import { requireRow } from '@/lib/database/queries';
import type { Intervention } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { findTransitionError, getUnstartedStatus } from './rules';

type InterventionValues = Payload<'interventions'>;

/** Work keeps a copy of its procedure's steps, so later edits to the procedure leave it alone. */
async function copySteps(
  writer: ChangeWriter,
  procedureId: string | null | undefined,
): Promise<Intervention['steps']> {
  return procedureId ? (await requireRow(writer.orm, 'procedures', procedureId)).steps : [];
}

/** `id` is for derived ids, such as that of a preventive occurrence. Resolves to the id. */
export async function createIntervention(
  writer: ChangeWriter,
  values: InterventionValues,
  id?: string,
): Promise<string> {
  const steps = await copySteps(writer, values.procedureId);
  const localValues = {
    status: getUnstartedStatus(values.assigneeIds ?? []),
    createdById: writer.userId,
    createdAt: writer.now,
  };
  return writer.create('interventions', { ...values, steps }, { id, localValues });
}

/** The server moves unstarted work between planned and assigned by itself. */
export function updateAssignees(
  writer: ChangeWriter,
  base: Intervention,
  assigneeIds: string[],
): Promise<void> {
  const isUnstarted = UNSTARTED_STATUSES.includes(base.status);
  const localValues = isUnstarted ? { status: getUnstartedStatus(assigneeIds) } : {};
  return writer.update('interventions', base, { assigneeIds }, { localValues });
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
    const hasNewProcedure = values.procedureId !== base.procedureId;
    const steps = hasNewProcedure ? await copySteps(writer, values.procedureId) : base.steps;
    await writer.update('interventions', base, { ...definition, steps });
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
  return saveChanges(workspace, (writer) => writer.delete('interventions', base));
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
    changeStatus(writer, await requireRow(writer.orm, 'interventions', id), 'validated'),
  );
}

export function cancelWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) =>
    changeStatus(writer, await requireRow(writer.orm, 'interventions', id), 'cancelled'),
  );
}

export function reopenWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await requireRow(writer.orm, 'interventions', id);
    await changeStatus(writer, work, getUnstartedStatus(work.assigneeIds), { completedAt: null });
  });
}
