/** Doing the work: timers, steps, the report and completion. */
import { eq } from 'drizzle-orm';

import { requireRow } from '@/lib/database/queries';
import { type Intervention, timeEntries } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { Failure } from './failure/schema';
import { changeStatus, loadUnlockedWork, loadWork, updateAssignees } from './mutations';
import { findRunningWork, listOpenEntries } from './queries';
import { findCompletionError, isRunning, listMissingSteps } from './rules';

/** Ends the user's timer on `work`. Resolves to whether a colleague's is still running. */
async function stopOwnTimer(writer: ChangeWriter, work: Intervention): Promise<boolean> {
  const entries = await listOpenEntries(writer.orm, eq(timeEntries.interventionId, work.id));
  for (const entry of entries.filter(({ userId }) => userId === writer.userId)) {
    // The device's clock may have been set back since the start.
    const end = writer.now > entry.start ? writer.now : entry.start;
    await writer.update('timeEntries', entry, { end }, { label: work.title });
  }
  return entries.some((entry) => entry.userId !== writer.userId && isRunning(entry, work));
}

/** The work itself pauses only when nobody's timer is left running. */
async function pauseOwnWork(
  writer: ChangeWriter,
  work: Intervention,
  reason: string,
): Promise<void> {
  await writer.update('interventions', work, { pauseReason: reason });
  const isColleagueWorking = await stopOwnTimer(writer, work);
  if (!isColleagueWorking && work.status === 'in_progress') {
    await changeStatus(writer, work, 'paused');
  }
}

async function addSelf(writer: ChangeWriter, id: string): Promise<Intervention> {
  const work = await loadWork(writer, id);
  await updateAssignees(writer, work, [...new Set([...work.assigneeIds, writer.userId])]);
  return loadWork(writer, id);
}

export function joinWork(workspace: Workspace, id: string): Promise<unknown> {
  return saveChanges(workspace, (writer) => addSelf(writer, id));
}

/** Starts or resumes the user's timer. It takes the work if needed, and pauses any other. */
export function startWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const runningWork = await findRunningWork(writer.orm, writer.userId, id);
    if (runningWork) await pauseOwnWork(writer, runningWork, '');

    const work = await addSelf(writer, id);
    if (work.status !== 'in_progress') {
      await changeStatus(writer, work, 'in_progress', { pauseReason: '' });
    }
    const entries = await listOpenEntries(writer.orm, eq(timeEntries.interventionId, id));
    if (entries.some((entry) => entry.userId === writer.userId)) return;
    await writer.create(
      'timeEntries',
      { interventionId: id, start: writer.now },
      { label: work.title, localValues: { userId: writer.userId } },
    );
  });
}

export function pauseWork(workspace: Workspace, id: string, reason: string): Promise<void> {
  return saveChanges(workspace, async (writer) =>
    pauseOwnWork(writer, await loadWork(writer, id), reason),
  );
}

/** Replaces the user by `colleagueId`. With null, the user just leaves the work. */
export function handOverWork(
  workspace: Workspace,
  id: string,
  colleagueId: string | null,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await loadWork(writer, id);
    await pauseOwnWork(writer, work, work.pauseReason);
    const remainingIds = work.assigneeIds.filter((userId) => userId !== writer.userId);
    const assigneeIds = [...new Set(colleagueId ? [...remainingIds, colleagueId] : remainingIds)];
    await updateAssignees(writer, await loadWork(writer, id), assigneeIds);
  });
}

export function setStepDone(
  workspace: Workspace,
  id: string,
  stepId: string,
  isDone: boolean,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await loadWork(writer, id);
    const stepsDone = work.stepsDone.filter((doneId) => doneId !== stepId);
    const stepTicks = work.stepTicks.filter((tick) => tick.stepId !== stepId);
    if (isDone) {
      stepsDone.push(stepId);
      stepTicks.push({ stepId, userId: writer.userId, at: writer.now });
    }
    await writer.update('interventions', work, { stepsDone }, { localValues: { stepTicks } });
  });
}

/** `base.report` is the text that the editor loaded or last saved. */
export function saveReport(
  workspace: Workspace,
  base: Intervention,
  report: string,
): Promise<void> {
  return saveChanges(workspace, (writer) => writer.update('interventions', base, { report }));
}

function requireCompletable(work: Intervention): void {
  const errorCode = findCompletionError(work);
  if (errorCode === 'report_required') throw new RuleError('interventions.reportRequired');
  if (errorCode === 'steps_required') {
    const missingSteps = listMissingSteps(work);
    const values = { step: missingSteps[0]?.text ?? '', count: missingSteps.length };
    throw new RuleError('interventions.stepsRequired', values);
  }
}

/** Throws the reason why the work cannot be completed yet, if there is one. */
export async function checkCompletable(workspace: Workspace, id: string): Promise<void> {
  requireCompletable(await workspace.database.read((orm) => requireRow(orm, 'interventions', id)));
}

async function markDone(writer: ChangeWriter, id: string): Promise<void> {
  const work = await loadWork(writer, id);
  requireCompletable(work);
  // The status goes first: ending the last timer alone would make the server pause the work.
  await changeStatus(writer, work, 'done', { completedAt: writer.now, pauseReason: '' });
  await stopOwnTimer(writer, work);
}

export function completeWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, (writer) => markDone(writer, id));
}

export function completeCorrectiveWork(
  workspace: Workspace,
  base: Intervention,
  failure: Failure,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    await writer.update('interventions', base, failure);
    await markDone(writer, base.id);
  });
}

export function correctFailure(
  workspace: Workspace,
  base: Intervention,
  failure: Failure,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    await loadUnlockedWork(writer, base.id);
    await writer.update('interventions', base, failure);
  });
}

export function cancelWork(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await loadWork(writer, id);
    await changeStatus(writer, work, 'cancelled');
    await stopOwnTimer(writer, work);
  });
}
