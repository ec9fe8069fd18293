import { createMove } from '@/features/inventory';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { deriveUnusedId, updateDocument } from '../mutations';
import { requireTradeDetails } from '../queries';
import { getOutstandingQty, isPlaced } from '../rules';

export interface Delivery {
  storeId: string | null;
  /** By line id. A line without an item is received whole or not at all. */
  quantities: Record<string, number>;
}

/**
 * Records a delivery, and adds its items to the stock. A move's id derives from its line, the
 * quantity received before it and its own, so one delivery recorded on two devices counts once.
 */
export function receiveOrder(
  workspace: Workspace,
  orderId: string,
  { storeId, quantities }: Delivery,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const order = await requireTradeDetails(writer.orm, 'orders', orderId);
    if (!isPlaced(order)) throw new RuleError('errors.order_not_open');
    const deliveries = order.lines
      .map((line) => ({ line, qty: quantities[line.id] ?? 0 }))
      .filter(({ qty }) => qty > 0);
    if (deliveries.length === 0) throw new RuleError('trade.receipt.nothingEntered');

    const receivedLineIds = [...order.receivedLineIds];
    for (const { line, qty } of deliveries) {
      if (qty > getOutstandingQty(line)) throw new RuleError('errors.excessive_receipt');
      if (!line.item) {
        receivedLineIds.push(line.id);
        continue;
      }
      if (!storeId) throw new RuleError('trade.receipt.chooseStore');
      const name = `${line.id}:${line.receivedQty}:${qty}`;
      await createMove(
        writer,
        { kind: 'receipt', itemId: line.item.id, storeId, qty, orderId, orderLineId: line.id },
        await deriveUnusedId(writer.orm, 'stockMoves', orderId, name),
      );
    }
    await updateDocument(writer, 'orders', order, { receivedLineIds });
  });
}
