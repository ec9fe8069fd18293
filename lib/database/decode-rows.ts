/** Decodes large results. Drizzle looks up each cell's column type again, which is several times slower. */
import { getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './database';

/** The columns of `table`, in the order that `createRowDecoder` expects. */
export function listColumns(table: Table): SQL {
  return sql.join(Object.values(getTableColumns(table)), sql`, `);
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

/** Like `orm.select().from(table).where(condition)`, for thousands of rows. */
export async function loadManyRows<Source extends SQLiteTable>(
  orm: Orm,
  table: Source,
  condition?: SQL,
): Promise<Source['$inferSelect'][]> {
  const rows = await orm.select().from(table).where(condition).values();
  return (rows as unknown[][]).map(createRowDecoder(table));
}
