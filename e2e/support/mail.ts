import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { Device } from './device';
import { getStack } from './stack';
import { runWorkerJob } from './worker';
import { getMailDirectory } from '../../dev/runner/stack';

/** Runs the mail job, and shows the newest mail to `email` in a new page of the device. */
export async function openMail(device: Device, email: string) {
  const directory = path.join(getMailDirectory(getStack().stateDirectory), email);
  const listFiles = () => (existsSync(directory) ? readdirSync(directory).sort() : []);
  await runWorkerJob('send_queued_mail', () =>
    expect.poll(listFiles, { timeout: 60_000 }).not.toEqual([]),
  );
  const page = await device.page.context().newPage();
  await page.setContent(readFileSync(path.join(directory, listFiles().at(-1)!), 'utf8'));
  return page;
}
