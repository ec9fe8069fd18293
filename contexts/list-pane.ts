import { createContext } from 'react';

/** Provided inside the left-hand pane of a two-pane screen. */
export const ListPaneContext = createContext<{
  hasSelection: boolean;
  /** `firstId` is null when the list failed or has no records at all, whatever its filters. */
  reportFirstId: (firstId: string | null) => void;
} | null>(null);
