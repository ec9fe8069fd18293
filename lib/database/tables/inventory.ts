import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const items = sqliteTable('items', {
  ...recordColumns,
  name: text().notNull(),
  code: defineTextColumn(),
  unit: defineTextColumn(),
});

export type Item = typeof items.$inferSelect;

export const itemOptions: OptionsOf<'items', Item> = {
  labelField: 'name',
  searchFields: ['name', 'code'],
  fields: { name: null, code: null, unit: null },
};

export const stores = sqliteTable('stores', {
  ...recordColumns,
  name: text().notNull(),
  locationId: text(),
});

export type Store = typeof stores.$inferSelect;

export const storeOptions: OptionsOf<'stores', Store> = {
  labelField: 'name',
  fields: { name: null, locationId: null },
};

export const stocks = sqliteTable('stocks', {
  ...recordColumns,
  itemId: text().notNull(),
  storeId: text().notNull(),
  minQty: real().notNull(),
  bin: defineTextColumn(),
  qty: real().notNull(),
});

export type Stock = typeof stocks.$inferSelect;

export const stockOptions: OptionsOf<'stocks', Stock> = {
  fields: { itemId: null, storeId: null, minQty: null, bin: null },
};

export const stockMoves = sqliteTable('stockMoves', {
  ...recordColumns,
  itemId: text().notNull(),
  storeId: text().notNull(),
  qty: real().notNull(),
  kind: text().notNull(),
  interventionId: text(),
  at: text().notNull(),
  userId: text().notNull(),
});

export type StockMove = typeof stockMoves.$inferSelect;

export const stockMoveOptions: OptionsOf<'stockMoves', StockMove> = {
  fields: { itemId: null, storeId: null, qty: null, kind: null, interventionId: null, at: null },
};
