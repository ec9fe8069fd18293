/** Every saved edit must be on the server, in a conflict note or in "Needs attention". */
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { conflictNotes, type FieldValues, outbox } from '@/lib/database/tables/device';

import { listChanges } from './history';
import { isDecidedByServer } from './server-decisions';
import { findServerRow, type ServerRows } from './server-rows';
import { reflectsEdit } from './values';
import type { Device } from '../device';
import { type Edit, hasSavedText, listEdits, listEditStates } from '../ledger';
import type { World } from '../world';

/** Lists the values that `field` has had on the server from `sinceMs` on. */
function listHeldValues(
  rows: ServerRows,
  docId: string,
  field: string,
  sinceMs: number,
): unknown[] {
  const writes = listChanges(rows, docId).filter(({ changes }) => field in changes);
  const firstIndex = writes.findLastIndex(({ updatedAt }) => Date.parse(updatedAt) < sinceMs);
  return writes.slice(Math.max(0, firstIndex)).map(({ changes }) => changes[field]);
}

/** Returns the values of `edit` that the server has not held since the edit reached it. */
function findMissingValues(rows: ServerRows, edit: Edit, arrivalTimeMs: number): FieldValues {
  const row = findServerRow(rows, edit.collection, edit.docId);
  if (edit.op === 'delete') return !row || row.deleted ? {} : { deleted: true };
  // The server purges old notifications together with their history.
  if (edit.collection === 'notifications' && row?.deleted) return {};
  const entries = Object.entries(edit.payload).filter(([field]) => {
    const heldValues = listHeldValues(rows, edit.docId, field, arrivalTimeMs);
    return (
      !heldValues.some((value) => reflectsEdit(value, edit, field)) &&
      !isDecidedByServer(edit, field, heldValues)
    );
  });
  return Object.fromEntries(entries);
}

function isRetryOf(edit: Edit, original: Edit): boolean {
  return (
    edit.docId === original.docId &&
    edit.rowid > original.rowid &&
    edit.editedAt === original.editedAt &&
    edit.op === original.op &&
    isDeepStrictEqual(edit.payload, original.payload)
  );
}

/** A note gives way to that of a later edit which began from its value, as when typing on. */
function isReplacedBy(laterEdit: Edit, field: string, value: unknown): boolean {
  return isDeepStrictEqual(laterEdit.baseValues[field], value);
}

export async function checkEdits(
  { context, network }: World,
  device: Device,
  rows: ServerRows,
): Promise<void> {
  const { tally } = context;
  const edits = await listEdits(device.orm);
  const editStates = await listEditStates(device.orm);
  const entries = await device.orm.select().from(outbox);
  const notes = [...(await device.orm.select().from(conflictNotes)), ...device.resolvedNotes];

  function findOutcome(edit: Edit): string {
    const arrivalTimeMs = network.arrivalTimes.get(edit.id);
    assert(arrivalTimeMs, `Lost edit: ${device.name} never sent ${JSON.stringify(edit)}`);
    const laterEdits = edits.filter(
      ({ docId, rowid }) => docId === edit.docId && rowid > edit.rowid,
    );
    const entry = entries.find(({ id }) => id === edit.id);
    if (entry?.state === 'rejected') {
      tally.add('Rejections', `${edit.collection} ${entry.errorCode}`);
      return 'in "Needs attention"';
    }
    if (device.releasedEntryIds.has(edit.id)) return 'rejected, then discarded by the user';
    if (editStates.some((state) => isRetryOf(state, edit))) return 'rejected, then retried';

    const missingValues = Object.entries(findMissingValues(rows, edit, arrivalTimeMs));
    if (missingValues.length === 0) {
      tally.add('Edits on the server', edit.collection);
      return 'on the server';
    }
    if (
      ['notifications', 'chatReadMarks'].includes(edit.collection) &&
      network.rejectedIds.has(edit.id)
    ) {
      return 'a rejected read mark, dropped by design';
    }
    for (const [field, value] of missingValues) {
      assert(
        notes.some(
          ({ docId, mine }) => docId === edit.docId && isDeepStrictEqual(mine[field], value),
        ) ||
          (network.conflictIds.has(edit.id) &&
            laterEdits.some((later) => isReplacedBy(later, field, value))),
        `Lost edit: ${field} of ${JSON.stringify(edit)} on ${device.name}`,
      );
    }
    return 'in a conflict note';
  }

  for (const text of device.confirmedTexts) {
    assert(
      await hasSavedText(device.orm, text),
      `Lost edit: ${device.name} did not store ${text}.`,
    );
  }
  for (const edit of edits) {
    tally.add('Saved edits', findOutcome(edit));
    const accessChange = describeAccessChange(edit);
    if (accessChange) tally.add('Changes of access', accessChange);
  }
}

function describeAccessChange({ collection, payload, baseValues }: Edit): string | undefined {
  if (collection === 'accessGrants') return payload.isEnded ? 'grant revoked' : 'grant made';
  return ['role', 'locationIds', 'enabledModules'].find((field) => field in baseValues);
}
