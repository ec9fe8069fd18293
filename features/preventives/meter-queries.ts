/** What plans need to know of their meters, unsent readings included. */
import Big from 'big.js';
import { millisecondsInDay } from 'date-fns/constants';
import { and, asc, desc, eq, gte, lt, lte, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { meterReadings, meters } from '@/lib/database/tables/meters';

import { convertToCurrentMeter, type MeterState, type Replacement } from './schedule';

export interface PlanMeter extends MeterState {
  name: string;
  unit: string;
  lastTakenAt: string | null;
  /** The recent average. Null without two readings at least a day apart. */
  dailyUsage: number | null;
}

function selectReadingId(condition: SQL | undefined, order: SQL): SQL {
  return sql`(select ${meterReadings.id} from ${meterReadings} where ${condition} order by ${order} limit 1)`;
}

/** Without a final value, the old meter's last reading stands for it. */
function listReplacements(
  orm: Orm,
  meterIds: string[],
): Promise<(Replacement & { meterId: string })[]> {
  const [current, previous] = [alias(meterReadings, 'current'), alias(meterReadings, 'previous')];
  const isEarlier = and(
    eq(meterReadings.meterId, current.meterId),
    lt(meterReadings.takenAt, current.takenAt),
  );
  return orm
    .select({
      meterId: current.meterId,
      takenAt: current.takenAt,
      initialValue: current.value,
      finalValue: sql<number>`coalesce(${current.finalValue}, ${previous.value}, ${current.value})`,
    })
    .from(current)
    .leftJoin(previous, eq(previous.id, selectReadingId(isEarlier, desc(meterReadings.takenAt))))
    .where(and(isAnyOf(current.meterId, meterIds), eq(current.replaced, true)));
}

type Reading = { value: number; takenAt: string } | null;

function estimateDailyUsage(first: Reading, last: Reading, meter: MeterState): number | null {
  if (!first || !last) return null;
  const dayCount = (Date.parse(last.takenAt) - Date.parse(first.takenAt)) / millisecondsInDay;
  const usage = last.value - convertToCurrentMeter(new Big(first.value), first.takenAt, meter);
  return dayCount >= 1 && usage > 0 ? usage / dayCount : null;
}

/** Resolves to the meters by id. `usageStartDate` begins the window of `dailyUsage`. */
export async function loadPlanMeters(
  orm: Orm,
  meterIds: string[],
  usageStartDate: string,
): Promise<Map<string, PlanMeter>> {
  const [first, last] = [alias(meterReadings, 'first'), alias(meterReadings, 'last')];
  const isOfMeter = eq(meterReadings.meterId, meters.id);
  const isInWindow = and(isOfMeter, gte(meterReadings.takenAt, usageStartDate));
  const rows = await orm
    .select({
      meter: meters,
      first: { value: first.value, takenAt: first.takenAt },
      last: { value: last.value, takenAt: last.takenAt },
    })
    .from(meters)
    .leftJoin(first, eq(first.id, selectReadingId(isInWindow, asc(meterReadings.takenAt))))
    .leftJoin(last, eq(last.id, selectReadingId(isOfMeter, desc(meterReadings.takenAt))))
    .where(isAnyOf(meters.id, meterIds));
  const replacements = await listReplacements(orm, meterIds);

  return new Map(
    rows.map((row) => {
      const { id, name, unit } = row.meter;
      const state = {
        lastValue: row.last?.value ?? null,
        replacements: replacements.filter(({ meterId }) => meterId === id),
      };
      const dailyUsage = estimateDailyUsage(row.first, row.last, state);
      return [id, { ...state, name, unit, lastTakenAt: row.last?.takenAt ?? null, dailyUsage }];
    }),
  );
}

export async function findValueAt(orm: Orm, meterId: string, at: string): Promise<number | null> {
  const reading = await orm
    .select({ value: meterReadings.value })
    .from(meterReadings)
    .where(and(eq(meterReadings.meterId, meterId), lte(meterReadings.takenAt, at)))
    .orderBy(desc(meterReadings.takenAt))
    .limit(1)
    .get();
  return reading?.value ?? null;
}

/** Resolves to the meter as it was at the instant `at`. */
export async function loadMeterStateAt(orm: Orm, meterId: string, at: string): Promise<MeterState> {
  const replacements = await listReplacements(orm, [meterId]);
  return {
    lastValue: await findValueAt(orm, meterId, at),
    replacements: replacements.filter(({ takenAt }) => takenAt <= at),
  };
}
