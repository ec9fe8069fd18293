import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import type { ApiRecord } from '@/lib/api/types';
import { storeProvisionalRecords } from '@/lib/sync/provisional';
import { synchronizeRecords } from '@/lib/sync/synchronize';
import { addCleanup, createTestDevice, readRow, USER_ID } from '@/tests/support/device';
import { FakeSocket } from '@/tests/support/realtime-services';

import { startLiveUpdates } from './connection';

const NOTIFICATION: ApiRecord<'notifications'> = {
  id: randomUUID(),
  rev: 1,
  updatedAt: '2027-01-12T08:00:00.000Z',
  deleted: false,
  userId: USER_ID,
  actorId: null,
  kind: 'low_stock',
  refType: 'items',
  refId: randomUUID(),
  label: 'Seal',
  read: false,
  createdAt: '2027-01-12T08:00:00.000Z',
};

async function createLiveDevice() {
  const device = await createTestDevice();
  const { workspace } = device;
  let socket!: FakeSocket;
  const scheduleSync = jest.fn();
  const stop = startLiveUpdates(
    workspace,
    { syncNow: () => synchronizeRecords(workspace), scheduleSync },
    { createSocket: (options) => (socket = new FakeSocket(options)) },
  );
  addCleanup(stop);
  await waitFor(() => expect(socket.isOpen).toBe(true));
  return {
    ...device,
    socket,
    scheduleSync,
    readNotification: () => readRow(workspace, 'notifications', NOTIFICATION.id),
    receiveNotification: () =>
      workspace.database.write((orm) =>
        storeProvisionalRecords(orm, { notifications: [NOTIFICATION] }),
      ),
  };
}

test('connecting pulls what the device missed', async () => {
  const { server, socket, readNotification } = await createLiveDevice();
  server.sync.storeRecord('notifications', NOTIFICATION);

  socket.options.onConnect();

  await waitFor(async () => expect(await readNotification()).not.toBeNull());
});

test('a pull event schedules a sync within its delay', async () => {
  const { socket, scheduleSync } = await createLiveDevice();

  socket.options.onPull({ maxDelayMs: 30_000 });

  await waitFor(() => expect(scheduleSync).toHaveBeenCalledTimes(1));
  expect(scheduleSync.mock.calls[0][0]).toBeLessThan(30_000);
});

test('a refused socket reconnects with a refreshed token', async () => {
  const { server, socket } = await createLiveDevice();
  server.auth.expireAccessToken();

  socket.refuse();

  await waitFor(() => expect(socket.isOpen).toBe(true));
  expect(await socket.options.loadToken()).toBe(server.auth.accessToken);
});

test('the socket closes offline, and reopens with the network', async () => {
  const { services, socket } = await createLiveDevice();

  services.network.setOnline(false);
  expect(socket.isOpen).toBe(false);

  services.network.setOnline(true);
  await waitFor(() => expect(socket.isOpen).toBe(true));
});

test('a late record from the socket does not replace a newer row', async () => {
  const { workspace, server, readNotification, receiveNotification } = await createLiveDevice();
  server.sync.storeRecord('notifications', { ...NOTIFICATION, read: true });
  await synchronizeRecords(workspace);

  await receiveNotification();

  expect(await readNotification()).toMatchObject({ read: true });
});

test('a record from the socket is kept when the next sync confirms it', async () => {
  const { workspace, server, readNotification, receiveNotification } = await createLiveDevice();
  server.sync.storeRecord('notifications', NOTIFICATION);
  await receiveNotification();

  await synchronizeRecords(workspace);

  expect(await readNotification()).not.toBeNull();
});

test('a record from the socket that a pull already withdrew goes at the next sync', async () => {
  const { workspace, server, readNotification, receiveNotification } = await createLiveDevice();
  server.sync.storeRecord('notifications', NOTIFICATION);
  server.sync.hideRecord(NOTIFICATION.id);
  await synchronizeRecords(workspace);
  await receiveNotification();

  await synchronizeRecords(workspace);

  expect(await readNotification()).toBeNull();
});
