import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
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
});
