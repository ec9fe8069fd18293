import type { TradeDetails, TradeSummary } from '../queries';
import { isInForce, isPlaced } from '../rules';

/** The collections that a quote or an order can become. */
export type Conversion = 'invoices' | 'orders' | 'interventions';

/** Lists what `details` can still become, the usual next step first. */
export function listConversions(details: TradeDetails): Conversion[] {
  const { collection, status, partyType, intervention } = details;
  const relatedCollections = details.related.filter(isInForce).map((other) => other.collection);
  const isInvoiced = relatedCollections.includes('invoices');
  if (collection === 'orders') return isPlaced(details) && !isInvoiced ? ['invoices'] : [];
  if (collection !== 'quotes' || status !== 'accepted') return [];

  const documents: Conversion[] = partyType === 'supplier' ? ['orders', 'invoices'] : ['invoices'];
  const isConverted = isInvoiced || relatedCollections.includes('orders');
  return [...(isConverted ? [] : documents), ...(intervention ? [] : ['interventions' as const])];
}

export function hasCustomerInvoice(documents: readonly TradeSummary[]): boolean {
  return documents
    .filter(isInForce)
    .some(({ collection, partyType }) => collection === 'invoices' && partyType === 'customer');
}
