/** The ways to write a date or a number, between which a single cell may not decide. */

export const CONVENTIONS = {
  dateOrder: ['dayFirst', 'monthFirst'],
  decimalSeparator: ['point', 'comma'],
} as const;

export type Topic = keyof typeof CONVENTIONS;
export type Convention = (typeof CONVENTIONS)[Topic][number];
export type Answers = Partial<Record<Topic, Convention>>;

/** A cell's value under each of its topic's two conventions, or null where it has none. */
export type Readings = readonly [string | number | null, string | number | null];

export const NO_READINGS: Readings = [null, null];

export function isAmbiguous([first, second]: Readings): boolean {
  return first !== null && second !== null && first !== second;
}

/** Returns the conventions that are the only way to read at least one of the cells. */
export function listProvenConventions(topic: Topic, cells: Readings[]): Convention[] {
  return CONVENTIONS[topic].filter((_convention, index) =>
    cells.some((readings) => readings[index] !== null && readings[1 - index] === null),
  );
}

/** Returns undefined for an ambiguous cell without a `convention`, and null for an invalid one. */
export function selectReading(
  topic: Topic,
  readings: Readings,
  convention: Convention | undefined,
): string | number | null | undefined {
  if (!isAmbiguous(readings)) return readings[0] ?? readings[1];
  return convention && readings[convention === CONVENTIONS[topic][0] ? 0 : 1];
}
