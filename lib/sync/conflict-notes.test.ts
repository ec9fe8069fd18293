import { readOutbox } from '@/tests/support/device';
import { acceptEntries, conflictOn, createSyncedDevice } from '@/tests/support/sync';

import { resolveConflictNote } from './conflict-notes';
import { saveChanges } from './save-changes';

async function createReportConflict() {
  const device = await createSyncedDevice();
  await device.editWork({ report: 'Mine' });
  device.server.sync.storeRecord('interventions', { id: device.workId, report: 'Theirs' });
  conflictOn(device, 'report');
  await device.sync();
  acceptEntries(device);
  const [note] = await device.readNotes();
  return { ...device, note: note! };
}

test("a conflict keeps the server's value on the record and mine in a note", async () => {
  const { note, readWork } = await createReportConflict();

  expect((await readWork()).report).toBe('Theirs');
  expect(note.mine).toEqual({ report: 'Mine' });
});

test.each([
  ['useMine', 'Mine'],
  ['keepBoth', 'Theirs\n\nMine'],
  ['dismiss', 'Theirs'],
] as const)(
  '%s leaves the report as %j and removes the note',
  async (resolution, expectedReport) => {
    const { workspace, note, readWork, readNotes } = await createReportConflict();

    await resolveConflictNote(workspace, note, resolution);

    expect([(await readWork()).report, await readNotes()]).toEqual([expectedReport, []]);
  },
);

test('a resolution is sent as a deliberate edit of the kept value', async () => {
  const { workspace, note } = await createReportConflict();

  await resolveConflictNote(workspace, note, 'useMine');

  expect((await readOutbox(workspace)).at(-1)).toMatchObject({
    baseValues: { report: 'Theirs' },
    resolvesConflict: true,
  });
});

test('resolving twice joins the texts once', async () => {
  const { workspace, note, readWork } = await createReportConflict();

  await resolveConflictNote(workspace, note, 'keepBoth');
  await resolveConflictNote(workspace, note, 'keepBoth');

  expect((await readWork()).report).toBe('Theirs\n\nMine');
});

test('a note outlives its record, with its label', async () => {
  const { server, workId, readNotes, sync } = await createReportConflict();
  server.sync.storeRecord('interventions', { id: workId, deleted: true });

  await sync();

  expect(await readNotes()).toMatchObject([{ label: 'Replace seal', mine: { report: 'Mine' } }]);
});

test('typing on after a conflict updates the note instead of adding one', async () => {
  const device = await createReportConflict();
  const base = { ...(await device.readWork()), report: 'Mine' };
  await saveChanges(device.workspace, (writer) =>
    writer.update('interventions', base, { report: 'Mine, continued' }),
  );
  conflictOn(device, 'report');

  await device.sync();

  expect(await device.readNotes()).toMatchObject([{ mine: { report: 'Mine, continued' } }]);
});

test('grouped fields share one note', async () => {
  const device = await createSyncedDevice();
  const dates = {
    plannedStart: '2027-01-12T08:00:00.000Z',
    plannedEnd: '2027-01-12T10:00:00.000Z',
  };
  await device.editWork(dates);
  conflictOn(device, 'plannedEnd', 'plannedStart');

  await device.sync();

  expect(await device.readNotes()).toMatchObject([{ mine: dates }]);
});

test('a delete that conflicts brings the record back', async () => {
  const device = await createSyncedDevice();
  const work = await device.readWork();
  await saveChanges(device.workspace, (writer) => writer.delete('interventions', work));
  conflictOn(device, 'deleted');

  await device.sync();

  expect(await device.readWork()).toEqual(work);
  expect(await device.readNotes()).toMatchObject([{ mine: { deleted: true } }]);
});

test("using my version of a list keeps a colleague's members", async () => {
  const device = await createSyncedDevice();
  await device.editWork({ stepsDone: ['mine'] });
  device.server.sync.storeRecord('interventions', { id: device.workId, stepsDone: ['theirs'] });
  conflictOn(device, 'stepsDone');
  await device.sync();
  const [note] = await device.readNotes();

  await resolveConflictNote(device.workspace, note!, 'useMine');

  expect((await device.readWork()).stepsDone).toEqual(['theirs', 'mine']);
});
