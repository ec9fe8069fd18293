import { isSameDay, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { Intervention } from '@/lib/database/tables/interventions';
import type { Formatter } from '@/lib/format';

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
  const start = formatter.formatTimestamp(plannedStart);
  if (!plannedEnd) return start;
  return isSameDay(parseISO(plannedStart), parseISO(plannedEnd))
    ? `${start}–${formatter.formatTime(plannedEnd)}`
    : `${start} – ${formatter.formatDayAndTime(plannedEnd)}`;
}
