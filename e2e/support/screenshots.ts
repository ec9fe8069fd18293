import type { Login } from './api-user';
import type { Device } from './device';
import { expect, test } from './fixtures';
import { listScreenFaults } from './screen-audit';
import accounts from '../../dev/accounts.json';

const [administrator, manager, technician, southTechnician] = accounts[0]!.users.map(
  (user): Login => ({ ...user, organisationCode: 'demo' }),
);

/** Every variant shares the demo plant, so a test that changes it must stay offline. */
export const DEMO = {
  administrator: administrator!,
  manager: manager!,
  technician: technician!,
  southTechnician: southTechnician!,
};

const STOPWATCH = /^\d\d+:\d\d:\d\d$/;

export function buildScreenshotPath(screen: string, state: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  return `screenshots/${screen}--${state}--${variant}.png`;
}

function getSkeletons({ app, t }: Device) {
  return app.getByRole('progressbar', { name: t('states.loading') });
}

/** Saves the app's screen once it has stopped moving, and audits it. */
async function captureStillScreen(device: Device, screen: string, state: string) {
  const path = buildScreenshotPath(screen, state);
  const options = { path, animations: 'disabled' } as const;
  let previous = Buffer.alloc(0);
  // On a busy machine, no two screenshots of a running stopwatch fall within the same second.
  const stopwatches = device.getText(STOPWATCH);
  await expect
    .poll(
      async () => {
        const current = await device.app.screenshot({ ...options, mask: [stopwatches] });
        const isStill = current.equals(previous);
        previous = current;
        return isStill;
      },
      { intervals: [100] },
    )
    .toBe(true);
  if ((await stopwatches.count()) > 0) await device.app.screenshot(options);
  expect.soft(await listScreenFaults(device), path).toEqual([]);
}

export async function waitUntilLoaded(device: Device) {
  await expect(getSkeletons(device)).toHaveCount(0);
}

export async function captureScreen(device: Device, screen: string, state: string) {
  await waitUntilLoaded(device);
  await captureStillScreen(device, screen, state);
}

export async function captureLoadingScreen(device: Device, screen: string) {
  await expect(getSkeletons(device).first()).toBeVisible();
  await captureStillScreen(device, screen, 'loading');
}
