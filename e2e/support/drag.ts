import { expect, type Locator } from '@playwright/test';

import type { Device } from './device';

/** Presses `card` until it lifts, and holds it over `target`. `page.mouse.up()` drops it. */
export async function dragOver(device: Device, card: Locator, target: Locator) {
  await card.hover();
  await device.page.mouse.down();
  await expect(device.app.getByTestId('lifted-card')).toBeVisible();
  const box = (await target.boundingBox())!;
  await device.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 5 });
}

export async function dragAndDrop(device: Device, card: Locator, target: Locator) {
  await dragOver(device, card, target);
  await device.page.mouse.up();
  await expect(device.app.getByTestId('lifted-card')).toHaveCount(0);
}
