import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../columns';
import type { FieldDescriptor, OptionsOf } from '../options';

/** Null is a price that nobody has set, which differs from a price of 0. */
const priceColumns = { ...recordColumns, cost: real(), salePrice: real() };

const priceFields = {
  cost: { kind: 'number', labelKey: 'prices.cost' },
  salePrice: { kind: 'number', labelKey: 'prices.salePrice' },
} satisfies Record<string, FieldDescriptor>;

export const itemPrices = sqliteTable(
  'itemPrices',
  { ...priceColumns, itemId: text().notNull(), supplierId: text() },
  (table) => [index('itemPrices_itemId').on(table.itemId)],
);

export type ItemPrice = typeof itemPrices.$inferSelect;

export const itemPriceOptions: OptionsOf<'itemPrices', ItemPrice> = {
  fields: {
    itemId: { kind: 'reference', collection: 'items', labelKey: 'collections.items' },
    ...priceFields,
    supplierId: { kind: 'reference', collection: 'suppliers', labelKey: 'prices.supplier' },
  },
};

export const hourlyRates = sqliteTable('hourlyRates', {
  ...priceColumns,
  /** Null for the organisation's default rate. */
  userId: text(),
});

export type HourlyRate = typeof hourlyRates.$inferSelect;

export const hourlyRateOptions: OptionsOf<'hourlyRates', HourlyRate> = {
  fields: {
    userId: { kind: 'reference', collection: 'users', labelKey: 'collections.users' },
    ...priceFields,
  },
};
