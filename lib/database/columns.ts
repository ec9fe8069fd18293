import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every synced table. Deleted records have no row, so there is no `deleted`. */
export const recordColumns = {
  id: text().primaryKey(),
  /** 0 until the server has accepted the record. */
  rev: integer().notNull(),
  updatedAt: text().notNull(),
  /** The download that last delivered the row. A reset deletes the rows of earlier epochs. */
  epoch: integer().notNull().default(0),
};

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers column types. */

export function defineTextColumn() {
  return text().notNull().default('');
}

export function defineBooleanColumn() {
  return integer({ mode: 'boolean' }).notNull().default(false);
}

export function defineJsonColumn<Value>() {
  return text({ mode: 'json' }).$type<Value>();
}

export function defineListColumn<List extends unknown[]>() {
  return defineJsonColumn<List>()
    .notNull()
    .default([] as never);
}
