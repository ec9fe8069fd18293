/** A store's count is a draft until it is finished, so it survives the app being killed. */
import { min, subMilliseconds } from 'date-fns';

import type { Orm } from '@/lib/database/database';
import { deleteDraft, saveDraft } from '@/lib/database/drafts';
import { findRow } from '@/lib/database/queries';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

import { buildCountKey, type CountLine, loadCountLines, loadCountTotals } from './queries';
import { createMove, getMoveTime } from '../moves/mutations';
import { getStockQty } from '../stock-levels';

/** Replaces any earlier line of the same item. */
export function saveCountLine(
  workspace: Workspace,
  { storeId, itemId, qty }: { storeId: string; itemId: string; qty: number },
): Promise<void> {
  return workspace.database.write(async (orm) => {
    const line: CountLine = {
      itemId,
      qty,
      expectedQty: await getStockQty(orm, itemId, storeId),
      at: await getMoveTime(orm, itemId, getCurrentInstant(workspace)),
    };
    const lines = await loadCountLines(orm, storeId);
    const otherLines = lines.filter((other) => other.itemId !== itemId);
    await saveDraft(orm, buildCountKey(storeId), [...otherLines, line]);
  });
}

export function discardCount(workspace: Workspace, storeId: string): Promise<void> {
  return workspace.database.write((orm) => deleteDraft(orm, buildCountKey(storeId)));
}

export interface FinishedCount {
  storeId: string;
  lines: CountLine[];
  moveIds: string[];
  uncountedCount: number;
  finishedAt: string;
}

/** A wrong clock must not date a line after the move that followed it. The server checks too. */
async function getLineTime(orm: Orm, { at, nextMoveId }: CountLine): Promise<string> {
  const nextMove = nextMoveId && (await findRow(orm, 'stockMoves', nextMoveId));
  return nextMove ? min([at, subMilliseconds(nextMove.at, 1)]).toISOString() : at;
}

/** Each move keeps the time of its line, so what was issued since then still counts. */
export function finishCount(workspace: Workspace, storeId: string): Promise<FinishedCount> {
  return saveChanges(workspace, async (writer) => {
    const { orm } = writer;
    const { uncounted } = await loadCountTotals(orm, storeId);
    const lines: CountLine[] = [];
    const moveIds: string[] = [];
    for (const line of await loadCountLines(orm, storeId)) {
      const { itemId, qty, nextMoveId } = line;
      if (!(await findRow(orm, 'items', itemId))) continue;
      lines.push(line);
      const at = await getLineTime(orm, line);
      moveIds.push(
        await createMove(writer, { kind: 'count', storeId, itemId, qty, at, nextMoveId }),
      );
    }
    if (lines.length === 0) throw new RuleError('inventory.count.nothingCounted');
    await deleteDraft(orm, buildCountKey(storeId));
    return { storeId, lines, moveIds, uncountedCount: uncounted, finishedAt: writer.now };
  });
}
