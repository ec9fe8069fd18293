import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { OUTLINE_WIDTH, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { joinParts } from '@/lib/format';

import { useBoard } from '../board-context';
import type { Day } from '../bookings';
import { CellContent, PersonLoad, useAssignLabel } from '../cell-parts';
import { describeDay } from '../describe';
import { DropZone } from '../drag/zones';
import type { Week } from '../queries';
import { StaffList } from '../staff-list';
import { type Cell, countJobsOnDay, type StaffRow } from '../week';

const MAX_TAB_FONT_SCALE = 1.2;

interface DayTabProps {
  day: Day;
  jobCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayTab({ day, jobCount, isSelected, onPress }: DayTabProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatter, today } = useBoard();

  const idleColor = day === today ? 'link' : 'text';
  const textProps = {
    color: isSelected ? 'surface' : idleColor,
    maxFontSizeMultiplier: MAX_TAB_FONT_SCALE,
  };
  return (
    <DropZone target={{ kind: 'day', day }} style={styles.tabZone}>
      <Pressable
        role="tab"
        aria-selected={isSelected}
        aria-label={joinParts(
          describeDay(day, formatter),
          t('planning.jobCount', { count: jobCount }),
        )}
        onPress={onPress}
        style={({ pressed }) => [
          styles.tab,
          pressed && { backgroundColor: palette.tint },
          isSelected && { backgroundColor: palette.text },
        ]}
      >
        <Text variant="label" {...textProps}>
          {formatter.formatPattern(day, 'EEE')}
        </Text>
        <Text variant="cardTitle" {...textProps}>
          {formatter.formatPattern(day, 'd')}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(jobCount, 3) }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: isSelected ? palette.surface : palette.link }]}
            />
          ))}
        </View>
      </Pressable>
    </DropZone>
  );
}

function PersonDay({ row, cell }: { row: StaffRow; cell: Cell }): ReactNode {
  const palette = usePalette();
  const { canPlan, openCell } = useBoard();
  const label = useAssignLabel(cell);
  return (
    <DropZone
      testID="staff-row"
      target={{ kind: 'cell', cell }}
      style={[styles.person, { borderColor: palette.divider }]}
    >
      <Row gap="lg">
        <PersonLoad row={row} />
        {canPlan && <IconButton icon="add" label={label} onPress={() => openCell(cell)} />}
      </Row>
      <CellContent cell={cell} isRoomy />
    </DropZone>
  );
}

interface DayViewProps extends Week {
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

/** The phone's layout: everyone on one day. A card can be dropped on a person or on a day's tab. */
export function DayView({ days, rows, selectedDay, onSelectDay }: DayViewProps): ReactNode {
  const palette = usePalette();
  const tabBar = useRef<ComponentRef<typeof ScrollView>>(null);

  const dayIndex = Math.max(0, days.indexOf(selectedDay));
  const isLastDay = dayIndex === days.length - 1;
  useEffect(() => {
    if (isLastDay) tabBar.current?.scrollToEnd({ animated: false });
  }, [isLastDay]);

  return (
    <>
      <ScrollView
        ref={tabBar}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={[styles.tabBar, { borderColor: palette.outline, backgroundColor: palette.surface }]}
        contentContainerStyle={styles.tabBarContent}
      >
        <View role="tablist" style={styles.tabs}>
          {days.map((day, index) => (
            <DayTab
              key={day}
              day={day}
              jobCount={countJobsOnDay(rows, day)}
              isSelected={index === dayIndex}
              onPress={() => onSelectDay(day)}
            />
          ))}
        </View>
      </ScrollView>
      <StaffList
        rows={rows}
        renderRow={(row) => <PersonDay row={row} cell={row.cells[dayIndex]!} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the whole width of a small phone, and scroll below 336 dp.
  tabBar: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
  },
  tabBarContent: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tabZone: { flexGrow: 1, width: TOUCH_TARGET },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 6 },
  dots: { height: 6, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: 3 },
  person: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: OUTLINE_WIDTH,
  },
});
