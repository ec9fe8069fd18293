import type { FileService } from '@/lib/device/types';

import { fetchWithFaults } from './network';

const objectUrls = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('documents');
}

async function findBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

async function storeBlob(path: string, blob: Blob): Promise<number> {
  await (await openCache()).put(`/${path}`, new Response(blob));
  return blob.size;
}

/** The documents directory, kept in the browser's Cache Storage. */
export const browserFiles: FileService = {
  copyIn: async (sourceUri, path) => storeBlob(path, await (await fetch(sourceUri)).blob()),

  async getUri(path) {
    const blob = await findBlob(path);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },

  async readBlob(path) {
    const blob = await findBlob(path);
    if (!blob) throw new Error(`No file at ${path}.`);
    return blob;
  },

  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await browserFiles.readBlob(path));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return String(reader.result).replace(/^.*,/, '');
  },

  async download({ url, headers, path, onProgress }) {
    const response = await fetchWithFaults(url, { headers });
    if (response.status !== 200 || !response.body) return { status: response.status, size: 0 };
    const totalBytes = Number(response.headers.get('Content-Length'));
    let receivedBytes = 0;
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress?.(receivedBytes / totalBytes);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body.pipeThrough(byteCounter), response).blob();
    return { status: 200, size: await storeBlob(path, blob) };
  },

  async delete(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (`${new URL(request.url).pathname}/`.startsWith(`/${path}/`)) await cache.delete(request);
    }
  },
};
