/** SQL expressions for durations in hours. */
import { secondsInHour } from 'date-fns/constants';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export function selectHours(start: SQLWrapper, end: SQLWrapper): SQL<number> {
  return sql`max(0, unixepoch(${end}) - unixepoch(${start})) / cast(${secondsInHour} as real)`;
}

/** The hours of an interval after `coveredUntil`, the latest end of the intervals that precede it. */
export function selectUncoveredHours(
  start: SQLWrapper,
  end: SQLWrapper,
  coveredUntil: SQLWrapper,
): SQL<number> {
  return selectHours(sql`max(${start}, coalesce(${coveredUntil}, ''))`, end);
}

/** Returns null, which shows as "No data", when there is nothing to divide by. */
export function computeRatio(numerator: number, denominator: number): number | null {
  return denominator > 0 ? numerator / denominator : null;
}
