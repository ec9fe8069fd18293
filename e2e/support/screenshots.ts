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

export function buildScreenshotPath(screen: string, state: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  return `screenshots/${screen}--${state}--${variant}.png`;
}

function getSkeletons({ app, t }: Device) {
  return app.getByRole('progressbar', { name: t('states.loading') });
}

/** Saves the app's screen once it has stopped moving, and audits it. */
async function captureStillScreen(device: Device, screen: string, state: string) {
  let previous = Buffer.alloc(0);
  const path = buildScreenshotPath(screen, state);
  await expect
    .poll(
      async () => {
        const current = await device.app.screenshot({ path, animations: 'disabled' });
        const isStill = current.equals(previous);
        previous = current;
        return isStill;
      },
      { intervals: [100] },
    )
    .toBe(true);
  expect.soft(await listScreenFaults(device), path).toEqual([]);
}

export async function captureScreen(device: Device, screen: string, state: string) {
  await expect(getSkeletons(device)).toHaveCount(0);
  await captureStillScreen(device, screen, state);
}

export async function captureLoadingScreen(device: Device, screen: string) {
  await expect(getSkeletons(device).first()).toBeVisible();
  await captureStillScreen(device, screen, 'loading');
}
