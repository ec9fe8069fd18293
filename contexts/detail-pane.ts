import { createContext } from 'react';

/** Provided inside the right-hand pane of a two-pane screen. */
export const DetailPaneContext = createContext<{ close: () => void } | null>(null);
