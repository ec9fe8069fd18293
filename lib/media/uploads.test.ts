import { addHours } from 'date-fns';

import { failWithStatus, type Fault } from '@/dev/stand-ins/server';
import { listRejectedGroups, retryRejectedGroup } from '@/lib/sync/rejected';
import { saveChanges } from '@/lib/sync/save-changes';
import { adoptGeneration } from '@/lib/sync/state';
import { addTestPhoto, createSyncedDevice, rejectEntries, syncDaily } from '@/tests/support/sync';

import { abandonFile } from './files';
import { MAX_UPLOAD_ATTEMPTS, resetFailedUpload, uploadPendingFiles } from './uploads';

async function createDeviceWithPhoto() {
  const device = await createSyncedDevice();
  const photo = await addTestPhoto(device, device.workId);

  /** Makes `count` attempts, each after the backoff of the last has passed. */
  async function attemptUploads(count: number) {
    for (let index = 0; index < count; index += 1) {
      const later = addHours(device.services.clock.now(), 1);
      device.services.clock.now = () => later;
      await uploadPendingFiles(device.workspace);
    }
  }

  return { ...device, photo, attemptUploads };
}

test('a photo stays pending until its file is uploaded', async () => {
  const { countPending, sync, attemptUploads } = await createDeviceWithPhoto();
  await sync();
  expect(await countPending()).toBe(1);

  await attemptUploads(1);

  expect(await countPending()).toBe(0);
});

test('a record does not wait for its file', async () => {
  const { server, photo, sync } = await createDeviceWithPhoto();

  await sync();

  expect(server.sync.getRecord(photo.id)).toBeDefined();
  expect(server.media.hasFile(photo.fileKey)).toBe(false);
});

test.each([
  [MAX_UPLOAD_ATTEMPTS - 1, 'uploaded'],
  [MAX_UPLOAD_ATTEMPTS, 'failed'],
])('after %d failures the file ends as %s', async (failureCount, expectedState) => {
  const { server, readFiles, attemptUploads } = await createDeviceWithPhoto();
  server.injectFault('/media', failWithStatus(500), failureCount);

  await attemptUploads(MAX_UPLOAD_ATTEMPTS + 1);

  expect(await readFiles()).toMatchObject([{ state: expectedState }]);
});

test('a failed upload waits for its backoff', async () => {
  const { workspace, server, readFiles, attemptUploads } = await createDeviceWithPhoto();
  server.injectFault('/media', failWithStatus(500));
  await attemptUploads(1);

  const delayMs = await uploadPendingFiles(workspace);

  expect(delayMs).toBeGreaterThan(0);
  expect(await readFiles()).toMatchObject([{ state: 'pending', attempts: 1 }]);
});

test('attempts made offline do not count', async () => {
  const { services, readFiles, attemptUploads } = await createDeviceWithPhoto();
  services.network.setOnline(false);

  await attemptUploads(MAX_UPLOAD_ATTEMPTS);

  expect(await readFiles()).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test("a captive portal's page is not taken for a receipt", async () => {
  const { server, readFiles, attemptUploads } = await createDeviceWithPhoto();
  const showCaptivePortal: Fault = async () => Response.json({ login: 'required' });
  server.injectFault('/media', showCaptivePortal);

  await attemptUploads(1);

  expect(await readFiles()).toMatchObject([{ state: 'pending' }]);
});

test('a manual retry sends a failed file', async () => {
  const { workspace, server, photo, attemptUploads } = await createDeviceWithPhoto();
  server.injectFault('/media', failWithStatus(500), MAX_UPLOAD_ATTEMPTS);
  await attemptUploads(MAX_UPLOAD_ATTEMPTS);

  await resetFailedUpload(workspace, photo.fileKey);
  await attemptUploads(1);

  expect(server.media.hasFile(photo.fileKey)).toBe(true);
});

test('one failing file does not hold back the others', async () => {
  const device = await createDeviceWithPhoto();
  await addTestPhoto(device, device.workId);
  device.server.injectFault('/media', failWithStatus(500));

  await device.attemptUploads(1);

  expect(await device.readFiles()).toMatchObject([{ state: 'pending' }, { state: 'uploaded' }]);
});

test('the file of a rejected photo is kept for as long as the photo needs attention', async () => {
  const device = await createDeviceWithPhoto();
  rejectEntries(device);
  await device.sync();
  await device.attemptUploads(1);

  await syncDaily(device, 60);

  expect(await device.readFiles()).toHaveLength(1);
});

test("a photo's file is still uploaded when the server refuses its deletion", async () => {
  const device = await createDeviceWithPhoto();
  await device.sync();
  await saveChanges(device.workspace, async (writer) => {
    await writer.delete('photos', device.photo);
    await abandonFile(writer.orm, device.photo.fileKey);
  });
  rejectEntries(device);

  await device.sync();
  await device.attemptUploads(1);

  expect(device.server.media.hasFile(device.photo.fileKey)).toBe(true);
});

test.each<[string, Fault, string]>([
  ["a proxy's size limit", async () => new Response('<html>', { status: 413 }), 'too_large'],
  [
    'the limit on image dimensions',
    async () => Response.json({ code: 'image_too_large', message: '' }, { status: 413 }),
    'image_too_large',
  ],
  ['its type', async () => new Response(null, { status: 415 }), 'unsupported_file_type'],
])('a file refused for %s fails at once, with the reason', async (_cause, fault, errorCode) => {
  const { server, readFiles, attemptUploads } = await createDeviceWithPhoto();
  server.injectFault('/media', fault);

  await attemptUploads(2);

  expect(await readFiles()).toMatchObject([{ state: 'failed', attempts: 1, errorCode }]);
});

test('attempts that the rate limit refuses do not count', async () => {
  const { server, readFiles, attemptUploads } = await createDeviceWithPhoto();
  server.injectFault('/media', failWithStatus(429), MAX_UPLOAD_ATTEMPTS);

  await attemptUploads(MAX_UPLOAD_ATTEMPTS + 1);

  expect(await readFiles()).toMatchObject([{ state: 'uploaded' }]);
});

test('retrying a photo that was rejected months ago uploads its file again', async () => {
  const device = await createDeviceWithPhoto();
  rejectEntries(device);
  await device.sync();
  await device.attemptUploads(1);
  await syncDaily(device, 60);
  const [group] = await device.workspace.database.read(listRejectedGroups);

  await retryRejectedGroup(device.workspace, group!);

  expect(await device.readFiles()).toMatchObject([{ state: 'pending' }]);
});

test('a file whose upload was answered from before a restore is sent again', async () => {
  const { workspace, server, readFiles, attemptUploads } = await createDeviceWithPhoto();
  server.injectFault('/media', async (respond) => {
    await workspace.database.write((orm) => adoptGeneration(orm, 'restored'));
    return respond();
  });

  await attemptUploads(1);

  expect(await readFiles()).toMatchObject([{ state: 'pending' }]);
});
