import { readFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import type { CollectionName } from '@/lib/api/types';

import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { pickCsv } from '../support/import';

/** By format: the number of rows in its fixture. */
const FIXTURE_ROW_COUNTS = {
  locations: 6,
  equipment: 6,
  items: 4,
  meters: 2,
  meterReadings: 4,
  procedures: 4,
  preventivePlans: 4,
  interventions: 6,
  customers: 2,
  suppliers: 2,
};

/** With the records that the fixtures create by naming them. */
const RECORD_COUNTS = {
  locations: 8,
  equipment: 8,
  items: 3,
  itemPrices: 2,
  stores: 3,
  stocks: 3,
  stockMoves: 3,
  meters: 3,
  meterReadings: 5,
  procedures: 2,
  preventivePlans: 4,
  interventions: 6,
  customers: 2,
  suppliers: 2,
};

function readFixture(name: string) {
  return readFile(path.join(__dirname, '../../tests/fixtures/import', `${name}.csv`));
}

/** Each changes a record that the fixture of its format creates. */
const UPDATE_FILES = {
  locations: 'Name,Latitude,Longitude\nNorth site,45.5,4.75',
  equipment: 'Name,Code,Location,Power\nMain pump,PMP-1,Yard,7 kW',
  items: 'Name,Code,Store,Quantity,Minimum,Cost\nShaft seal,SEAL-1,Boiler room,18,6,13.5',
  meters: 'Equipment code,Meter,Value\nPMP-1,Heures de marche,40',
  procedures: 'Procedure,Step\nGraissage,Nettoyer',
  preventivePlans: 'Title,Equipment code,Days,Last done\nGreasing,PMP-1,45,2025-12-28',
  interventions: 'Title,Equipment,Priority,Assigned to\n=SUM(A1),Boiler,High,Tomás Ferreira',
  suppliers: 'Name,Phone\nSeals & Co,0123',
};

const UPDATED_RECORDS = {
  locations: { name: 'North site', lat: 45.5, lng: 4.75 },
  equipment: { name: 'Main pump', code: 'PMP-1' },
  stocks: { qty: 18, minQty: 6, bin: 'Shelf 1, Bin B' },
  itemPrices: { cost: 13.5 },
  meters: { lastValue: 40 },
  procedures: { steps: [expect.objectContaining({ text: 'Nettoyer', required: false })] },
  preventivePlans: { title: 'Greasing', intervalDays: 45 },
  interventions: { title: '=SUM(A1)', priority: 2, status: 'assigned' },
  suppliers: { name: 'Seals & Co', phone: '0123' },
};

/** By path: a value of the fixtures that the list's export holds. */
const EXPORTED_VALUES = {
  '/locations': 'Boiler room',
  '/stores': 'Van',
  '/stock-moves': 'SEAL-1',
  '/meters': 'Heures de marche',
  '/procedures': 'Nettoyer',
  '/preventives': 'Overhaul',
  '/customers': 'Laiterie du Val',
  '/suppliers': 'Seals & Co',
  '/people': 'Tomás Ferreira',
};

async function importFile(device: Device, name: string, content: string | Buffer, label: string) {
  await device.followLink(`/import/${name}`);
  await pickCsv(device, 'Choose a CSV file', `${name}.csv`, content);
  await device.tap(label);
  await device.tap('Done');
}

async function importFixtures(device: Device) {
  for (const [name, rowCount] of Object.entries(FIXTURE_ROW_COUNTS)) {
    await importFile(device, name, await readFixture(name), `Import ${rowCount} rows`);
  }
}

/** Taps Export, and reads the file that the preview downloads in place of a share sheet. */
async function exportList(device: Device) {
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    device.tap('Export as CSV'),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return { fileName: download.suggestedFilename(), rows: data };
}

test('acceptance 12: the intervention list exports one row per intervention', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const { id: equipmentId } = await managerApi.create('equipment', { name: 'Feed pump' });
  // More than the list loads at once.
  const titles = Array.from({ length: 44 }, (_, index) => `Round ${index}`);
  for (const title of titles) await managerApi.create('interventions', { title, equipmentId });
  const assigneeIds = [technicianApi.userId];
  await managerApi.create('interventions', { title: '=SUM(A1)', equipmentId, assigneeIds });
  const office = await openDevice(organisation.manager);
  await office.goOffline();
  await office.openTab('Work');

  const { fileName, rows } = await exportList(office);

  expect(fileName).toMatch(/^Interventions \d{4}-\d\d-\d\d\.csv$/);
  expect(rows.map((row) => row.Title).sort()).toEqual(["'=SUM(A1)", ...titles].sort());

  await office.app.getByRole('textbox').fill('sum');
  await expect(office.getText('Round 43')).toBeHidden();
  expect((await exportList(office)).rows).toMatchObject([
    { Equipment: 'Feed pump', Status: 'Assigned', 'Assigned to': 'Tomás Ferreira' },
  ]);

  const phone = await openDevice(organisation.technician);
  await phone.openTab('Work');
  await expect(phone.getText('=SUM(A1)').first()).toBeVisible();
  await expect(phone.getButton('Export as CSV')).toBeHidden();
});

test('the server accepts every format, and the same files then change nothing', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  test.setTimeout(180_000);
  const office = await openDevice(organisation.manager);
  await office.goOffline();
  await importFixtures(office);

  await office.goOnline();
  await office.sync();

  await expect(office.getSyncBadge()).not.toContainText('attention');
  for (const [collection, count] of Object.entries(RECORD_COUNTS)) {
    expect(await managerApi.list(collection as CollectionName), collection).toHaveLength(count);
  }
  expect(await managerApi.list('notifications')).toEqual([]);
  expect(await managerApi.list('stocks')).toContainEqual(
    expect.objectContaining({ qty: 20, minQty: 5, bin: 'Shelf 1, Bin B' }),
  );
  expect(await managerApi.list('interventions')).toContainEqual(
    expect.objectContaining({ status: 'done', completedAt: expect.stringMatching(/^2025-08-01/) }),
  );

  for (const name of Object.keys(FIXTURE_ROW_COUNTS)) {
    await office.followLink(`/import/${name}`);
    await pickCsv(office, 'Choose a CSV file', `${name}.csv`, await readFixture(name));
    await expect(office.getText('This file changes nothing.')).toBeVisible();
    await office.tap('Back');
  }
});

test('the server accepts files that update records', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const office = await openDevice(organisation.manager);
  await importFixtures(office);
  await office.sync();

  for (const [name, content] of Object.entries(UPDATE_FILES)) {
    await importFile(office, name, content, 'Import 1 row');
  }
  await office.sync();

  await expect(office.getSyncBadge()).not.toContainText('attention');
  for (const [collection, values] of Object.entries(UPDATED_RECORDS)) {
    const records = await managerApi.list(collection as CollectionName);
    expect(records, collection).toContainEqual(expect.objectContaining(values));
    expect(records, collection).toHaveLength(
      RECORD_COUNTS[collection as keyof typeof UPDATED_RECORDS],
    );
  }
});

test('each list exports its records', async ({ organisation, openDevice }) => {
  const office = await openDevice(organisation.manager);
  await importFixtures(office);

  for (const [listPath, value] of Object.entries(EXPORTED_VALUES)) {
    await office.followLink(listPath);
    const { rows } = await exportList(office);
    expect(rows.flatMap(Object.values), listPath).toContain(value);
    await office.tap('Back');
  }
});
