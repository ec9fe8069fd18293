/** Creates a record in each commercial collection. */
import { randomUUID } from 'node:crypto';

import { derivePriceId } from '@/features/prices';
import type { ChangeWriter } from '@/lib/sync/save-changes';

const DATE = '2026-11-01';

export async function addHourlyRate(writer: ChangeWriter): Promise<void> {
  const { userId } = writer;
  await writer.create('hourlyRates', { userId, cost: 42.5 }, { id: derivePriceId(userId) });
}

/** Resolves to the id of the contract. */
export async function addCommercialRecords(
  writer: ChangeWriter,
  label: string,
  itemId: string,
): Promise<string> {
  const customerId = await writer.create('customers', { name: `Dairy ${label}` });
  const supplierId = await writer.create('suppliers', { name: `Bearings ${label}` });
  await writer.create('itemPrices', { itemId, cost: 4.05 }, { id: derivePriceId(itemId) });

  const line = { description: 'Joint', itemId, qty: 2.5, unitPrice: 4.05, receivedQty: 0 };
  const trade = { title: `Overhaul ${label}`, date: DATE, lines: [{ ...line, id: randomUUID() }] };
  await writer.create('quotes', { ...trade, partyType: 'customer', partyId: customerId });
  await writer.create('invoices', { ...trade, partyType: 'customer', partyId: customerId });
  await writer.create('orders', { ...trade, partyType: 'supplier', partyId: supplierId });
  return writer.create('contracts', {
    title: `Service ${label}`,
    partyType: 'supplier',
    partyId: supplierId,
    start: DATE,
    end: '2999-01-01',
  });
}
