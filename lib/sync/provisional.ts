/**
 * Records from the socket can arrive late, even after the pull that withdrew them. So they never
 * replace a row, and are deleted unless the next complete sync delivers them too.
 */
import { type SQL, sql } from 'drizzle-orm';

import type { ApiRecord } from '@/lib/api/types';
import { getTable, type RecordTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';

import { deleteSettledRows } from './records';

const LIVE_COLLECTIONS = ['chatMessages', 'notifications'] as const;
/** A pull overwrites it with the current epoch, which confirms the row. */
const PROVISIONAL_EPOCH = -1;

export type LiveRecords = { [Name in (typeof LIVE_COLLECTIONS)[number]]?: ApiRecord<Name>[] };

/** Written as a literal, which lets SQLite use the partial indexes with the same condition. */
function matchProvisional(table: RecordTable): SQL {
  return sql`${table.epoch} < 0`;
}

export async function storeProvisionalRecords(orm: Orm, records: LiveRecords): Promise<void> {
  for (const name of LIVE_COLLECTIONS) {
    const rows = (records[name] ?? [])
      .filter((record) => !record.deleted)
      .map((record) => ({ ...record, epoch: PROVISIONAL_EPOCH }));
    if (rows.length > 0) await orm.insert(getTable(name)).values(rows).onConflictDoNothing();
  }
}

export async function listProvisionalIds(orm: Orm): Promise<string[]> {
  const ids: string[] = [];
  for (const table of LIVE_COLLECTIONS.map(getTable)) {
    const rows = await orm.select({ id: table.id }).from(table).where(matchProvisional(table));
    ids.push(...rows.map((row) => row.id));
  }
  return ids;
}

/** `provisionalIds` must have been listed before the sync that has just completed began. */
export async function deleteUnconfirmedRows(orm: Orm, provisionalIds: string[]): Promise<void> {
  if (provisionalIds.length === 0) return;
  for (const table of LIVE_COLLECTIONS.map(getTable)) {
    const isUnconfirmed = sql`${isAnyOf(table.id, provisionalIds)} and ${matchProvisional(table)}`;
    await deleteSettledRows(orm, table, isUnconfirmed);
  }
}
