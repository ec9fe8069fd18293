import { subMonths } from 'date-fns';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  lte,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { useViewer } from '@/contexts/workspace';
import { canUseEquipment } from '@/features/equipment';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS, ignoreCase, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';
import { type Meter, type MeterReading, meterReadings, meters } from '@/lib/database/tables/meters';
import { hasGrant } from '@/lib/viewer';

const CHART_BUCKET_COUNT = 100;
const FIRST_ROW: Page = { limit: 1, offset: 0 };

// Readings of the same instant sort in the only order that the rules accept.
const OLDEST_FIRST = [meterReadings.takenAt, meterReadings.replaced, meterReadings.value];
export const NEWEST_FIRST = OLDEST_FIRST.map((column) => desc(column));

export interface MeterSummary extends Omit<Meter, 'lastValue'> {
  equipmentName: string;
  equipmentCode: string;
  /** Unsent readings count too. */
  latest: Pick<MeterReading, 'value' | 'takenAt'> | null;
}

function listMeters(orm: Orm, condition: SQL | undefined, page: Page): Promise<MeterSummary[]> {
  const { lastValue, ...meterColumns } = getTableColumns(meters);
  const latest = alias(meterReadings, 'latest');
  const latestId = orm
    .select({ id: meterReadings.id })
    .from(meterReadings)
    .where(eq(meterReadings.meterId, meters.id))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return orm
    .select({
      ...meterColumns,
      equipmentName: equipment.name,
      equipmentCode: equipment.code,
      latest: { value: latest.value, takenAt: latest.takenAt },
    })
    .from(meters)
    .innerJoin(equipment, eq(equipment.id, meters.equipmentId))
    .leftJoin(latest, eq(latest.id, latestId))
    .where(condition)
    .orderBy(ignoreCase(equipment.name), ignoreCase(meters.name), meters.id)
    .limit(page.limit)
    .offset(page.offset);
}

export function searchMeters(orm: Orm, searchText: string, page: Page): Promise<MeterSummary[]> {
  const isMatch = or(
    matchSearchText('meters', searchText),
    matchSearchText('equipment', searchText),
  );
  return listMeters(orm, isMatch, page);
}

export function useEquipmentMeters(equipmentId: string): LocalQuery<MeterSummary[]> {
  return useLocalQuery(['equipmentMeters', equipmentId], (orm) =>
    listMeters(orm, eq(meters.equipmentId, equipmentId), ALL_ROWS),
  );
}

export interface MeterDetails {
  meter: MeterSummary;
  canAddReading: boolean;
}

export function useMeterDetails(id: string): LocalQuery<MeterDetails | null> {
  const viewer = useViewer();
  return useLocalQuery(['meterDetails', id, viewer], async (orm) => {
    const [meter] = await listMeters(orm, eq(meters.id, id), FIRST_ROW);
    if (!meter) return null;
    const canAddReading =
      hasGrant(viewer, 'meters', 'use') || (await canUseEquipment(orm, viewer, meter.equipmentId));
    return { meter, canAddReading };
  });
}

function listNewestFirst(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
): Promise<MeterReading[]> {
  return orm
    .select()
    .from(meterReadings)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset);
}

export function listReadings(orm: Orm, meterId: string, page: Page): Promise<MeterReading[]> {
  return listNewestFirst(orm, eq(meterReadings.meterId, meterId), page);
}

export async function findLatestReading(orm: Orm, meterId: string): Promise<MeterReading | null> {
  const [latest] = await listReadings(orm, meterId, FIRST_ROW);
  return latest ?? null;
}

export interface Neighbours {
  /** The latest readings up to the instant, newest first. */
  history: MeterReading[];
  next: MeterReading | undefined;
}

/** Loads the other readings of a meter around the instant `takenAt`. */
export async function loadNeighbours(
  orm: Orm,
  { id, meterId, takenAt }: Pick<MeterReading, 'meterId' | 'takenAt'> & { id?: string },
): Promise<Neighbours> {
  const isSibling = and(
    eq(meterReadings.meterId, meterId),
    id ? ne(meterReadings.id, id) : undefined,
  );
  const isEarlier = and(isSibling, lte(meterReadings.takenAt, takenAt));
  return {
    history: await listNewestFirst(orm, isEarlier, { limit: 10, offset: 0 }),
    next: await orm
      .select()
      .from(meterReadings)
      .where(and(isSibling, gt(meterReadings.takenAt, takenAt)))
      .orderBy(...OLDEST_FIRST)
      .limit(1)
      .get(),
  };
}

export type ChartPoint = { time: number; value: number };

/** Splits the span into `[from, until]` pairs of instants. One more bucket starts at `end`. */
function listBuckets(start: string, end: string): string[][] {
  const bucketMs = (Date.parse(end) - Date.parse(start)) / CHART_BUCKET_COUNT;
  const starts = Array.from({ length: CHART_BUCKET_COUNT }, (_, index) =>
    new Date(Date.parse(start) + index * bucketMs).toISOString(),
  );
  return [...starts, end].map((from, index, bounds) => [from, bounds[index + 1] ?? '9999']);
}

/**
 * Loads the `monthCount` months up to the latest reading, or every reading if it is null. Only the
 * lowest and highest reading of each time bucket are kept, which preserves the shape of the line.
 */
export async function loadChartPoints(
  orm: Orm,
  meterId: string,
  monthCount: number | null,
): Promise<ChartPoint[]> {
  const { takenAt, value } = meterReadings;
  const latest = await findLatestReading(orm, meterId);
  if (!latest) return [];
  const isInPeriod = and(
    eq(meterReadings.meterId, meterId),
    monthCount ? gte(takenAt, subMonths(latest.takenAt, monthCount).toISOString()) : undefined,
  );
  const [earliest = latest] = await orm
    .select({ takenAt })
    .from(meterReadings)
    .where(isInPeriod)
    .orderBy(takenAt)
    .limit(1);
  const buckets = JSON.stringify(listBuckets(earliest.takenAt, latest.takenAt));
  const selectExtremes = (order: SQL): SQL => sql`select (
    select rowid from ${meterReadings} where ${meterReadings.meterId} = ${meterId}
      and ${takenAt} >= bucket.value ->> 0 and ${takenAt} < bucket.value ->> 1
    order by ${order} limit 1) from json_each(${buckets}) bucket`;
  const rows = await orm
    .select({ takenAt, value })
    .from(meterReadings)
    .where(sql`rowid in (${selectExtremes(asc(value))} union all ${selectExtremes(desc(value))})`)
    .orderBy(...OLDEST_FIRST);
  return rows.map((row) => ({ time: Date.parse(row.takenAt), value: row.value }));
}
