import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { STATUS_STYLES } from '@/data/statuses';
import { usePalette, useToneColors } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const CARD_WIDTH = 200;
const CARDS = [
  { status: 'assigned', left: 0, top: 10, rotate: '-5deg' },
  { status: 'in_progress', left: 56, top: 38, rotate: '2deg' },
  { status: 'done', left: 116, top: 66, rotate: '-3deg' },
] as const;

function StatusCard({ status, left, top, rotate }: (typeof CARDS)[number]): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { tone, icon } = STATUS_STYLES[status];
  const { fill, text } = useToneColors(tone);

  const colors = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    boxShadow: `4px 4px 0 ${fill}`,
  };
  return (
    <View style={[styles.card, colors, { left, top, transform: [{ rotate }] }]}>
      <Row style={[styles.band, { backgroundColor: fill }]}>
        <Icon name={icon} size={16} color={text} />
        <Text variant="label" color={text} allowFontScaling={false}>
          {t(`statuses.${status}`)}
        </Text>
      </Row>
      <Column gap="xs" padding="sm">
        <View style={[styles.line, { width: '75%', backgroundColor: palette.outline }]} />
        <View style={[styles.line, { width: '45%', backgroundColor: palette.divider }]} />
      </Column>
    </View>
  );
}

/** A drawing of a job's cards, from assigned to done. */
export function WelcomeArt({ scale = 1 }: { scale?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.art, { transform: [{ scale }] }]}>
      {CARDS.map((card) => (
        <StatusCard key={card.status} {...card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { width: 320, height: 144, alignSelf: 'center' },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
  band: {
    height: 26,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.card - OUTLINE_WIDTH,
    borderTopRightRadius: RADIUS.card - OUTLINE_WIDTH,
  },
  line: { height: 8, borderRadius: RADIUS.badge },
});
