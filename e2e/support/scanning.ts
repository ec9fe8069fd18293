import type { Device } from './device';

async function presentValue(device: Device, value: string, buttonName: string) {
  await device.toolbar.getByLabel('Code or tag').fill(value);
  await device.toolbar.getByRole('button', { name: buttonName }).click();
}

/** Holds `code` in front of the camera, until a scanner reads it. */
export function scanCode(device: Device, code: string) {
  return presentValue(device, code, 'Scan a code');
}

/** Touches the device to an NFC tag. A read must be under way. */
export function presentTag(device: Device, tagId: string) {
  return presentValue(device, tagId, 'Present a tag');
}
