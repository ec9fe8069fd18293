import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { scanCode } from '../support/scanning';
import { confirmAction, createTradeRecords, fillLine, getTotal } from '../support/trade';

test('acceptance 11: a quote of 2 × 10.50 and 1 × 3 totals 24.00', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  await managerApi.create('customers', { name: 'Brasserie du Port' });
  const phone = await openDevice(organisation.manager);
  await phone.goOffline();
  await phone.followLink('/quotes');

  await phone.tap('New quote');
  await phone.tap('Customer: Choose');
  await phone.getButton('Brasserie du Port').click();
  await fillLine(phone, 'Filter', '2', '10,50');
  await phone.tap('Add line');
  await fillLine(phone, 'Gasket', '1', '3');
  await expect(getTotal(phone)).toHaveText('€24.00');
  await phone.tap('Save');

  await expect(phone.getText('New')).toBeVisible();
  await expect(getTotal(phone)).toHaveText('€24.00');
  await phone.goOnline();
  await expect(phone.getText('QUO-1001')).toBeVisible();
  expect(await managerApi.list('quotes')).toMatchObject([{ total: 24 }]);
  const { page } = await openSharedDocument(phone, () => phone.tap('Share as PDF'));
  await expect(page.locator('.total')).toContainText('€24.00');
});

test('two offline devices that receive one delivery and invoice one quote do each once', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const { customer, item } = await createTradeRecords(managerApi);
  const draft = await managerApi.create('quotes', {
    partyId: customer.id,
    title: 'Pump overhaul',
    date: '2026-01-12',
    lines: [{ description: 'Overhaul', qty: 1, unitPrice: 900 }],
  });
  const sentQuote = await managerApi.update('quotes', draft, { status: 'sent' });
  const quote = await managerApi.update('quotes', sentQuote, { status: 'accepted' });
  const phone = await openDevice(organisation.manager);

  await phone.followLink('/stock');
  await phone.tap('Order');
  await phone.tap('Prepare order');
  await expect(getTotal(phone)).toHaveText('€320.00');
  await phone.tap('Save');
  await confirmAction(phone, 'Mark as sent');
  await expect.poll(() => managerApi.list('orders')).toMatchObject([{ status: 'sent' }]);
  const [order] = await managerApi.list('orders');

  const devices = [phone, await openDevice(organisation.manager)];
  for (const device of devices) {
    await device.goOffline();
    await device.followLink(`/orders/${order!.id}`);
    await device.tap('Receive');
    await device.getField('Mechanical seal').fill('5');
    await device.tap('Record delivery');
    await expect(device.getText('1 line is still expected.')).toBeVisible();
    await device.followLink(`/items/${item.id}`);
    await expect(device.app.getByTestId('availability').last()).toContainText('7');

    await device.followLink(`/quotes/${quote.id}`);
    await device.tap('Create intervention');
    await device.tap('Equipment: Choose');
    await device.getButton('Feed pump').click();
    await device.tap('Create intervention');
    await device.getButton('Quote · QUO-1001').click();
    await confirmAction(device, 'Create invoice');
  }
  for (const device of devices) {
    await device.goOnline();
    await expect(device.getText('INV-1001')).toBeVisible();
  }

  const [work, ...otherWork] = await managerApi.list('interventions');
  expect(otherWork).toEqual([]);
  expect(await managerApi.list('invoices')).toMatchObject([
    { total: 900, interventionId: work!.id },
  ]);
  expect(await managerApi.list('stocks')).toMatchObject([{ qty: 7 }]);
  expect(await managerApi.list('orders')).toMatchObject([{ lines: [{ qty: 8, receivedQty: 5 }] }]);
  await devices[1]!.followLink('/notifications');
  await expect(devices[1]!.getText('Delivery already recorded')).toBeVisible();
});

test('a scanned order is linked to a job, then shared with a technician', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const { supplier, item, pump } = await createTradeRecords(managerApi);
  const work = await managerApi.create('interventions', { title: 'Leak', equipmentId: pump.id });
  const phone = await openDevice(organisation.manager);
  await phone.followLink(`/edit-order?partyId=${supplier.id}`);

  await phone.tap('Add item');
  await phone.tap(phone.t('scan.action'));
  await scanCode(phone, item.code);
  await expect(getTotal(phone)).toHaveText('€40.00');
  await phone.tap('Save');
  await confirmAction(phone, 'Mark as sent');

  await phone.tap('More actions');
  await phone.tap(phone.t('trade.actions.link'));
  await phone.getButton('Leak').click();
  await expect(phone.getText(phone.t('trade.related'))).toBeVisible();
  await phone.getButton(supplier.name).click();
  await expect(phone.getButton('Order · PO-1001')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('More actions');
  await phone.tap('Share access');
  await phone.getButton(/^Colleague/).click();
  await phone.getButton('Tomás Ferreira').click();
  await phone.tap('Share');
  await expect
    .poll(() => technicianApi.list('orders'))
    .toMatchObject([{ interventionId: work.id, lines: [{ itemId: item.id }] }]);
});
