/** Moves plans on for work that was closed on this device, until the server's plan arrives. */
import { and, eq, max, ne, or, sql } from 'drizzle-orm';

import { isOpen } from '@/features/interventions';
import { getDateInZone } from '@/lib/calendar-dates';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { outbox } from '@/lib/database/tables/device';
import { interventions } from '@/lib/database/tables/interventions';
import type { PreventivePlan } from '@/lib/database/tables/preventives';

import { loadMeterStateAt } from './meter-queries';
import { completeOccurrence, deriveOccurrenceId, skipOccurrence } from './schedule';

interface Closing {
  at: string;
  isCompletion: boolean;
  dueDate: string | null;
}

/** Resolves to the closings of those of `occurrenceIds` that are closed, by id. */
async function loadClosings(orm: Orm, occurrenceIds: string[]): Promise<Map<string, Closing>> {
  const isSkip = or(eq(outbox.op, 'delete'), sql`${outbox.payload} ->> 'status' = 'cancelled'`);
  // The outbox is usually far shorter than `occurrenceIds`, so the unary plus has SQLite scan it.
  const isOfOccurrence = isAnyOf(sql`+${outbox.docId}`, occurrenceIds);
  const skips = await orm
    .select({ id: outbox.docId, at: max(outbox.editedAt) })
    .from(outbox)
    .where(and(isOfOccurrence, ne(outbox.state, 'rejected'), isSkip))
    .groupBy(outbox.docId);
  const closings = new Map<string, Closing>();
  for (const { id, at } of skips) {
    if (at) closings.set(id, { at, isCompletion: false, dueDate: null });
  }

  const { id, status, completedAt, updatedAt, dueDate } = interventions;
  const workRows = await orm
    .select({ id, status, completedAt, updatedAt, dueDate })
    .from(interventions)
    .where(isAnyOf(id, occurrenceIds));
  for (const work of workRows) {
    const at = work.completedAt ?? closings.get(work.id)?.at ?? work.updatedAt;
    const isCompletion = work.status !== 'cancelled';
    if (isOpen(work.status)) closings.delete(work.id);
    else closings.set(work.id, { at, isCompletion, dueDate: work.dueDate });
  }
  return closings;
}

async function applyClosing(
  orm: Orm,
  plan: PreventivePlan,
  { at, isCompletion, dueDate }: Closing,
  timeZone: string,
): Promise<PreventivePlan> {
  const meter = plan.meterId ? await loadMeterStateAt(orm, plan.meterId, at) : null;
  const context = { today: getDateInZone(at, timeZone), timeZone, meter };
  const movedPlan = isCompletion
    ? completeOccurrence(plan, context, at, dueDate)
    : skipOccurrence(plan, context, at);
  return { ...movedPlan, occurrenceId: deriveOccurrenceId(plan.occurrenceId) };
}

/** Resolves to `rows`, each with its plan as the server will have it after the next sync. */
export async function applyLocalProgress<Row extends { plan: PreventivePlan }>(
  orm: Orm,
  rows: Row[],
  timeZone: string,
): Promise<Row[]> {
  const closings = await loadClosings(
    orm,
    rows.map((row) => row.plan.occurrenceId),
  );
  const unchangedRows: Row[] = [];
  const movedRows: Row[] = [];
  for (const row of rows) {
    const closing = closings.get(row.plan.occurrenceId);
    if (!closing) unchangedRows.push(row);
    else movedRows.push({ ...row, plan: await applyClosing(orm, row.plan, closing, timeZone) });
  }
  if (movedRows.length === 0) return rows;
  // The next occurrence may also have been generated and closed since the last sync.
  return [...unchangedRows, ...(await applyLocalProgress(orm, movedRows, timeZone))];
}
