import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const BOX_SIZE = 28;

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'aside' | 'disabled' | 'children'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...props }: CheckboxRowProps): ReactNode {
  const palette = usePalette();

  function handlePress(): void {
    void selectionAsync();
    onChange(!isChecked);
  }

  const uncheckedFill = props.disabled ? palette.divider : palette.surface;
  const backgroundColor = isChecked ? TONES.green.fill : uncheckedFill;
  const box = (
    <View style={[styles.box, { borderColor: palette.outline, backgroundColor }]}>
      {isChecked && <Icon name="check" size={22} color={TONES.green.text} />}
    </View>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      titleVariant="body"
      leading={box}
      trailing={null}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.badge,
  },
});
