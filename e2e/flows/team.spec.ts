import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openMail } from '../support/mail';
import { addPerson, choosePin, switchUser } from '../support/shared-device';

test('an invited person sets a password and signs in', async ({ organisation, openDevice }) => {
  const { organisationCode } = organisation.manager;
  const login = {
    organisationCode,
    email: `lea@${organisationCode}.example`,
    password: 'a password of her own',
  };
  const administrator = await openDevice(organisation.manager);
  await administrator.openLink('/administration');
  await administrator.tap('Invite someone');
  await administrator.getField('Name').fill('Léa Marchand');
  await administrator.getField('Email').fill(login.email);
  await administrator.tap('Send invitation');
  await expect(administrator.getText('3 active · 1 invited')).toBeVisible();
  await administrator.sync();

  const invitee = await openDevice();
  const page = await openMail(invitee, login.email);
  await page.getByRole('link', { name: 'Choose a password' }).click();
  await page.getByLabel('New password').fill(login.password);
  await page.getByLabel('Repeat it').fill(login.password);
  await page.getByRole('button').click();
  await expect(page.getByText(organisationCode)).toBeVisible();
  await page.close();
  await invitee.signIn(login);

  await expect(invitee.app.getByTestId('current-user')).toContainText('Léa Marchand');
});

async function addPhoto(device: Device, interventionId: string) {
  await device.openLink(`/work/${interventionId}`);
  await device.getButton(device.t('photos.add')).click();
  await device.getButton(device.t('photos.take')).click();
  await expect(device.getText(device.t('common.countOf', { done: 1, total: 10 }))).toBeVisible();
  await device.restart();
}

test('a shift handover on one offline tablet sends each outbox under its author', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const users = await managerApi.list('users');
  const colleagueId = users.find(({ email }) => email === organisation.colleague.email)!.id;
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const job = await managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId, colleagueId],
  });
  const tablet = await openDevice(organisation.technician);
  await tablet.tap('Switch user');
  await choosePin(tablet, '1357');
  await addPerson(tablet, organisation.colleague);
  await choosePin(tablet, '2468');
  await tablet.waitUntilSynced();
  await tablet.goOffline();

  await addPhoto(tablet, job.id);
  await switchUser(tablet, 'Tomás Ferreira', '1357');
  await addPhoto(tablet, job.id);
  await tablet.goOnline();

  const listAuthorIds = async () =>
    (await managerApi.list('photos')).map((photo) => photo.userId).sort();
  await expect.poll(listAuthorIds).toEqual([technicianApi.userId, colleagueId].sort());
  for (const { fileKey } of await managerApi.list('photos')) {
    await expect.poll(async () => (await managerApi.request(`/media/${fileKey}`)).status).toBe(200);
  }
});
