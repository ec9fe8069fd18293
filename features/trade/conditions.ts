/** SQL conditions on quotes, invoices and orders. They need no join. */
import { and, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm';

import { matchSearchText } from '@/lib/database/search';
import { stockMoves } from '@/lib/database/tables/inventory';
import { isPossiblyOpenOrder } from '@/lib/database/tables/open-orders';
import { PARTY_COLLECTIONS, PARTY_TABLES, type PartyType } from '@/lib/database/tables/parties';
import {
  orders,
  TRADE_TABLES,
  type TradeCollection,
  type TradeStatus,
} from '@/lib/database/tables/trade';

/**
 * The quantity received of `line`, a row of `json_each(lines)`. The device's stock moves include
 * those that the server has not counted yet.
 */
function buildReceivedQty(collection: TradeCollection): SQL {
  const table = TRADE_TABLES[collection];
  const movedQty = sql`(select total(${stockMoves.qty}) from ${stockMoves}
    where ${stockMoves.orderId} = ${table.id} and ${stockMoves.orderLineId} = line.value ->> 'id')`;
  return sql`case
    when line.value ->> 'id' in (select value from json_each(${table.receivedLineIds}))
    then line.value ->> 'qty'
    else max(coalesce(line.value ->> 'receivedQty', 0), round(${movedQty}, 4)) end`;
}

/** The quantity received of each line, in the order of `lines`. */
export function selectReceivedQuantities(collection: TradeCollection): SQL<number[]> {
  return sql`(select json_group_array(${buildReceivedQty(collection)})
    from jsonb_each(${TRADE_TABLES[collection].lines}) line)`.mapWith(
    (json: string) => JSON.parse(json) as number[],
  );
}

/** Narrows orders to those of a small index, before a condition that has to parse their lines. */
export const isIndexedAsOpen = sql`${orders}.rowid in (
  select rowid from ${orders} where ${isPossiblyOpenOrder})`;

/** Matches the records that await an answer, a payment or, from a supplier, a delivery. */
export function matchAwaited(collection: TradeCollection): SQL {
  const { status, partyType, lines } = TRADE_TABLES[collection];
  const isSent = eq(status, 'sent');
  if (collection !== 'orders') return isSent;
  const hasOutstandingLine = sql`exists (select 1 from jsonb_each(${lines}) line
    where ${buildReceivedQty(collection)} < line.value ->> 'qty')`;
  return sql`(${isIndexedAsOpen} and case ${partyType} when 'supplier'
    then ${inArray(status, ['sent', 'accepted'])} and ${hasOutstandingLine}
    else ${isSent} end)`;
}

function matchPartyName(collection: TradeCollection, partyType: PartyType, text: string): SQL {
  const parties = PARTY_TABLES[partyType];
  return sql`${TRADE_TABLES[collection].partyId} in
    (select ${parties.id} from ${parties} where ${matchSearchText(PARTY_COLLECTIONS[partyType], text)})`;
}

function matchText(collection: TradeCollection, searchText: string): SQL | undefined {
  const ownMatch = matchSearchText(collection, searchText);
  return (
    ownMatch &&
    or(
      ownMatch,
      matchPartyName(collection, 'customer', searchText),
      matchPartyName(collection, 'supplier', searchText),
    )
  );
}

export interface TradeFilters {
  searchText: string;
  partyType: PartyType | null;
  status: TradeStatus | null;
  deadline: 'awaited' | 'overdue' | null;
}

export const NO_TRADE_FILTERS: TradeFilters = {
  searchText: '',
  partyType: null,
  status: null,
  deadline: null,
};

/** `today` is the organisation's calendar date. */
export function matchTradeFilters(
  collection: TradeCollection,
  { searchText, partyType, status, deadline }: TradeFilters,
  today: string,
): SQL | undefined {
  const table = TRADE_TABLES[collection];
  return and(
    matchText(collection, searchText),
    partyType ? eq(table.partyType, partyType) : undefined,
    status ? eq(table.status, status) : undefined,
    deadline ? matchAwaited(collection) : undefined,
    deadline === 'overdue' ? lt(table.dueDate, today) : undefined,
  );
}
