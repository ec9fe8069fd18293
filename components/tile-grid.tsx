import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/tokens';
import type { IconName } from '@/data/icons';

import { CountDot } from './count-dot';
import { Icon } from './icon';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

const MIN_TILE_WIDTH = 88;
const MAX_COLUMN_COUNT = 4;

export interface Tile {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Shown in a red dot when it is above 0. */
  count?: number;
}

export function TileGrid({ tiles }: { tiles: Tile[] }): ReactNode {
  const frame = useSafeAreaFrame();
  const [width, setWidth] = useState(frame.width - SPACING.xl);
  const { fontScale } = useWindowDimensions();

  const fittingCount = Math.floor(width / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT, tiles.length));
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {tiles.map(({ label, icon, onPress, count }) => (
        <View key={label} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PressableSurface
            onPress={onPress}
            radius={RADIUS.card}
            style={styles.tile}
            faceStyle={styles.face}
          >
            <Icon name={icon} size={28} color="link" />
            <Text
              variant="caption"
              align="center"
              // A single word shrinks rather than break.
              numberOfLines={label.includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {label}
            </Text>
            <CountDot count={count} isOnCorner />
          </PressableSurface>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: { flexGrow: 1 },
  face: {
    minHeight: 70,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { fontSize: 12, lineHeight: 15 },
});
