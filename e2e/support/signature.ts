import type { Device } from './device';

/** Opens the signature sheet of the work on screen, names the signer and draws a looped line. */
export async function drawSignature(device: Device, signerName: string) {
  const { app, page, t } = device;
  await device.tap(t('interventions.signature.add'));
  await device.getField(t('interventions.signature.signerName')).fill(signerName);
  const pad = app.getByRole('img', { name: t('interventions.signature.pad') });
  const { x, y, width, height } = (await pad.boundingBox())!;
  for (let index = 0; index <= 40; index++) {
    await page.mouse.move(
      x + width * (0.15 + index / 60) + 18 * Math.cos(index * 0.8),
      y + height / 2 + (50 - index) * Math.sin(index * 0.8),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
