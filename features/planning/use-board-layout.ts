import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

/** At the default text size. Larger text needs proportionally more. */
const MIN_WIDTH_FOR_GRID = 640;
const MIN_WIDTH_FOR_SIDE_COLUMNS = 1000;

interface BoardLayout {
  /** Otherwise one day is shown. */
  fitsGrid: boolean;
  /** Otherwise the tray opens as a sheet, and each person is named above their days. */
  fitsSideColumns: boolean;
}

export function useBoardLayout(): BoardLayout {
  const isWide = useIsWideLayout();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();

  const scaledWidth = width / Math.max(1, fontScale);
  return {
    fitsGrid: isWide && scaledWidth >= MIN_WIDTH_FOR_GRID,
    fitsSideColumns: scaledWidth >= MIN_WIDTH_FOR_SIDE_COLUMNS,
  };
}
