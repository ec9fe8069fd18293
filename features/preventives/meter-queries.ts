/** What plans need to know of their meters, unsent readings included. */
import Big from 'big.js';
import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, lte, sql } from 'drizzle-orm';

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

/** Without a final value, the old meter's last reading stands for it. */
function listReplacements(
  orm: Orm,
  meterIds: string[],
): Promise<(Replacement & { meterId: string })[]> {
  const { meterId, takenAt, value, finalValue, replaced } = meterReadings;
  const previousValue = sql`(select previous.value from ${meterReadings} previous
    where previous."meterId" = ${meterReadings}."meterId"
      and previous."takenAt" < ${meterReadings}."takenAt"
    order by previous."takenAt" desc limit 1)`;
  return orm
    .select({
      meterId,
      takenAt,
      initialValue: value,
      finalValue: sql<number>`coalesce(${finalValue}, ${previousValue}, ${value})`,
    })
    .from(meterReadings)
    .where(and(isAnyOf(meterId, meterIds), eq(replaced, true)));
}

type Reading = { value: number; takenAt: string } | null;

function buildReading(value: number | null, takenAt: string | null): Reading {
  return value === null || takenAt === null ? null : { value, takenAt };
}

function estimateDailyUsage(first: Reading, last: Reading, meter: MeterState): number | null {
  if (!first || !last) return null;
  const dayCount = (Date.parse(last.takenAt) - Date.parse(first.takenAt)) / millisecondsInDay;
  const usage = last.value - convertToCurrentMeter(new Big(first.value), first.takenAt, meter);
  return dayCount >= 1 && usage > 0 ? usage / dayCount : null;
}

type ReadingValues = [value: number | null, takenAt: string | null];
type MeterValues = [id: string, name: string, unit: string, ...ReadingValues, ...ReadingValues];

/** Resolves to the meters by id. `usageStartDate` begins the window of `dailyUsage`. */
export async function loadPlanMeters(
  orm: Orm,
  meterIds: string[],
  usageStartDate: string,
): Promise<Map<string, PlanMeter>> {
  const readings = sql`select rowid from ${meterReadings} where "meterId" = meter.id`;
  const rows = await orm.values<MeterValues>(sql`
    select meter.id, name, unit, first.value, first."takenAt", last.value, last."takenAt"
    from ${meters} meter
    left join ${meterReadings} first
      on first.rowid = (${readings} and "takenAt" >= ${usageStartDate} order by "takenAt" limit 1)
    left join ${meterReadings} last on last.rowid = (${readings} order by "takenAt" desc limit 1)
    where ${isAnyOf(sql`meter.id`, meterIds)}`);
  const replacements = await listReplacements(orm, meterIds);

  return new Map(
    rows.map(([id, name, unit, firstValue, firstTakenAt, lastValue, lastTakenAt]) => {
      const state = {
        lastValue,
        replacements: replacements.filter(({ meterId }) => meterId === id),
      };
      const first = buildReading(firstValue, firstTakenAt);
      const dailyUsage = estimateDailyUsage(first, buildReading(lastValue, lastTakenAt), state);
      return [id, { name, unit, lastTakenAt, dailyUsage, ...state }];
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
