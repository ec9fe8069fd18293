import { expect, test } from '../support/fixtures';
import { runWorkerJob } from '../support/worker';

test('the worker generates a due plan once, and an offline Generate adds no duplicate', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  test.slow();
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const plan = await managerApi.create('preventivePlans', {
    title: 'Grease bearings',
    equipmentId: pump.id,
    intervalDays: 30,
    assigneeId: technicianApi.userId,
  });
  const device = await openDevice(organisation.manager);
  await device.goOffline();
  await device.openLink(`/preventives/${plan.id}`);
  await device.tap('Generate');
  await expect(device.getButton('Open intervention')).toBeVisible();

  const expectOneGeneratedIntervention = async () =>
    expect(await managerApi.list('interventions')).toMatchObject([
      { id: plan.occurrenceId, createdById: null, assigneeIds: [technicianApi.userId] },
    ]);
  await runWorkerJob('generate_due_work', expectOneGeneratedIntervention);
  await device.goOnline();

  await expect(device.getText('INT-1001')).toBeVisible();
  await expect(device.app.getByTestId('intervention-card').filter({ visible: true })).toHaveCount(
    1,
  );
  await runWorkerJob('generate_due_work', expectOneGeneratedIntervention);
  expect(await technicianApi.list('notifications')).toMatchObject([{ kind: 'preventive_due' }]);
});

test('a meter plan created offline reaches the server', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const meter = await managerApi.create('meters', {
    equipmentId: pump.id,
    name: 'Hours',
    unit: 'h',
  });
  const device = await openDevice(organisation.manager);
  await device.goOffline();
  await device.openLink(`/edit-preventive?equipmentId=${pump.id}`);

  await device.getField('Title').fill('Change oil');
  await device.app.getByRole('radio', { name: 'By meter' }).click();
  await device.app.getByRole('radio', { name: 'Hours' }).click();
  await device.getField('Usage between services').fill('500');
  await device.getField('Reading when last done').fill('1000');
  await device.tap('Save');
  await expect(device.getText('Due at 1,500 h')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => managerApi.list('preventivePlans'))
    .toMatchObject([{ meterId: meter.id, meterInterval: 500, intervalDays: null }]);
});

test("a calendar date shows as the same day in the device's time zone", async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const plan = await managerApi.create('preventivePlans', {
    title: 'Inspection',
    equipmentId: pump.id,
    calendar: 'yearly',
    firstDueDate: '2099-11-01',
  });
  const device = await openDevice(organisation.manager, { timezoneId: 'America/Los_Angeles' });

  await device.openLink(`/preventives/${plan.id}`);

  await expect(device.getText('Due 1 Nov 2099')).toBeVisible();
});

test("a technician's figures cover their own work until the module is shared", async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const { id: equipmentId } = await managerApi.create('equipment', { name: 'Feed pump' });
  const assigneeIds = [technicianApi.userId];
  await managerApi.create('interventions', { title: 'Own job', equipmentId, assigneeIds });
  await managerApi.create('interventions', { title: 'Other job', equipmentId });
  const device = await openDevice(organisation.technician);
  const cards = device.app.getByTestId('intervention-card').filter({ visible: true });
  await device.openLink('/indicators');
  await device.app.getByTestId('figure-open').click();
  await expect(cards).toHaveText([/Own job/]);

  await managerApi.create('accessGrants', {
    toUserId: technicianApi.userId,
    scope: 'indicators',
    right: 'view',
    until: '2099-01-01T00:00:00.000Z',
  });
  await device.openLink('/indicators/open');

  await expect(cards).toHaveCount(2);
});
