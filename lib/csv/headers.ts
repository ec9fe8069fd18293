/** Recognises a format's columns by their headers. */
import { normalizeName } from './text';
import type { Column } from './types';

export interface HeaderMatch {
  column: Column;
  /** 0 for the spelling that is exported. A lower rank is a better match. */
  rank: number;
}

export type HeaderMatcher = (header: string) => HeaderMatch[];

const TRAILING_NOTE = /[([]([^()[\]]*)[)\]]$/;
/** "Duration (min)" must not match a "Duration" that is counted in hours. */
const TIME_UNIT =
  /^(?:s|sec\w*|mn|min\w*|h|hrs?|hours?|heures?|d|days?|j|jours?|weeks?|semaines?|months?|mois|years?|ans?|annees?)$/;
const RANK_WITHOUT_NOTE = 1000;

export function createHeaderMatcher(columns: readonly Column[]): HeaderMatcher {
  const matchesByName = new Map<string, HeaderMatch[]>();
  for (const column of columns) {
    for (const spellings of Object.values(column.headers)) {
      spellings.forEach((spelling, rank) => {
        const name = normalizeName(spelling);
        matchesByName.set(name, [...(matchesByName.get(name) ?? []), { column, rank }]);
      });
    }
  }

  const findMatches = (header: string): HeaderMatch[] =>
    matchesByName.get(normalizeName(header)) ?? [];

  return (header) => {
    const matches = findMatches(header);
    const note = TRAILING_NOTE.exec(header);
    if (matches.length > 0 || !note || TIME_UNIT.test(normalizeName(note[1] ?? ''))) return matches;
    return findMatches(header.slice(0, note.index)).map(({ column, rank }) => ({
      column,
      rank: rank + RANK_WITHOUT_NOTE,
    }));
  };
}
