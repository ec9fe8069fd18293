import { issueStock } from '@/features/inventory/moves/mutations';
import { deriveStockId } from '@/features/inventory/rules';
import { getStockQty } from '@/features/inventory/stock-levels';
import type { Orm } from '@/lib/database/database';
import type { StockMove } from '@/lib/database/tables/inventory';
import { synchronizeRecords } from '@/lib/sync/synchronize';

import { createTestDevice, insertIntervention, insertRow, USER_ID } from './device';

/** A device that has synced `qty` seals in its main store, and has an empty van and a job. */
export async function createInventory(qty: number, minQty = 0) {
  const { workspace, server } = await createTestDevice();
  const item = await insertRow(workspace, 'items', { name: 'Seal', code: 'SEAL-35' });
  const store = await insertRow(workspace, 'stores', { name: 'Main store' });
  const van = await insertRow(workspace, 'stores', { name: 'Van' });
  const work = await insertIntervention(workspace);
  const ids = { itemId: item.id, storeId: store.id };
  const stock = {
    ...ids,
    id: deriveStockId(item.id, store.id),
    minQty,
    bin: '',
    needsRecount: false,
  };
  const storeServerStock = (serverQty: number, lastMoveNumber: number) =>
    server.sync.storeRecord('stocks', { ...stock, qty: serverQty, lastMoveNumber });
  storeServerStock(qty, 10);
  server.sync.defaults.stockMoves = { userId: USER_ID, creationNumber: 11 };
  await synchronizeRecords(workspace);

  const read = <Result>(query: (orm: Orm) => Promise<Result>) => workspace.database.read(query);
  return {
    ...{ workspace, server, item, store, van, work, ids, read, storeServerStock },
    readQty: (storeId = store.id) => read((orm) => getStockQty(orm, item.id, storeId)),
    issue: (issuedQty: number, countedQty?: number) =>
      issueStock(workspace, { ...ids, qty: issuedQty, interventionId: work.id }, countedQty),
    insertServerMove: (move: Partial<StockMove>) =>
      insertRow(workspace, 'stockMoves', { ...ids, userId: USER_ID, creationNumber: 10, ...move }),
  };
}
