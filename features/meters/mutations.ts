import { addMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';

import { requireRow } from '@/lib/database/queries';
import type { Meter, MeterReading } from '@/lib/database/tables/meters';
import { preventivePlans } from '@/lib/database/tables/preventives';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { findLatestReading, loadNeighbours } from './queries';
import {
  checkOrder,
  checkPlausibility,
  isInOrder,
  type MeterValues,
  type ReadingEntry,
  ReadingFieldError,
} from './rules';

/** Creates a meter when `base` is null. Resolves to its id. */
export function saveMeter(
  workspace: Workspace,
  values: MeterValues,
  base: Meter | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create('meters', values);
    await writer.update('meters', base, values);
    return base.id;
  });
}

export function deleteMeter(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const plan = await writer.orm
      .select({ title: preventivePlans.title })
      .from(preventivePlans)
      .where(eq(preventivePlans.meterId, id))
      .get();
    if (plan) throw new RuleError('meters.inUseByPlan', plan);
    await writer.delete('meters', await requireRow(writer.orm, 'meters', id));
  });
}

/**
 * Returns the current instant, unless the meter's latest reading is not before it. On a slow clock,
 * a new reading would otherwise be checked as if it came before that one.
 */
async function getReadingTime({ orm, now }: ChangeWriter, meterId: string): Promise<string> {
  const latest = await findLatestReading(orm, meterId);
  return latest && latest.takenAt >= now ? addMilliseconds(latest.takenAt, 1).toISOString() : now;
}

/** Adds a reading when `base` is null, and corrects `base` otherwise. Resolves to its id. */
export function saveReading(
  workspace: Workspace,
  meterId: string,
  { confirmedValue, ...entry }: ReadingEntry,
  base: MeterReading | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { name: label } = await requireRow(writer.orm, 'meters', meterId);
    if (entry.takenAt && entry.takenAt > writer.now) {
      throw new ReadingFieldError('takenAt', 'meters.futureReading');
    }
    const takenAt = base?.takenAt ?? entry.takenAt ?? (await getReadingTime(writer, meterId));
    const values = { ...entry, meterId, takenAt };
    const { history, next } = await loadNeighbours(writer.orm, { ...values, id: base?.id });
    checkOrder(history[0], values, next);
    checkPlausibility(history, values, confirmedValue);

    if (!base) {
      const localValues = { userId: writer.userId };
      return writer.create('meterReadings', values, { label, localValues });
    }
    await writer.update('meterReadings', base, values, { label });
    return base.id;
  });
}

export function deleteReading(workspace: Workspace, reading: MeterReading): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const { name: label } = await requireRow(writer.orm, 'meters', reading.meterId);
    const { history, next } = await loadNeighbours(writer.orm, reading);
    if (reading.replaced && history[0] && next && !isInOrder(history[0], next)) {
      throw new RuleError('meters.replacementInUse');
    }
    await writer.delete('meterReadings', reading, { label });
  });
}
