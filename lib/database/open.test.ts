import { FAKE_ACCOUNT } from '@/dev/stand-ins/auth';
import { loadSyncState } from '@/lib/sync/state';
import { openWorkspace } from '@/lib/workspace';
import { addCleanup, readOutbox } from '@/tests/support/device';
import { createSyncedDevice, type SyncedDevice } from '@/tests/support/sync';

import migrations from './migrations/bundle.json';

const releasedMigrationCount = migrations.length;

afterEach(() => {
  migrations.length = releasedMigrationCount;
});

async function reopenWorkspace({ workspace, services }: SyncedDevice) {
  await workspace.database.close();
  const reopened = await openWorkspace(services, FAKE_ACCOUNT);
  addCleanup(() => reopened.database.close());
  return reopened;
}

test('a migration keeps a full outbox', async () => {
  const device = await createSyncedDevice();
  await device.createLocation('Yard');
  await device.editWork({ report: 'Seal replaced' });
  const entries = await readOutbox(device.workspace);
  migrations.push('alter table locations add column floor integer;');

  expect(await readOutbox(await reopenWorkspace(device))).toEqual(entries);
});

test('a new column makes the device download again, for the fields that it had ignored', async () => {
  const device = await createSyncedDevice();
  migrations.push('alter table locations add column floor integer;');

  const { database } = await reopenWorkspace(device);

  expect((await database.read(loadSyncState)).cursor).toBeNull();
});

test('a migration of indexes alone keeps the cursor', async () => {
  const device = await createSyncedDevice();
  const state = await device.workspace.database.read(loadSyncState);
  migrations.push('create index locations_rev on locations (rev);');

  const { database } = await reopenWorkspace(device);

  expect(await database.read(loadSyncState)).toEqual(state);
});

test('a failed migration changes nothing', async () => {
  const device = await createSyncedDevice();
  await device.createLocation('Yard');
  migrations.push('delete from outbox; this is not sql;');
  await expect(reopenWorkspace(device)).rejects.toThrow();
  migrations.pop();

  expect(await readOutbox(await reopenWorkspace(device))).toHaveLength(1);
});

test('reopening keeps the cursor', async () => {
  const device = await createSyncedDevice();
  const state = await device.workspace.database.read(loadSyncState);

  const { database } = await reopenWorkspace(device);

  expect(await database.read(loadSyncState)).toEqual(state);
});
