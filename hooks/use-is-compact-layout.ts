import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { COMPACT_LAYOUT_WIDTH } from '@/constants/tokens';
import { PaneWidthContext } from '@/contexts/pane-width';

/** True when a line holds few characters: on a small phone, in a narrow pane, or with large text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (use(PaneWidthContext) ?? width) / fontScale < COMPACT_LAYOUT_WIDTH;
}
