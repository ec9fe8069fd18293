import type { ApiUser } from './api-user';

/** Creates an item, and receives `qty` of it into `storeId`. */
export async function createStockedItem(
  managerApi: ApiUser,
  storeId: string,
  { name, code, qty, minQty = 0 }: { name: string; code: string; qty: number; minQty?: number },
) {
  const item = await managerApi.create('items', { name, code });
  const ids = { itemId: item.id, storeId };
  await managerApi.create('stocks', { ...ids, minQty });
  await managerApi.create('stockMoves', {
    ...ids,
    kind: 'receipt',
    qty,
    at: new Date().toISOString(),
  });
  return item;
}
