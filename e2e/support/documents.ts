import { randomUUID } from 'node:crypto';

import type { Device } from './device';

/** Runs `openPicker`, and answers the file picker with one file. */
export async function pickFile(
  device: Device,
  openPicker: () => Promise<unknown>,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}

/** Prints a PDF of `pageCount` pages. */
export async function createPdf(device: Device, pageCount: number) {
  const page = await device.page.context().newPage();
  await page.setContent(`<h1 style="break-after: page">${randomUUID()}</h1>`.repeat(pageCount));
  const buffer = await page.pdf();
  await page.close();
  return buffer;
}
