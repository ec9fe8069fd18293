import { createContext } from 'react';

/** The width in dp of the enclosing pane or column of a tablet. Null outside them. */
export const PaneWidthContext = createContext<number | null>(null);
