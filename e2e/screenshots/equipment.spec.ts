import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { scanCode } from '../support/scanning';
import { buildScreenshotPath, captureScreen, DEMO } from '../support/screenshots';

test('scan and search', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  await device.openTab(t('tabs.Scan'));
  await scanCode(device, 'PMP-0042');
  await device.tap(t('common.back'));
  await expect(device.getText(t('scan.recent'))).toBeVisible();
  await captureScreen(device, 'scan', 'camera');

  await device.tap(t('scan.tag.read'));
  await captureScreen(device, 'scan', 'tag');
  await device.tap(t('common.close'));

  await scanCode(device, 'https://maker.example/serial/77-20418');
  await expect(device.getText(t('scan.noMatch'))).toBeVisible();
  await captureScreen(device, 'scan', 'no-match');

  await device.tap(t('scan.code.attach'));
  await device.getButton(`${t('collections.equipment')}:`).click();
  await device.tap(t('scan.action'));
  await captureScreen(device, 'scan', 'picker');
  await scanCode(device, 'PMP-0041');
  await expect(device.getText(t('scan.code.replaces', { code: 'PMP-0041' }))).toBeVisible();
  await captureScreen(device, 'scan', 'attach');

  await device.setSwitch('Deny the camera', true);
  await device.tap(t('common.back'));
  await expect(device.getText(t('scan.cameraOff'))).toBeVisible();
  await captureScreen(device, 'scan', 'denied');

  await device.openTab(t('tabs.Today'));
  await device.tap(t('common.search'));
  await captureScreen(device, 'search', 'empty');
  await device.getField(t('search.field')).fill('seal');
  await expect(device.getText('Carton sealer')).toBeVisible();
  await captureScreen(device, 'search', 'results');
});

test('equipment', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  await device.openTab(t('tabs.Equipment'));
  await captureScreen(device, 'equipment-list', 'all');

  await device.getButton(new RegExp(`^${t('equipment.location')}$`, 'i')).click();
  await device.getSheet().getByText('Boiler house').click();
  await captureScreen(device, 'equipment-list', 'filtered');

  await device.tap(t('labels.printList'));
  await captureScreen(device, 'equipment-list', 'print');
  const { page } = await openSharedDocument(device, () => device.tap(t('labels.createPdf')));
  await page.screenshot({ path: buildScreenshotPath('labels', 'sheet') });

  await device.getField(t('equipment.search')).fill('feed pump 2');
  await device.getText('PMP-0042').click();
  await captureScreen(device, 'equipment-detail', 'overview');

  await device.tap(t('labels.title'));
  await captureScreen(device, 'equipment-detail', 'label');
  await device.tap(t('common.close'));

  await device.setSwitch('Manual shutter', true);
  await device.tap(t('photos.photo'));
  await device.tap(t('photos.take'));
  await expect(device.getButton(t('photos.capture'))).toBeVisible();
  await captureScreen(device, 'photos', 'capture');
  await device.tap(t('common.close'));

  await device.getButton(t('meters.reading')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'equipment-detail', 'actions');

  await device.openTab(t('equipment.tabs.history'));
  await captureScreen(device, 'equipment-detail', 'history');

  await device.openTab(t('equipment.tabs.parts'));
  await device.getText('Feed pump 2 motor').last().scrollIntoViewIfNeeded();
  await captureScreen(device, 'equipment-detail', 'parts');

  await device.tap(t('common.moreActions'));
  await device.tap(t('common.edit'));
  await captureScreen(device, 'equipment-form', 'edit');
});

test('locations', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  await device.tap(t('shortcuts.locations'));
  await captureScreen(device, 'locations', 'tree');

  await device.getButton(/^North plant/).click();
  await device.tap(t('locations.position.show'));
  await expect(device.getText(t('locations.position.distance'))).toBeVisible();
  await captureScreen(device, 'location-detail', 'position');

  await device.tap(t('common.moreActions'));
  await device.tap(t('locations.editOrMove'));
  await captureScreen(device, 'location-form', 'edit');
});
