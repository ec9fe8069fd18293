/** The readings of the meters that a file names, with the file's own added as they are planned. */
import { and, eq, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { meterReadings, meters } from '@/lib/database/tables/meters';
import { RuleError } from '@/lib/errors';
import { getInstantPrefix } from '@/lib/import/changes';
import { CellError } from '@/lib/import/errors';

import { checkOrder, ReadingFieldError, type ReadingValues } from '../rules';

/** Returns the number of `readings`, which are oldest first, that were taken before `instant`. */
function countEarlierReadings(readings: ReadingValues[], instant: string): number {
  let [low, high] = [0, readings.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((readings[middle] as ReadingValues).takenAt < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

export class ReadingHistories {
  private readonly readingsByMeter = new Map<string, ReadingValues[]>();

  /** Loads the readings since `earliestInstant`, and each meter's last one before it. */
  static async load(
    orm: Orm,
    meterIds: string[],
    earliestInstant: string,
  ): Promise<ReadingHistories> {
    const { meterId, takenAt, value, replaced, finalValue } = meterReadings;
    const isRecent = sql`${takenAt} >= coalesce((
      select max("takenAt") from ${meterReadings} earlier
      where earlier."meterId" = ${meters}.id and earlier."takenAt" < ${earliestInstant}), '')`;
    const readings = await orm
      .select({ meterId, takenAt, value, replaced, finalValue })
      .from(meters)
      .crossJoin(meterReadings)
      .where(and(isAnyOf(meters.id, meterIds), eq(meterId, meters.id), isRecent))
      .orderBy(takenAt, replaced, value);
    const histories = new ReadingHistories();
    for (const reading of readings) histories.getReadings(reading.meterId).push(reading);
    return histories;
  }

  private getReadings(meterId: string): ReadingValues[] {
    const readings = this.readingsByMeter.get(meterId) ?? [];
    this.readingsByMeter.set(meterId, readings);
    return readings;
  }

  private listReadingsAt(meterId: string, takenAt: string): ReadingValues[] {
    const readings = this.getReadings(meterId);
    const prefix = getInstantPrefix(takenAt);
    // "~" sorts after every character of an instant.
    return readings.slice(
      countEarlierReadings(readings, prefix),
      countEarlierReadings(readings, `${prefix}~`),
    );
  }

  /** Without `takenAt`, it compares `value` with the latest reading. */
  includes(meterId: string, value: number, takenAt: string | null | undefined): boolean {
    const readings = takenAt
      ? this.listReadingsAt(meterId, takenAt)
      : this.getReadings(meterId).slice(-1);
    return readings.some((reading) => reading.value === value);
  }

  /** Throws unless `reading` fits between the readings taken just before and just after it. */
  add(meterId: string, reading: ReadingValues): void {
    const readings = this.getReadings(meterId);
    const index = countEarlierReadings(readings, `${reading.takenAt}~`);
    const previous = readings[index - 1];
    // The old meter's last reading and the new one's first may share an instant.
    if (previous?.takenAt === reading.takenAt && (previous.replaced || !reading.replaced)) {
      throw new RuleError('formats.errors.differentReading', { value: previous.value });
    }
    try {
      checkOrder(previous, reading, readings[index]);
    } catch (error) {
      if (!(error instanceof ReadingFieldError)) throw error;
      throw new CellError(error.field, error.messageKey, error.values);
    }
    readings.splice(index, 0, reading);
  }
}
