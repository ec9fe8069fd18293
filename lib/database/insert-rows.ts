import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from './database';
import type { FieldValues } from './tables/device';

/**
 * Inserts `rows` in order, with one statement and one parameter however many there are. An
 * undefined field takes its column's default.
 */
export async function insertRows(
  orm: Orm,
  table: SQLiteTable,
  rows: readonly FieldValues[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row) =>
    columns.map(([field, column]) => {
      const value = row[field] === undefined ? column.default : row[field];
      return value === undefined || value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const columnList = sql.raw(columns.map(([field]) => `"${field}"`).join(', '));
  const valueList = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));
  await orm.run(sql`
    insert into ${table} (${columnList})
    select ${valueList} from jsonb_each(${JSON.stringify(tuples)}) order by key`);
}
