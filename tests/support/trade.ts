import { randomUUID } from 'node:crypto';

import { derivePriceId } from '@/features/prices/rules';
import { requireTradeDetails } from '@/features/trade/queries';
import type { Orm } from '@/lib/database/database';
import type { TradeCollection, TradeDocument, TradeLine } from '@/lib/database/tables/trade';

import { createTestDevice, insertRow } from './device';

export function buildLine(values: Partial<TradeLine> = {}): TradeLine {
  const line = { description: 'Inspection', itemId: null, qty: 1, unitPrice: 10, receivedQty: 0 };
  return { id: randomUUID(), ...line, ...values };
}

/** A manager's device with a customer, a supplier, a store, and an item that both have a price for. */
export async function createTradeDevice() {
  const device = await createTestDevice({ user: { role: 'manager' } });
  const { workspace } = device;
  const customer = await insertRow(workspace, 'customers', { name: 'Brasserie du Port' });
  const supplier = await insertRow(workspace, 'suppliers', { name: 'Étanchéité Nord' });
  const store = await insertRow(workspace, 'stores', { name: 'Main store' });
  const item = await insertRow(workspace, 'items', { name: 'Seal', code: 'SEAL-35' });
  await insertRow(workspace, 'itemPrices', {
    id: derivePriceId(item.id),
    itemId: item.id,
    cost: 40,
    salePrice: 62.5,
    supplierId: supplier.id,
  });
  const read = <Result>(query: (orm: Orm) => Promise<Result>) => workspace.database.read(query);

  return {
    ...{ ...device, customer, supplier, store, item, read },
    readDetails: (collection: TradeCollection, id: string) =>
      read((orm) => requireTradeDetails(orm, collection, id)),
    /** An order goes to the supplier, and the others to the customer, unless `values` differ. */
    insertDocument: (collection: TradeCollection, values: Partial<TradeDocument> = {}) =>
      insertRow(workspace, collection, {
        partyType: collection === 'orders' ? 'supplier' : 'customer',
        partyId: collection === 'orders' ? supplier.id : customer.id,
        date: '2026-01-12',
        lines: [buildLine()],
        ...values,
      }),
  };
}
