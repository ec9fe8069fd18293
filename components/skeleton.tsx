import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Column } from './layout';

/** The widths of each card's title and subtitle. */
const LINE_WIDTHS = [
  ['70%', '45%'],
  ['55%', '35%'],
  ['62%', '48%'],
] as const;

/** The outlines of cards, shown while their data loads. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  const fill = { backgroundColor: palette.divider };
  const cardColors = { backgroundColor: palette.surface, borderColor: palette.divider };
  return (
    <Column role="progressbar" aria-label={t('states.loading')} aria-busy>
      {LINE_WIDTHS.map(([titleWidth, subtitleWidth], index) => (
        <View key={index} style={[styles.card, cardColors]}>
          {index === 0 && <View style={[styles.band, fill]} />}
          <Column gap="sm" padding="md">
            <View style={[styles.title, fill, { width: titleWidth }]} />
            <View style={[styles.subtitle, fill, { width: subtitleWidth }]} />
          </Column>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
  band: { height: 32 },
  title: { height: 18, borderRadius: RADIUS.badge },
  subtitle: { height: 12, borderRadius: RADIUS.badge },
});
