import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '@/constants/tokens';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
