import assert from 'node:assert/strict';

import type { CollectionName } from '@/lib/api/types';

import type { HistoryRow, ServerRows } from './server-rows';
import { listEdits } from '../ledger';
import type { Tally } from '../tally';
import type { World } from '../world';

/** Lists the changes that the server made to the fields of a record, oldest first. */
export function listChanges(rows: ServerRows, recordId: string): HistoryRow[] {
  return rows.activities
    .filter((row) => row.recordId === recordId && ['create', 'update'].includes(row.action))
    .sort((first, second) => first.recordRev - second.recordRev);
}

/**
 * The other checks read the history, so it must add up to each record. No two writes may share a
 * change number either, or a page could end between them.
 */
export function checkHistory(rows: ServerRows, tally: Tally): void {
  const changeNumbers = new Set<unknown>();
  for (const name of Object.keys(rows) as CollectionName[]) {
    for (const row of rows[name]) {
      assert(
        !changeNumbers.has(row.changeNumber),
        `Change number ${row.changeNumber} is used twice.`,
      );
      changeNumbers.add(row.changeNumber);
      if (name === 'activities' || row.deleted) continue;
      const values = Object.assign({}, ...listChanges(rows, row.id).map(({ changes }) => changes));
      assert.deepEqual({ ...row, ...values }, row);
      tally.add('Compared', 'records with their history');
    }
  }
}

/**
 * History rows carry the author and the device time of the entry that caused them. However often
 * an entry was sent, its rows must come from one transaction.
 */
export async function checkSingleApplication({ devices }: World, rows: ServerRows): Promise<void> {
  const editKeys: string[] = [];
  for (const { orm, account } of devices) {
    for (const { editedAt } of await listEdits(orm)) editKeys.push(`${account.userId} ${editedAt}`);
  }
  const editCounts = Map.groupBy(editKeys, (key) => key);
  const userRows = rows.activities.filter(({ userId }) => userId !== null);
  for (const [key, group] of Map.groupBy(userRows, (row) => `${row.userId} ${row.editedAt}`)) {
    const transactionCount = new Set(group.map(({ updatedAt }) => updatedAt)).size;
    const editCount = editCounts.get(key)?.length ?? 0;
    assert(
      transactionCount <= editCount,
      `Applied twice: ${editCount} edits ran in ${transactionCount} transactions: ${JSON.stringify(group)}`,
    );
  }
}
