import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { defineBooleanColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const items = sqliteTable(
  'items',
  {
    ...recordColumns,
    name: text().notNull(),
    code: defineTextColumn(),
    unit: defineTextColumn(),
  },
  (table) => [
    index('items_name').on(sql`${table.name} collate nocase`),
    index('items_code').on(sql`${table.code} collate nocase`),
  ],
);

export type Item = typeof items.$inferSelect;

export const itemOptions: OptionsOf<'items', Item> = {
  labelField: 'name',
  searchFields: ['name', 'code'],
  fields: {
    name: { kind: 'line', labelKey: 'inventory.name' },
    code: { kind: 'line', labelKey: 'inventory.code' },
    unit: { kind: 'line', labelKey: 'inventory.unit' },
  },
};

export const stores = sqliteTable('stores', {
  ...recordColumns,
  name: text().notNull(),
  locationId: text(),
});

export type Store = typeof stores.$inferSelect;

export const storeOptions: OptionsOf<'stores', Store> = {
  labelField: 'name',
  searchFields: ['name'],
  fields: {
    name: { kind: 'line', labelKey: 'inventory.name' },
    locationId: { kind: 'reference', collection: 'locations', labelKey: 'inventory.location' },
  },
};

export const stocks = sqliteTable(
  'stocks',
  {
    ...recordColumns,
    itemId: text().notNull(),
    storeId: text().notNull(),
    minQty: real().notNull().default(0),
    bin: defineTextColumn(),
    /** The server's value. `listStockLevels` adds this device's later moves. */
    qty: real().notNull().default(0),
    /** The `creationNumber` of the last move that `qty` reflects. */
    lastMoveNumber: integer().notNull().default(0),
    needsRecount: defineBooleanColumn(),
  },
  (table) => [
    index('stocks_itemId').on(table.itemId, table.storeId),
    index('stocks_storeId').on(table.storeId),
    index('stocks_low')
      .on(table.itemId)
      .where(sql`${table.qty} < ${table.minQty}`),
    index('stocks_needsRecount')
      .on(table.itemId)
      .where(sql`${table.needsRecount} = 1`),
  ],
);

export type Stock = typeof stocks.$inferSelect;

export const stockOptions: OptionsOf<'stocks', Stock> = {
  fields: {
    itemId: { kind: 'reference', collection: 'items', labelKey: 'collections.items' },
    storeId: { kind: 'reference', collection: 'stores', labelKey: 'collections.stores' },
    minQty: { kind: 'number', labelKey: 'inventory.minimum' },
    bin: { kind: 'line', labelKey: 'inventory.bin' },
  },
};

export const stockMoves = sqliteTable(
  'stockMoves',
  {
    ...recordColumns,
    itemId: text().notNull(),
    storeId: text().notNull(),
    /** The destination of a transfer. */
    toStoreId: text(),
    /** The change in `storeId` or, for a count, the quantity counted. */
    qty: real().notNull(),
    kind: text().$type<ApiRecord<'stockMoves'>['kind']>().notNull(),
    interventionId: text(),
    /** The order line that a receipt delivers. */
    orderId: text(),
    orderLineId: text(),
    at: text().notNull(),
    userId: text().notNull(),
    /** For a line of a store count: the first move that the device recorded after it. */
    nextMoveId: text(),
    /** Null until the server has accepted the move. */
    creationNumber: integer(),
  },
  (table) => [
    index('stockMoves_at').on(table.at),
    index('stockMoves_itemId').on(table.itemId, table.at),
    index('stockMoves_interventionId').on(table.interventionId),
    index('stockMoves_orderId').on(table.orderId).where(isNotNull(table.orderId)),
  ],
);

export type StockMove = typeof stockMoves.$inferSelect;

export const stockMoveOptions: OptionsOf<'stockMoves', StockMove> = {
  fields: {
    kind: { kind: 'choice', keyPrefix: 'inventory.kinds', labelKey: 'inventory.kind' },
    itemId: { kind: 'reference', collection: 'items', labelKey: 'collections.items' },
    qty: { kind: 'number', labelKey: 'inventory.signedQuantity' },
    storeId: { kind: 'reference', collection: 'stores', labelKey: 'collections.stores' },
    toStoreId: { kind: 'reference', collection: 'stores', labelKey: 'inventory.toStore' },
    interventionId: {
      kind: 'reference',
      collection: 'interventions',
      labelKey: 'collections.interventions',
    },
    orderId: { kind: 'reference', collection: 'orders', labelKey: 'collections.orders' },
    orderLineId: null,
    at: { kind: 'instant', labelKey: 'inventory.time' },
    nextMoveId: null,
  },
};

/** The issues to a job that the server refused for lack of stock, whichever device made them. */
export const refusedIssues = sqliteTable('refusedIssues', {
  ...recordColumns,
  moveId: text().notNull(),
  interventionId: text().notNull(),
  itemId: text().notNull(),
  storeId: text().notNull(),
  /** Positive. */
  qty: real().notNull(),
  at: text().notNull(),
  userId: text().notNull(),
});

export type ReportedIssue = typeof refusedIssues.$inferSelect;
