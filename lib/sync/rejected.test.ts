import { readOutbox, readRows } from '@/tests/support/device';
import {
  acceptEntries,
  addTestPhoto,
  createSyncedDevice,
  rejectEntries,
  type SyncedDevice,
} from '@/tests/support/sync';

import { discardRejectedGroup, listRejectedGroups, retryRejectedGroup } from './rejected';

async function syncAndReject(device: SyncedDevice) {
  rejectEntries(device);
  await device.sync();
  acceptEntries(device);
  return device.workspace.database.read(listRejectedGroups);
}

test('a rejected edit keeps its input and reason, and the record reverts', async () => {
  const device = await createSyncedDevice();
  await device.editWork({ title: 'Mine' });

  const groups = await syncAndReject(device);

  expect(groups).toMatchObject([{ entry: { payload: { title: 'Mine' }, errorCode: 'forbidden' } }]);
  expect((await device.readWork()).title).toBe('Replace seal');
});

test('a rejected entry does not block later work', async () => {
  const device = await createSyncedDevice();
  await device.editWork({ title: 'Mine' });
  await syncAndReject(device);

  const id = await device.createLocation('Yard');
  await device.sync();

  expect(device.server.sync.getRecord(id)).toBeDefined();
});

test('a retry has a new id and the original base values', async () => {
  const device = await createSyncedDevice();
  await device.editWork({ title: 'Mine' });
  const [group] = await syncAndReject(device);

  await retryRejectedGroup(device.workspace, group!);

  const [entry] = await readOutbox(device.workspace);
  expect(entry).toMatchObject({ state: 'queued', baseValues: { title: 'Replace seal' } });
  expect(entry?.id).not.toBe(group?.entry.id);
});

test("an edited retry is followed by the record's children, and by nothing else", async () => {
  const device = await createSyncedDevice();
  const siteId = await device.createLocation('Site');
  await device.createLocation('Unrelated');
  await device.createLocation('Shelf', await device.createLocation('Room', siteId));
  const [group] = await syncAndReject(device);

  await retryRejectedGroup(device.workspace, group!, { name: 'Corrected' });
  await device.sync();

  const names = (await readRows(device.workspace, 'locations')).map((location) => location.name);
  expect(names).toEqual(['Corrected', 'Room', 'Shelf']);
});

test('retrying twice queues the entry once', async () => {
  const device = await createSyncedDevice();
  await device.createLocation('Yard');
  const [group] = await syncAndReject(device);

  await retryRejectedGroup(device.workspace, group!);
  await retryRejectedGroup(device.workspace, group!);

  expect(await readOutbox(device.workspace)).toHaveLength(1);
});

test('discarding a create discards its children', async () => {
  const device = await createSyncedDevice();
  await device.createLocation('Room', await device.createLocation('Site'));
  const [group] = await syncAndReject(device);

  await discardRejectedGroup(device.workspace, group!);

  expect(await readOutbox(device.workspace)).toEqual([]);
});

test("discarding an edit keeps the record's other rejected edits", async () => {
  const device = await createSyncedDevice();
  await device.editWork({ title: 'Mine' });
  await device.editWork({ report: 'Long report' });
  const [group] = await syncAndReject(device);

  await discardRejectedGroup(device.workspace, group!);

  expect(await readOutbox(device.workspace)).toMatchObject([
    { payload: { report: 'Long report' } },
  ]);
});

test('a discarded photo loses its file at the next sync', async () => {
  const device = await createSyncedDevice();
  await addTestPhoto(device, device.workId);
  const [group] = await syncAndReject(device);

  await discardRejectedGroup(device.workspace, group!);
  await device.sync();

  expect(await device.readFiles()).toEqual([]);
});
