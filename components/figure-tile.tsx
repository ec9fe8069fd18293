import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TEXT_STYLES, type Tone } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useToneColors } from '@/hooks/use-palette';

import { PressableSurface } from './pressable-surface';
import { type Color, Text } from './text';

interface FigureTileProps {
  label: string;
  value: string;
  /** Shows `value` as a remark, such as "No data". */
  isMissing?: boolean;
  /** Shows `value` smaller, so that an amount of money fits half the width of a phone. */
  isAmount?: boolean;
  note?: string;
  noteColor?: Color;
  tone: Tone;
  onPress: () => void;
  testID?: string;
}

/** A key figure, which opens the records behind it. */
export function FigureTile({
  label,
  value,
  isMissing,
  isAmount,
  note,
  noteColor,
  tone,
  ...surfaceProps
}: FigureTileProps): ReactNode {
  const { fill } = useToneColors(tone);
  const isCompact = useIsCompactLayout();

  const isSmall = isCompact || isAmount;
  return (
    <PressableSurface
      radius={RADIUS.card}
      shadowColor={fill}
      style={styles.tile}
      faceStyle={[styles.face, isCompact && styles.compactFace]}
      {...surfaceProps}
    >
      <Text variant="label" style={isCompact && styles.compactLabel}>
        {label}
      </Text>
      <View style={styles.value}>
        {isMissing ? (
          <Text variant="cardTitle" color="secondaryText">
            {value}
          </Text>
        ) : (
          <Text variant={isSmall ? 'heading' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        )}
      </View>
      {!!note && (
        <Text variant="secondary" color={noteColor}>
          {note}
        </Text>
      )}
    </PressableSurface>
  );
}

interface FigureGridProps {
  children: ReactNode;
  /** Halved when the text is large. */
  columnCount?: number;
}

export function FigureGrid({ children, columnCount = 2 }: FigureGridProps): ReactNode {
  const fittingCount = useHasLargeText() ? Math.ceil(columnCount / 2) : columnCount;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / fittingCount}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { flexGrow: 1, padding: SPACING.md / 2 },
  tile: { flexGrow: 1 },
  face: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  compactFace: { paddingHorizontal: SPACING.sm },
  compactLabel: { fontSize: 12, letterSpacing: 0.2 },
  value: {
    minHeight: TEXT_STYLES.figure.lineHeight,
    marginTop: SPACING.xs,
    justifyContent: 'center',
  },
});
