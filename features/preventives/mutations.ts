import { createIntervention } from '@/features/interventions';
import { getDateInZone } from '@/lib/calendar-dates';
import { findRow, requireRow } from '@/lib/database/queries';
import type { PreventivePlan } from '@/lib/database/tables/preventives';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { PlanValues } from './form/schema';
import { findValueAt } from './meter-queries';
import { findPlanSummary } from './queries';
import { deriveOccurrenceId, getWorkDates, NO_SKIP, STARTING_POINT_FIELDS } from './schedule';

/** A meter plan that is not due now counts from the reading of its last completion, or today's. */
async function resolveLastDoneValue(
  writer: ChangeWriter,
  { meterId, lastDoneValue, lastDoneAt, firstDueDate }: PlanValues,
): Promise<number | null> {
  if (!meterId || lastDoneValue !== null || !(lastDoneAt ?? firstDueDate)) return lastDoneValue;
  return (
    (await findValueAt(writer.orm, meterId, lastDoneAt ?? writer.now)) ??
    findValueAt(writer.orm, meterId, writer.now)
  );
}

/** Creates a plan when `base` is null. Resolves to its id. */
export function savePlan(
  workspace: Workspace,
  formValues: PlanValues,
  base: PreventivePlan | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const values = { ...formValues, lastDoneValue: await resolveLastDoneValue(writer, formValues) };
    if (!base) {
      const id = workspace.services.crypto.createUuid();
      const localValues = { createdAt: writer.now, occurrenceId: deriveOccurrenceId(id) };
      return writer.create('preventivePlans', values, { id, localValues });
    }
    const isRestarted = STARTING_POINT_FIELDS.some((field) => values[field] !== base[field]);
    await writer.update('preventivePlans', base, values, {
      localValues: isRestarted ? NO_SKIP : {},
    });
    return base.id;
  });
}

export function deletePlan(workspace: Workspace, base: PreventivePlan): Promise<void> {
  return saveChanges(workspace, (writer) => writer.delete('preventivePlans', base));
}

/** Creates the intervention of the plan's current occurrence. Resolves to its id. */
export function generateWork(workspace: Workspace, planId: string): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { orm, now } = writer;
    const { timeZone } = await requireRow(orm, 'organisations', workspace.account.organisationId);
    const day = { today: getDateInZone(now, timeZone), timeZone };
    const summary = await findPlanSummary(orm, planId, day);
    if (!summary) throw new RuleError('errors.record_missing');
    const { plan, meter, openWork } = summary;
    if (openWork) return openWork.id;

    // The device has no row for a deleted record, or for one of a disabled module.
    const procedure = await findRow(orm, 'procedures', plan.procedureId ?? '');
    const questionnaire = await findRow(orm, 'questionnaires', plan.questionnaireId ?? '');
    const assignee = await findRow(orm, 'users', plan.assigneeId ?? '');
    const values = {
      title: plan.title,
      type: 'preventive' as const,
      equipmentId: plan.equipmentId,
      assigneeIds: assignee?.isActive ? [assignee.id] : [],
      procedureId: procedure?.id ?? null,
      questionnaireId: questionnaire?.id ?? null,
      preventivePlanId: plan.id,
      ...getWorkDates(plan, { ...day, meter }, now),
    };
    return createIntervention(writer, values, plan.occurrenceId);
  });
}
