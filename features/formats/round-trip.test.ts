import { IMPORT_FORMATS } from '@/features/formats';
import { applyImport } from '@/lib/csv/apply';
import { guessMapping } from '@/lib/csv/mapping';
import { readSheet } from '@/lib/csv/sheet';
import { createImporter, type Importer, NOW, readFixture } from '@/tests/support/import';

const FORMAT_NAMES = IMPORT_FORMATS.map(({ name }) => name);

async function importFixtures(importer: Importer) {
  const errors = [];
  for (const name of FORMAT_NAMES) {
    errors.push(...(await importer.importCsv(name, readFixture(name))).errors);
  }
  return errors;
}

/** Stores pairs of records that only their ids tell apart, and values that a file cannot hold. */
async function insertAwkwardRecords({ insert }: Importer) {
  const instant = '2026-10-25T01:30:12.345Z';
  for (const number of ['INT-1', null]) {
    const site = await insert('locations', { name: 'Twin', lat: 45.123456789, lng: -0.125 });
    const room = await insert('locations', { name: 'Temp > 50', parentId: site.id });
    const characteristics = [
      { key: 'Note', value: 'a' },
      { key: 'Note', value: 'b' },
      { key: 'Barcode', value: '0012' },
      { key: 'Location', value: '' },
    ];
    const parent = await insert('equipment', {
      name: 'Twin',
      locationId: room.id,
      characteristics,
    });
    const { id: equipmentId } = await insert('equipment', { name: 'Twin', parentId: parent.id });
    const { id: itemId } = await insert('items', { name: 'Twin' });
    const { id: storeId } = await insert('stores', { name: 'Twin' });
    await insert('stocks', { itemId, storeId, qty: number ? 1 : 2 });
    const { id: meterId } = await insert('meters', { equipmentId, name: 'Twin' });
    await insert('meterReadings', { meterId, value: number ? 1 : 2, takenAt: instant, userId: '' });
    const steps = [{ id: 'step', text: ' Check\r\nit ', required: false }];
    const { id: procedureId } = await insert('procedures', { name: 'Twin', steps });
    const common = { title: 'Twin', equipmentId, procedureId, createdAt: instant };
    const { id: assigneeId } = await insert('users', {
      displayName: 'Okafor, Sam',
      email: `${site.id}@example.org`,
      role: 'technician',
      locale: 'en',
    });
    const triggers = { meterId, meterInterval: 1.125, lastDoneAt: instant, occurrenceId: site.id };
    await insert('preventivePlans', { ...common, ...triggers, assigneeId });
    const work = { number, report: 'Fixed. \r\n', plannedEnd: instant, assigneeIds: [assigneeId] };
    await insert('interventions', { ...common, ...work, status: 'validated', completedAt: NOW });
    await insert('customers', { name: 'Twin', notes: number ?? '' });
    await insert('suppliers', { name: 'Twin', email: 'not an address' });
  }
}

test('every fixture imports without an error', async () => {
  expect(await importFixtures(await createImporter())).toEqual([]);
});

test('importing every fixture again, before any sync, writes nothing', async () => {
  const importer = await createImporter();
  await importFixtures(importer);
  const entries = await importer.listEntries();

  expect(await importFixtures(importer)).toEqual([]);
  expect(await importer.listEntries()).toEqual(entries);
});

test('each record is queued after the records that it refers to', async () => {
  const importer = await createImporter();
  await importFixtures(importer);

  const queuedIds = new Set<unknown>();
  const missingReferences = (await importer.listEntries()).flatMap(({ docId, payload }) => {
    const missing = Object.entries(payload).filter(
      ([field, value]) => field.endsWith('Id') && value && !queuedIds.has(value),
    );
    queuedIds.add(docId);
    return missing;
  });
  expect(missingReferences).toEqual([]);
});

describe.each(['en', 'fr'] as const)('in %s', (language) => {
  test.each(FORMAT_NAMES)('exporting then importing %s changes nothing', async (name) => {
    const importer = await createImporter({ language });
    await importFixtures(importer);
    await insertAwkwardRecords(importer);
    const entries = await importer.listEntries();
    const text = await importer.exportCsv(name);

    const { errors, creates, updates, notes } = await importer.importCsv(name, text);

    expect(text).toContain("'=SUM(A1)");
    expect([...errors, ...creates, ...updates, ...notes]).toEqual([]);
    expect(await importer.listEntries()).toEqual(entries);
  });

  test('exports imported into an empty organisation export the same again', async () => {
    const [source, target] = [
      await createImporter({ language }),
      await createImporter({ language }),
    ];
    await importFixtures(source);
    const exportAll = async (importer: Importer) => {
      const texts = await Promise.all(FORMAT_NAMES.map(importer.exportCsv));
      return texts.map((text) => text.split('\r\n').sort());
    };

    for (const name of FORMAT_NAMES) await target.importCsv(name, await source.exportCsv(name));

    expect(await exportAll(target)).toEqual(await exportAll(source));
  });
});

test('a failure partway through saves no row', async () => {
  const { workspace, context, list, listEntries } = await createImporter();
  const format = IMPORT_FORMATS.find(({ name }) => name === 'items')!;
  const sheet = readSheet(Buffer.from(readFixture('items')), format.columns);
  const request = { format, sheet, mapping: guessMapping(sheet, format), answers: {} };

  const result = applyImport(workspace, request, context, (fraction) => {
    if (fraction > 0.5) throw new Error('database or disk is full');
  });

  await expect(result).rejects.toThrow('disk is full');
  expect([...(await list('items')), ...(await listEntries())]).toEqual([]);
});
