import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

/** At the default text size. Larger text needs proportionally more. */
const MIN_WIDTH_FOR_GRID = 640;
const MIN_WIDTH_FOR_TRAY = 1000;

/** Without room for the grid, one day is shown. Without room for the tray, it opens as a sheet. */
export function useBoardLayout(): { fitsGrid: boolean; fitsTray: boolean } {
  const isWide = useIsWideLayout();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();

  const scaledWidth = width / Math.max(1, fontScale);
  return {
    fitsGrid: isWide && scaledWidth >= MIN_WIDTH_FOR_GRID,
    fitsTray: scaledWidth >= MIN_WIDTH_FOR_TRAY,
  };
}
