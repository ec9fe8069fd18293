import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TONES, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/data/icons';

import { Icon } from './icon';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Shown in a red dot when it is above 0. */
  count?: number;
}

export function IconButton({ icon, label, onPress, count = 0 }: IconButtonProps): ReactNode {
  return (
    <PressableSurface
      onPress={onPress}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={styles.button}
      faceStyle={styles.face}
    >
      <Icon name={icon} />
      {count > 0 && (
        <View style={styles.dot}>
          <Text variant="caption" color={TONES.red.text} allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  face: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    minWidth: 22,
    height: 22,
    paddingHorizontal: SPACING.xs,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TONES.red.fill,
  },
});
