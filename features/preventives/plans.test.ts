import { randomUUID } from 'node:crypto';

import { addDaysToDate, getDateInZone, getInstantInZone } from '@/lib/calendar-dates';
import type { Row } from '@/lib/database/collections';
import { createFormatter } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow, readRow, readRows, USER_ID } from '@/tests/support/device';

import { describeDue } from './describe-plan';
import { buildForecast, listUnrecordedDates } from './forecast';
import { addWeekTotals } from './forecast-row';
import { buildPlanInput, buildPlanSchema, type PlanInput } from './form/schema';
import { generateWork, savePlan } from './mutations';
import { findPlanSummary, listPlanSummaries, matchPlanSearch } from './queries';
import { deriveOccurrenceId } from './schedule';

const NOW = '2026-10-20T10:00:00.000Z';
const DAY = { today: getDateInZone(NOW, 'Europe/Paris'), timeZone: 'Europe/Paris' };
const schema = buildPlanSchema('en', () => new Date(NOW));

let workspace: Workspace;
let equipmentId: string;

beforeEach(async () => {
  ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
  workspace.services.clock.now = () => new Date(NOW);
  equipmentId = (await insertRow(workspace, 'equipment', { name: 'Feed pump' })).id;
});

const getDate = (dayOffset: number) => addDaysToDate(DAY.today, dayOffset);
const getInstant = (dayOffset: number) => getInstantInZone(getDate(dayOffset), DAY.timeZone, 9);

function insertPlan(values: Partial<Row<'preventivePlans'>>) {
  const id = randomUUID();
  const defaults = { title: 'Service', equipmentId, createdAt: getInstant(-100) };
  return insertRow(workspace, 'preventivePlans', {
    ...defaults,
    id,
    occurrenceId: deriveOccurrenceId(id),
    ...values,
  });
}

/** Each reading is `[dayOffset, value]`, and optionally more of its fields. */
async function insertMeter(...readings: [number, number, Partial<Row<'meterReadings'>>?][]) {
  const meterId = (await insertRow(workspace, 'meters', { equipmentId, name: 'Hours' })).id;
  for (const [dayOffset, value, fields] of readings) {
    const reading = { meterId, value, takenAt: getInstant(dayOffset), userId: USER_ID };
    await insertRow(workspace, 'meterReadings', { ...reading, ...fields });
  }
  return meterId;
}

async function readSummary(id: string) {
  return (await workspace.database.read((orm) => findPlanSummary(orm, id, DAY)))!;
}

async function changeStatus(id: string, status: 'done' | 'cancelled' | 'planned') {
  const work = (await readRow(workspace, 'interventions', id))!;
  const localValues = { completedAt: status === 'done' ? NOW : null };
  await saveChanges(workspace, (writer) =>
    writer.update('interventions', work, { status }, { localValues }),
  );
}

async function deleteWork(id: string) {
  const work = (await readRow(workspace, 'interventions', id))!;
  await saveChanges(workspace, (writer) => writer.delete('interventions', work));
}

function buildInput(values: Partial<PlanInput>) {
  return { ...buildPlanInput(null, equipmentId, 'en'), title: 'Service', ...values };
}

describe('the state of a plan', () => {
  test.each([
    [-1, 'overdue'],
    [0, 'due'],
    [1, 'upcoming'],
  ])('a due date %i days from today is %s', async (dayOffset, expected) => {
    const { id } = await insertPlan({ intervalDays: 7, firstDueDate: getDate(dayOffset) });

    expect((await readSummary(id)).state).toBe(expected);
  });

  test.each([
    [499, 'upcoming'],
    [500, 'due'],
    [501, 'overdue'],
  ])('a reading of %i against a threshold of 500 is %s', async (value, expected) => {
    const meterId = await insertMeter([-1, value]);
    const { id } = await insertPlan({ meterId, meterInterval: 500, lastDoneValue: 0 });

    expect((await readSummary(id)).state).toBe(expected);
  });

  test.each([
    ['its last reading', null, 300],
    ['its final value', 1250, 250],
  ])('a replaced meter counts up to %s', async (_, finalValue, expected) => {
    const meterId = await insertMeter([-5, 1200], [-2, 0, { replaced: true, finalValue }]);
    const lastDone = { lastDoneValue: 1000, lastDoneAt: getInstant(-9) };
    const { id } = await insertPlan({ meterId, meterInterval: 500, ...lastDone });

    expect((await readSummary(id)).dueValue).toBe(expected);
  });

  test('a threshold that the old meter had passed is not shown as a reading', async () => {
    const meterId = await insertMeter([-5, 1600], [-2, 0, { replaced: true }]);
    const lastDone = { lastDoneValue: 1000, lastDoneAt: getInstant(-9) };
    const { id } = await insertPlan({ meterId, meterInterval: 500, ...lastDone });
    const t = i18n.getFixedT('en');

    const text = describeDue(await readSummary(id), t, createFormatter('en', t, new Date(NOW)));

    expect(text).toBe('Due before the meter was replaced');
  });

  test('a search by equipment name lists its most urgent plan first', async () => {
    await insertPlan({ title: 'A', intervalDays: 7, firstDueDate: getDate(5) });
    await insertPlan({ title: 'B', intervalDays: 7, firstDueDate: getDate(-5) });
    await insertPlan({ title: 'C', intervalDays: 7, equipmentId: randomUUID() });

    const summaries = await workspace.database.read((orm) =>
      listPlanSummaries(orm, matchPlanSearch('pump'), DAY),
    );

    expect(summaries.map(({ plan }) => plan.title)).toEqual(['B', 'A']);
  });
});

describe('generating work', () => {
  test('generating twice creates one intervention, with the derived id', async () => {
    const plan = await insertPlan({ intervalDays: 7, assigneeId: USER_ID });

    await generateWork(workspace, plan.id);
    await generateWork(workspace, plan.id);

    expect(await readRows(workspace, 'interventions')).toMatchObject([
      { id: plan.occurrenceId, type: 'preventive', status: 'assigned' },
    ]);
  });

  test('a deleted procedure is left out', async () => {
    const plan = await insertPlan({ intervalDays: 7, procedureId: randomUUID() });

    await generateWork(workspace, plan.id);

    expect(await readRows(workspace, 'interventions')).toMatchObject([{ procedureId: null }]);
  });

  test('an unsent completion moves the plan on', async () => {
    const meterId = await insertMeter([-1, 520]);
    const plan = await insertPlan({ intervalDays: 7, meterId, meterInterval: 500 });

    await changeStatus(await generateWork(workspace, plan.id), 'done');

    expect(await readSummary(plan.id)).toMatchObject({ dueDate: getDate(7), dueValue: 1020 });
  });

  test.each([
    ['cancellation', (id: string) => changeStatus(id, 'cancelled')],
    ['deletion', deleteWork],
  ])('an unsent %s is followed by the next occurrence', async (_, closeWork) => {
    const plan = await insertPlan({ intervalDays: 7 });
    await closeWork(await generateWork(workspace, plan.id));

    const id = await generateWork(workspace, plan.id);

    expect(await readRow(workspace, 'interventions', id)).toMatchObject({
      id: deriveOccurrenceId(plan.occurrenceId),
      dueDate: getDate(7),
    });
  });

  test('reopened work makes the plan overdue again', async () => {
    const plan = await insertPlan({ intervalDays: 7 });
    const id = await generateWork(workspace, plan.id);
    await changeStatus(id, 'done');

    await changeStatus(id, 'planned');

    expect(await readSummary(plan.id)).toMatchObject({ state: 'overdue', openWork: { id } });
  });
});

describe('the forecast', () => {
  async function listForecastDates(id: string) {
    return buildForecast([await readSummary(id)], DAY.today).map((item) => item.date);
  }

  test('an overdue plan repeats from today', async () => {
    const { id } = await insertPlan({ intervalDays: 40, firstDueDate: getDate(-10) });

    expect(await listForecastDates(id)).toEqual([0, 40, 80].map(getDate));
  });

  test('a meter plan follows the recent usage', async () => {
    const meterId = await insertMeter([-11, 200], [-1, 300]);
    const { id } = await insertPlan({ meterId, meterInterval: 500, lastDoneValue: 0 });

    expect(await listForecastDates(id)).toEqual([19, 69].map(getDate));
  });

  test('an overdue calendar plan returns to its calendar', async () => {
    const { id } = await insertPlan({ calendar: 'monthly', firstDueDate: '2026-08-31' });

    const expectedDates = [DAY.today, '2026-10-31', '2026-11-30', '2026-12-31'];
    expect(await listForecastDates(id)).toEqual(expectedDates);
  });

  test('a plan by days or meter follows whichever comes first', async () => {
    const meterId = await insertMeter([-11, 200], [-1, 300]);
    const lastDone = { lastDoneValue: 0, lastDoneAt: getInstant(-20) };
    const { id } = await insertPlan({ intervalDays: 45, meterId, meterInterval: 500, ...lastDone });

    expect(await listForecastDates(id)).toEqual([19, 64].map(getDate));
  });

  test('a meter plan without a usage rate has no forecast', async () => {
    const meterId = await insertMeter([-1, 300]);
    const { id } = await insertPlan({ meterId, meterInterval: 500, lastDoneValue: 0 });

    expect(await listForecastDates(id)).toEqual([]);
  });

  test('a week totals the durations of its occurrences', async () => {
    const { id } = await insertPlan({
      intervalDays: 2,
      firstDueDate: DAY.today,
      durationMinutes: 30,
    });

    const [firstEntry] = addWeekTotals(buildForecast([await readSummary(id)], DAY.today));

    expect(firstEntry!.week).toEqual({ startDate: '2026-10-19', itemCount: 3, totalMinutes: 90 });
  });

  test('calendar dates that pass while work is open are unrecorded', async () => {
    const { id } = await insertPlan({ calendar: 'weekly', firstDueDate: getDate(-16) });
    await generateWork(workspace, id);

    expect(listUnrecordedDates(await readSummary(id), DAY)).toEqual([-9, -2].map(getDate));
  });
});

describe('the form', () => {
  test.each<[Partial<PlanInput>, string[]]>([
    [{ trigger: 'days', intervalDays: '0' }, ['intervalDays']],
    [{ trigger: 'either', intervalDays: '1.5' }, ['intervalDays', 'meterId', 'meterInterval']],
    [{ trigger: 'calendar' }, ['firstDueDate']],
    [{ intervalDays: '7', lastDoneAt: getInstant(1) }, ['lastDoneAt']],
  ])('%j is refused at %j', (values, expected) => {
    const { error } = schema.safeParse(buildInput(values));

    expect(error?.issues.map((issue) => issue.path[0])).toEqual(expected);
  });

  test('the fields of another trigger are not saved', () => {
    const input = buildInput({ trigger: 'days', intervalDays: '7', meterInterval: '500' });

    expect(schema.parse(input)).toMatchObject({ calendar: null, meterInterval: null });
  });

  test('an empty last reading comes from the history of the meter', async () => {
    const meterId = await insertMeter([-9, 100], [-1, 300]);
    const lastDoneAt = getInstant(-5);
    const input = buildInput({ trigger: 'meter', meterId, meterInterval: '7,5', lastDoneAt });

    const id = await savePlan(workspace, schema.parse(input), null);

    expect((await readSummary(id)).dueValue).toBe(107.5);
  });
});
