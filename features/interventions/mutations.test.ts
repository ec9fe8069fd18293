import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

import type { Intervention } from '@/lib/database/tables/interventions';
import type { Workspace } from '@/lib/workspace';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readOutbox,
  readRow,
  readRows,
  USER_ID,
} from '@/tests/support/device';

import { loadMyWork } from './list/today-queries';
import { canValidateInBulk, listQueue, listRunningTimers } from './manager/queries';
import {
  assignWork,
  deleteIntervention,
  reopenWork,
  saveIntervention,
  validateSeveral,
  validateWork,
} from './mutations';
import {
  cancelWork,
  completeCorrectiveWork,
  completeWork,
  handOverWork,
  pauseWork,
  setStepDone,
  startWork,
} from './work-mutations';

const COLLEAGUE_ID = randomUUID();
const STEPS = [{ id: 'lock', text: 'Lock out', required: true }];
const NOW = new Date();

let workspace: Workspace;

const formatHoursAgo = (hours: number) => subHours(NOW, hours).toISOString();
const readWork = async (id: string) => (await readRow(workspace, 'interventions', id))!;

async function listOpenEntries() {
  return (await readRows(workspace, 'timeEntries')).filter((entry) => entry.end === null);
}

async function insertStartedWork(values: Partial<Intervention> = {}) {
  const { id } = await insertIntervention(workspace, values);
  await startWork(workspace, id);
  return readWork(id);
}

function insertColleagueTimer(interventionId: string) {
  return insertRow(workspace, 'timeEntries', {
    interventionId,
    userId: COLLEAGUE_ID,
    start: formatHoursAgo(1),
  });
}

describe('a technician', () => {
  beforeEach(async () => {
    ({ workspace } = await createTestDevice());
  });

  test('creates work that has no number until the server gives one', async () => {
    const id = await saveIntervention(
      workspace,
      { title: 'Leak', equipmentId: randomUUID() },
      null,
    );

    expect(await readWork(id)).toMatchObject({ number: null, status: 'planned' });
  });

  test('creates work without the procedure that was deleted while the form was open', async () => {
    const values = { title: 'Leak', equipmentId: randomUUID(), procedureId: randomUUID() };

    const id = await saveIntervention(workspace, values, null);

    expect(await readWork(id)).toMatchObject({ procedureId: null, steps: [] });
  });

  test('takes unassigned work by starting it', async () => {
    const work = await insertStartedWork({ status: 'planned', assigneeIds: [] });

    expect(work).toMatchObject({ status: 'in_progress', assigneeIds: [USER_ID] });
  });

  test('pauses the first job by starting a second', async () => {
    const firstWork = await insertStartedWork();

    await insertStartedWork();

    expect((await readWork(firstWork.id)).status).toBe('paused');
  });

  test('has one open time entry after starting two jobs', async () => {
    await insertStartedWork();

    const secondWork = await insertStartedWork();

    expect(await listOpenEntries()).toMatchObject([{ interventionId: secondWork.id }]);
  });

  test("leaves the job in progress by pausing while a colleague's timer runs", async () => {
    const { id } = await insertStartedWork({ assigneeIds: [USER_ID, COLLEAGUE_ID] });
    await insertColleagueTimer(id);

    await pauseWork(workspace, id, 'Break');

    expect((await readWork(id)).status).toBe('in_progress');
  });

  test('pauses the job, with the reason, by stopping its only timer', async () => {
    const { id } = await insertStartedWork();

    await pauseWork(workspace, id, 'Break');

    expect(await readWork(id)).toMatchObject({ status: 'paused', pauseReason: 'Break' });
  });

  test("stops everyone's timer by completing", async () => {
    const { id } = await insertStartedWork({
      assigneeIds: [USER_ID, COLLEAGUE_ID],
      report: 'Fixed.',
    });
    await insertColleagueTimer(id);

    await completeWork(workspace, id);

    expect(await workspace.database.read(listRunningTimers)).toEqual([]);
  });

  test('stops their timer by handing over', async () => {
    const { id } = await insertStartedWork();

    await handOverWork(workspace, id, COLLEAGUE_ID);

    expect(await listOpenEntries()).toEqual([]);
  });

  test('records who ticked a step', async () => {
    const { id } = await insertIntervention(workspace, { steps: STEPS });

    await setStepDone(workspace, id, 'lock', true);

    expect((await readWork(id)).stepTicks).toMatchObject([{ stepId: 'lock', userId: USER_ID }]);
  });

  test('is told which required step blocks completion', async () => {
    const { id } = await insertStartedWork({ steps: STEPS, report: 'Fixed.' });

    await expect(completeWork(workspace, id)).rejects.toMatchObject({
      values: { step: 'Lock out' },
    });
  });

  test('queues the failure, then the status on its own, then the end of the timer', async () => {
    const work = await insertStartedWork({ report: 'Fixed.' });
    const failure = {
      failureCause: 'wear',
      downtimeStart: formatHoursAgo(2),
      downtimeEnd: formatHoursAgo(1),
    } as const;

    await completeCorrectiveWork(workspace, work, failure);

    const payloads = (await readOutbox(workspace)).map((entry) => entry.payload);
    expect(payloads.slice(-3)).toEqual([failure, { status: 'done' }, { end: expect.any(String) }]);
  });

  test('cannot validate', async () => {
    const { id } = await insertIntervention(workspace, { status: 'done' });

    await expect(validateWork(workspace, id)).rejects.toMatchObject({
      messageKey: 'errors.forbidden',
    });
  });

  test.each([
    {
      name: "yesterday's unfinished work",
      values: { plannedStart: formatHoursAgo(30) },
      expectedCount: 1,
    },
    { name: 'overdue work', values: { plannedEnd: formatHoursAgo(30) }, expectedCount: 1 },
    {
      name: "next week's work",
      values: { plannedStart: formatHoursAgo(-7 * 24) },
      expectedCount: 0,
    },
    { name: "a colleague's work", values: { assigneeIds: [COLLEAGUE_ID] }, expectedCount: 0 },
  ])('has $expectedCount card on Today for $name', async ({ values, expectedCount }) => {
    await insertIntervention(workspace, values);

    const page = await workspace.database.read((orm) => loadMyWork(orm, USER_ID, NOW, 20));

    expect(page.summaries).toHaveLength(expectedCount);
  });
});

describe('a manager', () => {
  beforeEach(async () => {
    ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
  });

  test('leaves work started by assigning it from a copy loaded before the start', async () => {
    const staleWork = await insertIntervention(workspace);
    await startWork(workspace, staleWork.id);

    await assignWork(workspace, staleWork, [USER_ID, COLLEAGUE_ID]);

    expect((await readWork(staleWork.id)).status).toBe('in_progress');
  });

  test('has no open time entry after cancelling and reopening their own work', async () => {
    const { id } = await insertStartedWork();

    await cancelWork(workspace, id);
    await reopenWork(workspace, id);

    expect(await listOpenEntries()).toEqual([]);
  });

  test('validates several jobs, skipping one that was reopened meanwhile', async () => {
    const statuses = ['done', 'assigned', 'done'] as const;
    const work = await Promise.all(
      statuses.map((status) => insertIntervention(workspace, { status })),
    );

    await validateSeveral(
      workspace,
      work.map(({ id }) => id),
    );

    expect(await Promise.all(work.map(({ id }) => readWork(id)))).toMatchObject([
      { status: 'validated' },
      { status: 'assigned' },
      { status: 'validated' },
    ]);
  });

  test('cannot delete work that has parts', async () => {
    const work = await insertIntervention(workspace);
    await insertRow(workspace, 'stockMoves', {
      interventionId: work.id,
      itemId: randomUUID(),
      storeId: randomUUID(),
      kind: 'issue',
      qty: -1,
      at: formatHoursAgo(1),
      userId: USER_ID,
    });

    await expect(deleteIntervention(workspace, work)).rejects.toMatchObject({
      messageKey: 'interventions.hasDependants',
    });
  });

  test('cannot delete work that has answers', async () => {
    const work = await insertIntervention(workspace);
    await insertRow(workspace, 'questionnaireResponses', {
      interventionId: work.id,
      questionnaireId: randomUUID(),
      status: 'submitted',
      userId: USER_ID,
      submittedAt: formatHoursAgo(1),
    });

    await expect(deleteIntervention(workspace, work)).rejects.toMatchObject({
      messageKey: 'interventions.hasDependants',
    });
  });

  test('work with a part that awaits a recount is not validated in bulk', async () => {
    const { workspace } = await createTestDevice();
    const { id, createdAt: at } = await insertIntervention(workspace, { status: 'done' });
    const ids = { moveId: 'move', itemId: 'item', storeId: 'store', userId: USER_ID };
    await insertRow(workspace, 'refusedIssues', { ...ids, interventionId: id, qty: 1, at });

    const items = await workspace.database.read((orm) =>
      listQueue(orm, 'toValidate', new Date(), { limit: 10, offset: 0 }),
    );

    expect(items.map(canValidateInBulk)).toEqual([false]);
  });
});
