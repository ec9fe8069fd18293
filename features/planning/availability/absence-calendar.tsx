import { addWeeks, isWeekend, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { OUTLINE_WIDTH, RADIUS, SPACING, TONES } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';
import { formatIsoDate } from '@/lib/calendar-dates';
import type { Absence } from '@/lib/database/tables/planning';

import { type Day, listWeekDays } from '../bookings';
import { describeDayRange } from '../describe';

const WEEK_COUNT = 5;
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

interface CalendarDayProps {
  day: Day;
  isAbsent: boolean;
  isToday: boolean;
}

function CalendarDay({ day, isAbsent, isToday }: CalendarDayProps): ReactNode {
  const palette = usePalette();
  const { formatPattern } = useFormatter();

  const presentColor = isWeekend(parseISO(day)) ? 'secondaryText' : 'text';
  return (
    <View
      style={[
        styles.day,
        isAbsent && { backgroundColor: TONES.purple.fill },
        isToday && { borderColor: palette.text },
      ]}
    >
      <Text variant="code" color={isAbsent ? TONES.purple.text : presentColor} {...TEXT_PROPS}>
        {formatPattern(day, 'd')}
      </Text>
    </View>
  );
}

/** The coming weeks, with absent days filled. Screen readers use the list of absences instead. */
export function AbsenceCalendar({ absences, now }: { absences: Absence[]; now: Date }): ReactNode {
  const formatter = useFormatter();

  const today = formatIsoDate(now);
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    listWeekDays(formatIsoDate(addWeeks(now, index))),
  );
  const days = weeks.flat();
  return (
    <Card>
      <Column gap="xs" padding="md" aria-hidden>
        <Text variant="label" style={styles.title}>
          {describeDayRange(days[0]!, days.at(-1)!, formatter, now)}
        </Text>
        <Row gap="xs">
          {listWeekDays(today).map((day) => (
            <Text key={day} variant="caption" color="secondaryText" isFlexible {...TEXT_PROPS}>
              {formatter.formatPattern(day, 'EEEEEE')}
            </Text>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap="xs">
            {week.map((day) => (
              <CalendarDay
                key={day}
                day={day}
                isAbsent={absences.some(({ start, end }) => start <= day && day <= end)}
                isToday={day === today}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.xs },
  day: {
    flex: 1,
    paddingVertical: 6,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
});
