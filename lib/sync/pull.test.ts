import { randomUUID } from 'node:crypto';

import { delayReply, failWithStatus } from '@/dev/stand-ins/server';
import { loadDraft, saveDraft } from '@/lib/database/drafts';
import { uploadPendingFiles } from '@/lib/media/uploads';
import { readRows } from '@/tests/support/device';
import {
  acceptEntries,
  addTestPhoto,
  conflictOn,
  createSyncedDevice,
  pullPage,
  type SyncedDevice,
} from '@/tests/support/sync';

function addServerLocations({ server }: SyncedDevice, count: number) {
  for (let index = 0; index < count; index += 1) {
    server.sync.storeRecord('locations', { id: randomUUID(), name: `Bay ${index}` });
  }
}

test('an interrupted download resumes from its last page', async () => {
  const device = await createSyncedDevice();
  const { workspace, server } = device;
  addServerLocations(device, 6);
  server.sync.pageSize = 2;
  server.injectFault('/sync/pull', (respond) => respond(), 2);
  server.injectFault('/sync/pull', failWithStatus(503));
  await expect(device.sync()).rejects.toThrow();

  const { hasMore } = await pullPage(workspace);

  expect(hasMore).toBe(false);
  expect(await readRows(workspace, 'locations')).toHaveLength(6);
});

test("a pull keeps an unsent edit on top of a colleague's change", async () => {
  const { workspace, server, workId, editWork, readWork } = await createSyncedDevice();
  await editWork({ report: 'Mine' });
  server.sync.storeRecord('interventions', { id: workId, title: 'Theirs' });

  await pullPage(workspace);

  expect(await readWork()).toMatchObject({ title: 'Theirs', report: 'Mine' });
});

test("an unsent tick joins a colleague's ticks", async () => {
  const { workspace, server, workId, editWork, readWork } = await createSyncedDevice();
  await editWork({ stepsDone: ['mine'] });
  server.sync.storeRecord('interventions', { id: workId, stepsDone: ['theirs'] });

  await pullPage(workspace);

  expect((await readWork()).stepsDone).toEqual(['theirs', 'mine']);
});

test('a step ticked while a large page is applied is saved with it', async () => {
  const device = await createSyncedDevice();
  addServerLocations(device, 2000);
  let tick;
  const tickOnNextTurn = async () => {
    tick = new Promise(setImmediate).then(() => device.editWork({ stepsDone: ['drain'] }));
  };
  device.server.injectFault('/sync/pull', delayReply(tickOnNextTurn));

  await pullPage(device.workspace);
  await tick;

  expect((await device.readWork()).stepsDone).toEqual(['drain']);
  expect(await readRows(device.workspace, 'locations')).toHaveLength(2000);
});

test('a removed id deletes the row', async () => {
  const { server, workId, readWork, sync } = await createSyncedDevice();
  server.sync.hideRecord(workId);

  await sync();

  expect(await readWork()).toBeNull();
});

test('a removed row stays while it has queued entries', async () => {
  const { workspace, server, workId, editWork, readWork } = await createSyncedDevice();
  await editWork({ report: 'Mine' });
  server.sync.hideRecord(workId);

  await pullPage(workspace);

  expect((await readWork()).report).toBe('Mine');
});

test('unknown fields and collections are ignored', async () => {
  const { workspace, server, sync } = await createSyncedDevice();
  server.sync.storeRecord('locations', { id: randomUUID(), name: 'Yard', floor: 2 } as never);
  server.sync.storeRecord('drones' as never, { id: randomUUID() });

  await sync();

  expect(await readRows(workspace, 'locations')).toMatchObject([{ name: 'Yard' }]);
});

describe('a reset', () => {
  async function beginReset(device: SyncedDevice) {
    device.server.sync.hideRecord(device.workId);
    device.server.sync.changeScope();
    device.server.sync.pageSize = 1;
    await pullPage(device.workspace);
    await pullPage(device.workspace);
  }

  test('keeps the old rows until its last page', async () => {
    const device = await createSyncedDevice();

    await beginReset(device);

    expect(await device.readWork()).not.toBeNull();
  });

  test('ends by deleting the rows that were not delivered again', async () => {
    const device = await createSyncedDevice();
    await beginReset(device);

    await device.sync();

    expect(await device.readWork()).toBeNull();
    expect(await readRows(device.workspace, 'users')).toHaveLength(1);
  });

  test('leaves unsent work, notes, drafts and files alone', async () => {
    const device = await createSyncedDevice();
    const { workspace } = device;
    conflictOn(device, 'report');
    await device.editWork({ report: 'Mine' });
    await device.sync();
    acceptEntries(device);
    await addTestPhoto(device, device.workId);
    await workspace.database.write((orm) => saveDraft(orm, 'form', 'typed text'));
    await beginReset(device);

    while ((await pullPage(workspace)).hasMore);

    expect(await readRows(workspace, 'photos')).toHaveLength(1);
    expect(await device.readNotes()).toHaveLength(1);
    expect(await device.readFiles()).toMatchObject([{ state: 'pending' }]);
    expect(await workspace.database.read((orm) => loadDraft(orm, 'form'))).toBe('typed text');
  });
});

describe('after the server is restored from a backup', () => {
  test('acknowledged entries are sent again first, with their original ids', async () => {
    const { workspace, server, createLocation, sync } = await createSyncedDevice();
    const restore = server.sync.createBackup();
    await createLocation('Acknowledged');
    await sync();
    restore();
    await createLocation('Unsent');

    await sync();

    const [original, replay, newer] = server.sync.receivedEntries;
    expect([replay, newer]).toMatchObject([original, { payload: { name: 'Unsent' } }]);
    expect(await readRows(workspace, 'locations')).toHaveLength(2);
  });

  test('a device with an empty outbox also sends its recent work again', async () => {
    const { server, createLocation, sync } = await createSyncedDevice();
    const restore = server.sync.createBackup();
    const id = await createLocation('Yard');
    await sync();
    restore();

    await sync();

    expect(server.sync.getRecord(id)).toMatchObject({ name: 'Yard' });
  });

  test('uploaded files are queued again', async () => {
    const device = await createSyncedDevice();
    const restore = device.server.sync.createBackup();
    await addTestPhoto(device, device.workId);
    await device.sync();
    await uploadPendingFiles(device.workspace);
    restore();

    await device.sync();

    expect(await device.readFiles()).toMatchObject([{ state: 'pending' }]);
  });
});
