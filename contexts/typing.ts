import { createContext } from 'react';

/** Provided by a sheet, which must know whether closing it would lose typed text. */
export const ReportTypingContext = createContext<(() => void) | null>(null);
