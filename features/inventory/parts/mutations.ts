import { addMilliseconds, max } from 'date-fns';

import { requireRow } from '@/lib/database/queries';
import type { ReportedIssue } from '@/lib/database/tables/inventory';
import { RuleError } from '@/lib/errors';
import { retryRejectedGroup } from '@/lib/sync/rejected';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { RefusedIssue, UsedPart } from './queries';
import { createMove, getMoveTime } from '../moves/mutations';

/** The server refuses a longer list. */
const MAX_PART_COUNT = 500;

/** Sets how many of an item the equipment holds. A `qty` of 0 takes it off the list. */
export function setEquipmentPart(
  workspace: Workspace,
  equipmentId: string,
  part: { itemId: string; qty: number },
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const equipment = await requireRow(writer.orm, 'equipment', equipmentId);
    const parts = equipment.parts.filter(({ itemId }) => itemId !== part.itemId);
    if (part.qty > 0) parts.push(part);
    if (parts.length > MAX_PART_COUNT) throw new RuleError('inventory.tooManyParts');
    await writer.update('equipment', equipment, { parts });
  });
}

/** The issue keeps its time, so a later count already reflects it and the server accepts it. */
export function resendIssue(workspace: Workspace, { entry }: RefusedIssue): Promise<void> {
  return retryRejectedGroup(workspace, { entry, followers: [] });
}

/** Counts what is left in the store of a refused issue, then sends the issue again. */
export async function recountAndResend(
  workspace: Workspace,
  { item, storeId }: UsedPart,
  issue: RefusedIssue,
  remainingQty: number,
): Promise<void> {
  await saveChanges(workspace, async (writer) => {
    const now = await getMoveTime(writer.orm, item.id, writer.now);
    const at = max([now, addMilliseconds(issue.at, 1)]).toISOString();
    await createMove(writer, { kind: 'count', itemId: item.id, storeId, qty: remainingQty, at });
  });
  await resendIssue(workspace, issue);
}

export function removeReportedIssue(
  workspace: Workspace,
  issue: ReportedIssue,
  label: string,
): Promise<void> {
  return saveChanges(workspace, (writer) => writer.delete('refusedIssues', issue, { label }));
}
