/**
 * Selects and decodes whole rows for large results and frequent queries. Drizzle's query builder
 * handles each column, and each cell, several times as slowly.
 */
import { getTableColumns, getTableName, type SQL, sql, type Table } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './database';

/** The columns of `table`, in the order that `createRowDecoder` expects. */
export function listColumns(table: Table): SQL {
  const tableName = getTableName(table);
  const columns = Object.values(getTableColumns(table));
  return sql.raw(columns.map(({ name }) => `"${tableName}"."${name}"`).join(', '));
}

/** Returns a function that builds a row from `values`, which start with every column of `table`. */
export function createRowDecoder<Source extends Table>(
  table: Source,
): (values: readonly unknown[]) => Source['$inferSelect'] {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
  }));
  // In V8, copying an object that has every field is faster than adding the fields one by one.
  const nullRow = Object.fromEntries(columns.map(({ field }) => [field, null]));
  return (values) => {
    const row: Record<string, unknown> = { ...nullRow };
    columns.forEach(({ field, column }, index) => {
      const value = values[index];
      if (value !== null) row[field] = column.mapFromDriverValue(value);
    });
    return row;
  };
}

/** Selects every column of `table`. `clauses` follow the `from` clause. */
export async function selectRows<Source extends SQLiteTable>(
  orm: Orm,
  table: Source,
  clauses: SQL,
): Promise<Source['$inferSelect'][]> {
  const rows = await orm.values(sql`select ${listColumns(table)} from ${table} ${clauses}`);
  return rows.map(createRowDecoder(table));
}

/** Like `orm.select().from(table).where(condition)`, for thousands of rows. */
export function loadManyRows<Source extends SQLiteTable>(
  orm: Orm,
  table: Source,
  condition: SQL = sql`true`,
): Promise<Source['$inferSelect'][]> {
  return selectRows(orm, table, sql`where ${condition}`);
}
