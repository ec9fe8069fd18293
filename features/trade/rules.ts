/** The status flows and totals, which the server enforces too. */
import Big from 'big.js';

import type { PartyType } from '@/lib/database/tables/parties';
import type {
  TradeCollection,
  TradeDocument,
  TradeLine,
  TradeStatus,
} from '@/lib/database/tables/trade';
import { RuleError } from '@/lib/errors';

const MAX_LINE_COUNT = 500;
const TOTAL_LIMIT = 1e11;

type PricedQuantity = Pick<TradeLine, 'qty' | 'unitPrice'>;
type StatusFlow = Partial<Record<TradeStatus, TradeStatus[]>>;

const ACCEPTANCE_FLOW: StatusFlow = {
  draft: ['sent', 'cancelled'],
  sent: ['accepted', 'rejected', 'cancelled'],
  accepted: ['cancelled'],
};

const STATUS_FLOWS: Record<TradeCollection, StatusFlow> = {
  quotes: ACCEPTANCE_FLOW,
  orders: ACCEPTANCE_FLOW,
  invoices: { draft: ['sent', 'cancelled'], sent: ['paid', 'cancelled'] },
};

export function listNextStatuses(collection: TradeCollection, status: TradeStatus): TradeStatus[] {
  return STATUS_FLOWS[collection][status] ?? [];
}

export function listStatuses(collection: TradeCollection): TradeStatus[] {
  return collection === 'invoices'
    ? ['draft', 'sent', 'paid', 'cancelled']
    : ['draft', 'sent', 'accepted', 'rejected', 'cancelled'];
}

/** Rounds the exact sum once, half up. */
export function computeTotal(lines: readonly PricedQuantity[]): number {
  return lines
    .reduce((sum, { qty, unitPrice }) => sum.plus(new Big(qty).times(unitPrice)), new Big(0))
    .round(2, Big.roundHalfUp)
    .toNumber();
}

/** True when the lines' rounded amounts do not add up to the total, which a reader would query. */
export function hasRoundingDifference(lines: readonly PricedQuantity[]): boolean {
  const roundedLines = lines.map((line) => ({ qty: 1, unitPrice: computeTotal([line]) }));
  return computeTotal(roundedLines) !== computeTotal(lines);
}

export function checkLineLimits(lines: readonly TradeLine[]): void {
  if (lines.length > MAX_LINE_COUNT) {
    throw new RuleError('trade.lines.tooMany', { limit: MAX_LINE_COUNT });
  }
  if (computeTotal(lines) >= TOTAL_LIMIT) throw new RuleError('trade.lines.totalTooLarge');
}

/** The party to which the organisation itself addresses a record of `collection`. */
export function getRecipientType(collection: TradeCollection): PartyType {
  return collection === 'orders' ? 'supplier' : 'customer';
}

/** True while an order can be received and invoiced. */
export function isPlaced({ status }: Pick<TradeDocument, 'status'>): boolean {
  return status === 'sent' || status === 'accepted';
}

/** False for a cancelled or rejected record, which no longer commits anyone. */
export function isInForce({ status }: Pick<TradeDocument, 'status'>): boolean {
  return status !== 'cancelled' && status !== 'rejected';
}

export function getOutstandingQty({ qty, receivedQty }: TradeLine): number {
  return new Big(qty).minus(receivedQty).toNumber();
}
