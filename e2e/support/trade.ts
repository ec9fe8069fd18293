import { v5 as deriveUuid } from 'uuid';

import type { ApiUser } from './api-user';
import type { Device } from './device';
import { createStockedItem } from './inventory';

/** Creates a customer, a supplier, and a priced seal that is 8 below its minimum. */
export async function createTradeRecords(managerApi: ApiUser) {
  const customer = await managerApi.create('customers', {
    name: 'Brasserie du Port',
    contact: 'Inès Moreau',
    address: '12 quai des Docks\n76600 Le Havre',
  });
  const supplier = await managerApi.create('suppliers', { name: 'Northern Seals' });
  const store = await managerApi.create('stores', { name: 'Main store' });
  const seal = { name: 'Mechanical seal', code: 'SEAL-35', qty: 2, minQty: 10 };
  const item = await createStockedItem(managerApi, store.id, seal);
  const prices = { itemId: item.id, cost: 40, salePrice: 62.5, supplierId: supplier.id };
  await managerApi.create('itemPrices', prices, deriveUuid('price', item.id));
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  return { customer, supplier, store, item, pump };
}

/** Fills the last line of the line editor. */
export async function fillLine(device: Device, description: string, qty: string, price: string) {
  const { t } = device;
  await device.getField(t('trade.lines.description')).fill(description);
  await device.getField(t('trade.lines.qty')).fill(qty);
  await device.getField(t('trade.lines.unitPrice')).fill(price);
}

/** Taps the button named `label`, then the one of the same name that confirms it in a sheet. */
export async function confirmAction(device: Device, label: string) {
  await device.tap(label);
  const button = device.getSheet().getByRole('button', { name: label, exact: true });
  await button.click();
  await button.waitFor({ state: 'hidden' });
}

export function getTotal(device: Device) {
  return device.app.getByTestId('trade-total').filter({ visible: true }).last();
}
