import { isSameMonth, isSameYear, parseISO } from 'date-fns';

import type { Formatter } from '@/lib/format';

import type { Day } from './bookings';

/** "Wed 13" */
export function describeDay(day: Day, formatter: Formatter): string {
  return formatter.formatPattern(day, 'EEE d');
}

/** "11–17 Jan", "25 Jan – 7 Feb", and the year when it is not that of `now`. */
export function describeDayRange(first: Day, last: Day, formatter: Formatter, now: Date): string {
  const end = formatter.formatPattern(
    last,
    isSameYear(parseISO(last), now) ? 'd MMM' : 'd MMM yyyy',
  );
  if (first === last) return end;
  return isSameMonth(parseISO(first), parseISO(last))
    ? `${formatter.formatPattern(first, 'd')}–${end}`
    : `${formatter.formatPattern(first, 'd MMM')} – ${end}`;
}
