import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('work that needs attention', async ({
  openDevice,
  organisation,
  managerApi,
  technicianApi,
}) => {
  const fan = await managerApi.create('equipment', { name: 'Extraction fan', code: 'FAN-0040' });
  const work = await managerApi.create('interventions', {
    title: 'Grease fan bearings',
    equipmentId: fan.id,
    assigneeIds: [technicianApi.userId],
  });
  const device = await openDevice(organisation.technician);
  const { t } = device;
  await device.goOffline();
  await device.getButton('Grease fan bearings').click();
  await device
    .getField(t('interventions.report'))
    .fill('Greased. Drive-side bearing runs hot, check again next week.');
  await device.getText(t('interventions.reportSaved')).waitFor();
  await device.openLink('/edit-equipment');
  await device.getField(t('equipment.name')).fill('Dust collector');
  await device.tap(t('common.save'));
  await device.getSyncBadge().waitFor();

  await managerApi.update('interventions', work, {
    report: 'Both bearings greased. No play found.',
  });
  const user = (await managerApi.list('users')).find(({ id }) => id === technicianApi.userId)!;
  await managerApi.update('users', user, { locationIds: [] });
  await device.goOnline();
  await device.waitUntilSynced();
  await captureScreen(device, 'today', 'needs-attention');
  await device.getButton('Grease fan bearings').click();
  await device.getText(t('sync.keepBoth')).waitFor();
  await captureScreen(device, 'intervention', 'conflict');
  await device.openLink('/sync');
  await device.getText(t('sync.notAccepted')).waitFor();
  await captureScreen(device, 'sync', 'needs-attention');
  await device.tap(t('common.edit'));
  await captureScreen(device, 'sync', 'edit-rejected');
});
