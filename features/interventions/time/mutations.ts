/** Adding, correcting and deleting time by hand. */
import { addMinutes, subMinutes } from 'date-fns';
import { and, eq, gt, isNull, lt, ne, or } from 'drizzle-orm';

import { requireRow } from '@/lib/database/queries';
import { interventions, timeEntries, type TimeEntry } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { Span } from './rules';
import { loadUnlockedWork } from '../mutations';
import { isRunning } from '../rules';

// Timers record seconds and the pickers do not, so adjacent entries can overlap by this much.
const OVERLAP_TOLERANCE_MINUTES = 1;

async function requireNoOverlap(
  writer: ChangeWriter,
  { start, end }: Span,
  { id, userId }: Pick<TimeEntry, 'id' | 'userId'>,
): Promise<void> {
  const innerStart = addMinutes(start, OVERLAP_TOLERANCE_MINUTES).toISOString();
  const innerEnd = subMinutes(end ?? writer.now, OVERLAP_TOLERANCE_MINUTES).toISOString();
  const candidates = await writer.orm
    .select({ entry: timeEntries, work: interventions })
    .from(timeEntries)
    .innerJoin(interventions, eq(interventions.id, timeEntries.interventionId))
    .where(
      and(
        eq(timeEntries.userId, userId),
        ne(timeEntries.id, id),
        lt(timeEntries.start, innerEnd),
        or(isNull(timeEntries.end), gt(timeEntries.end, innerStart)),
      ),
    );
  const overlap = candidates.find(
    ({ entry, work }) => entry.end !== null || isRunning(entry, work),
  );
  if (overlap) throw new RuleError('interventions.time.overlap', { title: overlap.work.title });
}

/** Records the user's own time. */
export function addTimeEntry(
  workspace: Workspace,
  interventionId: string,
  span: Span,
): Promise<string> {
  const id = workspace.services.crypto.createUuid();
  return saveChanges(workspace, async (writer) => {
    const { userId } = writer;
    const work = await loadUnlockedWork(writer, interventionId);
    await requireNoOverlap(writer, span, { id, userId });
    return writer.create(
      'timeEntries',
      { interventionId, ...span },
      { id, label: work.title, localValues: { userId } },
    );
  });
}

export function correctTimeEntry(workspace: Workspace, base: TimeEntry, span: Span): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await loadUnlockedWork(writer, base.interventionId);
    await requireRow(writer.orm, 'timeEntries', base.id);
    await requireNoOverlap(writer, span, base);
    await writer.update('timeEntries', base, span, { label: work.title });
  });
}

export function deleteTimeEntry(workspace: Workspace, base: TimeEntry): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await loadUnlockedWork(writer, base.interventionId);
    await writer.delete('timeEntries', base, { label: work.title });
  });
}
