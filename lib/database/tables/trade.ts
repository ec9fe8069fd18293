import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { defineListColumn } from '../columns';
import type { OptionsOf } from '../options';
import { isPossiblyOpenOrder } from './open-orders';
import { agreementColumns, agreementFields } from './parties';

export type TradeCollection = 'quotes' | 'invoices' | 'orders';
export type TradeStatus = ApiRecord<TradeCollection>['status'];
/** `receivedQty` belongs to the server, which ignores it in a payload. */
export type TradeLine = ApiRecord<TradeCollection>['lines'][number];

function defineTradeTable(name: TradeCollection) {
  return sqliteTable(
    name,
    {
      ...agreementColumns,
      /** Null until the server numbers the record. */
      number: text(),
      date: text().notNull(),
      dueDate: text(),
      status: text().$type<TradeStatus>().notNull().default('draft'),
      lines: defineListColumn<TradeLine[]>(),
      total: real().notNull().default(0),
      interventionId: text(),
      /** The source of an order or an invoice. */
      quoteId: text(),
      /** The order that an invoice bills. */
      orderId: text(),
      /** The lines of an order that were received in full without a stock move. */
      receivedLineIds: defineListColumn<string[]>(),
    },
    (table) => [
      index(`${name}_date`).on(table.date),
      index(`${name}_partyId`).on(table.partyId, table.date),
      index(`${name}_interventionId`).on(table.interventionId),
      index(`${name}_status`).on(table.status, table.date),
      index(`${name}_quoteId`).on(table.quoteId),
      index(`${name}_orderId`).on(table.orderId),
      ...(name === 'orders'
        ? [index('orders_open').on(table.date).where(isPossiblyOpenOrder)]
        : []),
    ],
  );
}

export const quotes = defineTradeTable('quotes');
export const invoices = defineTradeTable('invoices');
export const orders = defineTradeTable('orders');

export type TradeDocument = typeof quotes.$inferSelect;

export const TRADE_TABLES = { quotes, invoices, orders };

const FIELDS_OPEN_AFTER_DRAFT = ['status', 'interventionId', 'receivedLineIds'];

export const tradeOptions: OptionsOf<TradeCollection, TradeDocument> = {
  labelField: 'number',
  searchFields: ['number', 'title', 'reference'],
  setFields: ['receivedLineIds'],
  isLocked: ({ status }, field) => status !== 'draft' && !FIELDS_OPEN_AFTER_DRAFT.includes(field),
  fields: {
    ...agreementFields,
    date: { kind: 'date', labelKey: 'commercial.date' },
    dueDate: { kind: 'date', labelKey: 'commercial.dueDate' },
    status: { kind: 'choice', keyPrefix: 'commercial.statuses', labelKey: 'commercial.status' },
    lines: { kind: 'tradeLine', labelKey: 'commercial.lines' },
    interventionId: {
      kind: 'reference',
      collection: 'interventions',
      labelKey: 'collections.interventions',
    },
    quoteId: { kind: 'reference', collection: 'quotes', labelKey: 'collections.quotes' },
    orderId: { kind: 'reference', collection: 'orders', labelKey: 'collections.orders' },
    receivedLineIds: {
      kind: 'custom',
      describe: (lineId: string, order: Partial<TradeDocument>) =>
        order.lines?.find((line) => line.id === lineId)?.description ?? '',
      labelKey: 'commercial.received',
    },
  },
};
