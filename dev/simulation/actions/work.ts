import {
  assignWork,
  deleteIntervention,
  reopenWork,
  saveIntervention,
  validateWork,
} from '@/features/interventions/mutations';
import { isOpen } from '@/features/interventions/rules';
import { removeSignature, signWork } from '@/features/interventions/signature/mutations';
import {
  addTimeEntry,
  correctTimeEntry,
  deleteTimeEntry,
} from '@/features/interventions/time/mutations';
import {
  cancelWork,
  completeCorrectiveWork,
  handOverWork,
  joinWork,
  pauseWork,
  saveReport,
  setStepDone,
  startWork,
} from '@/features/interventions/work-mutations';
import { rescheduleJob } from '@/features/planning/mutations';
import type { PlanValues } from '@/features/preventives/form/schema';
import { deletePlan, generateWork, savePlan } from '@/features/preventives/mutations';
import { deleteProcedure, saveProcedure } from '@/features/procedures/mutations';
import type { ProcedureValues } from '@/features/procedures/rules';
import type { Intervention, TimeEntry } from '@/lib/database/tables/interventions';

import { type Actions, type Actor, restrictToManagers, UNRESIZED_IMAGES } from '../actor';
import { HOUR_MS, MINUTE_MS } from '../scheduler';

function isOpenWork(work: Intervention): boolean {
  return isOpen(work.status);
}

/** Picks open work that is assigned to the user. */
export function pickOwnWork(actor: Actor): Promise<Intervention> {
  return actor.pickRow(
    'interventions',
    (work) => isOpenWork(work) && work.assigneeIds.includes(actor.userId),
  );
}

function buildPastSpan(actor: Actor): { start: string; end: string } {
  const offsetMs = -actor.random.getInteger(1, 5000) * MINUTE_MS;
  return { start: actor.getInstant(offsetMs - 10 * MINUTE_MS), end: actor.getInstant(offsetMs) };
}

/** Saves several times, as the editor does while the user types. */
async function writeReport(actor: Actor, work: Intervention): Promise<void> {
  let base = work;
  for (let saveCount = actor.random.getInteger(1, 3); saveCount > 0; saveCount -= 1) {
    await actor.pause();
    const report = actor.createText();
    await saveReport(actor.workspace, base, report);
    base = { ...base, report };
  }
}

export const interventions: Actions = {
  async create(actor) {
    const values = {
      title: actor.createText(),
      equipmentId: await actor.pickId('equipment'),
      priority: actor.random.pickOne([1, 2, 3, 4]),
      procedureId: await actor.pickOptionalId('procedures'),
      assigneeIds: actor.viewer.isManager
        ? await actor.pickIds('users')
        : actor.random.pickOne<string[]>([[], [actor.userId]]),
    };
    await saveIntervention(actor.workspace, values, null);
  },
  async edit(actor) {
    const base = await actor.openForm('interventions', isOpenWork);
    const values = {
      title: actor.createText(),
      description: actor.createText(),
      equipmentId: (await actor.pickOptionalId('equipment')) ?? base.equipmentId,
    };
    await saveIntervention(actor.workspace, values, base);
  },
  join: async (actor) => joinWork(actor.workspace, await actor.pickId('interventions', isOpenWork)),
  start: async (actor) => startWork(actor.workspace, (await pickOwnWork(actor)).id),
  async pause(actor) {
    const work = await pickOwnWork(actor);
    actor.require(work.status === 'in_progress');
    await pauseWork(actor.workspace, work.id, actor.createText());
  },
  async handOver(actor) {
    const colleagueId = await actor.pickOptionalId('users', ({ id }) => id !== actor.userId);
    await handOverWork(actor.workspace, (await pickOwnWork(actor)).id, colleagueId);
  },
  async toggleStep(actor) {
    const work = await pickOwnWork(actor);
    actor.require(work.steps.length > 0);
    const stepId = actor.random.pickOne(work.steps).id;
    await setStepDone(actor.workspace, work.id, stepId, !work.stepsDone.includes(stepId));
  },
  writeReport: async (actor) => writeReport(actor, await pickOwnWork(actor)),
  async complete(actor) {
    const work = await pickOwnWork(actor);
    await startWork(actor.workspace, work.id);
    for (const step of work.steps) await setStepDone(actor.workspace, work.id, step.id, true);
    await writeReport(actor, work);
    const { start, end } = buildPastSpan(actor);
    const failure = { failureCause: 'wear', downtimeStart: start, downtimeEnd: end } as const;
    await completeCorrectiveWork(actor.workspace, work, failure);
  },
  async sign(actor) {
    const signature = { signerName: actor.createText(), image: actor.createImage() };
    await signWork(actor.workspace, UNRESIZED_IMAGES, await pickOwnWork(actor), signature);
  },
  async removeSignature(actor) {
    const work = await pickOwnWork(actor);
    actor.require(work.signerName);
    await removeSignature(actor.workspace, work);
  },
  ...restrictToManagers('planning', {
    async assign(actor) {
      const assigneeIds = await actor.pickIds('users');
      await assignWork(
        actor.workspace,
        await actor.openForm('interventions', isOpenWork),
        assigneeIds,
      );
    },
    async reschedule(actor) {
      const work = await actor.openForm('interventions', isOpenWork);
      const offsetMs = actor.random.getInteger(1, 100) * HOUR_MS;
      const to = {
        assigneeIds: [await actor.pickId('users')],
        plannedStart: actor.getInstant(offsetMs),
        plannedEnd: actor.getInstant(offsetMs + HOUR_MS),
      };
      await rescheduleJob(actor.workspace, work.id, { from: work, to });
    },
  }),
  ...restrictToManagers(null, {
    async validate(actor) {
      await validateWork(
        actor.workspace,
        await actor.pickId('interventions', ({ status }) => status === 'done'),
      );
    },
    async reopen(actor) {
      await reopenWork(
        actor.workspace,
        await actor.pickId('interventions', (work) => !isOpenWork(work)),
      );
    },
    cancel: async (actor) =>
      cancelWork(actor.workspace, await actor.pickId('interventions', isOpenWork)),
    async delete(actor) {
      const isUnstarted = ({ status }: Intervention): boolean =>
        ['planned', 'assigned'].includes(status);
      await deleteIntervention(actor.workspace, await actor.openForm('interventions', isUnstarted));
    },
  }),
};

function openTimeEntry(actor: Actor): Promise<TimeEntry> {
  return actor.openForm(
    'timeEntries',
    ({ userId }) => actor.viewer.isManager || userId === actor.userId,
  );
}

export const timeEntries: Actions = {
  create: async (actor) =>
    addTimeEntry(actor.workspace, (await pickOwnWork(actor)).id, buildPastSpan(actor)),
  correct: async (actor) =>
    correctTimeEntry(actor.workspace, await openTimeEntry(actor), buildPastSpan(actor)),
  delete: async (actor) => deleteTimeEntry(actor.workspace, await openTimeEntry(actor)),
};

function buildProcedure(actor: Actor): ProcedureValues {
  const steps = [true, false].map((required) => ({
    id: actor.random.createUuid(),
    text: actor.createText(),
    required,
  }));
  return { name: actor.createText(), steps };
}

export const procedures = restrictToManagers('procedures', {
  create: (actor) => saveProcedure(actor.workspace, buildProcedure(actor), null),
  edit: async (actor) =>
    saveProcedure(actor.workspace, buildProcedure(actor), await actor.openForm('procedures')),
  delete: async (actor) => deleteProcedure(actor.workspace, await actor.openForm('procedures')),
});

async function buildPlan(actor: Actor, equipmentId: string): Promise<PlanValues> {
  const meterId = await actor.pickOptionalId('meters', (row) => row.equipmentId === equipmentId);
  return {
    title: actor.createText(),
    equipmentId,
    intervalDays: actor.random.getInteger(1, 4),
    calendar: null,
    meterId,
    meterInterval: meterId ? 50 : null,
    firstDueDate: null,
    lastDoneAt: null,
    lastDoneValue: null,
    leadDays: 0,
    durationMinutes: 60,
    assigneeId: await actor.pickOptionalId('users'),
    procedureId: await actor.pickOptionalId('procedures'),
    questionnaireId: null,
  };
}

export const preventivePlans = restrictToManagers('preventives', {
  async create(actor) {
    await savePlan(actor.workspace, await buildPlan(actor, await actor.pickId('equipment')), null);
  },
  async edit(actor) {
    const base = await actor.openForm('preventivePlans');
    await savePlan(actor.workspace, await buildPlan(actor, base.equipmentId), base);
  },
  generate: async (actor) => generateWork(actor.workspace, await actor.pickId('preventivePlans')),
  delete: async (actor) => deletePlan(actor.workspace, await actor.openForm('preventivePlans')),
});
