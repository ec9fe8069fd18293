/** Prices the time and the parts of a finished intervention. */
import Big from 'big.js';
import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import { sumWorkedMs } from '@/features/interventions';
import { listUsedParts, sumQuantities } from '@/features/inventory';
import { findHourlyRate, findItemPrice } from '@/features/prices';
import type { Orm } from '@/lib/database/database';
import { findRow } from '@/lib/database/queries';
import { type Intervention, timeEntries } from '@/lib/database/tables/interventions';
import type { TradeLine } from '@/lib/database/tables/trade';

export interface WorkLine extends Pick<TradeLine, 'description' | 'itemId' | 'qty'> {
  /** Null when no sale price or hourly rate is set. */
  unitPrice: number | null;
}

/** One line per person, in hours with two decimals. */
async function listLabourLines(orm: Orm, work: Intervention, t: TFunction): Promise<WorkLine[]> {
  const entries = await orm
    .select()
    .from(timeEntries)
    .where(eq(timeEntries.interventionId, work.id))
    .orderBy(timeEntries.start);
  const lines: WorkLine[] = [];
  for (const userId of new Set(entries.map((entry) => entry.userId))) {
    const ownEntries = entries.filter((entry) => entry.userId === userId);
    const workedMs = sumWorkedMs(ownEntries, work, new Date(work.completedAt ?? work.updatedAt));
    const user = await findRow(orm, 'users', userId);
    lines.push({
      description: t('trade.work.labourLine', { name: user?.displayName ?? '' }),
      itemId: null,
      qty: new Big(workedMs).div(millisecondsInHour).round(2, Big.roundHalfUp).toNumber(),
      unitPrice: (await findHourlyRate(orm, userId)).salePrice,
    });
  }
  return lines.filter(({ qty }) => qty > 0);
}

/** One line per item, whichever stores it came from. */
async function listPartLines(orm: Orm, interventionId: string): Promise<WorkLine[]> {
  const linesByItemId = new Map<string, WorkLine>();
  for (const { item, qty } of await listUsedParts(orm, interventionId)) {
    linesByItemId.set(item.id, {
      description: item.name,
      itemId: item.id,
      qty: sumQuantities([linesByItemId.get(item.id)?.qty ?? 0, qty]),
      unitPrice: (await findItemPrice(orm, item.id))?.salePrice ?? null,
    });
  }
  return [...linesByItemId.values()];
}

export async function listWorkLines(
  orm: Orm,
  work: Intervention,
  t: TFunction,
): Promise<WorkLine[]> {
  return [...(await listLabourLines(orm, work, t)), ...(await listPartLines(orm, work.id))];
}
