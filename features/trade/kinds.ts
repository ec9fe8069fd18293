import { COMMERCIAL_ICONS } from '@/data/commercial';
import type { IconName } from '@/data/icons';
import type { TradeCollection } from '@/lib/database/tables/trade';

/** What differs between quotes, invoices and orders, apart from their status flows and texts. */
export const TRADE_KINDS = {
  quotes: { icon: COMMERCIAL_ICONS.quotes, detailRoute: 'QuoteDetail', formRoute: 'QuoteForm' },
  invoices: {
    icon: COMMERCIAL_ICONS.invoices,
    detailRoute: 'InvoiceDetail',
    formRoute: 'InvoiceForm',
  },
  orders: { icon: COMMERCIAL_ICONS.orders, detailRoute: 'OrderDetail', formRoute: 'OrderForm' },
} as const satisfies Record<
  TradeCollection,
  { icon: IconName; detailRoute: string; formRoute: string }
>;

export const TRADE_COLLECTIONS: TradeCollection[] = ['quotes', 'orders', 'invoices'];
