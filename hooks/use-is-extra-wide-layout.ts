import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EXTRA_WIDE_LAYOUT_WIDTH } from '@/constants/tokens';

export function useIsExtraWideLayout(): boolean {
  return useSafeAreaFrame().width >= EXTRA_WIDE_LAYOUT_WIDTH;
}
