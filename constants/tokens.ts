import type { TextStyle } from 'react-native';

export const INK = '#0B0F19';
export const WHITE = '#FFFFFF';

export const LIGHT_PALETTE = {
  background: '#F5F7FA',
  surface: WHITE,
  text: INK,
  secondaryText: '#525A68',
  outline: INK,
  divider: '#DDE1E8',
  neutral: '#D5D9E0',
  primary: '#0062E6',
  link: '#0062E6',
  tint: '#E6F0FF',
  error: '#D91A0F',
  conflict: '#5856D6',
  scrim: 'rgba(11, 15, 25, 0.55)',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: INK,
  surface: '#171C26',
  text: '#F5F7FA',
  secondaryText: '#A7B0BF',
  outline: '#7C8799',
  divider: '#2C3442',
  neutral: '#465063',
  primary: '#0062E6',
  link: '#5AA5FF',
  tint: '#12284A',
  error: '#FF6B61',
  conflict: '#5856D6',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Fills, each with the text colour that reads on it. On screen, `grey` follows the theme. */
export const TONES = {
  grey: { fill: LIGHT_PALETTE.neutral, text: INK },
  blue: { fill: '#0062E6', text: WHITE },
  orange: { fill: '#FF9500', text: INK },
  yellow: { fill: '#FFD60A', text: INK },
  green: { fill: '#34C759', text: INK },
  darkGreen: { fill: '#11632F', text: WHITE },
  red: { fill: '#D91A0F', text: WHITE },
  purple: { fill: '#5856D6', text: WHITE },
};

/** `plain` is the surface colour with secondary text. */
export type Tone = keyof typeof TONES | 'plain';

export const FONTS = {
  medium: 'Archivo_500Medium',
  bold: 'Archivo_700Bold',
  black: 'Archivo_900Black',
  code: 'JetBrainsMono_700Bold',
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.black, fontSize: 30, lineHeight: 36, textTransform: 'uppercase' },
  figure: { fontFamily: FONTS.black, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.black, fontSize: 23, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  code: { fontFamily: FONTS.code, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: FONTS.black,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  button: {
    fontFamily: FONTS.black,
    fontSize: 15,
    lineHeight: 19,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Text that is already large grows less with the system's text size, so its words fit a line. */
export const MAX_FONT_SCALES = { title: 1.3, figure: 1.4, heading: 1.5 };
/** From this font scale, what shares a line at the normal size may wrap. */
export const LARGE_FONT_SCALE = 1.3;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof SPACING;

export const RADIUS = { card: 8, button: 6, badge: 4 };
export const OUTLINE_WIDTH = 2;
export const ALERT_OUTLINE_WIDTH = 4;
export const SHADOW_OFFSET = 4;
export const PRESS_DURATION_MS = 150;
export const TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 54;

/** Below this window width, divided by the font scale, buttons and margins are tighter. */
export const COMPACT_LAYOUT_WIDTH = 360;
/** From this window width, the app shows a side rail and two panes. */
export const WIDE_LAYOUT_WIDTH = 768;
/** From this window width, as on a tablet in landscape, a record's own screen has two columns. */
export const EXTRA_WIDE_LAYOUT_WIDTH = 1000;
export const RAIL_WIDTH = 108;
export const MAX_CONTENT_WIDTH = 720;
