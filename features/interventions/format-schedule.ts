import { isSameDay, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { Intervention } from '@/lib/database/tables/interventions';
import type { Formatter } from '@/lib/format';

export function formatSpan(start: string, end: string, formatter: Formatter): string {
  const formattedStart = formatter.formatTimestamp(start);
  return isSameDay(parseISO(start), parseISO(end))
    ? `${formattedStart}–${formatter.formatTime(end)}`
    : `${formattedStart} – ${formatter.formatDayAndTime(end)}`;
}

/** "14:00–15:30", "tomorrow 08:00–10:00", "due 12 Jan 11:00", or '' for unscheduled work. */
export function formatSchedule(
  { plannedStart, plannedEnd }: Pick<Intervention, 'plannedStart' | 'plannedEnd'>,
  formatter: Formatter,
  t: TFunction,
): string {
  if (!plannedStart) {
    return plannedEnd
      ? t('interventions.due', { time: formatter.formatDayAndTime(plannedEnd) })
      : '';
  }
  return plannedEnd
    ? formatSpan(plannedStart, plannedEnd, formatter)
    : formatter.formatTimestamp(plannedStart);
}
