import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/required-context';
import type { Formatter } from '@/lib/format';

import type { Day } from './bookings';
import type { JobCard } from './moves';
import type { Cell } from './week';

/** What every card and cell needs, so that hundreds of them share one clock and one set of queries. */
export interface Board {
  now: Date;
  today: Day;
  formatter: Formatter;
  canPlan: boolean;
  getUserName: (userId: string) => string;
  openCard: (card: JobCard) => void;
  openCell: (cell: Cell) => void;
}

export const BoardContext = createContext<Board | null>(null);

export function useBoard(): Board {
  return useRequiredContext(BoardContext, 'BoardContext');
}
