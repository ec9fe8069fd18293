/** Building blocks that the queries of every feature share. */
import { type Column, eq, type SQL, sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';
import { RuleError } from '@/lib/errors';

import { getCollectionOptions, type RecordTable, type Row, getTable } from './collections';
import type { Orm } from './database';
import type { FieldValues } from './tables/device';

export interface Page {
  limit: number;
  offset: number;
}

export const ALL_ROWS: Page = { limit: Number.MAX_SAFE_INTEGER, offset: 0 };

/** Like `inArray`, with one parameter however many `values` there are. */
export function isAnyOf(column: Column | SQL, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches rows whose JSON array `column` holds `id`. A text search is faster than parsing it. */
export function hasMember(column: Column, id: string): SQL {
  return sql`(instr(${column}, ${JSON.stringify(id)}) > 0)`;
}

/**
 * Matches one page of the rows of `table`. Paging row ids alone keeps the enclosing query's joins
 * and long texts off the rows that the page omits.
 */
export function matchPage(
  table: RecordTable,
  condition: SQL | undefined,
  order: SQL[],
  { limit, offset }: Page,
): SQL {
  return sql`${table}.rowid in (select rowid from ${table} where ${condition ?? sql`true`}
    order by ${sql.join(order, sql`, `)} limit ${limit} offset ${offset})`;
}

export function ignoreCase(column: Column): SQL {
  return sql`${column} collate nocase`;
}

/** A subquery of `rootIds` and their descendants, in a table with a `parentId` column. */
export function selectSubtreeIds(
  table: RecordTable & { parentId: Column },
  rootIds: readonly string[],
): SQL {
  return sql`(
    with recursive tree(id) as (
      select value from json_each(${JSON.stringify(rootIds)})
      union select child.id from ${table} child join tree on child."parentId" = tree.id
    ) select id from tree)`;
}

export async function findRow<Name extends CollectionName>(
  orm: Orm,
  name: Name,
  id: string,
): Promise<Row<Name> | null> {
  const table = getTable(name);
  const row = await orm.select().from(table).where(eq(table.id, id)).get();
  return (row as Row<Name> | undefined) ?? null;
}

export async function requireRow<Name extends CollectionName>(
  orm: Orm,
  name: Name,
  id: string,
): Promise<Row<Name>> {
  const row = await findRow(orm, name, id);
  if (!row) throw new RuleError('errors.record_missing');
  return row;
}

/** Returns the name under which the user knows a record, or '' if its collection has none. */
export function getRecordLabel(name: CollectionName, values: FieldValues): string {
  const { labelField } = getCollectionOptions(name);
  const label = labelField && values[labelField];
  return typeof label === 'string' ? label : '';
}
