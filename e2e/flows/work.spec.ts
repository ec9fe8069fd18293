import type { ApiUser } from '../support/api-user';
import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { drawSignature } from '../support/signature';

async function createWork(managerApi: ApiUser, technicianApi: ApiUser, title: string) {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  return managerApi.create('interventions', {
    title,
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId],
    report: 'Fitted a new seal.',
  });
}

test('a signature and downtime recorded offline reach the PDF and a second device', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const work = await createWork(managerApi, technicianApi, 'Replace seal');
  const phone = await openDevice(organisation.technician);
  await phone.goOffline();

  await phone.getButton('Replace seal').click();
  await phone.tap('Start');
  await drawSignature(phone, 'Lena Roth');
  await phone.tap('Sign');
  await phone.tap('Complete');
  await phone.getSheet().getByRole('radio', { name: 'Yes' }).click();
  await phone.getSheet().getByRole('radio', { name: 'Wear' }).click();
  await phone.tap('Finish');
  await expect(phone.getText('Failure')).toBeVisible();

  const { page: report } = await openSharedDocument(phone, () => phone.tap('Share the PDF report'));
  await expect(report.locator('body')).toContainText(
    /Wear.*Stopped from.*Fitted a new seal.*Lena Roth/s,
  );
  await expect(report.getByAltText('Signature')).toHaveJSProperty('naturalWidth', 900);
  await report.close();

  await phone.goOnline();
  await phone.sync();
  const tablet = await openDevice(organisation.manager);
  await tablet.openLink(`/work/${work.id}`);
  await expect(tablet.getText('Wear')).toBeVisible();
  await expect(tablet.getText('Stopped from')).toBeVisible();
  await expect(tablet.app.getByAltText('Signature').last()).toHaveJSProperty('naturalWidth', 900);
});

test('a manager validates several jobs at once, offline', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  for (const title of ['Replace seal', 'Grease bearings']) {
    const work = await createWork(managerApi, technicianApi, title);
    const startedWork = await technicianApi.update('interventions', work, {
      status: 'in_progress',
    });
    await technicianApi.update('interventions', startedWork, { status: 'done' });
  }
  const phone = await openDevice(organisation.manager);
  await phone.goOffline();

  await phone.getButton('To validate').click();
  await phone.tap('All');
  await phone.tap('Validate 2');
  await expect(phone.getText('Nothing to validate')).toBeVisible();
  await phone.goOnline();
  await phone.sync();

  expect(await managerApi.list('interventions')).toMatchObject([
    { status: 'validated' },
    { status: 'validated' },
  ]);
});

test('a manager writes a procedure, reordering a step and making one optional', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const phone = await openDevice(organisation.manager);
  await phone.openLink('/procedures');

  await phone.tap('New procedure');
  await phone.getField('Name').fill('Seal replacement');
  await phone.getField('Step 1').fill('Clean up');
  await phone.app.getByRole('checkbox', { name: 'Required' }).click();
  await phone.tap('Add step');
  await phone.getField('Step 2').fill('Lock out');
  await phone.tap('Move step 2 up');
  await phone.tap('Remove step 2');
  await phone.tap('Undo');
  await phone.tap('Save');
  await expect(phone.getText('Optional')).toBeVisible();
  await phone.sync();

  const [procedure] = await managerApi.list('procedures');
  expect(procedure?.steps).toMatchObject([
    { text: 'Lock out', required: true },
    { text: 'Clean up', required: false },
  ]);
});
