import { createPdf, pickFile } from '../support/documents';
import { expect, test } from '../support/fixtures';

test('a contract made offline stays hidden from a technician until it is shared', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const compressor = await managerApi.create('equipment', { name: 'Air compressor' });
  const office = await openDevice(organisation.manager);
  const buffer = await createPdf(office, 1);
  await office.goOffline();

  await office.followLink(`/equipment/${compressor.id}`);
  await office.tap('New contract');
  await office.getField('Subject').fill('Yearly servicing');
  await office.getButton(/^Supplier/).click();
  await office.tap('New supplier');
  await office.getField('Name').fill('Aerolis');
  await office.getSheet().getByRole('button', { name: 'Save' }).click();
  await expect(office.getText('Aerolis')).toBeVisible();
  await office.tap('Save');
  await pickFile(office, () => office.tap('Attach a PDF or a picture'), {
    name: 'Signed copy.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(office.getButton(/^Signed copy/)).toBeVisible();
  await office.goOnline();
  await expect(office.getButton(/^Signed copy/)).toContainText('Available offline');

  const [attachment] = await managerApi.list('attachments');
  expect((await technicianApi.request(`/media/${attachment!.fileKey}`)).ok).toBe(false);
  const phone = await openDevice(organisation.technician);
  await phone.followLink('/contracts');
  await expect(phone.getText('Not available to you')).toBeVisible();

  await office.tap('More actions');
  await office.tap('Share access');
  await office.getButton(/^Colleague/).click();
  await office.getButton('Tomás Ferreira').click();
  await office.tap('Share');
  await expect.poll(() => technicianApi.list('contracts')).toHaveLength(1);

  await phone.sync();
  await phone.followLink(`/equipment/${compressor.id}`);
  await phone.getButton('Yearly servicing').click();
  await expect(phone.getText('Aerolis')).toBeVisible();
  await expect(phone.app.getByRole('button', { name: 'Edit', exact: true })).toHaveCount(0);
  await phone.getButton(/^Signed copy/).click();
  await expect(phone.getText(phone.t('documents.page', { page: 1, pageCount: 1 }))).toBeVisible();
});
