import type { Device } from './device';
import { pickFile } from './documents';

/** Taps the button `label`, and answers the file picker with `content`. A string is UTF-8. */
export function pickCsv(device: Device, label: string, name: string, content: string | Buffer) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return pickFile(device, () => device.tap(label), file);
}

export function getRadio(device: Device, name: string | RegExp) {
  return device.app.getByRole('radio', { name }).last();
}
