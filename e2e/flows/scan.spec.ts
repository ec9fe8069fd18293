import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { presentTag, scanCode } from '../support/scanning';

test('acceptance 3: scanning the QR code of equipment opens its detail', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  await managerApi.create('equipment', { name: 'Feed pump 2', code: 'PMP-0042' });
  const device = await openDevice(organisation.technician);
  await device.goOffline();
  await device.openTab('Scan');

  await scanCode(device, 'PMP-0042');

  await expect(device.app.getByRole('heading', { name: 'Feed pump 2' })).toBeVisible();
});

test('acceptance 4: without the camera, Scan explains why and takes a typed code', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  await managerApi.create('equipment', { name: 'Feed pump 2', code: 'PMP-0042' });
  const device = await openDevice(organisation.technician);
  await device.setSwitch('Deny the camera', true);

  await device.openTab('Scan');

  await expect(device.getText(/^Rivetlog uses the camera to read barcodes/)).toBeVisible();
  await device.getField('Or type the code').fill(' pmp-0042 ');
  await device.tap('Find');
  await expect(device.app.getByRole('heading', { name: 'Feed pump 2' })).toBeVisible();
});

test('each printed label decodes to a code that opens its equipment', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const machines = [
    { name: '<img src=x>', code: 'ÉCH/7 <b>' },
    { name: 'Fan without a code', code: '' },
    { name: 'Feed pump 2', code: 'PMP-0042' },
  ];
  for (const machine of machines) await managerApi.create('equipment', machine);
  // About 300 dpi, as on paper.
  const device = await openDevice(organisation.technician, { deviceScaleFactor: 3 });
  await device.openTab('Equipment');
  await device.tap('Print QR labels');
  const { page } = await openSharedDocument(device, () => device.tap('Create the PDF'));
  await device.openTab('Scan');

  for (const { name } of machines) {
    const label = page.locator('.label', { hasText: name });
    const { data, width, height } = PNG.sync.read(await label.screenshot());
    await scanCode(device, decodeQrCode(new Uint8ClampedArray(data), width, height)!.data);

    await expect(device.app.getByRole('heading', { name })).toBeVisible();
    await device.tap('Back');
  }
});

test('an unknown tag is linked to equipment that is picked by scan', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const [settings] = await managerApi.list('organisations');
  await managerApi.update('organisations', settings!, { isNfcEnabled: true });
  await managerApi.create('equipment', { name: 'Feed pump 2', code: 'PMP-0042' });
  const device = await openDevice(organisation.technician);
  await device.openTab('Scan');

  await device.tap('Read tag');
  await presentTag(device, '04A1B2C3');
  await device.tap('Link this tag');
  await device.tap('Equipment: Choose');
  await device.tap('Scan a code');
  await scanCode(device, 'PMP-0042');
  await expect(device.getButton('Equipment: Feed pump 2')).toBeVisible();
  await device.tap('Link this tag');

  await expect.poll(() => managerApi.list('equipment')).toMatchObject([{ tagId: '04A1B2C3' }]);
});
