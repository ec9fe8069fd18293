import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';

function getGuide(device: Device) {
  return device.app.getByTestId('first-steps');
}

test('Today guides a new organisation to its first closed job', async ({
  openDevice,
  organisation,
}) => {
  const device = await openDevice(organisation.manager);

  await device.tap('Add a machine');
  await device.getField('Name').fill('Feed pump');
  await device.tap('Save');
  await expect(getGuide(device)).toContainText('1 of 3');

  await device.tap('Create a job');
  await device.getField('Title').fill('Replace seal');
  await device.tap('Create');
  await device.tap('Start');
  await device.getField('Report').fill('Seal replaced.');
  await device.tap('Complete');
  await device.getSheet().getByRole('radio', { name: 'No', exact: true }).click();
  await device.tap(device.t('interventions.finish'));
  await expect(device.app.getByTestId('intervention-heading')).toContainText('Done');

  await device.tap('Back');
  await expect(device.getButton(device.t('interventions.new'))).toBeVisible();
  await expect(getGuide(device)).toHaveCount(0);
});
