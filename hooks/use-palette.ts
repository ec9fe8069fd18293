import { useTheme } from 'react-native-paper';

import type { PaperTheme } from '@/constants/theme';
import { type Palette, type Tone, TONES } from '@/constants/tokens';

export function usePalette(): Palette {
  return useTheme<PaperTheme>().palette;
}

export function useToneColors(tone: Tone): { fill: string; text: string } {
  const palette = usePalette();
  if (tone === 'grey') return { fill: palette.neutral, text: palette.text };
  return tone === 'plain' ? { fill: palette.surface, text: palette.secondaryText } : TONES[tone];
}
