import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting that takes effect at once. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const palette = usePalette();

  function handlePress(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  const borderColor = palette.outline;
  const backgroundColor = isOn ? TONES.green.fill : palette.divider;
  const track = (
    <View style={[styles.track, isOn && styles.trackOn, { borderColor, backgroundColor }]}>
      <View style={[styles.thumb, { borderColor, backgroundColor: palette.surface }]}>
        {isOn && <Icon name="check" size={16} />}
      </View>
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={isOn} trailing={track} onPress={handlePress} {...props} />
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: 2, borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.button },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.badge,
  },
});
