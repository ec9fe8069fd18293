/** The parts that the grid, the day view and the agenda share. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { RADIUS, SPACING, type Tone, TOUCH_TARGET } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { usePalette } from '@/hooks/use-palette';

import { useBoard } from './board-context';
import { describeDay } from './describe';
import { DraggableJobTile } from './job-tile';
import type { Cell, StaffRow } from './week';

const NEARLY_FULL_FRACTION = 0.9;

function getLoadTone({ bookedMs, capacityMs }: StaffRow): Tone {
  if (bookedMs > capacityMs) return 'red';
  return bookedMs >= capacityMs * NEARLY_FULL_FRACTION ? 'orange' : 'blue';
}

/** A person and their load for the week. It opens their hours and absences. */
export function PersonLoad({ row, isStacked }: { row: StaffRow; isStacked?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useBoard();
  const hasLargeText = useHasLargeText();

  const { person, bookedMs, capacityMs } = row;
  const fraction = capacityMs > 0 ? bookedMs / capacityMs : Math.sign(bookedMs);
  const load =
    capacityMs > 0
      ? t('planning.booked', { percent: Math.round(fraction * 100) })
      : t('planning.unavailable');
  const hours = `${formatter.formatDuration(bookedMs)} / ${formatter.formatDuration(capacityMs)}`;
  const lines = [load, bookedMs > 0 && capacityMs > 0 && hours];
  const tone = getLoadTone(row);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Availability', { userId: person.id })}
      style={({ pressed }) => [
        styles.person,
        !isStacked && styles.inline,
        pressed && styles.pressed,
      ]}
    >
      <Avatar name={person.displayName} />
      <Column gap="xs" isFlexible={!isStacked}>
        <Text variant="strong" numberOfLines={2} style={isStacked && styles.smallName}>
          {person.displayName}
        </Text>
        <Column aria-hidden>
          <ProgressBar fraction={fraction} label={load} tone={tone} />
        </Column>
        <Text variant="secondary" color={tone === 'red' ? 'error' : undefined}>
          {lines.filter(Boolean).join(isStacked || hasLargeText ? '\n' : ' · ')}
        </Text>
      </Column>
    </Pressable>
  );
}

interface CellContentProps {
  cell: Cell;
  isRoomy?: boolean;
  /** Shows an absence as its icon alone. */
  isNarrow?: boolean;
}

/** A day's absence and jobs. */
export function CellContent({ cell, isRoomy, isNarrow }: CellContentProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  const reason = cell.absence && t(`planning.reasons.${cell.absence.reason}`);
  return (
    <>
      {reason && (
        <Row
          gap="xs"
          wraps
          accessible
          role="img"
          aria-label={reason}
          style={[styles.absence, { backgroundColor: palette.divider }]}
        >
          <Icon name="event-busy" size={16} />
          {!isNarrow && <Text variant="caption">{reason}</Text>}
        </Row>
      )}
      {cell.bookings.map(({ job }) => (
        <DraggableJobTile key={job.id} card={{ job, cell }} isRoomy={isRoomy} />
      ))}
    </>
  );
}

/** What screen readers call the button that adds work to `cell`. */
export function useAssignLabel(cell: Cell): string {
  const { t } = useTranslation();
  const { formatter, getUserName } = useBoard();
  const day = describeDay(cell.day, formatter);
  return t('planning.assignTo', { name: getUserName(cell.userId), day });
}

const styles = StyleSheet.create({
  person: { minHeight: TOUCH_TARGET, flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  pressed: { opacity: 0.5 },
  smallName: { fontSize: 14, lineHeight: 18 },
  absence: { padding: 6, borderRadius: RADIUS.badge },
});
