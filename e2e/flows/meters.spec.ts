import type { ApiUser } from '../support/api-user';
import { expect, test } from '../support/fixtures';

async function createMeterAt(api: ApiUser, value: number) {
  const pump = await api.create('equipment', { name: 'Feed pump' });
  const meter = await api.create('meters', { equipmentId: pump.id, name: 'Hours', unit: 'h' });
  await api.create('meterReadings', { meterId: meter.id, value, takenAt: '2025-01-06T08:00:00Z' });
  return meter;
}

test('acceptance 7: a lower reading is rejected unless the meter was replaced', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const meter = await createMeterAt(managerApi, 1200);
  const device = await openDevice(organisation.technician);
  await device.goOffline();
  await device.openLink(`/equipment/${meter.equipmentId}`);

  await device.tap('Reading');
  await device.getField('Value').fill('1100');
  await device.tap('Save');
  await expect(device.getText(/below the previous reading, 1,200/)).toBeVisible();

  await device.app.getByRole('checkbox', { name: 'Meter replaced' }).click();
  await device.tap('Save');
  await expect(device.app.getByTestId('meter-card')).toContainText('1,100 h');

  await device.goOnline();
  await expect.poll(() => managerApi.list('meters')).toMatchObject([{ lastValue: 1100 }]);
});

test('a manager corrects an implausible reading that was confirmed', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const meter = await createMeterAt(managerApi, 1200);
  const device = await openDevice(organisation.manager);
  await device.openLink(`/meters/${meter.id}`);

  await device.tap('Add reading');
  await device.getField('Value').fill('12100');
  await device.tap('Save');
  await device.tap('Save anyway');
  await expect.poll(() => managerApi.list('meters')).toMatchObject([{ lastValue: 12_100 }]);

  await device.getButton('12,100 h').click();
  await device.tap('Correct reading');
  await device.getField('Value').fill('1210');
  await device.tap('Save');

  await expect(device.app.getByTestId('meter-card')).toContainText('1,210 h');
  await expect.poll(() => managerApi.list('meters')).toMatchObject([{ lastValue: 1210 }]);
});
