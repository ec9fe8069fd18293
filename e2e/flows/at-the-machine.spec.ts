import { expect, test } from '../support/fixtures';
import { createStockedItem } from '../support/inventory';
import { openSharedDocument } from '../support/printing';
import { scanCode } from '../support/scanning';
import { drawSignature } from '../support/signature';

test('a whole visit to a machine works offline, and reaches a second device', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump 2', code: 'PMP-0042' });
  await managerApi.create('meters', { equipmentId: pump.id, name: 'Hours', unit: 'h' });
  const store = await managerApi.create('stores', { name: 'Main store' });
  await createStockedItem(managerApi, store.id, {
    name: 'Mechanical seal',
    code: 'SEAL-35',
    qty: 5,
  });
  const phone = await openDevice(organisation.technician);
  await phone.goOffline();

  await phone.openTab('Scan');
  await scanCode(phone, 'PMP-0042');
  await phone.tap('New intervention');
  await phone.getField('Title').fill('Replace seal');
  await phone.tap('Create');
  await phone.tap('Start');

  await phone.tap('Add part');
  await phone.getButton('Mechanical seal').click();
  await phone.tap('Issue');
  await expect(phone.getText('Main store · 4 left')).toBeVisible();

  await phone.getButton('Feed pump 2').click();
  await phone.tap('Reading');
  await phone.getField('Value').fill('1200');
  await phone.tap('Save');
  await expect(phone.app.getByTestId('meter-card').filter({ visible: true })).toContainText(
    '1,200 h',
  );
  await phone.tap('Back');

  await phone.tap('Add photo');
  await phone.tap('Take a photo');
  await expect(phone.getButton('Open photo 1')).toBeVisible();
  await drawSignature(phone, 'Lena Roth');
  await phone.tap('Sign');
  await expect(phone.getSheet()).toBeHidden();
  const { page: report } = await openSharedDocument(phone, () => phone.tap('Share the PDF report'));
  await expect(report.locator('body')).toContainText(/Replace seal.*Mechanical seal.*Lena Roth/s);
  await expect(report.locator('img')).toHaveCount(2);

  await phone.goOnline();
  await phone.sync();
  const tablet = await openDevice(organisation.manager);
  await tablet.openTab('Work');
  await tablet.getButton('Replace seal').click();
  await expect(tablet.getText('Main store · 4 left')).toBeVisible();
  await expect(tablet.getButton('Open photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await expect(tablet.getText(/Lena Roth/)).toBeVisible();
  await tablet.getButton('Feed pump 2').click();
  await expect(tablet.app.getByTestId('meter-card')).toContainText('1,200 h');
});
