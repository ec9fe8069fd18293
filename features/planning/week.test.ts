import { parseISO } from 'date-fns';

import type { Absence } from '@/lib/database/tables/planning';
import { buildDates, buildInstant, MONDAY } from '@/tests/support/planning';

import { buildHoursSchema } from './availability/schemas';
import { HOUR_MS, type Job, listWeekDays } from './bookings';
import { createDragController } from './drag/controller';
import { planMove } from './moves';
import { buildStaffRows, findClash } from './week';

const DAYS = listWeekDays(MONDAY);
const WEEK_BEFORE = parseISO('2027-01-04');
const ANA = { id: 'ana', displayName: 'Ana', weeklyHours: 35, isActive: true };
const BEN = { ...ANA, id: 'ben', displayName: 'Ben' };

function buildJob(start: string, end: string, fields: Partial<Job> = {}): Job {
  const job = { id: start, title: 'Job', status: 'assigned', priority: 3 } as const;
  return { ...job, assigneeIds: [ANA.id], ...buildDates(start, end), ...fields };
}

function buildAbsence(start: string, end: string) {
  return { userId: ANA.id, start, end } as Absence;
}

function buildRows(jobs: Job[], absences: Absence[] = []) {
  const [ana, ben] = buildStaffRows(DAYS, [ANA, BEN], jobs, absences);
  return { ana: ana!, ben: ben! };
}

function listMondayClashes(jobs: Job[], absences: Absence[] = []) {
  const cell = buildRows(jobs, absences).ana.cells[0]!;
  return cell.bookings.map((booking) => findClash(booking, cell));
}

describe('load', () => {
  test.each([
    ['a job within a day', '11T08:00', '11T10:30', [2.5, 0, 0, 0, 0, 0, 0]],
    ['a night shift', '11T22:00', '12T06:00', [2, 6, 0, 0, 0, 0, 0]],
    ['a job that ends at midnight', '11T20:00', '12T00:00', [4, 0, 0, 0, 0, 0, 0]],
    ['a job over several days', '12T14:00', '14T10:00', [0, 2, 8, 2, 0, 0, 0]],
    ['a job across the weekend', '15T08:00', '18T16:00', [0, 0, 0, 0, 8, 0, 0]],
    ['a job begun the week before', '08T08:00', '11T12:00', [4, 0, 0, 0, 0, 0, 0]],
  ])('%s books its working hours', (_name, start, end, expectedHours) => {
    const { cells } = buildRows([buildJob(start, end)]).ana;

    const hours = cells.map(({ bookings: [booking] }) =>
      booking ? (booking.endMs - booking.startMs) / HOUR_MS : 0,
    );
    expect(hours).toEqual(expectedHours);
  });

  test('a shared job counts in full for each assignee', () => {
    const { ana, ben } = buildRows([
      buildJob('11T08:00', '11T10:00', { assigneeIds: ['ana', 'ben'] }),
    ]);

    expect([ana.bookedMs, ben.bookedMs]).toEqual([2 * HOUR_MS, 2 * HOUR_MS]);
  });

  test('each weekday of absence takes a fifth of the weekly hours, once', () => {
    const absences = [
      buildAbsence('2027-01-14', '2027-01-20'),
      buildAbsence('2027-01-15', '2027-01-15'),
    ];

    expect(buildRows([], absences).ana.capacityMs).toBe(21 * HOUR_MS);
  });

  test('a deactivated person has a row only while they have work', () => {
    const people = [ANA, BEN].map((person) => ({ ...person, isActive: false }));

    const rows = buildStaffRows(DAYS, people, [buildJob('11T08:00', '11T09:00')], []);

    expect(rows.map((row) => row.person.id)).toEqual([ANA.id]);
  });

  test.each([
    ['37,5', true],
    ['0', true],
    ['-1', false],
    ['169', false],
  ])('weekly hours of %s are valid: %s', (weeklyHours, isValid) => {
    expect(buildHoursSchema('en').safeParse({ weeklyHours }).success).toBe(isValid);
  });
});

describe('clashes', () => {
  test('overlapping jobs clash, and consecutive ones do not', () => {
    const jobs = [
      buildJob('11T08:00', '11T10:00'),
      buildJob('11T09:00', '11T11:00'),
      buildJob('11T11:00', '11T12:00'),
    ];

    expect(listMondayClashes(jobs)).toEqual(['overlap', 'overlap', null]);
  });

  test('finished work clashes with nothing', () => {
    const jobs = [
      buildJob('11T08:00', '11T10:00', { status: 'done' }),
      buildJob('11T09:00', '11T11:00'),
    ];

    expect(listMondayClashes(jobs)).toEqual([null, null]);
  });

  test('work on a day of absence clashes', () => {
    const jobs = [buildJob('11T08:00', '11T10:00')];

    expect(listMondayClashes(jobs, [buildAbsence(MONDAY, MONDAY)])).toEqual(['absence']);
  });
});

describe('moves', () => {
  const undatedJob = buildJob('11T00:00', '11T00:00', {
    assigneeIds: [],
    plannedStart: null,
    plannedEnd: null,
  });

  test('a move keeps the times of day and the other assignees', () => {
    const job = buildJob('11T09:00', '11T11:00', { assigneeIds: ['ana', 'cy'] });
    const { ana, ben } = buildRows([job]);

    const schedule = planMove(
      { job, cell: ana.cells[0]! },
      { kind: 'cell', cell: ben.cells[2]! },
      WEEK_BEFORE,
    );

    expect(schedule).toEqual({ assigneeIds: ['ben', 'cy'], ...buildDates('13T09:00', '13T11:00') });
  });

  test('moving the second day of a long job shifts the whole job', () => {
    const job = buildJob('11T08:00', '12T16:00');
    const cell = buildRows([job]).ana.cells[1]!;

    const schedule = planMove({ job, cell }, { kind: 'day', day: '2027-01-13' }, WEEK_BEFORE);

    expect(schedule).toMatchObject(buildDates('12T08:00', '13T16:00'));
  });

  test('a job without dates takes the first free hour', () => {
    const { ana } = buildRows([buildJob('11T08:00', '11T10:00'), buildJob('11T10:30', '11T12:00')]);

    const schedule = planMove(
      { job: undatedJob, cell: null },
      { kind: 'cell', cell: ana.cells[0]! },
      WEEK_BEFORE,
    );

    expect(schedule).toEqual({ assigneeIds: ['ana'], ...buildDates('11T12:00', '11T13:00') });
  });

  test('a job without dates that is given today does not start in the past', () => {
    const cell = buildRows([]).ana.cells[0]!;
    const now = new Date(buildInstant('11T14:05'));

    const schedule = planMove({ job: undatedJob, cell: null }, { kind: 'cell', cell }, now);

    expect(schedule.plannedStart).toBe(buildInstant('11T14:15'));
  });

  test('a drop on the tray unassigns only the card’s person', () => {
    const job = buildJob('11T09:00', '11T11:00', { assigneeIds: ['ana', 'ben'] });
    const cell = buildRows([job]).ana.cells[0]!;

    expect(planMove({ job, cell }, { kind: 'tray' }, WEEK_BEFORE).assigneeIds).toEqual(['ben']);
  });

  test('a target that is scrolled out of its list cannot take a drop', () => {
    const controller = createDragController();
    const measure = () => ({ x: 0, y: 0, width: 100, height: 100 });
    const viewport = { measure: () => ({ x: 0, y: 50, width: 100, height: 500 }) };
    controller.sources.add({
      id: 'card',
      value: { job: undatedJob, cell: null },
      measure,
      viewport: null,
    });
    controller.targets.add({ id: 'tray', value: { kind: 'tray' }, measure, viewport });
    controller.lift({ x: 10, y: 10 });

    expect(controller.findDrop({ x: 10, y: 10 })).toBeNull();
    expect(controller.findDrop({ x: 10, y: 60 })).not.toBeNull();
  });
});
