import { addWeeks, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatIsoDate } from '@/lib/calendar-dates';

import { useBoard } from './board-context';
import { type Day, listWeekDays } from './bookings';
import { describeDayRange } from './describe';

interface WeekSwitcherProps {
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

export function WeekSwitcher({ selectedDay, onSelectDay }: WeekSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatter, now } = useBoard();

  function shiftWeek(weekCount: number): void {
    onSelectDay(formatIsoDate(addWeeks(parseISO(selectedDay), weekCount)));
  }

  const days = listWeekDays(selectedDay);
  return (
    <Row gap="lg" justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('planning.previousWeek')}
        onPress={() => shiftWeek(-1)}
      />
      <Text variant="cardTitle" align="center" aria-live="polite">
        {describeDayRange(days[0]!, days[6]!, formatter, now)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('planning.nextWeek')}
        onPress={() => shiftWeek(1)}
      />
    </Row>
  );
}
