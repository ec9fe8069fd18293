import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintService, SharingService } from '@/lib/device/types';

const A4_POINTS = { width: 595, height: 842 };

export const nativePrinting: PrintService = {
  createPdf: async (html) => (await printToFileAsync({ html, ...A4_POINTS })).uri,
};

export const nativeSharing: SharingService = {
  async shareFile({ uri, fileName, mime }) {
    // The share sheet shows a file's own name, so it gets a copy with the right one.
    const directory = `${CachesDirectoryPath}/shared/${randomUUID()}`;
    const safeName = fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-');
    await mkdir(directory);
    await copyFile(decodeURIComponent(uri), `${directory}/${safeName}`);
    await shareAsync(`${encodeURI(`file://${directory}`)}/${encodeURIComponent(safeName)}`, {
      mimeType: mime,
    });
  },
};
