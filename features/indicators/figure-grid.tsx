import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/layout';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import type { ListSelection } from '@/components/two-panes';
import { RADIUS, SPACING, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import type { Figure } from './figures';

/** Fits the longest label and value. Where two tiles do not fit, each takes the whole width. */
const MIN_TILE_WIDTH = 154;

export function FigureValue({ value, note }: Pick<Figure, 'value' | 'note'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      {value === null ? (
        <Text variant="cardTitle" color="secondaryText" style={styles.noData}>
          {t('indicators.noData')}
        </Text>
      ) : (
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      <Text variant="secondary">{note}</Text>
    </Column>
  );
}

export function FigureGrid({
  figures,
  selectedId,
  onOpen,
}: ListSelection & { figures: Figure[] }): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();

  const flexBasis = MIN_TILE_WIDTH * fontScale;
  return (
    <Row gap="md" align="stretch" wraps>
      {figures.map((figure) => (
        <PressableSurface
          key={figure.key}
          testID={`figure-${figure.key}`}
          radius={RADIUS.card}
          fill={figure.key === selectedId ? palette.tint : undefined}
          shadowColor={TONES[figure.tone].fill}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis }}
          faceStyle={styles.face}
          onPress={() => onOpen(figure.key)}
        >
          <Text variant="label">{figure.label}</Text>
          <FigureValue {...figure} />
        </PressableSurface>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  noData: { paddingVertical: SPACING.sm },
});
