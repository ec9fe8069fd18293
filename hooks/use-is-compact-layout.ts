import { useWindowDimensions } from 'react-native';

import { COMPACT_LAYOUT_WIDTH } from '@/constants/tokens';

/** True when a line holds few characters: on a small phone, or on any phone with large text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_LAYOUT_WIDTH;
}
