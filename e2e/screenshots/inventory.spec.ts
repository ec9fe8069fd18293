import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('stock, for a manager', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  await device.openLink('/stock');
  await expect(device.getButton('Air tube 8 mm')).toBeVisible();
  await captureScreen(device, 'stock', 'list');

  await device.getField(t('inventory.search')).fill('hydraulic oil');
  await device.getButton('Hydraulic oil').click();
  await expect(device.app.getByTestId('availability')).toBeVisible();
  await captureScreen(device, 'item', 'detail');
  await device.app
    .getByRole('button', { name: t('inventory.actions.transfer'), exact: true })
    .click();
  await captureScreen(device, 'item', 'transfer');

  await device.openLink('/stock-moves');
  await expect(device.getText('Mechanical seal 35 mm').first()).toBeVisible();
  await captureScreen(device, 'stock-moves', 'list');
  await device.openLink('/stores');
  await expect(device.getText('Main store')).toBeVisible();
  await captureScreen(device, 'stores', 'list');
  await device.openLink('/edit-item');
  await expect(device.getField(t('inventory.unit'))).toBeVisible();
  await captureScreen(device, 'item-form', 'new');
});

test('parts and a count, for a technician', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await device.goOffline();
  await device.getText('Replace mechanical seal').first().click();

  await device.getText('Mechanical seal 35 mm').scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'parts-used');
  await device.tap(t('inventory.addPart'));
  await expect(device.getText('Casing gasket DN65')).toBeVisible();
  await captureScreen(device, 'intervention', 'add-part');
  await device.getButton('Ball bearing 6308').click();
  await device.getField(t('inventory.quantity')).fill('4');
  await device.tap(t('inventory.actions.issue'));
  await captureScreen(device, 'intervention', 'count-and-issue');
  await device.tap(t('common.close'));
  await device.getButton('Feed pump 2').click();
  await device.openTab(t('equipment.tabs.parts'));
  await expect(device.getText('Coupling spider 38')).toBeVisible();
  await captureScreen(device, 'equipment', 'spare-parts');

  await device.openLink('/stock');
  await device.tap(t('inventory.count.start'));
  await device.getSheet().getByRole('button', { name: 'Main store' }).click();
  await expect(device.getText('Mechanical seal 45 mm')).toBeVisible();
  await captureScreen(device, 'stock-count', 'counting');
  await device.getButton('Mechanical seal 35 mm').click();
  const quantities = {
    'Mechanical seal 35 mm': '3',
    'Mechanical seal 45 mm': '3',
    'Casing gasket DN65': '11',
  };
  for (const [name, qty] of Object.entries(quantities)) {
    await expect(device.getSheet()).toContainText(name);
    await device.getField(t('inventory.countedQuantity')).fill(qty);
    await device.tap(t('inventory.count.next'));
  }
  await expect(device.getSheet()).toContainText('Graphite packing');
  await captureScreen(device, 'stock-count', 'quantity');
  await device.tap(t('common.close'));
  await device.tap(t('inventory.count.review'));
  await captureScreen(device, 'stock-count', 'review');
  await device.tap(t('inventory.count.finish'));
  await expect(device.getText(t('inventory.saved.count'))).toBeVisible();
  await captureScreen(device, 'stock-count', 'receipt');
});

test('stock, without items', async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.manager);
  await device.openLink('/stock');
  await expect(device.getText(device.t('inventory.empty'))).toBeVisible();
  await captureScreen(device, 'stock', 'empty');
});
