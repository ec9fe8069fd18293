import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { SyncRefreshControl } from '@/components/sync-refresh-control';
import { Text } from '@/components/text';
import { BUTTON_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { useBoard } from '../board-context';
import { CellContent, PersonLoad } from '../cell-parts';
import { type Cell, hasBookings, type StaffRow } from '../week';

/** Fits the widest weekday at a font scale of 1, so that every day's jobs line up. */
const DATE_TEXT_WIDTH = 40;
/** What stays in view above today, which is the person's load on a Monday. */
const TODAY_OFFSET = 120;

function AgendaDay({ cell }: { cell: Cell }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatter, today } = useBoard();
  const { fontScale } = useWindowDimensions();

  const minWidth = DATE_TEXT_WIDTH * fontScale + SPACING.md;
  const isToday = cell.day === today;
  const color = isToday ? 'background' : 'text';
  return (
    <Row gap="md" align="flex-start" style={[styles.day, { borderColor: palette.divider }]}>
      <View
        role="heading"
        accessible
        aria-label={formatter.formatPattern(cell.day, 'EEEE d MMMM')}
        style={[styles.date, { minWidth }, isToday && { backgroundColor: palette.text }]}
      >
        <Text variant="label" color={color}>
          {formatter.formatPattern(cell.day, 'EEE')}
        </Text>
        <Text variant="heading" color={color}>
          {formatter.formatPattern(cell.day, 'd')}
        </Text>
      </View>
      <Column gap="sm" justify="center" isFlexible style={styles.jobs}>
        <CellContent cell={cell} isRoomy />
        {!cell.absence && !hasBookings(cell) && (
          <Text variant="secondary">{t('planning.nothingPlanned')}</Text>
        )}
      </Column>
    </Row>
  );
}

/** One person's week, day by day. It opens on today. */
export function Agenda({ row }: { row: StaffRow }): ReactNode {
  const { today } = useBoard();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolled = useRef(false);

  function scrollToDay({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - TODAY_OFFSET, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    >
      <Card>
        <Column padding="md">
          <PersonLoad row={row} />
        </Column>
      </Card>
      {row.cells.map((cell) => (
        <View key={cell.day} onLayout={cell.day === today ? scrollToDay : undefined}>
          <AgendaDay cell={cell} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  day: { paddingVertical: SPACING.sm, borderBottomWidth: 1 },
  date: {
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  jobs: { minHeight: BUTTON_HEIGHT },
});
