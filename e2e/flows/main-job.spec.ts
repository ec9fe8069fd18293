import { subDays } from 'date-fns';

import type { ApiUser } from '../support/api-user';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';

const STEPS = [
  { id: 'lock', text: 'Lock out the motor', required: true },
  { id: 'seal', text: 'Fit the new seal', required: true },
  { id: 'clean', text: 'Clean the work area', required: false },
];

async function createWork(managerApi: ApiUser, payload: object = {}) {
  const pump = await managerApi.create('equipment', { name: 'Feed pump 2', code: 'PMP-0042' });
  return managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    steps: STEPS,
    ...payload,
  });
}

async function takePhoto(device: Device) {
  await device.tap('Add photo');
  await device.tap('Take a photo');
  await expect(device.getButton('Open photo 1')).toBeVisible();
}

async function tickStep(device: Device, name: string) {
  const checkbox = device.app.getByRole('checkbox', { name });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
}

async function writeReport(device: Device, text: string) {
  await device.getField('Report').fill(text);
  await expect(device.getText('Saved')).toBeVisible();
}

function getPhotoWidth(device: Device) {
  const image = device.getButton('Open photo 1').locator('img');
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}

function getHeading(device: Device) {
  return device.app.getByTestId('intervention-heading');
}

test('a technician closes a job offline, and the manager validates it', async ({
  openDevice,
  organisation,
  managerApi,
}) => {
  const work = await createWork(managerApi);
  const manager = await openDevice(organisation.manager);
  await manager.openTab('Work');
  await manager.getButton('Replace seal').click();
  await manager.tap('Assign');
  await manager.getButton('Tomás Ferreira').click();
  await manager.tap('Done');
  await expect(getHeading(manager)).toContainText('Assigned');
  await manager.sync();

  const technician = await openDevice(organisation.technician);
  await technician.goOffline();
  await technician.getButton('Replace seal').click();
  await technician.tap('Start');
  await tickStep(technician, 'Lock out the motor');
  await tickStep(technician, 'Fit the new seal');
  await takePhoto(technician);
  await writeReport(technician, 'Seal replaced. No leak.');
  await technician.tap('Complete');
  await technician.tap('Finish');
  await expect(getHeading(technician)).toContainText('Done');
  await technician.restart();
  await expect(technician.getSyncBadge()).toContainText('Offline · 3 saved to send');
  await technician.goOnline();
  await technician.waitUntilSynced();

  await manager.openLink(`/work/${work.id}`);
  await expect(manager.getText('Seal replaced. No leak.')).toBeVisible();
  await expect(manager.app.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect.poll(() => getPhotoWidth(manager)).toBe(1600);
  await manager.tap('Validate');
  await expect
    .poll(() => managerApi.list('interventions'))
    .toMatchObject([{ status: 'validated' }]);
  expect(await managerApi.list('timeEntries')).toMatchObject([{ end: expect.any(String) }]);
});

test('acceptance 1: a new organisation adds its first equipment', async ({
  openDevice,
  organisation,
}) => {
  const device = await openDevice(organisation.manager);
  await device.openTab('Equipment');
  await expect(device.getText('No equipment yet')).toBeVisible();

  await device.tap('Add equipment');
  await device.getField('Name').fill('Feed pump 2');
  await device.tap('Save');

  await expect(device.getText('Feed pump 2')).toBeVisible();
});

test('acceptance 2: work created offline reaches a second device', async ({
  openDevice,
  organisation,
  managerApi,
}) => {
  await managerApi.create('equipment', { name: 'Feed pump 2' });
  const device = await openDevice(organisation.technician);
  await device.goOffline();

  await device.openTab('Work');
  await device.tap('New intervention');
  await device.getField('Title').fill('Leak at the flange');
  await device.getButton('Equipment:').click();
  await device.getSheet().getByRole('button', { name: 'Feed pump 2' }).click();
  await device.tap('Create');
  await takePhoto(device);
  await device.tap('Back');
  await device.openTab('Today');
  await expect(device.getButton('Leak at the flange')).toContainText('New');
  await expect(device.getSyncBadge()).toContainText('Offline · 2 saved to send');
  await device.goOnline();
  await device.waitUntilSynced();

  const secondDevice = await openDevice(organisation.manager);
  await secondDevice.openTab('Work');
  await secondDevice.getButton(/INT-1001.*Leak at the flange/).click();
  await expect.poll(() => getPhotoWidth(secondDevice)).toBe(1600);
});

test('acceptance 5: completing names the required step that is missing', async ({
  openDevice,
  organisation,
  managerApi,
  technicianApi,
}) => {
  await createWork(managerApi, { assigneeIds: [technicianApi.userId] });
  const device = await openDevice(organisation.technician);
  await device.getButton('Replace seal').click();
  await device.tap('Start');
  await tickStep(device, 'Lock out the motor');

  await device.tap('Complete');

  await expect(device.app.getByRole('alert')).toContainText('Fit the new seal');
  await expect(getHeading(device)).toContainText('In progress');
});

test('acceptance 6: overdue assigned work is blue with a red border', async ({
  openDevice,
  organisation,
  managerApi,
  technicianApi,
}) => {
  const plannedEnd = subDays(new Date(), 1).toISOString();
  await createWork(managerApi, { assigneeIds: [technicianApi.userId], plannedEnd });

  const device = await openDevice(organisation.technician);

  const band = device.getText('Assigned').locator('../..');
  await expect(band).toHaveCSS('background-color', 'rgb(0, 98, 230)');
  await expect(band.locator('..')).toHaveCSS('border', '4px solid rgb(217, 26, 15)');
  await expect(device.getText('1 day overdue')).toBeVisible();
});

test('acceptance 9: the second of two offline reports becomes a conflict note', async ({
  openDevice,
  organisation,
  managerApi,
  technicianApi,
}) => {
  const work = await createWork(managerApi, { assigneeIds: [technicianApi.userId] });
  const [winner, loser] = [
    await openDevice(organisation.manager),
    await openDevice(organisation.technician),
  ];
  for (const [device, text] of [
    [winner, 'No play found.'],
    [loser, 'Bearing runs hot.'],
  ] as const) {
    await device.goOffline();
    await device.openLink(`/work/${work.id}`);
    await writeReport(device, text);
    await device.getField('Report').blur();
  }

  await winner.goOnline();
  await expect
    .poll(() => managerApi.list('interventions'))
    .toMatchObject([{ report: 'No play found.' }]);
  await loser.goOnline();

  await expect(loser.app.getByTestId('conflict-note')).toContainText(
    /No play found\..*Bearing runs hot\./,
  );
  await expect(loser.getField('Report')).toHaveValue('No play found.');
});

test('a session that ends offline keeps the work for the next sign-in', async ({
  openDevice,
  organisation,
  managerApi,
  technicianApi,
}) => {
  await createWork(managerApi, { assigneeIds: [technicianApi.userId] });
  const device = await openDevice(organisation.technician);
  await device.goOffline();
  await device.toolbar.getByRole('button', { name: 'End the session' }).click();
  await device.getButton('Replace seal').click();
  await writeReport(device, 'Written after the session ended.');
  await device.restart();

  await device.goOnline();
  await expect(device.getText(device.t('session.expired'))).toBeVisible();
  await device.signIn(organisation.technician);

  await expect
    .poll(() => managerApi.list('interventions'))
    .toMatchObject([{ report: 'Written after the session ended.' }]);
});
