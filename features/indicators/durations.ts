/** SQL expressions for durations in hours. */
import { secondsInHour } from 'date-fns/constants';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export function selectHours(start: SQLWrapper, end: SQLWrapper): SQL<number> {
  return sql`max(0, unixepoch(${end}) - unixepoch(${start})) / cast(${secondsInHour} as real)`;
}

/** The hours of a row's interval that no earlier interval of the same `partition` covers. */
export function selectUncoveredHours(
  start: SQLWrapper,
  end: SQLWrapper,
  partition: SQLWrapper,
): SQL<number> {
  const coveredUntil = sql`max(${end}) over (
    partition by ${partition} order by ${start} rows between unbounded preceding and 1 preceding)`;
  return selectHours(sql`max(${start}, coalesce(${coveredUntil}, ''))`, end);
}

/** Returns null, which shows as "No data", when there is nothing to divide by. */
export function computeRatio(numerator: number, denominator: number): number | null {
  return denominator > 0 ? numerator / denominator : null;
}
