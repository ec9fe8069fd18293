import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '@/constants/tokens';

import { Text } from './text';

const SIZE = 36;

export function Avatar({ name }: { name: string }): ReactNode {
  const initials = name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('');
  return (
    <View style={styles.avatar} aria-hidden>
      <Text variant="label" color={TONES.purple.text} allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TONES.purple.fill,
  },
});
