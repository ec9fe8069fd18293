import { copyFile, downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';

import { describeError } from '@/lib/describe-error';
import { i18n } from '@/lib/i18n';

import { nativeFiles } from './files';
import { nativeSharing } from './output';

const mockPaths = new Set<string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My App/Documents',
  CachesDirectoryPath: '/My App/Caches',
  mkdir: async () => undefined,
  stat: async () => ({ size: 42 }),
  exists: async (path: string) => mockPaths.has(path),
  unlink: async (path: string) => mockPaths.delete(path),
  copyFile: jest.fn(async (_from: string, to: string) => mockPaths.add(to)),
  moveFile: async (from: string, to: string) => mockPaths.delete(from) && mockPaths.add(to),
  downloadFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'unique' }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = { url: 'https://server.test/media/key', headers: {}, path: 'user/key.pdf' };

function answerDownload(finish: () => Promise<{ statusCode: number }>) {
  jest.mocked(downloadFile).mockImplementation(({ toFile }) => {
    mockPaths.add(toFile);
    return {
      jobId: 1,
      promise: finish().then((result) => ({ ...result, jobId: 1, bytesWritten: 42 })),
    };
  });
}

beforeEach(() => mockPaths.clear());

test('a picked file is copied from its decoded path into the documents directory', async () => {
  await nativeFiles.copyIn('file:///cache/Pump%20manual.pdf', 'user/key.pdf');

  expect(copyFile).toHaveBeenLastCalledWith(
    'file:///cache/Pump manual.pdf',
    '/My App/Documents/user/key.pdf',
  );
});

test('a stored file has an encoded URI', async () => {
  await nativeFiles.copyIn('file:///cache/photo.jpg', 'user/key.jpg');

  expect(await nativeFiles.getUri('user/key.jpg')).toBe('file:///My%20App/Documents/user/key.jpg');
});

test('a missing file has no URI', async () => {
  expect(await nativeFiles.getUri('user/missing.jpg')).toBeNull();
});

test.each([
  ['Android', 'write failed: ENOSPC (No space left on device)'],
  ['iOS', '“key.jpg” couldn’t be saved because there isn’t enough space.'],
])("%s's full disk error reads as such", async (_platform, message) => {
  jest.mocked(copyFile).mockRejectedValueOnce(new Error(message));

  const error = await nativeFiles
    .copyIn('file:///cache/photo.jpg', 'user/key.jpg')
    .catch((cause) => cause);

  expect(describeError(error, i18n.t)).toContain('out of storage');
});

test('a complete download ends at its path', async () => {
  answerDownload(async () => ({ statusCode: 200 }));

  await nativeFiles.download(DOWNLOAD);

  expect([...mockPaths]).toEqual(['/My App/Documents/user/key.pdf']);
});

test('a refused download leaves no file', async () => {
  answerDownload(async () => ({ statusCode: 404 }));

  expect(await nativeFiles.download(DOWNLOAD)).toMatchObject({ status: 404 });
  expect(mockPaths.size).toBe(0);
});

test('an interrupted download leaves no file', async () => {
  answerDownload(() => Promise.reject(new Error('The connection was lost.')));

  await expect(nativeFiles.download(DOWNLOAD)).rejects.toThrow();
  expect(mockPaths.size).toBe(0);
});

test("a shared file gets the user's name for it, made safe for a path", async () => {
  await nativeSharing.shareFile({
    uri: 'file:///cache/a.pdf',
    fileName: '../Pump #2.pdf',
    mime: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///My%20App/Caches/shared/unique/..-Pump%20%232.pdf',
    {
      mimeType: 'application/pdf',
    },
  );
});

test('shared text is written as UTF-8 to the file that the share sheet gets', async () => {
  await nativeSharing.shareText({ text: 'Nom', fileName: 'Lieux.csv', mime: 'text/csv' });

  expect(writeFile).toHaveBeenCalledWith('/My App/Caches/shared/unique/Lieux.csv', 'Nom', 'utf8');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///My%20App/Caches/shared/unique/Lieux.csv', {
    mimeType: 'text/csv',
  });
});
