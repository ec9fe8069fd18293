import { and, count, eq, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import type { PartyType } from '@/lib/database/tables/parties';
import { invoices } from '@/lib/database/tables/trade';

import { matchAwaited } from '../conditions';

export interface Balance {
  amount: number;
  invoiceCount: number;
  overdueCount: number;
}

/** Sums the unpaid invoices of `partyType`. `today` is the organisation's calendar date. */
export async function loadBalance(orm: Orm, partyType: PartyType, today: string): Promise<Balance> {
  const [balance] = await orm
    .select({
      amount: sql<number>`round(total(${invoices.total}), 2)`,
      invoiceCount: count(),
      overdueCount: sql<number>`count(*) filter (where ${invoices.dueDate} < ${today})`,
    })
    .from(invoices)
    .where(and(matchAwaited('invoices'), eq(invoices.partyType, partyType)));
  return balance!;
}
