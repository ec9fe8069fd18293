import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('administration', async ({ openDevice }) => {
  const device = await openDevice(DEMO.administrator);
  const { t } = device;
  await device.goOffline();
  await device.getButton(t('shortcuts.administration')).click();
  await captureScreen(device, 'administration', 'overview');

  await device.tap(t('common.edit'));
  await captureScreen(device, 'administration', 'organisation');
  await device.getButton(t('administration.timeZone')).click();
  await device.getField(t('administration.searchTimeZones')).fill('new');
  await captureScreen(device, 'administration', 'time-zone');
  await device.getButton('New York').click();
  await device.tap(t('common.save'));
  await expect(device.getText(t('administration.saved'))).toBeVisible();

  await device.openLink('/modules');
  const proceduresSwitch = device.app.getByRole('switch', { name: t('modules.procedures') });
  await proceduresSwitch.click();
  await expect(proceduresSwitch).not.toBeChecked();
  await captureScreen(device, 'administration', 'modules');
  await device.app.getByRole('switch').nth(1).click();
  await captureScreen(device, 'administration', 'module-dependants');

  await device.openLink('/people');
  await expect(device.getButton('Léa Marchand')).toBeVisible();
  await captureScreen(device, 'people', 'list');
  await device.getButton('Léa Marchand').click();
  await captureScreen(device, 'people', 'invited');
  await device.tap(t('administration.deactivate.confirm'));
  await captureScreen(device, 'people', 'deactivate');

  await device.openLink('/people');
  await device.getButton('Awa Diallo').click();
  await device.tap(t('common.edit'));
  await captureScreen(device, 'people', 'edit');

  await device.openLink('/edit-person');
  await device.getField(t('administration.email')).fill('lea');
  await device.tap(t('administration.sendInvitation'));
  await captureScreen(device, 'people', 'invite-errors');
});

test('administration without the role', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.technician);
  await device.openLink('/administration');
  await expect(device.getText(device.t('states.noPermission'))).toBeVisible();
  await captureScreen(device, 'administration', 'no-permission');
});
