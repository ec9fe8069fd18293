import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, FONTS, LIGHT_PALETTE, type Palette, RADIUS, WHITE } from './tokens';

export type PaperTheme = MD3Theme & { palette: Palette };

function buildPaperTheme(base: MD3Theme, palette: Palette): PaperTheme {
  return {
    ...base,
    palette,
    roundness: RADIUS.button,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: WHITE,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.error,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: base.dark ? LIGHT_PALETTE.link : DARK_PALETTE.link,
      backdrop: palette.scrim,
    },
  };
}

function buildNavigationTheme(base: Theme, palette: Palette): Theme {
  return {
    ...base,
    colors: {
      primary: palette.link,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.outline,
      notification: palette.error,
    },
  };
}

export const PAPER_THEMES = {
  light: buildPaperTheme(MD3LightTheme, LIGHT_PALETTE),
  dark: buildPaperTheme(MD3DarkTheme, DARK_PALETTE),
};

export const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, LIGHT_PALETTE),
  dark: buildNavigationTheme(DarkTheme, DARK_PALETTE),
};
