import { CachesDirectoryPath, copyFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintService, SharingService } from '@/lib/device/types';

const A4_POINTS = { width: 595, height: 842 };

export const nativePrinting: PrintService = {
  createPdf: async (html) => (await printToFileAsync({ html, ...A4_POINTS })).uri,
};

/** The share sheet shows a file's own name, so `createFile` gets a cache path with that name. */
async function shareNewFile(
  fileName: string,
  mime: string,
  createFile: (path: string) => Promise<void>,
): Promise<void> {
  const directory = `${CachesDirectoryPath}/shared/${randomUUID()}`;
  const safeName = fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-');
  await mkdir(directory);
  await createFile(`${directory}/${safeName}`);
  await shareAsync(`${encodeURI(`file://${directory}`)}/${encodeURIComponent(safeName)}`, {
    mimeType: mime,
  });
}

export const nativeSharing: SharingService = {
  shareFile: ({ uri, fileName, mime }) =>
    shareNewFile(fileName, mime, (path) => copyFile(decodeURIComponent(uri), path)),
  shareText: ({ text, fileName, mime }) =>
    shareNewFile(fileName, mime, (path) => writeFile(path, text, 'utf8')),
};
