import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, type Tone } from '@/constants/tokens';
import { usePalette, useToneColors } from '@/hooks/use-palette';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'blue' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const { fill } = useToneColors(tone);

  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { borderColor: palette.outline, backgroundColor: palette.surface }]}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: fill }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.badge, overflow: 'hidden' },
});
