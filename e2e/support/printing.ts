import { readFile } from 'node:fs/promises';

import type { Device } from './device';

/** Runs `share`, and opens the document that the preview downloads in place of a PDF. */
export async function openSharedDocument(device: Device, share: () => Promise<unknown>) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), share()]);
  const page = await device.page.context().newPage();
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(await readFile(await download.path(), 'utf8'));
  return { page, fileName: download.suggestedFilename() };
}
