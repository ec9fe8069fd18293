/** Turns an intervention's history, and its unsent changes, into the events of Activity. */
import { and, eq } from 'drizzle-orm';

import { type Status, UNSTARTED_STATUSES } from '@/data/statuses';
import type { Orm } from '@/lib/database/database';
import { type FieldValues, outbox } from '@/lib/database/tables/device';
import { activities, type Activity, type Intervention } from '@/lib/database/tables/interventions';
import { isCreate } from '@/lib/sync/entries';

type EventContent =
  | {
      kind:
        | 'created'
        | 'reopened'
        | 'report'
        | 'steps'
        | 'photo'
        | 'edited'
        | 'failure'
        | 'signed'
        | 'unsigned';
    }
  | { kind: 'status'; status: Status }
  | { kind: 'assignees'; assigneeIds: string[] }
  | { kind: 'pauseReason'; reason: string }
  | { kind: 'conflict'; lostValues: FieldValues };

export type ActivityEvent = EventContent & { userId: string | null; at: string };

type HistoryItem = Pick<Activity, 'action' | 'userId' | 'editedAt' | 'changes' | 'lostValues'>;

function describeChanges({ action, changes }: HistoryItem): EventContent | null {
  if (action === 'attach') return changes.collection === 'photos' ? { kind: 'photo' } : null;
  if (action !== 'update') return null;
  if ('assigneeIds' in changes)
    return { kind: 'assignees', assigneeIds: changes.assigneeIds as string[] };
  if ('status' in changes) {
    const status = changes.status as Status;
    return UNSTARTED_STATUSES.includes(status) ? { kind: 'reopened' } : { kind: 'status', status };
  }
  if ('pauseReason' in changes) {
    return changes.pauseReason
      ? { kind: 'pauseReason', reason: String(changes.pauseReason) }
      : null;
  }
  if ('signedAt' in changes || 'signerName' in changes) {
    return { kind: changes.signerName === '' ? 'unsigned' : 'signed' };
  }
  if (['failureCause', 'downtimeStart', 'downtimeEnd'].some((field) => field in changes)) {
    return { kind: 'failure' };
  }
  if ('report' in changes) return { kind: 'report' };
  return { kind: 'stepsDone' in changes ? 'steps' : 'edited' };
}

function convertToEvents(item: HistoryItem): ActivityEvent[] {
  const hasLostValues = Object.keys(item.lostValues).length > 0;
  const contents: (EventContent | null)[] = [
    describeChanges(item),
    hasLostValues ? { kind: 'conflict', lostValues: item.lostValues } : null,
  ];
  return contents.flatMap((content) =>
    content ? [{ ...content, userId: item.userId, at: item.editedAt }] : [],
  );
}

/** A run of report edits or ticks by one person reads as one event. */
function isRepeatedBy(event: ActivityEvent, nextEvent: ActivityEvent | undefined): boolean {
  const isRepeatable = event.kind === 'report' || event.kind === 'steps' || event.kind === 'edited';
  return isRepeatable && nextEvent?.kind === event.kind && nextEvent.userId === event.userId;
}

/** Resolves to the events, newest first. */
export async function listActivityEvents(
  orm: Orm,
  work: Pick<Intervention, 'id' | 'createdById' | 'createdAt'>,
  userId: string,
): Promise<ActivityEvent[]> {
  const history = await orm
    .select()
    .from(activities)
    .where(eq(activities.recordId, work.id))
    .orderBy(activities.editedAt, activities.recordRev);
  const queuedEntries = await orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.docId, work.id), eq(outbox.state, 'queued')))
    .orderBy(outbox.sequence);
  const unsentHistory = queuedEntries
    .filter((entry) => !isCreate(entry))
    .map(({ editedAt, payload }): HistoryItem => {
      return { action: 'update', userId, editedAt, changes: payload, lostValues: {} };
    });

  const events: ActivityEvent[] = [
    { kind: 'created', userId: work.createdById, at: work.createdAt },
    ...[...history, ...unsentHistory].flatMap(convertToEvents),
  ];
  return events.filter((event, index) => !isRepeatedBy(event, events[index + 1])).reverse();
}
