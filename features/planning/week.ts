/** The staff × day grid, with each person's load, absences and overlaps. */
import { isWeekend, parseISO } from 'date-fns';

import { isOpen } from '@/features/interventions';
import type { User } from '@/lib/database/tables/organisations';
import type { Absence } from '@/lib/database/tables/planning';

import { type Booking, type Day, findBooking, getDayBounds, HOUR_MS, type Job } from './bookings';

const WORKDAYS_PER_WEEK = 5;

export type Person = Pick<User, 'id' | 'displayName' | 'weeklyHours' | 'isActive'>;

export interface Cell {
  userId: string;
  day: Day;
  /** In the order of their start times. */
  bookings: Booking[];
  absence: Absence | null;
}

export interface StaffRow {
  person: Person;
  cells: Cell[];
  bookedMs: number;
  /** The weekly hours, less a fifth for each weekday of absence. */
  capacityMs: number;
}

export type Clash = 'overlap' | 'absence';

/** Only open work clashes: finished work no longer competes for the person's time. */
export function findClash(booking: Booking, cell: Cell): Clash | null {
  if (!isOpen(booking.job.status)) return null;
  if (cell.absence) return 'absence';
  const hasOverlap = cell.bookings.some(
    (other) =>
      other.job.id !== booking.job.id &&
      isOpen(other.job.status) &&
      other.startMs < booking.endMs &&
      booking.startMs < other.endMs,
  );
  return hasOverlap ? 'overlap' : null;
}

function groupBookingsByUser(jobs: readonly Job[], day: Day): Map<string, Booking[]> {
  const bounds = getDayBounds(day);
  const bookings = jobs
    .flatMap((job) => findBooking(job, bounds) ?? [])
    .sort((first, second) => first.startMs - second.startMs);
  const bookingsByUser = new Map<string, Booking[]>();
  for (const booking of bookings) {
    for (const userId of booking.job.assigneeIds) {
      bookingsByUser.set(userId, [...(bookingsByUser.get(userId) ?? []), booking]);
    }
  }
  return bookingsByUser;
}

function buildRow(person: Person, cells: Cell[]): StaffRow {
  const bookedMs = cells
    .flatMap((cell) => cell.bookings)
    .reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
  const presentDays = cells.filter((cell) => !cell.absence && !isWeekend(parseISO(cell.day)));
  const capacityMs = (person.weeklyHours * HOUR_MS * presentDays.length) / WORKDAYS_PER_WEEK;
  return { person, cells, bookedMs, capacityMs };
}

/** A deactivated person keeps a row for as long as they have work in the week. */
export function buildStaffRows(
  days: readonly Day[],
  people: readonly Person[],
  jobs: readonly Job[],
  absences: readonly Absence[],
): StaffRow[] {
  const columns = days.map((day) => ({
    day,
    bookingsByUser: groupBookingsByUser(jobs, day),
    absences: absences.filter(({ start, end }) => start <= day && day <= end),
  }));
  return people
    .map((person) => {
      const cells = columns.map((column) => ({
        userId: person.id,
        day: column.day,
        bookings: column.bookingsByUser.get(person.id) ?? [],
        absence: column.absences.find(({ userId }) => userId === person.id) ?? null,
      }));
      return buildRow(person, cells);
    })
    .filter(({ person, cells }) => person.isActive || cells.some(hasBookings));
}

export function hasBookings(cell: Cell): boolean {
  return cell.bookings.length > 0;
}

/** Counts a shared job once. */
export function countJobsOnDay(rows: readonly StaffRow[], day: Day): number {
  const cells = rows.flatMap((row) => row.cells).filter((cell) => cell.day === day);
  return new Set(cells.flatMap((cell) => cell.bookings.map(({ job }) => job.id))).size;
}
