/** Decodes large results. Drizzle looks up each cell's column type again, which is several times slower. */
import { getTableColumns, type SQL, type Table } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './database';

/** Returns a function that builds a row from `values`, which start with every column of `table`. */
export function createRowDecoder<Source extends Table>(
  table: Source,
): (values: readonly unknown[]) => Source['$inferSelect'] {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
  }));
  return (values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ field, column }, index) => {
      const value = values[index];
      row[field] = value === null ? null : column.mapFromDriverValue(value);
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
