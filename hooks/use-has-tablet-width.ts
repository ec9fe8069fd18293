import { use } from 'react';

import { PaneWidthContext } from '@/contexts/pane-width';

import { useIsWideLayout } from './use-is-wide-layout';

/** True on a tablet, outside its panes and columns. */
export function useHasTabletWidth(): boolean {
  const isInPane = use(PaneWidthContext) !== null;
  return useIsWideLayout() && !isInPane;
}
