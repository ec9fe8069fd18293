import { addMilliseconds } from 'date-fns';
import { and, eq, max } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { saveDraft } from '@/lib/database/drafts';
import { requireRow } from '@/lib/database/queries';
import { type StockMove, stockMoves } from '@/lib/database/tables/inventory';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { buildCountKey, loadCountLines } from '../count/queries';
import { sumQuantities } from '../rules';
import { getStockQty } from '../stock-levels';

type NewMove = Pick<StockMove, 'itemId' | 'storeId' | 'kind' | 'qty'> &
  Partial<
    Pick<
      StockMove,
      'toStoreId' | 'interventionId' | 'orderId' | 'orderLineId' | 'at' | 'nextMoveId'
    >
  >;

/** `qty` is always positive here, or 0 for a count. */
interface MoveValues {
  itemId: string;
  storeId: string;
  qty: number;
}

/**
 * Returns `now`, unless the device knows a later move of the item. On a slow clock, an issue would
 * otherwise date from before the last count, and leave the stock unchanged.
 */
export async function getMoveTime(orm: Orm, itemId: string, now: string): Promise<string> {
  const latest = await orm
    .select({ at: max(stockMoves.at) })
    .from(stockMoves)
    .where(eq(stockMoves.itemId, itemId))
    .get();
  return latest?.at && latest.at >= now ? addMilliseconds(latest.at, 1).toISOString() : now;
}

/** Tells the unfinished counts that have counted the item that this move came afterwards. */
async function linkCountLines(orm: Orm, moveId: string, move: NewMove): Promise<void> {
  for (const storeId of move.toStoreId ? [move.storeId, move.toStoreId] : [move.storeId]) {
    const lines = await loadCountLines(orm, storeId);
    const line = lines.find(({ itemId }) => itemId === move.itemId);
    if (!line || line.nextMoveId) continue;
    line.nextMoveId = moveId;
    await saveDraft(orm, buildCountKey(storeId), lines);
  }
}

/** `id` is for derived ids, such as that of an order's delivery. */
export async function createMove(
  writer: ChangeWriter,
  move: NewMove,
  id?: string,
): Promise<string> {
  const item = await requireRow(writer.orm, 'items', move.itemId);
  await requireRow(writer.orm, 'stores', move.storeId);
  const at = move.at ?? (await getMoveTime(writer.orm, move.itemId, writer.now));
  const options = { id, label: item.name, localValues: { userId: writer.userId } };
  const moveId = await writer.create('stockMoves', { ...move, at }, options);
  if (!move.at) await linkCountLines(writer.orm, moveId, move);
  return moveId;
}

async function createOutgoingMove(writer: ChangeWriter, move: NewMove): Promise<string> {
  if (move.qty > (await getStockQty(writer.orm, move.itemId, move.storeId))) {
    throw new RuleError('inventory.notEnough');
  }
  return createMove(writer, { ...move, qty: -move.qty });
}

export function receiveStock(workspace: Workspace, values: MoveValues): Promise<string> {
  return saveChanges(workspace, (writer) => createMove(writer, { ...values, kind: 'receipt' }));
}

export function countStock(workspace: Workspace, values: MoveValues): Promise<string> {
  return saveChanges(workspace, (writer) => createMove(writer, { ...values, kind: 'count' }));
}

export function transferStock(
  workspace: Workspace,
  values: MoveValues & { toStoreId: string },
): Promise<string> {
  return saveChanges(workspace, (writer) => {
    if (values.toStoreId === values.storeId) throw new RuleError('inventory.sameStore');
    return createOutgoingMove(writer, { ...values, kind: 'transfer' });
  });
}

/** With `countedQty`, it first records that count, in the same transaction. */
export function issueStock(
  workspace: Workspace,
  values: MoveValues & { interventionId: string | null },
  countedQty?: number,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { itemId, storeId } = values;
    if (countedQty !== undefined) {
      if (countedQty < values.qty) throw new RuleError('inventory.countBelowIssue');
      await createMove(writer, { itemId, storeId, kind: 'count', qty: countedQty });
    }
    return createOutgoingMove(writer, { ...values, kind: 'issue' });
  });
}

export function returnStock(
  workspace: Workspace,
  values: MoveValues & { interventionId: string },
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const moves = await writer.orm
      .select({ qty: stockMoves.qty })
      .from(stockMoves)
      .where(
        and(
          eq(stockMoves.interventionId, values.interventionId),
          eq(stockMoves.itemId, values.itemId),
          eq(stockMoves.storeId, values.storeId),
        ),
      );
    const issuedQty = -sumQuantities(moves.map(({ qty }) => qty));
    if (values.qty > issuedQty) throw new RuleError('errors.excessive_return');
    return createMove(writer, { ...values, kind: 'return' });
  });
}
