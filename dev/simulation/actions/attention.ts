/** What a user does on the Sync screen. */

import { getNoteKind } from '@/features/sync/rules';
import { findRow } from '@/lib/database/queries';
import { conflictNotes, localFiles } from '@/lib/database/tables/device';
import { resetFailedUpload } from '@/lib/media/uploads';
import { findTextField, type Resolution, resolveConflictNote } from '@/lib/sync/conflict-notes';
import {
  discardRejectedGroup,
  listDiscardedEntries,
  listRejectedGroups,
  type RejectedGroup,
  retryRejectedGroup,
} from '@/lib/sync/rejected';
import type { Workspace } from '@/lib/workspace';
import { eq } from 'drizzle-orm';

import type { Actions, Actor } from '../actor';

async function pickRejectedGroup(actor: Actor): Promise<RejectedGroup> {
  const groups = await actor.workspace.database.read(listRejectedGroups);
  actor.require(groups.length > 0);
  return actor.random.pickOne(groups);
}

export async function retryFailedUploads(workspace: Workspace): Promise<void> {
  const files = await workspace.database.read((orm) =>
    orm.select().from(localFiles).where(eq(localFiles.state, 'failed')),
  );
  for (const { fileKey } of files) await resetFailedUpload(workspace, fileKey);
}

export const attention: Actions = {
  retry: async (actor) => retryRejectedGroup(actor.workspace, await pickRejectedGroup(actor)),
  async discard(actor) {
    const group = await pickRejectedGroup(actor);
    for (const { id } of listDiscardedEntries(group)) actor.device.releasedEntryIds.add(id);
    await discardRejectedGroup(actor.workspace, group);
  },
  async resolveNote(actor) {
    const { workspace, random } = actor;
    const notes = await workspace.database.read((orm) =>
      orm.select().from(conflictNotes).orderBy(conflictNotes.id),
    );
    actor.require(notes.length > 0);
    const note = random.pickOne(notes);
    const row = await workspace.database.read((orm) => findRow(orm, note.collection, note.docId));
    const resolutions: Resolution[] = ['dismiss'];
    if (['value', 'deletion'].includes(getNoteKind(note, row))) {
      resolutions.push('useMine', findTextField(note) ? 'keepBoth' : 'useMine');
    }
    actor.device.resolvedNotes.push(note);
    await resolveConflictNote(workspace, note, random.pickOne(resolutions));
  },
};
