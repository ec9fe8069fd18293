/** Sets of rowids, which a statement tests without reading the rows or building an index. */
import { type SQL, sql } from 'drizzle-orm';

import type { Orm } from './database';

/** One byte per rowid, which is 1 for a member. It is valid only in the read that loaded it. */
export type RowidSet = Uint8Array;

/** `query` must select a column named `rowid`. One JSON array is faster to return than rows. */
export async function loadRowids(orm: Orm, query: SQL): Promise<number[]> {
  const [rowidsJson] = await orm.get<[string]>(sql`select json_group_array(rowid) from (${query})`);
  return JSON.parse(rowidsJson) as number[];
}

export function createRowidSet(rowids: readonly number[]): RowidSet {
  const members = new Uint8Array(rowids.reduce((max, rowid) => Math.max(max, rowid), 0) + 1);
  for (const rowid of rowids) members[rowid] = 1;
  return members;
}

export function matchRowidSet(rowid: SQL, members: RowidSet): SQL {
  // `substr` counts from 1.
  return sql`substr(${members}, ${rowid} + 1, 1) = x'01'`;
}
