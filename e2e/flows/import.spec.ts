import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { getRadio, pickCsv } from '../support/import';

const EQUIPMENT_FILE = [
  'Parc machines 2027',
  '',
  'Nom;Code;Emplacement;Puissance',
  'Échangeur;0042;Chaufferie;7,5 kW',
  '=SUM(A1);PMP-7;Chaufferie;',
  ';PMP-8;Chaufferie;',
].join('\r\n');

test('equipment imported offline reaches a second device, and its export changes nothing', async ({
  organisation,
  openDevice,
}) => {
  const office = await openDevice(organisation.manager);
  await office.goOffline();
  await office.openTab('Equipment');
  await office.tap('Import a spreadsheet');
  await pickCsv(office, 'Choose a CSV file', 'Parc.csv', Buffer.from(EQUIPMENT_FILE, 'latin1'));

  await expect(office.getButton('Encoding')).toContainText('Windows-1252');
  await expect(office.getText('Line 6')).toBeVisible();
  await expect(office.getText('Nom: This cell must be filled in.')).toBeVisible();
  await office.tap('Import 2 rows');
  await office.tap('Done');
  await expect(office.getButton('Échangeur')).toContainText('0042');

  await office.goOnline();
  await office.sync();
  const phone = await openDevice(organisation.technician);
  await phone.openTab('Equipment');
  await phone.getButton('Échangeur').click();
  await expect(phone.getText('7,5 kW')).toBeVisible();

  await office.followLink('/import/equipment');
  const [download] = await Promise.all([
    office.page.waitForEvent('download'),
    office.getButton('Export all').click(),
  ]);
  await pickCsv(office, 'Choose a CSV file', 'Export.csv', await readFile(await download.path()));
  await expect(getRadio(office, 'Unchanged: 2')).toBeVisible();
  await expect(office.getText('This file changes nothing.')).toBeVisible();

  await phone.followLink('/import/equipment');
  await expect(phone.getText('Not available to you')).toBeVisible();
});

test('a file whose encoding is not recognised is read in the chosen one', async ({
  organisation,
  openDevice,
}) => {
  const office = await openDevice(organisation.manager);
  await office.followLink('/import/items');
  await pickCsv(office, 'Choose a CSV file', 'Stock.csv', Buffer.from('Name,Qty\nØ12,5', 'latin1'));

  await office.tap('Read as Windows-1252');

  await expect(office.getText('Ø12')).toBeVisible();
});

test('a refused file is replaced, then a column is mapped and a question answered', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const office = await openDevice(organisation.manager);
  await office.followLink('/import/items');
  await pickCsv(office, 'Choose a CSV file', 'Stock.xlsx', 'PK\x03\x04');
  await expect(office.getText(/^This is a workbook/)).toBeVisible();

  await pickCsv(
    office,
    'Choose another file',
    'Stock.csv',
    'Thing;Store;Quantity\nSeal;Main;1,250',
  );
  await expect(office.getText(/^The file has no Name column/)).toBeVisible();
  await office.getButton('Thing').click();
  await getRadio(office, /^Name/).click();
  await expect(office.getText('Answer the question above to go on.')).toBeVisible();
  await getRadio(office, 'Decimals: 1.25').click();
  await office.tap('Import 1 row');
  await office.tap('Done');

  await expect.poll(() => managerApi.list('stocks')).toMatchObject([{ qty: 1.25 }]);
});
