import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('parties, contracts, prices and costs', async ({ openDevice }) => {
  test.slow();
  const device = await openDevice(DEMO.manager);
  const { app, t } = device;

  await device.followLink('/commercial');
  await expect(device.getButton(t('commercial.lists.suppliers'))).toBeVisible();
  await captureScreen(device, 'commercial', 'overview');

  await device.getButton(t('commercial.lists.suppliers')).click();
  await expect(device.getButton('Aerolis')).toBeVisible();
  await captureScreen(device, 'suppliers', 'list');
  await app.getByRole('button', { name: 'Aerolis' }).first().click();
  await expect(device.getButton('Compressor servicing')).toBeVisible();
  await captureScreen(device, 'supplier', 'detail');
  await device.tap(t('common.edit'));
  await expect(device.getField(t('commercial.phone'))).toBeVisible();
  await captureScreen(device, 'supplier', 'form');

  await device.followLink('/customers');
  await expect(device.getButton('Norvik')).toBeVisible();
  await captureScreen(device, 'customers', 'list');
  await app.getByRole('button', { name: 'Laiterie' }).first().click();
  await expect(device.getButton('Vibration survey')).toBeVisible();
  await captureScreen(device, 'customer', 'detail');

  await device.followLink('/quotes');
  await expect(device.getButton('Vibration survey')).toBeVisible();
  await captureScreen(device, 'quotes', 'list');
  await device.getField(t('trade.search')).fill('zeppelin');
  await expect(device.getText(t('states.noResults'))).toBeVisible();
  await captureScreen(device, 'quotes', 'no-results');

  await device.followLink('/orders');
  await expect(device.getButton('Laser alignment')).toBeVisible();
  await captureScreen(device, 'orders', 'list');

  await device.followLink('/contracts');
  await expect(device.getButton('Line 2 upkeep')).toBeVisible();
  await captureScreen(device, 'contracts', 'list');
  await device.getButton('Compressor servicing').click();
  await expect(device.getButton(t('contracts.share'))).toBeVisible();
  await captureScreen(device, 'contract', 'detail');
  await device.getButton('Signed contract').click();
  await expect(device.getText(t('documents.page', { page: 1, pageCount: 1 }))).toBeVisible();
  await captureScreen(device, 'attachment', 'pdf');
  await device.tap(t('common.back'));
  await device.tap(t('common.edit'));
  await expect(device.getField(t('commercial.subject'))).toBeVisible();
  await captureScreen(device, 'contract', 'form');

  await device.followLink('/hourly-rates');
  await expect(device.getButton('Tomás Ferreira')).toBeVisible();
  await captureScreen(device, 'hourly-rates', 'list');
  await device.app
    .getByRole('button', { name: t('prices.rate.default') })
    .first()
    .click();
  await captureScreen(device, 'hourly-rates', 'edit');
  await device.tap(t('common.close'));

  await device.followLink('/stock');
  await device.getButton('Ball bearing 6205').click();
  await device.tap(t('prices.set'));
  await expect(device.getField(t('prices.cost'))).toBeVisible();
  await captureScreen(device, 'item', 'prices');

  await device.openLink('/indicators');
  await device.getText(t('indicators.costs.perSite')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'indicators', 'costs');
  await app.getByTestId('figure-cost').click();
  await expect(device.getText(t('indicators.costs.formula'))).toBeVisible();
  await captureScreen(device, 'indicator', 'cost');
});

test('before the first customer and contract', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  const { t } = device;

  await device.followLink('/customers');
  await expect(device.getText(t('commercial.customer.empty'))).toBeVisible();
  await captureScreen(device, 'customers', 'empty');
  await device.tap(t('commercial.customer.new'));
  await device.tap(t('common.save'));
  await captureScreen(device, 'customer', 'invalid');

  await device.followLink('/commercial');
  await expect(device.getText(t('trade.waiting.none')).first()).toBeVisible();
  await captureScreen(device, 'commercial', 'empty');

  await device.followLink('/reorder');
  await expect(device.getText(t('trade.reorder.empty'))).toBeVisible();
  await captureScreen(device, 'reorder', 'empty');

  await device.followLink('/contracts');
  await expect(device.getText(t('contracts.empty'))).toBeVisible();
  await captureScreen(device, 'contracts', 'empty');
});
