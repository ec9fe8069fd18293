import { readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createNodeFiles } from '@/dev/node/services';
import { ensureLocalFile } from '@/lib/media/files';
import { uploadPendingFiles } from '@/lib/media/uploads';
import { createTestDevice, readRow, readRows, type TestDevice } from '@/tests/support/device';

import { addPhoto } from './mutations';

const PARENT = { type: 'equipment', id: 'pump', label: 'Pump' } as const;

async function takePhoto(device: TestDevice, uri = device.createCacheFile()) {
  const images = { resize: async () => uri };
  const id = await addPhoto(device.workspace, images, PARENT, { uri, width: 4000, height: 3000 });
  return (await readRow(device.workspace, 'photos', id))!;
}

test('a photo is resized to a long edge of 1600 px', async () => {
  const device = await createTestDevice();
  const image = { uri: device.createCacheFile(), width: 4000, height: 3000 };
  const resize = jest.fn(async () => image.uri);

  await addPhoto(device.workspace, { resize }, PARENT, image);

  expect(resize).toHaveBeenCalledWith(image, 1600);
});

test('an eleventh photo is refused and leaves no file', async () => {
  const device = await createTestDevice();
  for (let index = 0; index < 10; index += 1) await takePhoto(device);

  await expect(takePhoto(device)).rejects.toMatchObject({ messageKey: 'photos.limitReached' });

  const paths = readdirSync(path.join(device.directory, 'documents'), { recursive: true });
  expect(paths.filter((name) => String(name).endsWith('.jpg'))).toHaveLength(10);
  expect(await readRows(device.workspace, 'photos')).toHaveLength(10);
});

describe('a photo taken offline, after the cache is cleared and the directory moves', () => {
  async function arrangePhoto() {
    const device = await createTestDevice();
    const { services, directory } = device;
    services.network.setOnline(false);
    const cacheUri = device.createCacheFile('gauge');
    const photo = await takePhoto(device, cacheUri);
    rmSync(fileURLToPath(cacheUri));
    renameSync(path.join(directory, 'documents'), path.join(directory, 'moved'));
    Object.assign(services.files, createNodeFiles(path.join(directory, 'moved'), services.fetch));
    return { ...device, photo };
  }

  test('still displays', async () => {
    const { workspace, services, photo } = await arrangePhoto();

    const filePath = await ensureLocalFile(workspace, {
      fileKey: photo.fileKey,
      extension: 'jpg',
      collection: 'photos',
      docId: photo.id,
    });

    const uri = await services.files.getUri(filePath);
    expect(readFileSync(fileURLToPath(uri!), 'utf8')).toBe('gauge');
  });

  test('still uploads', async () => {
    const { workspace, services, server, photo } = await arrangePhoto();
    services.network.setOnline(true);

    await uploadPendingFiles(workspace);

    expect(server.media.hasFile(photo.fileKey)).toBe(true);
  });
});
