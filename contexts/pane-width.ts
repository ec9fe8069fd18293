import { createContext } from 'react';

/** The width in dp of the enclosing pane of a tablet. Null outside a pane. */
export const PaneWidthContext = createContext<number | null>(null);
