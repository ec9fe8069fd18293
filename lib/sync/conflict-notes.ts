import { eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { PushResult } from '@/lib/api/types';
import { getFieldGroup, isFreeText } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { requireRow } from '@/lib/database/queries';
import {
  type ConflictNote,
  conflictNotes,
  type FieldValues,
  type OutboxEntry,
} from '@/lib/database/tables/device';
import type { Workspace } from '@/lib/workspace';

import { pickFields, rebaseValues } from './entries';
import { saveChanges } from './save-changes';

export type Resolution = 'useMine' | 'keepBoth' | 'dismiss';

/** Removes the note that `entry` continues, such as an earlier state of the same report. */
async function takeSupersededNote(
  orm: Orm,
  entry: OutboxEntry,
  fields: string[],
): Promise<ConflictNote | undefined> {
  const baseValues = pickFields(entry.baseValues, fields);
  const notes = await orm.select().from(conflictNotes).where(eq(conflictNotes.docId, entry.docId));
  const note = notes.find(({ mine }) => isEqual(mine, baseValues));
  if (note) await orm.delete(conflictNotes).where(eq(conflictNotes.id, note.id));
  return note;
}

export async function addConflictNotes(
  orm: Orm,
  entry: OutboxEntry,
  { conflictFields, record }: PushResult,
): Promise<void> {
  const values: FieldValues = entry.op === 'delete' ? { deleted: true } : entry.payload;
  for (const field of conflictFields) {
    const fields = getFieldGroup(entry.collection, field);
    const supersededNote = await takeSupersededNote(orm, entry, fields);
    await orm
      .insert(conflictNotes)
      .values({
        id: `${entry.id}/${fields.join()}`,
        collection: entry.collection,
        docId: entry.docId,
        label: entry.label,
        mine: pickFields(values, fields),
        baseValues: supersededNote?.baseValues ?? pickFields(entry.baseValues, fields),
        editedAt: entry.editedAt,
        keptAt: record?.updatedAt,
      })
      .onConflictDoNothing();
  }
}

/** Returns the note's field if it is free text, which "Keep both" can join. */
export function findTextField(note: ConflictNote): string | undefined {
  return Object.keys(note.mine).find((field) => isFreeText(note.collection, field));
}

function joinTexts(note: ConflictNote, row: FieldValues): FieldValues {
  const field = findTextField(note);
  if (!field) throw new Error(`Conflict note ${note.id} has no text field to join.`);
  return { [field]: [row[field], note.mine[field]].filter(Boolean).join('\n\n') };
}

export function resolveConflictNote(
  workspace: Workspace,
  note: ConflictNote,
  resolution: Resolution,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const deletedNotes = await writer.orm
      .delete(conflictNotes)
      .where(eq(conflictNotes.id, note.id))
      .returning();
    const isAlreadyResolved = deletedNotes.length === 0;
    if (isAlreadyResolved || resolution === 'dismiss') return;

    const row = await requireRow(writer.orm, note.collection, note.docId);
    if ('deleted' in note.mine) return writer.delete(note.collection, row);
    const values =
      resolution === 'keepBoth'
        ? joinTexts(note, row)
        : rebaseValues(note.collection, row, note.baseValues, note.mine);
    await writer.update(note.collection, row, values, { resolvesConflict: true });
  });
}
