import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { FileService } from '@/lib/device/types';

const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

function convertToUri(path: string): string {
  return encodeURI(`file://${resolvePath(path)}`);
}

function createParentDirectory(path: string): Promise<void> {
  return mkdir(resolvePath(path.slice(0, path.lastIndexOf('/'))));
}

async function deletePath(path: string): Promise<void> {
  if (await exists(resolvePath(path))) await unlink(resolvePath(path));
}

export const nativeFiles: FileService = {
  async copyIn(sourceUri, path) {
    await createParentDirectory(path);
    // react-native-fs strips `file://` but does not decode percent escapes.
    await copyFile(decodeURIComponent(sourceUri), resolvePath(path));
    return (await stat(resolvePath(path))).size;
  },

  getUri: async (path) => ((await exists(resolvePath(path))) ? convertToUri(path) : null),

  // Expo's fetch refuses `{uri, name, type}` form parts, and reads this class's bytes instead.
  readBlob: async (path) => new File(convertToUri(path)),

  readBase64: (path) => readFile(resolvePath(path), 'base64'),

  async download({ url, headers, path, onProgress }) {
    const partialPath = `${path}.${randomUUID()}.partial`;
    await createParentDirectory(path);
    try {
      const { statusCode, bytesWritten } = await downloadFile({
        fromUrl: url,
        toFile: resolvePath(partialPath),
        headers,
        cacheable: false,
        connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
        readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
        progressInterval: 100,
        // iOS reports progress only when `begin` is also given.
        begin: () => onProgress?.(0),
        progress: (event) => onProgress?.(event.bytesWritten / event.contentLength),
      }).promise;
      if (statusCode === 200 && !(await exists(resolvePath(path)))) {
        await moveFile(resolvePath(partialPath), resolvePath(path));
      }
      return { status: statusCode, size: bytesWritten };
    } finally {
      await deletePath(partialPath);
    }
  },

  delete: deletePath,
};
