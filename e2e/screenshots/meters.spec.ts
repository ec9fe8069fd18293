import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('meters and readings', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  await device.openLink('/meters');
  await expect(device.getButton('PMP-0042')).toBeVisible();
  await captureScreen(device, 'meters', 'list');

  await device.getButton('PMP-0042').click();
  await expect(device.app.getByRole('img')).toBeVisible();
  await captureScreen(device, 'meter', 'history');

  await device.getButton(/^Feed pump 2\s*PMP-0042/).click();
  await expect(device.getButton(t('meters.reading'))).toBeVisible();
  await captureScreen(device, 'equipment', 'meter');

  await device.tap(t('meters.reading'));
  await device.getField(t('meters.value')).fill('1100');
  await device.tap(t('common.save'));
  await expect(device.app.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'reading', 'too-low');

  await device.getField(t('meters.value')).fill('12100');
  await device.tap(t('common.save'));
  await expect(device.getSheet()).toBeVisible();
  await captureScreen(device, 'reading', 'implausible');

  await device.tap(t('meters.changeValue'));
  await device.getField(t('meters.value')).fill('0');
  await device.app.getByRole('checkbox').click();
  await device.getField(t('meters.finalValue')).fill('1210');
  await device.tap(t('meters.takenEarlier'));
  await captureScreen(device, 'reading', 'replaced');

  await device.tap(t('common.save'));
  await device.app.getByTestId('meter-card').filter({ visible: true }).click();
  await expect(device.getText(t('meters.unsent'))).toBeVisible();
  await captureScreen(device, 'meter', 'replaced');

  await device.openLink('/edit-meter');
  await expect(device.getField(t('meters.unit'))).toBeVisible();
  await captureScreen(device, 'meter-form', 'new');
  await device.app.getByRole('radio', { name: t('meters.presets.hours.label') }).click();
  await expect(device.getField(t('meters.unit'))).toHaveValue('h');
  await captureScreen(device, 'meter-form', 'preset');
});

test('no meters', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  await device.openLink('/meters');
  await expect(device.getText(device.t('meters.empty'))).toBeVisible();
  await captureScreen(device, 'meters', 'empty');
});
