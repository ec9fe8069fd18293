import { asc, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { ALL_ROWS, findRow, isAnyOf, matchPage, type Page } from '@/lib/database/queries';
import type { Intervention } from '@/lib/database/tables/interventions';
import { type Item, items } from '@/lib/database/tables/inventory';
import { customers, type Party, PARTY_COLLECTIONS, suppliers } from '@/lib/database/tables/parties';
import {
  TRADE_TABLES,
  type TradeCollection,
  type TradeDocument,
  type TradeLine,
} from '@/lib/database/tables/trade';
import { RuleError } from '@/lib/errors';

import { matchAwaited, selectReceivedQuantities } from './conditions';
import { TRADE_COLLECTIONS } from './kinds';

/** The `receivedQty` of its lines includes this device's unsent receipts. */
export interface TradeSummary extends TradeDocument {
  collection: TradeCollection;
  partyName: string;
  /** True while it awaits an answer, a payment or a delivery. */
  isAwaited: boolean;
}

type SummaryRow = Omit<TradeSummary, 'collection'> & { receivedQuantities: number[] };

/** Lists the latest first. */
export async function listTradeSummaries(
  orm: Orm,
  collection: TradeCollection,
  condition: SQL | undefined,
  page: Page = ALL_ROWS,
): Promise<TradeSummary[]> {
  const table = TRADE_TABLES[collection];
  const order = [desc(table.date), sql`${table.number} desc nulls first`, asc(table.id)];
  const rows = await orm
    .select({
      ...getTableColumns(table),
      partyName: sql<string>`coalesce(${customers.name}, ${suppliers.name}, '')`,
      isAwaited: sql`${matchAwaited(collection)}`.mapWith(Boolean),
      receivedQuantities: selectReceivedQuantities(collection),
    })
    .from(table)
    .leftJoin(customers, eq(customers.id, table.partyId))
    .leftJoin(suppliers, eq(suppliers.id, table.partyId))
    .where(matchPage(table, condition, order, page))
    .orderBy(...order);
  // Drizzle cannot tell which side of the joins is nullable, since the table's name is a union.
  return (rows as SummaryRow[]).map(({ receivedQuantities, ...document }) => ({
    ...document,
    collection,
    lines: document.lines.map((line, index) => ({
      ...line,
      receivedQty: receivedQuantities[index] ?? 0,
    })),
  }));
}

export function isOverdue({ isAwaited, dueDate }: TradeSummary, today: string): boolean {
  return isAwaited && dueDate !== null && dueDate < today;
}

/** Lists an intervention's quotes, then its orders, then its invoices. */
export async function listWorkDocuments(orm: Orm, interventionId: string): Promise<TradeSummary[]> {
  const summaries: TradeSummary[] = [];
  for (const collection of TRADE_COLLECTIONS) {
    const isLinked = eq(TRADE_TABLES[collection].interventionId, interventionId);
    summaries.push(...(await listTradeSummaries(orm, collection, isLinked)));
  }
  return summaries;
}

/** Lists the other records of the chain from a quote to its orders and invoices. */
export async function listRelatedDocuments(
  orm: Orm,
  document: Pick<TradeDocument, 'id' | 'quoteId' | 'orderId'>,
): Promise<TradeSummary[]> {
  const ownIds = [document.id, document.quoteId, document.orderId].filter((id) => id !== null);
  const related: TradeSummary[] = [];
  for (const collection of TRADE_COLLECTIONS) {
    const { id, quoteId, orderId } = TRADE_TABLES[collection];
    const chainIds = [...ownIds, ...related.map((summary) => summary.id)];
    const isInChain = sql`${id} != ${document.id} and (${isAnyOf(id, chainIds)}
      or ${isAnyOf(quoteId, chainIds)} or ${isAnyOf(orderId, chainIds)})`;
    related.push(...(await listTradeSummaries(orm, collection, isInChain)));
  }
  return related;
}

export interface DetailedLine extends TradeLine {
  /** Null without an item, and also when the item is deleted or its module is off. */
  item: Item | null;
}

export interface TradeDetails extends TradeSummary {
  lines: DetailedLine[];
  party: Party | null;
  intervention: Intervention | null;
  related: TradeSummary[];
}

/** An invoice drawn from a job's time and parts counts as related to that job's quote and order. */
async function listWorkInvoices(orm: Orm, document: TradeSummary): Promise<TradeSummary[]> {
  if (!document.interventionId || document.collection === 'invoices') return [];
  return (await listWorkDocuments(orm, document.interventionId)).filter(
    ({ collection, partyId, quoteId, orderId }) =>
      collection === 'invoices' && partyId === document.partyId && !quoteId && !orderId,
  );
}

export async function loadTradeDetails(
  orm: Orm,
  collection: TradeCollection,
  id: string,
): Promise<TradeDetails | null> {
  const [summary] = await listTradeSummaries(orm, collection, eq(TRADE_TABLES[collection].id, id));
  if (!summary) return null;
  const { lines, partyType, partyId, interventionId } = summary;
  const itemIds = lines.flatMap(({ itemId }) => itemId ?? []);
  const lineItems = await orm.select().from(items).where(isAnyOf(items.id, itemIds));
  return {
    ...summary,
    lines: lines.map((line) => {
      const item = lineItems.find((candidate) => candidate.id === line.itemId) ?? null;
      return { ...line, item, description: line.description || (item?.name ?? '') };
    }),
    party: await findRow(orm, PARTY_COLLECTIONS[partyType], partyId),
    intervention: interventionId ? await findRow(orm, 'interventions', interventionId) : null,
    related: [
      ...(await listRelatedDocuments(orm, summary)),
      ...(await listWorkInvoices(orm, summary)),
    ],
  };
}

export async function requireTradeDetails(
  orm: Orm,
  collection: TradeCollection,
  id: string,
): Promise<TradeDetails> {
  const details = await loadTradeDetails(orm, collection, id);
  if (!details) throw new RuleError('errors.record_missing');
  return details;
}
