import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALES, type Palette, TEXT_STYLES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

/** A palette entry, or a hex colour such as the text colour of a tone. */
export type Color = keyof Palette | (string & {});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: Color;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  isFlexible?: boolean;
  isStruckThrough?: boolean;
}

export function useColor(color: Color): string {
  const palette: Record<string, string> = usePalette();
  return palette[color] ?? color;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondaryText' : 'text',
  align,
  isFlexible,
  isStruckThrough,
  style,
  ...props
}: TextProps): ReactNode {
  const maxFontScales: Partial<Record<typeof variant, number>> = MAX_FONT_SCALES;
  const textStyle = { color: useColor(color), textAlign: align, flexShrink: 1 };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        TEXT_STYLES[variant],
        textStyle,
        isFlexible && styles.flexible,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
  struckThrough: { textDecorationLine: 'line-through' },
});
