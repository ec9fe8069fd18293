import { readFile } from 'node:fs/promises';

import { createPdf, pickFile } from '../support/documents';
import { expect, test } from '../support/fixtures';

test('a document of open work downloads by itself, then opens and shares offline', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const work = await managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId],
  });
  const office = await openDevice(organisation.manager);
  const buffer = await createPdf(office, 2);
  await office.openLink(`/equipment/${pump.id}`);
  await office.openTab('Documents');
  await office.tap('Add document');
  await pickFile(office, () => office.tap('Upload a file'), {
    name: 'Pump manual.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(office.getButton(/^Pump manual/)).toContainText('Available offline');

  const phone = await openDevice(organisation.technician);
  await phone.openLink(`/work/${work.id}`);
  await expect(phone.getButton('Pump manual')).toContainText('Available offline');
  await phone.goOffline();
  await phone.openLink(`/work/${work.id}`);
  await phone.getButton('Pump manual').click();

  await expect(phone.getText('Page 1 of 2')).toBeVisible();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  expect(download.suggestedFilename()).toBe('Pump manual.pdf');
  expect(await readFile(await download.path())).toEqual(buffer);
});
