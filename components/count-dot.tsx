import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TONES } from '@/constants/tokens';

import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

interface CountDotProps {
  count: number | undefined;
  /** Sits on the top right corner of its parent. */
  isOnCorner?: boolean;
}

/** The number of unread things. It renders nothing when there are none. */
export function CountDot({ count, isOnCorner }: CountDotProps): ReactNode {
  if (!count) return null;
  return (
    <View style={[styles.dot, isOnCorner && styles.corner]}>
      <Text variant="caption" color={TONES.red.text} allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    minWidth: 22,
    height: 22,
    paddingHorizontal: SPACING.xs,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TONES.red.fill,
  },
  corner: { position: 'absolute', top: -SPACING.sm, right: -SPACING.sm },
});
