import { sql } from 'drizzle-orm';

import { failWithStatus } from '@/dev/stand-ins/server';
import { readOutbox, readRows } from '@/tests/support/device';
import { addTestPhoto, createSyncedDevice } from '@/tests/support/sync';

import { saveChanges } from './save-changes';

test('the database commits durably', async () => {
  const { workspace } = await createSyncedDevice();

  const settings = await workspace.database.read((orm) =>
    orm.get(sql`select * from pragma_journal_mode, pragma_synchronous`),
  );

  expect(settings).toEqual(['wal', 2]);
});

test('a failed save stores neither the record nor its entry', async () => {
  const { workspace } = await createSyncedDevice();

  const save = saveChanges(workspace, async (writer) => {
    await writer.create('locations', { name: 'Yard' });
    throw new Error('Rule violated.');
  });

  await expect(save).rejects.toThrow('Rule violated.');
  expect([await readRows(workspace, 'locations'), await readOutbox(workspace)]).toEqual([[], []]);
});

test("a save is not lost with another caller's rollback", async () => {
  const { workspace, createLocation } = await createSyncedDevice();

  await Promise.allSettled([
    saveChanges(workspace, async (writer) => {
      await writer.create('locations', { name: 'Rolled back' });
      throw new Error('Rule violated.');
    }),
    createLocation('Kept'),
  ]);

  expect(await readRows(workspace, 'locations')).toMatchObject([{ name: 'Kept' }]);
});

test('a create has base revision 0 and no base values', async () => {
  const { workspace, createLocation } = await createSyncedDevice();

  await createLocation('Yard');

  const [entry] = await readOutbox(workspace);
  expect([entry?.baseRev, entry?.baseValues]).toEqual([0, {}]);
});

test('a payload holds only the changed fields', async () => {
  const { workspace, editWork } = await createSyncedDevice();

  await editWork({ title: 'Replace seal', priority: 1 });

  const [entry] = await readOutbox(workspace);
  expect([entry?.payload, entry?.baseValues]).toEqual([{ priority: 1 }, { priority: 3 }]);
});

test('an edit that changes nothing queues nothing', async () => {
  const { workspace, editWork } = await createSyncedDevice();

  await editWork({ title: 'Replace seal' });

  expect(await readOutbox(workspace)).toEqual([]);
});

test('the base is what the form loaded, not what the row has at save time', async () => {
  const { workspace, server, workId, readWork, sync } = await createSyncedDevice();
  const loaded = await readWork();
  server.sync.storeRecord('interventions', { id: workId, title: 'Theirs' });
  await sync();

  await saveChanges(workspace, (writer) =>
    writer.update('interventions', loaded, { title: 'Mine' }),
  );

  expect(await readOutbox(workspace)).toMatchObject([{ baseValues: { title: 'Replace seal' } }]);
});

test('grouped fields are sent together', async () => {
  const { workspace, editWork } = await createSyncedDevice();

  await editWork({ plannedEnd: '2027-01-12T10:00:00.000Z' });

  const [entry] = await readOutbox(workspace);
  expect(entry?.payload).toEqual({ plannedStart: null, plannedEnd: '2027-01-12T10:00:00.000Z' });
});

test('consecutive text edits share one entry, which keeps its base', async () => {
  const { workspace, editWork } = await createSyncedDevice();

  await editWork({ report: 'Seal' });
  await editWork({ report: 'Seal replaced' });

  expect(await readOutbox(workspace)).toMatchObject([
    { payload: { report: 'Seal replaced' }, baseValues: { report: '' } },
  ]);
});

test('a text edit does not jump over a later entry', async () => {
  const { workspace, editWork } = await createSyncedDevice();

  await editWork({ report: 'Seal' });
  await editWork({ status: 'in_progress' });
  await editWork({ report: 'Seal replaced' });

  expect(await readOutbox(workspace)).toHaveLength(3);
});

test('each status change is its own entry', async () => {
  const { workspace, editWork } = await createSyncedDevice();

  await editWork({ status: 'in_progress' });
  await editWork({ status: 'paused' });

  expect(await readOutbox(workspace)).toHaveLength(2);
});

test('an entry that was sent is immutable', async () => {
  const { workspace, server, editWork, sync } = await createSyncedDevice();
  await editWork({ report: 'Seal' });
  server.injectFault('/sync/push', failWithStatus(503));
  await expect(sync()).rejects.toThrow();

  await editWork({ report: 'Seal replaced' });

  const payloads = (await readOutbox(workspace)).map((entry) => entry.payload);
  expect(payloads).toEqual([{ report: 'Seal' }, { report: 'Seal replaced' }]);
});

test('the pending count counts records, and a photo with its file as one', async () => {
  const device = await createSyncedDevice();

  await device.editWork({ status: 'in_progress' });
  await device.editWork({ report: 'Seal' });
  await addTestPhoto(device, device.workId);

  expect(await device.countPending()).toBe(2);
});

test('createMany stores the same row as create', async () => {
  const { workspace } = await createSyncedDevice();
  const values = { name: 'Pompe "é"', tagId: null, characteristics: [{ key: 'kW', value: '5' }] };

  await saveChanges(workspace, async (writer) => {
    await writer.create('equipment', values, { id: 'single' });
    await writer.createMany('equipment', [{ id: 'bulk', values }]);
  });

  const [single, bulk] = await readRows(workspace, 'equipment');
  expect(bulk).toEqual({ ...single, id: 'bulk' });
});

test('createMany queues the same entries as create, in order', async () => {
  const { workspace } = await createSyncedDevice();
  const values = { name: 'Yard', lat: 45.7501 };

  await saveChanges(workspace, async (writer) => {
    await writer.create('locations', values, { id: 'single' });
    await writer.createMany('locations', [
      { id: 'b', values },
      { id: 'a', values },
    ]);
  });

  const entries = (await readOutbox(workspace)).map(({ id, sequence, ...entry }) => entry);
  expect(entries).toEqual(['single', 'b', 'a'].map((docId) => ({ ...entries[0], docId })));
});
