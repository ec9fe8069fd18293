import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { OUTLINE_WIDTH, SPACING } from '@/constants/tokens';
import { STATUS_STYLES } from '@/data/statuses';
import { getOverdueMs, isOpen } from '@/features/interventions';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { usePalette, useToneColors } from '@/hooks/use-palette';
import { joinParts } from '@/lib/format';

import { useBoard } from './board-context';
import { getDurationMs } from './bookings';
import { describeDay } from './describe';
import { DragSource } from './drag/zones';
import type { JobCard } from './moves';
import { findClash } from './week';

/** Who and when, as far as a job in the tray has them. */
export function useTrayNote(): (job: JobCard['job']) => string {
  const { t } = useTranslation();
  const { formatter, getUserName } = useBoard();
  return ({ assigneeIds, plannedStart, plannedEnd }) =>
    joinParts(
      assigneeIds.map((id) => getUserName(id)).join(', '),
      plannedStart
        ? formatter.formatDayAndTime(plannedStart)
        : plannedEnd && t('interventions.due', { time: formatter.formatDay(plannedEnd) }),
    );
}

interface JobTileProps {
  card: JobCard;
  /** Larger text, for a tile that has the width of a phone. */
  isRoomy?: boolean;
}

export function JobTile({ card, isRoomy = false }: JobTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatter, now, openCard, getUserName } = useBoard();
  const getTrayNote = useTrayNote();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactLayout();
  const { job, cell } = card;
  const { tone, icon } = STATUS_STYLES[job.status];
  const colors = useToneColors(tone);

  const booking = cell?.bookings.find((candidate) => candidate.job.id === job.id);
  const clash = cell && booking && findClash(booking, cell);
  const durationMs = booking ? booking.endMs - booking.startMs : getDurationMs(job);
  const start = booking ? formatter.formatTime(new Date(booking.startMs)) : `P${job.priority}`;
  const duration = durationMs > 0 ? formatter.formatDuration(durationMs) : '';
  const code =
    isRoomy && !hasLargeText
      ? joinParts(start, duration)
      : `${start} ${duration.replace(/\s/g, '')}`;
  const note = cell ? '' : getTrayNote(job);
  const isOverdue = getOverdueMs(job, now) > 0;
  const status = t(`statuses.${job.status}`);
  // Voice control needs the visible text unbroken and in order, so the rest follows it.
  const description = joinParts(
    job.title,
    note,
    clash && t(`planning.clashes.${clash}`),
    code,
    status,
    isOverdue && t('planning.overdue'),
    cell && joinParts(getUserName(cell.userId), describeDay(cell.day, formatter)),
  );
  return (
    <PressableSurface
      aria-label={description}
      onPress={() => openCard(card)}
      faceStyle={[styles.face, isOverdue && [styles.overdue, { borderColor: palette.error }]]}
    >
      <Column gap="none" style={[styles.body, isRoomy && styles.roomy]}>
        <Text variant={isRoomy ? 'strong' : 'caption'} numberOfLines={3}>
          {job.title}
        </Text>
        {note !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {note}
          </Text>
        )}
        {clash && (
          <Row gap="xs">
            <Icon name="warning" size={14} color="error" />
            <Text variant="caption" color="error">
              {t(`planning.clashes.${clash}`)}
            </Text>
          </Row>
        )}
      </Column>
      <Row
        gap="xs"
        wraps={isRoomy}
        style={[styles.band, isRoomy && styles.roomy, { backgroundColor: colors.fill }]}
      >
        <Icon name={icon} size={isRoomy ? 18 : 13} color={colors.text} />
        <Text
          variant="code"
          color={colors.text}
          isFlexible={!isRoomy}
          style={isRoomy ? styles.code : styles.smallCode}
        >
          {code}
        </Text>
        {isRoomy && !isCompact && (
          <Text variant="label" color={colors.text}>
            {status}
          </Text>
        )}
      </Row>
    </PressableSurface>
  );
}

/** A tile that a planner can drag while its work is open. */
export function DraggableJobTile(props: JobTileProps): ReactNode {
  const { canPlan } = useBoard();
  return (
    <DragSource card={props.card} isEnabled={canPlan && isOpen(props.card.job.status)}>
      <JobTile {...props} />
    </DragSource>
  );
}

const styles = StyleSheet.create({
  // The title is read first, and the band is drawn above it.
  face: { flexDirection: 'column-reverse', overflow: 'hidden' },
  overdue: { borderWidth: OUTLINE_WIDTH + 1 },
  band: { paddingHorizontal: 3, paddingVertical: 3, columnGap: 2 },
  code: { flexGrow: 1 },
  smallCode: { fontSize: 11, lineHeight: 15, letterSpacing: -0.3 },
  body: { flexGrow: 1, paddingHorizontal: 5, paddingVertical: 6 },
  roomy: { paddingHorizontal: SPACING.md, columnGap: SPACING.sm },
});
