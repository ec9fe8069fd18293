/** Rules of the tables that have a `parentId` column. */
import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';

import { RuleError } from '@/lib/errors';

import type { RecordTable } from './collections';
import type { Orm } from './database';
import { selectSubtreeIds } from './queries';

type TreeTable = RecordTable & { parentId: Column };

/** Matches rows whose `column` is `rootId`, or one of its descendants in `table`. */
export function matchSubtree(column: Column, table: TreeTable, rootId: string): SQL {
  return sql`${column} in ${selectSubtreeIds(table, [rootId])}`;
}

/** Throws if `parentId` is the record `id` itself or one of its descendants. */
export async function refuseCycle(
  orm: Orm,
  table: TreeTable,
  id: string,
  parentId: string | null,
): Promise<void> {
  if (parentId === null) return;
  const isDescendant = and(eq(table.id, parentId), matchSubtree(table.id, table, id));
  if ((await orm.$count(table, isDescendant)) > 0) throw new RuleError('errors.tree_cycle');
}
