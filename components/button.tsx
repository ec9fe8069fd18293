import { type ReactNode, use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { BUTTON_HEIGHT, SPACING, TONES, TOUCH_TARGET, WHITE } from '@/constants/tokens';
import { ListPaneContext } from '@/contexts/list-pane';
import type { IconName } from '@/data/icons';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { usePalette } from '@/hooks/use-palette';

import { Icon } from './icon';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. `dashed` invites the user to add something. */
  variant?: 'primary' | 'secondary' | 'danger' | 'dashed';
  icon?: IconName;
  isBusy?: boolean;
  /** The button's share of the free width in a row. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isBusy = false,
  grow,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  // Large text needs the icon's width to stay on one line.
  const hasLargeText = useHasLargeText();
  // Beside an open record, that record has the primary action.
  const isBesideRecord = use(ListPaneContext)?.hasSelection;
  const fills: Partial<Record<typeof variant, string>> = {
    primary: isBesideRecord ? undefined : palette.primary,
    danger: TONES.red.fill,
  };
  const fill = fills[variant];
  const color = fill ? WHITE : palette.text;

  return (
    <PressableSurface
      onPress={onPress}
      disabled={isBusy}
      aria-label={label}
      aria-busy={isBusy}
      fill={fill}
      shadowColor={fill && palette.outline}
      style={{ flexGrow: grow, maxWidth: '100%' }}
      faceStyle={[styles.face, variant === 'dashed' && styles.dashed]}
    >
      {isBusy && <ActivityIndicator size={20} color={color} aria-hidden />}
      {!isBusy && !hasLargeText && icon && <Icon name={icon} size={22} color={color} />}
      <Text variant="button" color={color} align="center" style={isCompact && styles.compactLabel}>
        {label}
      </Text>
    </PressableSurface>
  );
}

export function LinkButton({
  label,
  onPress,
  icon,
}: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressedLink]}
    >
      {icon && <Icon name={icon} size={18} color="link" />}
      <Text variant="strong" color="link" style={styles.linkText}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  compactLabel: { fontSize: 14, letterSpacing: 0 },
  dashed: { borderStyle: 'dashed' },
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  linkText: { fontSize: 14 },
  pressedLink: { opacity: 0.5 },
});
