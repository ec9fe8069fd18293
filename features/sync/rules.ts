import type { Row } from '@/lib/database/collections';
import { getCollectionOptions } from '@/lib/database/collections';
import type { ConflictNote } from '@/lib/database/tables/device';

export type NoteKind = 'gone' | 'deletion' | 'status' | 'locked' | 'value';

/** Only a `value` or a `deletion` can be applied again. The others offer Copy and Dismiss. */
export function getNoteKind(note: ConflictNote, row: Row | null): NoteKind {
  if (!row) return 'gone';
  if ('status' in note.mine) return 'status';
  const { isLocked } = getCollectionOptions(note.collection);
  if (Object.keys(note.mine).some((field) => isLocked?.(row, field))) return 'locked';
  return 'deleted' in note.mine ? 'deletion' : 'value';
}
