import { isWeekend, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/text';
import { OUTLINE_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { useBoard } from '../board-context';
import type { Day } from '../bookings';
import { CellContent, PersonLoad, useAssignLabel } from '../cell-parts';
import { describeDay } from '../describe';
import { DropZone } from '../drag/zones';
import type { Week } from '../queries';
import { StaffList } from '../staff-list';
import { useBoardLayout } from '../use-board-layout';
import { type Cell, countJobsOnDay } from '../week';

const PERSON_COLUMN_WIDTH = 124;
const NARROW_COLUMN_WIDTH = 54;

function getColumnStyle(isNarrow: boolean): ViewStyle {
  return isNarrow ? styles.narrowColumn : styles.column;
}

function DayHeader({ day, isNarrow }: { day: Day; isNarrow: boolean }): ReactNode {
  const palette = usePalette();
  const { formatter, today } = useBoard();

  const isToday = day === today;
  const label = describeDay(day, formatter);
  return (
    <View style={[getColumnStyle(isNarrow), isToday && { backgroundColor: palette.text }]}>
      <Text variant="label" color={isToday ? 'surface' : 'text'} style={styles.dayLabel}>
        {isNarrow ? label.replace(' ', '\n') : label}
      </Text>
    </View>
  );
}

function GridCell({ cell, isNarrow }: { cell: Cell; isNarrow: boolean }): ReactNode {
  const palette = usePalette();
  const { canPlan, openCell } = useBoard();
  const label = useAssignLabel(cell);

  const backgroundColor = cell.absence ? palette.background : undefined;
  return (
    <DropZone
      target={{ kind: 'cell', cell }}
      style={[
        getColumnStyle(isNarrow),
        styles.cell,
        { borderColor: palette.divider, backgroundColor },
      ]}
    >
      <View style={styles.cellContent}>
        <CellContent cell={cell} isNarrow={isNarrow} />
      </View>
      {canPlan && (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => openCell(cell)}
          style={({ pressed }) => [styles.freeSpace, pressed && { backgroundColor: palette.tint }]}
        />
      )}
    </DropZone>
  );
}

/** The tablet's layout. A weekend day without work takes a narrow column. */
export function WeekGrid({ days, rows }: Week): ReactNode {
  const palette = usePalette();
  const { fitsSideColumns } = useBoardLayout();

  const narrowDays = days.filter(
    (day) => isWeekend(parseISO(day)) && countJobsOnDay(rows, day) === 0,
  );
  return (
    <View style={[styles.grid, { borderColor: palette.outline, backgroundColor: palette.surface }]}>
      <View style={[styles.header, { borderColor: palette.outline }]}>
        {fitsSideColumns && <View style={styles.personColumn} />}
        {days.map((day) => (
          <DayHeader key={day} day={day} isNarrow={narrowDays.includes(day)} />
        ))}
      </View>
      <StaffList
        rows={rows}
        renderRow={(row) => (
          <View testID="staff-row" style={[styles.row, { borderColor: palette.divider }]}>
            {!fitsSideColumns && (
              <View style={[styles.personBand, { backgroundColor: palette.background }]}>
                <View style={styles.personInBand}>
                  <PersonLoad row={row} />
                </View>
              </View>
            )}
            <View style={styles.cells}>
              {fitsSideColumns && (
                <View style={styles.personColumn}>
                  <PersonLoad row={row} isStacked />
                </View>
              )}
              {row.cells.map((cell, index) => (
                <GridCell key={index} cell={cell} isNarrow={narrowDays.includes(cell.day)} />
              ))}
            </View>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    borderBottomWidth: OUTLINE_WIDTH,
  },
  dayLabel: { paddingLeft: SPACING.sm, paddingVertical: SPACING.md },
  row: { borderBottomWidth: 1 },
  cells: { flexDirection: 'row' },
  personColumn: { width: PERSON_COLUMN_WIDTH, padding: SPACING.md },
  personBand: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  personInBand: { maxWidth: 320 },
  column: { flex: 1 },
  narrowColumn: { width: NARROW_COLUMN_WIDTH },
  cell: { borderLeftWidth: 1 },
  cellContent: { gap: 6, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  freeSpace: { flexGrow: 1, minHeight: TOUCH_TARGET },
});
