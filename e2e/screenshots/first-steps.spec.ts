import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('first steps', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  const { t } = device;
  await expect(device.getButton(t('firstSteps.equipment.action'))).toBeVisible();
  await captureScreen(device, 'today', 'first-steps');

  await device.tap(t('firstSteps.equipment.action'));
  await device.getField(t('equipment.name')).fill('Feed pump');
  await device.tap(t('common.save'));
  await expect(device.getButton(t('firstSteps.work.action'))).toBeVisible();
  await captureScreen(device, 'today', 'second-step');
});
