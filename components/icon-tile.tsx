import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, type Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { usePalette, useToneColors } from '@/hooks/use-palette';

import { Icon } from './icon';

const SIZE = 40;

/** An icon on a coloured square, which leads a row. */
export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const palette = usePalette();
  const { fill, text } = useToneColors(tone);
  return (
    <View style={[styles.tile, { backgroundColor: fill, borderColor: palette.outline }]}>
      <Icon name={icon} size={22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.button,
  },
});
