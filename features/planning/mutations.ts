import { isOpen, updateAssignees } from '@/features/interventions';
import { requireRow } from '@/lib/database/queries';
import type { User } from '@/lib/database/tables/organisations';
import type { Absence } from '@/lib/database/tables/planning';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { Schedule } from './moves';

/** `from` is the schedule that the user saw. Swapping it with `to` undoes the change. */
export function rescheduleJob(
  workspace: Workspace,
  id: string,
  { from, to }: { from: Schedule; to: Schedule },
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await requireRow(writer.orm, 'interventions', id);
    if (!isOpen(work.status)) throw new RuleError('errors.work_locked');
    const { assigneeIds, ...dates } = to;
    if (dates.plannedStart && dates.plannedEnd && dates.plannedEnd < dates.plannedStart) {
      throw new RuleError('validation.endBeforeStart');
    }
    const base = { ...work, ...from };
    // The dates go first, so the new assignee is notified of work that is already on its day.
    await writer.update('interventions', base, dates);
    await updateAssignees(writer, base, assigneeIds);
  });
}

export function saveWeeklyHours(
  workspace: Workspace,
  base: User,
  weeklyHours: number,
): Promise<void> {
  return saveChanges(workspace, (writer) => writer.update('users', base, { weeklyHours }));
}

/** Creates an absence of `person` when `base` is null. Resolves to its id. */
export function saveAbsence(
  workspace: Workspace,
  person: User,
  values: Pick<Absence, 'start' | 'end' | 'reason'>,
  base: Absence | null,
): Promise<string> {
  const options = { label: person.displayName };
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create('absences', { ...values, userId: person.id }, options);
    await writer.update('absences', base, values, options);
    return base.id;
  });
}

export function deleteAbsence(workspace: Workspace, person: User, base: Absence): Promise<void> {
  return saveChanges(workspace, (writer) =>
    writer.delete('absences', base, { label: person.displayName }),
  );
}
