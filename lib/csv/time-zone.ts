/** Converts between instants and a zone's local time, written as a UTC timestamp. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getLocalTimeMs } from '@/lib/calendar-dates';

export interface ZoneConverter {
  getOffsetMs(instantMs: number): number;
  /** A time that a clock change repeats or skips takes the offset from before the change. */
  getInstantMs(localTimeMs: number): number;
}

/** Short enough that no zone changes its clocks and back within one interval. */
const INTERVAL_MS = 14 * millisecondsInDay;

/** Intl takes tens of microseconds a call, so offsets are cached for the ends of each interval. */
export function createZoneConverter(timeZone: string): ZoneConverter {
  const intervalOffsets = new Map<number, number>();

  function computeOffsetMs(instantMs: number): number {
    const minuteMs = Math.floor(instantMs / millisecondsInMinute) * millisecondsInMinute;
    return getLocalTimeMs(minuteMs, timeZone) - minuteMs;
  }

  function getIntervalOffsetMs(index: number): number {
    const offsetMs = intervalOffsets.get(index) ?? computeOffsetMs(index * INTERVAL_MS);
    intervalOffsets.set(index, offsetMs);
    return offsetMs;
  }

  function getOffsetMs(instantMs: number): number {
    const index = Math.floor(instantMs / INTERVAL_MS);
    const offsetMs = getIntervalOffsetMs(index);
    return offsetMs === getIntervalOffsetMs(index + 1) ? offsetMs : computeOffsetMs(instantMs);
  }

  function getInstantMs(localTimeMs: number): number {
    const before = getOffsetMs(localTimeMs - millisecondsInDay);
    const after = getOffsetMs(localTimeMs + millisecondsInDay);
    const isValid = (offsetMs: number): boolean => getOffsetMs(localTimeMs - offsetMs) === offsetMs;
    return localTimeMs - (before === after || isValid(before) || !isValid(after) ? before : after);
  }

  return { getOffsetMs, getInstantMs };
}
