import { readFile } from 'node:fs/promises';

import { pickFile } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('the library and the viewer', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await device.openLink('/documents');
  await expect(device.getButton('wiring diagram')).toContainText(
    t('documents.fileStates.onDevice'),
  );
  await device.goOffline();
  await captureScreen(device, 'documents', 'list');

  await device.getButton('wiring diagram').click();
  await expect(device.getText(t('documents.page', { page: 1, pageCount: 1 }))).toBeVisible();
  await captureScreen(device, 'document', 'pdf');

  await device.tap(t('common.moreActions'));
  await device.tap(t('documents.attachedTo'));
  await expect(device.getButton('PMP-0042')).toBeVisible();
  await captureScreen(device, 'document', 'attached-to');

  await device.getButton('PMP-0042').click();
  await device.openTab(t('equipment.tabs.documents'));
  await expect(device.getButton(t('documents.add'))).toBeVisible();
  await captureScreen(device, 'equipment', 'documents');

  await device.restart();
  await device.getText('Replace mechanical seal').first().click();
  await device.getButton(t('documents.add')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'documents');

  await device.openLink('/documents');
  await device.getButton('Lockout procedure').click();
  await expect(device.getText(t('documents.notDownloaded'))).toBeVisible();
  await captureScreen(device, 'document', 'offline');
});

test('a first upload', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  const { t } = device;
  const openPicker = () => device.tap(t('documents.upload'));
  await device.openLink('/documents');
  await expect(device.getText(t('documents.empty'))).toBeVisible();
  await captureScreen(device, 'documents', 'empty');

  const buffer = await readFile('assets/icon.png');
  await pickFile(device, openPicker, { name: 'Parts.zip', mimeType: 'application/zip', buffer });
  await expect(device.getText(t('errors.unsupported_file_type'))).toBeVisible();
  await captureScreen(device, 'documents', 'refused');

  await pickFile(device, openPicker, { name: 'Nameplate.png', mimeType: 'image/png', buffer });
  await device.getButton('Nameplate').click();
  const image = device.app.getByAltText('Nameplate');
  await expect(image).toBeVisible();
  await captureScreen(device, 'document', 'image');

  const box = (await image.boundingBox())!;
  await device.page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2);
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(box.width);
  await captureScreen(device, 'document', 'image-zoomed');
});
