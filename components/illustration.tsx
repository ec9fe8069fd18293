import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, OUTLINE_WIDTH, RADIUS, TONES } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';

interface IllustrationProps {
  icon: IconName;
  /** A tilted yellow tag on the corner. */
  tagIcon?: IconName;
  /** `alert` is the smaller yellow square of something that is off or missing. */
  variant?: 'default' | 'alert';
}

export function Illustration({ icon, tagIcon, variant = 'default' }: IllustrationProps): ReactNode {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();

  if (variant === 'alert') {
    const colors = { borderColor: palette.outline, boxShadow: `4px 4px 0 ${palette.outline}` };
    return (
      <View style={[styles.box, styles.alert, colors]}>
        <Icon name={icon} size={52} color={INK} />
      </View>
    );
  }
  const colors = {
    backgroundColor: palette.tint,
    borderColor: palette.outline,
    boxShadow: `8px 8px 0 ${palette.primary}`,
  };
  return (
    <View style={[styles.box, isCompact ? styles.compact : styles.large, colors]}>
      <Icon name={icon} size={isCompact ? 52 : 80} />
      {tagIcon && (
        <View style={[styles.box, styles.tag]}>
          <Icon name={tagIcon} color={INK} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
  large: { width: 132, height: 132, marginTop: 24, marginBottom: 8, borderWidth: 3 },
  compact: { width: 88, height: 88, marginTop: 16, marginBottom: 4, borderWidth: 3 },
  alert: { width: 88, height: 88, backgroundColor: TONES.yellow.fill },
  tag: {
    position: 'absolute',
    top: -24,
    right: -28,
    width: 48,
    height: 48,
    borderColor: INK,
    backgroundColor: TONES.yellow.fill,
    transform: [{ rotate: '8deg' }],
  },
});
