import { desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/lib/database/database';
import type { Page } from '@/lib/database/queries';
import { interventions } from '@/lib/database/tables/interventions';
import { items, type StockMove, stockMoves, stores } from '@/lib/database/tables/inventory';

/** A name is null while its record is not on the device. */
export interface MoveSummary {
  id: string;
  move: StockMove;
  itemName: string | null;
  itemCode: string | null;
  itemUnit: string | null;
  storeName: string | null;
  toStoreName: string | null;
  workTitle: string | null;
  workNumber: string | null;
}

const toStores = alias(stores, 'toStores');

/** Lists the moves of `itemId`, or of every item, newest first. */
export function listMoves(
  orm: Orm,
  itemId: string | undefined,
  page: Page,
): Promise<MoveSummary[]> {
  return orm
    .select({
      id: stockMoves.id,
      move: stockMoves,
      itemName: items.name,
      itemCode: items.code,
      itemUnit: items.unit,
      storeName: stores.name,
      toStoreName: toStores.name,
      workTitle: interventions.title,
      workNumber: interventions.number,
    })
    .from(stockMoves)
    .leftJoin(items, eq(items.id, stockMoves.itemId))
    .leftJoin(stores, eq(stores.id, stockMoves.storeId))
    .leftJoin(toStores, eq(toStores.id, stockMoves.toStoreId))
    .leftJoin(interventions, eq(interventions.id, stockMoves.interventionId))
    .where(itemId ? eq(stockMoves.itemId, itemId) : undefined)
    .orderBy(
      desc(stockMoves.at),
      sql`${stockMoves.creationNumber} desc nulls first`,
      sql`${stockMoves}.rowid desc`,
    )
    .limit(page.limit)
    .offset(page.offset);
}
