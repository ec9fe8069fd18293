import assert from 'node:assert/strict';

import { findRow } from '@/lib/database/queries';
import { type FieldValues, outbox } from '@/lib/database/tables/device';
import { isCreate } from '@/lib/sync/entries';
import { and, desc, eq } from 'drizzle-orm';

import { reflectsEdit } from './values';
import type { Device } from '../device';

/** Holds after every commit: whatever the server has sent, a record shows its last unsent edit. */
export async function checkPendingEdits({ name, orm }: Device): Promise<void> {
  const entries = await orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'queued'), eq(outbox.isSent, false)))
    .orderBy(desc(outbox.sequence));
  const checkedIds = new Set<string>();
  for (const entry of entries) {
    if (checkedIds.has(entry.docId)) continue;
    checkedIds.add(entry.docId);
    const row: FieldValues | null = await findRow(orm, entry.collection, entry.docId);
    let isShown: boolean;
    if (entry.op === 'delete') isShown = row === null;
    else if (isCreate(entry)) isShown = row !== null;
    // A record can go while its form is open.
    else
      isShown =
        !row || Object.keys(entry.payload).every((field) => reflectsEdit(row[field], entry, field));
    if (!isShown)
      assert.fail(`Hidden edit: ${name} shows ${JSON.stringify(row)} for ${JSON.stringify(entry)}`);
  }
}
