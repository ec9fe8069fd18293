import { and, eq, gt, notExists } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { outbox, type OutboxEntry } from '@/lib/database/tables/device';
import {
  refusedIssues,
  type ReportedIssue,
  type StockMove,
  stockMoves,
} from '@/lib/database/tables/inventory';

import { listItemsById, type StockedItem } from '../items/queries';
import { sumQuantities } from '../rules';

type MoveValues = Pick<StockMove, 'itemId' | 'storeId' | 'qty' | 'at' | 'interventionId'>;

/** An issue that the server refused because the store had too few. */
export interface RefusedIssue {
  entry: OutboxEntry;
  at: string;
  /** True once the store has been counted since, so that the server will accept the issue. */
  isRecounted: boolean;
}

/** What an intervention took from one store, less what it returned. */
export interface UsedPart {
  key: string;
  item: StockedItem;
  storeId: string;
  qty: number;
  refusedIssue?: RefusedIssue;
  /** A refused issue that another device holds, or that this one has discarded. */
  reportedIssue?: ReportedIssue;
}

type PartLine = Omit<UsedPart, 'item'> & { itemId: string };

async function listAcceptedLines(orm: Orm, interventionId: string): Promise<PartLine[]> {
  const moves = await orm
    .select()
    .from(stockMoves)
    .where(eq(stockMoves.interventionId, interventionId))
    .orderBy(stockMoves.at);
  const lines = new Map<string, PartLine>();
  for (const { itemId, storeId, qty } of moves) {
    const key = `${itemId}/${storeId}`;
    lines.set(key, { key, itemId, storeId, qty: sumQuantities([lines.get(key)?.qty ?? 0, -qty]) });
  }
  return [...lines.values()].filter(({ qty }) => qty > 0);
}

async function listRefusedLines(orm: Orm, interventionId: string): Promise<PartLine[]> {
  const entries = await orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'rejected'), eq(outbox.errorCode, 'insufficient_stock')));
  const lines: PartLine[] = [];
  for (const entry of entries.filter(({ payload }) => payload.interventionId === interventionId)) {
    const { itemId, storeId, qty, at } = entry.payload as MoveValues;
    const isLaterCount = and(
      eq(stockMoves.itemId, itemId),
      eq(stockMoves.storeId, storeId),
      eq(stockMoves.kind, 'count'),
      gt(stockMoves.at, at),
    );
    const isRecounted = (await orm.$count(stockMoves, isLaterCount)) > 0;
    lines.push({
      key: entry.id,
      itemId,
      storeId,
      qty: -qty,
      refusedIssue: { entry, at, isRecounted },
    });
  }
  return lines;
}

async function listReportedLines(orm: Orm, interventionId: string): Promise<PartLine[]> {
  const { moveId } = refusedIssues;
  const isRefusedHere = and(
    eq(outbox.docId, moveId),
    eq(outbox.state, 'rejected'),
    eq(outbox.errorCode, 'insufficient_stock'),
  );
  const issues = await orm
    .select()
    .from(refusedIssues)
    .where(
      and(
        eq(refusedIssues.interventionId, interventionId),
        notExists(orm.select().from(outbox).where(isRefusedHere)),
        notExists(orm.select().from(stockMoves).where(eq(stockMoves.id, moveId))),
      ),
    );
  return issues.map((issue) => {
    const { id, itemId, storeId, qty } = issue;
    return { key: id, itemId, storeId, qty, reportedIssue: issue };
  });
}

export async function listUsedParts(orm: Orm, interventionId: string): Promise<UsedPart[]> {
  const lines = [
    ...(await listAcceptedLines(orm, interventionId)),
    ...(await listRefusedLines(orm, interventionId)),
    ...(await listReportedLines(orm, interventionId)),
  ];
  const itemIds = lines.map(({ itemId }) => itemId);
  const items = await listItemsById(orm, itemIds);
  return lines.flatMap(({ itemId, ...line }) => {
    const item = items.find(({ id }) => id === itemId);
    return item ? [{ ...line, item }] : [];
  });
}

export interface PartUsed {
  name: string;
  code: string;
  unit: string;
  quantity: number;
}

/** Totals an intervention's parts per item, whichever stores they came from. */
export async function listPartsUsed(orm: Orm, interventionId: string): Promise<PartUsed[]> {
  const totals = new Map<string, PartUsed>();
  for (const { item, qty } of await listUsedParts(orm, interventionId)) {
    const { id, name, code, unit } = item;
    const quantity = sumQuantities([totals.get(id)?.quantity ?? 0, qty]);
    totals.set(id, { name, code, unit, quantity });
  }
  return [...totals.values()];
}
