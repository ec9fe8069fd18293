import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type Spacing } from '@/constants/tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  padding,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layout = {
    gap: SPACING[gap],
    padding: padding && SPACING[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
