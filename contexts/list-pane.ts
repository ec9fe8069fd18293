import { createContext } from 'react';

/** Provided inside the left-hand pane of a two-pane screen. */
export const ListPaneContext = createContext<{
  /** `firstId` is null when the list has no records at all, as opposed to no search results. */
  reportFirstId: (firstId: string | null) => void;
} | null>(null);
