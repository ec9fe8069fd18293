import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { WIDE_LAYOUT_WIDTH } from '@/constants/tokens';

export function useIsWideLayout(): boolean {
  return useSafeAreaFrame().width >= WIDE_LAYOUT_WIDTH;
}
