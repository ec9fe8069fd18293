import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING, type Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { usePalette, useToneColors } from '@/hooks/use-palette';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'plain', icon }: BadgeProps): ReactNode {
  const palette = usePalette();
  const { fill, text } = useToneColors(tone);

  const isOutlined = tone === 'plain';
  const color = isOutlined ? palette.text : text;
  const colors = { backgroundColor: fill, borderColor: isOutlined ? palette.outline : fill };
  return (
    <View style={[styles.badge, colors]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.badge,
  },
  text: { fontSize: 12, letterSpacing: 0.4 },
});
