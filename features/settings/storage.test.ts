import { randomUUID } from 'node:crypto';

import { deletePhoto } from '@/features/photos/mutations';
import { localFiles } from '@/lib/database/tables/device';
import { createTestDevice } from '@/tests/support/device';
import { addTestPhoto, createSyncedDevice, rejectEntries } from '@/tests/support/sync';

import { deleteDownloads } from './mutations';
import { measureStorage } from './queries';

const STATES = ['pending', 'failed', 'uploaded', 'downloaded'] as const;

/** Stores one 5-byte file in each state, at the path `files/<state>`. */
async function createDeviceWithFiles() {
  const device = await createTestDevice();
  for (const state of STATES) {
    const path = `files/${state}`;
    const size = await device.services.files.copyIn(device.createCacheFile('12345'), path);
    const owner = { collection: 'photos' as const, docId: randomUUID() };
    await device.workspace.database.write((orm) =>
      orm.insert(localFiles).values({ ...owner, fileKey: randomUUID(), path, size, state }),
    );
  }
  return device;
}

test('storage counts the database and the files of each kind', async () => {
  const { workspace } = await createDeviceWithFiles();

  const usage = await workspace.database.read(measureStorage);

  expect(usage).toMatchObject({ unsentFiles: 10, sentFiles: 5, downloads: 5 });
  expect(usage.records).toBeGreaterThan(0);
});

test('freeing storage removes downloads only', async () => {
  const { workspace, services } = await createDeviceWithFiles();

  await deleteDownloads(workspace);

  const uris = await Promise.all(STATES.map((state) => services.files.getUri(`files/${state}`)));
  expect(STATES.filter((_, index) => uris[index] === null)).toEqual(['downloaded']);
  expect(await workspace.database.read(measureStorage)).toMatchObject({
    unsentFiles: 10,
    sentFiles: 5,
    downloads: 0,
  });
});

test('freeing storage keeps the only copy of a photo whose delete may be refused', async () => {
  const device = await createSyncedDevice();
  const photo = await addTestPhoto(device, device.workId);
  await device.sync();
  await deletePhoto(device.workspace, photo, '');

  await deleteDownloads(device.workspace);
  rejectEntries(device);
  await device.sync();

  expect(await device.readFiles()).toMatchObject([{ state: 'pending' }]);
});
