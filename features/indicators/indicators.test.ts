import { randomUUID } from 'node:crypto';

import type { Row } from '@/lib/database/collections';
import { createFormatter } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { renderDocument } from '@/lib/print/document';
import { loadViewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertIntervention, insertRow, USER_ID } from '@/tests/support/device';

import { describeFigures } from './figures';
import { countHours, resolvePeriod, splitRange } from './periods';
import { loadIndicators } from './queries';
import { buildReport } from './report';
import type { Scope } from './scope';

const NOW = '2026-10-20T10:00:00.000Z';
const DAY = { today: '2026-10-20', timeZone: 'Europe/Paris' };
const { t } = i18n;
const TEXT_CONTEXT = { t, formatter: createFormatter('en', t, new Date(NOW)) };

type WorkValues = Partial<Row<'interventions'>>;

let workspace: Workspace;
let equipmentId: string;

beforeEach(async () => {
  ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
  equipmentId = (await insertRow(workspace, 'equipment', { name: 'Feed pump' })).id;
});

/** Returns `hour` o'clock UTC on `day` of September 2026, a month of 720 hours. */
function getInstant(day: number, hour: number) {
  return new Date(Date.UTC(2026, 8, day, hour)).toISOString();
}

function insertDoneWork(day: number, values: WorkValues = {}) {
  const dates = { createdAt: getInstant(day, 6), completedAt: getInstant(day, 18) };
  return insertIntervention(workspace, { equipmentId, status: 'done', ...dates, ...values });
}

function insertFailure(day: number, startHour: number, endHour: number, values: WorkValues = {}) {
  const [downtimeStart, downtimeEnd] = [getInstant(day, startHour), getInstant(day, endHour)];
  return insertDoneWork(day, { downtimeStart, downtimeEnd, ...values });
}

function insertTime({ id }: { id: string }, startHour: number, endHour: number) {
  const [start, end] = [getInstant(10, startHour), getInstant(10, endHour)];
  return insertRow(workspace, 'timeEntries', { interventionId: id, userId: USER_ID, start, end });
}

function insertOccurrence(dueDate: string, values: WorkValues) {
  return insertDoneWork(1, { type: 'preventive', preventivePlanId: 'plan', dueDate, ...values });
}

function readIndicators(values: Partial<Scope> = {}) {
  const period = resolvePeriod('2026-09', DAY);
  const scope = { ...DAY, period, locationId: null, userId: null, ...values };
  return workspace.database.read((orm) => loadIndicators(orm, scope, NOW));
}

async function readViewer() {
  return (await workspace.database.read((orm) => loadViewer(orm, workspace.account)))!;
}

async function readFigureValues() {
  const figures = describeFigures(await readIndicators(), await readViewer(), TEXT_CONTEXT);
  return Object.fromEntries(figures.map(({ key, value }) => [key, value]));
}

test('two failures in 720 hours give the reference MTTR, MTBF and availability', async () => {
  await insertTime(await insertFailure(10, 8, 10), 8, 9);
  await insertTime(await insertFailure(10, 12, 16), 12, 14);

  expect(await readFigureValues()).toMatchObject({
    mttr: '1.5\u00a0h',
    mtbf: '357\u00a0h',
    availability: '99.17%',
  });
});

test('a figure with nothing to measure has no value, rather than 0', async () => {
  await insertDoneWork(10);

  expect(await readFigureValues()).toEqual({
    open: '0',
    closed: '1',
    mttr: null,
    latePlans: null,
    mtbf: null,
    availability: null,
    compliance: null,
    plannedShare: null,
  });
});

test('overlapping time entries count once towards the repair time', async () => {
  const work = await insertDoneWork(10);
  await insertTime(work, 8, 12);
  await insertTime(work, 9, 10);
  await insertTime(work, 11, 13);

  expect((await readIndicators()).mttrHours).toBe(5);
});

test('a repair without recorded time counts towards the number of repairs', async () => {
  await insertTime(await insertDoneWork(10), 8, 12);
  await insertDoneWork(11);

  expect(await readIndicators()).toMatchObject({ repairCount: 2, mttrHours: 2 });
});

test('time entries that start together count once towards the repair time', async () => {
  const work = await insertDoneWork(10);
  await insertTime(work, 8, 11);
  await insertTime(work, 8, 11);
  await insertTime(work, 8, 9);

  expect((await readIndicators()).mttrHours).toBe(3);
});

test('work is counted in the week in which it was opened or closed, unless cancelled', async () => {
  await insertDoneWork(1, { completedAt: getInstant(8, 12) });
  await insertDoneWork(9);
  await insertDoneWork(9, { status: 'cancelled', completedAt: null });
  await insertDoneWork(-3);

  const { buckets, previousClosedCount } = await readIndicators();

  expect(buckets.map(({ openedCount }) => openedCount)).toEqual([1, 1, 0, 0, 0]);
  expect(buckets.map(({ closedCount }) => closedCount)).toEqual([0, 2, 0, 0, 0]);
  expect(previousClosedCount).toBe(1);
});

test('overlapping stoppages of one machine count once towards its downtime', async () => {
  await insertFailure(10, 8, 12);
  await insertFailure(10, 10, 13);

  expect(await readIndicators()).toMatchObject({ failureCount: 2, downtimeHours: 5 });
});

test('a stoppage inside a longer one adds no downtime', async () => {
  await insertFailure(10, 8, 16);
  await insertFailure(10, 9, 10);
  await insertFailure(10, 11, 12);

  expect(await readIndicators()).toMatchObject({ failureCount: 3, downtimeHours: 8 });
});

test('a stoppage that began before the period adds downtime, but no failure', async () => {
  await insertFailure(1, -10, 1);

  expect(await readIndicators()).toMatchObject({ failureCount: 0, downtimeHours: 3 });
});

test('only corrective work that stopped the machine is a failure', async () => {
  await insertFailure(10, 8, 9, { failureCause: 'wear' });
  await insertFailure(11, 8, 9, { type: 'preventive' });
  await insertFailure(12, 8, 9, { status: 'cancelled', completedAt: null });
  await insertDoneWork(13, { failureCause: 'wear' });

  expect((await readIndicators()).causes).toEqual([{ cause: 'wear', failureCount: 1 }]);
});

test('the machine with the most failures ranks first', async () => {
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan' });
  await insertFailure(10, 0, 12);
  await insertFailure(11, 8, 9, { equipmentId: fan.id });
  await insertFailure(12, 8, 9, { equipmentId: fan.id });

  expect((await readIndicators()).machines.map(({ name }) => name)).toEqual(['Fan', 'Feed pump']);
});

test('the overall MTBF includes maintained machines that did not stop', async () => {
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan' });
  await insertFailure(10, 8, 10);
  await insertDoneWork(-30, { equipmentId: fan.id });

  expect((await readIndicators()).mtbfHours).toBe(2 * 720 - 2);
});

test('a short stop of another machine lowers the overall availability', async () => {
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan' });
  await insertFailure(10, 0, 12);
  await insertDoneWork(5, { equipmentId: fan.id });
  const { availability } = await readIndicators();

  await insertFailure(11, 8, 9, { equipmentId: fan.id });

  expect((await readIndicators()).availability).toBeLessThan(availability!);
});

test('equipment without work by the end of the period is not a maintained machine', async () => {
  await insertDoneWork(35);

  expect((await readIndicators()).machineCount).toBe(0);
});

test('a machine whose stop was recorded after the period is a maintained machine', async () => {
  await insertFailure(30, 8, 10, { createdAt: getInstant(35, 8) });

  expect((await readIndicators()).machineCount).toBe(1);
});

test('maintained machines are counted within the location', async () => {
  const hall = await insertRow(workspace, 'locations', { name: 'Hall' });
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan', locationId: hall.id });
  await insertDoneWork(10, { equipmentId: fan.id });
  await insertDoneWork(10);

  expect((await readIndicators({ locationId: hall.id })).machineCount).toBe(1);
});

test('compliance includes late, missed and cancelled occurrences', async () => {
  await insertOccurrence('2026-09-01', {});
  await insertOccurrence('2026-09-08', { completedAt: getInstant(16, 9), missedCount: 1 });
  await insertOccurrence('2026-09-22', { status: 'cancelled', completedAt: null });

  expect(await readIndicators()).toMatchObject({ onTimeCount: 1, dueCount: 4 });
});

test("an occurrence is on time until the organisation's midnight", async () => {
  await insertOccurrence('2026-09-08', { completedAt: getInstant(8, 21) });
  await insertOccurrence('2026-09-15', { completedAt: getInstant(15, 22) });

  expect(await readIndicators()).toMatchObject({ onTimeCount: 1, dueCount: 2 });
});

test('an overdue plan without generated work counts against compliance', async () => {
  const schedule = { intervalDays: 90, firstDueDate: '2026-09-20', createdAt: getInstant(1, 8) };
  const plan = { title: 'Service', equipmentId, occurrenceId: randomUUID(), ...schedule };
  await insertRow(workspace, 'preventivePlans', plan);

  expect(await readIndicators()).toMatchObject({ latePlanCount: 1, dueCount: 1 });
});

test('the planned share is preventive hours over all hours', async () => {
  await insertTime(await insertDoneWork(10, { type: 'preventive' }), 8, 9);
  await insertTime(await insertDoneWork(10), 9, 12);

  expect((await readFigureValues()).plannedShare).toBe('25%');
});

test('work finished after a past month was still open at its end', async () => {
  await insertDoneWork(10, { completedAt: getInstant(35, 8), plannedEnd: getInstant(11, 8) });
  await insertDoneWork(35, { status: 'assigned', completedAt: null });

  expect(await readIndicators()).toMatchObject({ openCount: 1, overdueCount: 1, closedCount: 0 });
});

test('a location covers the locations inside it', async () => {
  const site = await insertRow(workspace, 'locations', { name: 'Site' });
  const hall = await insertRow(workspace, 'locations', { name: 'Hall', parentId: site.id });
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan', locationId: hall.id });
  await insertDoneWork(10, { equipmentId: fan.id });
  await insertDoneWork(10);

  expect((await readIndicators({ locationId: site.id })).closedCount).toBe(1);
});

test('worked hours and stoppages are limited to the location', async () => {
  const hall = await insertRow(workspace, 'locations', { name: 'Hall' });
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan', locationId: hall.id });
  await insertTime(await insertFailure(10, 8, 9, { equipmentId: fan.id }), 8, 10);
  await insertTime(await insertFailure(10, 8, 12), 8, 12);

  expect(await readIndicators({ locationId: hall.id })).toMatchObject({
    downtimeHours: 1,
    totalHours: 2,
  });
});

test("own figures leave out colleagues' work", async () => {
  await insertDoneWork(10);
  await insertDoneWork(10, { assigneeIds: [randomUUID()] });

  expect((await readIndicators({ userId: USER_ID })).closedCount).toBe(1);
});

test('an equipment name stays text in the report', async () => {
  const machine = await insertRow(workspace, 'equipment', { name: '<img src=x>' });
  await insertFailure(10, 8, 9, { equipmentId: machine.id });

  const report = buildReport(await readIndicators(), await readViewer(), TEXT_CONTEXT, 'en');

  expect(renderDocument(report)).toContain('&lt;img src=x&gt;');
});

test.each([
  ['7days', '2026-10-14', '2026-10-21'],
  ['30days', '2026-09-21', '2026-10-21'],
  ['12months', '2025-11-01', '2026-10-21'],
  ['2026-10', '2026-10-01', '2026-10-21'],
  ['2026-13', '2026-09-21', '2026-10-21'],
])('the period %s runs from %s to before %s', (key, startDate, endDate) => {
  expect(resolvePeriod(key, DAY)).toMatchObject({ startDate, endDate });
});

test('a month with a clock change has its real length', () => {
  expect(countHours(resolvePeriod('2026-03', DAY))).toBe(743);
});

test('weeks start on Monday and are cut at the ends of the period', () => {
  const weeks = splitRange(resolvePeriod('2026-09', DAY), 'week', DAY.timeZone);

  expect(weeks.map(({ startDate }) => startDate.slice(8))).toEqual(['01', '07', '14', '21', '28']);
});
