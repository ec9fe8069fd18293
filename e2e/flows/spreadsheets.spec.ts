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
  for (const [name, rowCount] of Object.entries(FIXTURE_ROW_COUNTS)) {
    await office.followLink(`/import/${name}`);
    await pickCsv(office, 'Choose a CSV file', `${name}.csv`, await readFixture(name));
    await office.tap(`Import ${rowCount} rows`);
    await office.tap('Done');
  }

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
