import type { TradeFormParams, TradeListParams } from '@/features/trade';

import { defineScreens, OrderReceivingScreen, ReorderScreen } from './screens';
import type { ScreenDefinitions } from '../navigation/types';

export interface TradeRoutes {
  Quotes: TradeListParams | undefined;
  QuoteDetail: { id: string };
  QuoteForm: TradeFormParams;
  Invoices: TradeListParams | undefined;
  InvoiceDetail: { id: string };
  InvoiceForm: TradeFormParams;
  Orders: TradeListParams | undefined;
  OrderDetail: { id: string };
  OrderForm: TradeFormParams;
  OrderReceiving: { id: string };
  Reorder: undefined;
}

const quoteScreens = defineScreens('quotes', 'edit-quote');
const invoiceScreens = defineScreens('invoices', 'edit-invoice');
const orderScreens = defineScreens('orders', 'edit-order');

export const TRADE_SCREENS: ScreenDefinitions<TradeRoutes> = {
  Quotes: quoteScreens.list,
  QuoteDetail: quoteScreens.detail,
  QuoteForm: quoteScreens.form,
  Invoices: invoiceScreens.list,
  InvoiceDetail: invoiceScreens.detail,
  InvoiceForm: invoiceScreens.form,
  Orders: orderScreens.list,
  OrderDetail: orderScreens.detail,
  OrderForm: orderScreens.form,
  OrderReceiving: { commercial: 'orders', component: OrderReceivingScreen, path: 'receive/:id' },
  Reorder: { module: 'inventory', component: ReorderScreen, path: 'reorder' },
};
