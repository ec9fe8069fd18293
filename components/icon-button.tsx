import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/data/icons';

import { CountDot } from './count-dot';
import { Icon } from './icon';
import { PressableSurface } from './pressable-surface';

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
      <CountDot count={count} isOnCorner />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  face: { alignItems: 'center', justifyContent: 'center' },
});
