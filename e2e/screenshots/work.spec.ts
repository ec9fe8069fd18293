import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { buildScreenshotPath, captureScreen, DEMO } from '../support/screenshots';
import { drawSignature } from '../support/signature';

test('a technician completes a job', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await device.goOffline();

  await device.app
    .getByTestId('intervention-card')
    .filter({ hasText: t('statuses.in_progress') })
    .first()
    .click();
  await device.app.getByRole('checkbox', { name: 'Check shaft alignment' }).click();
  await device
    .getField(t('interventions.report'))
    .fill('Seal faces were scored. Fitted a new seal.');
  await device.tap(t('photos.add'));
  await device.getButton(t('photos.take')).click();
  await drawSignature(device, 'Lena Roth');
  await captureScreen(device, 'signature', 'drawn');
  await device.tap(t('interventions.signature.sign'));

  await device.tap(t('interventions.complete'));
  await device
    .getSheet()
    .getByRole('radio', { name: t('common.yes') })
    .click();
  await device
    .getSheet()
    .getByRole('radio', { name: t('interventions.failureCauses.wear') })
    .click();
  await captureScreen(device, 'failure', 'stopped');
  await device.tap(t('interventions.finish'));
  await device.getText(t('interventions.downtimeEnd')).first().waitFor();
  await expect(device.getSheet()).toBeHidden();
  await device.getText('Lena Roth').scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'signed');

  await device.tap(t('interventions.time.add'));
  await captureScreen(device, 'time-entry', 'new');
  await device.tap(t('common.close'));
  await device.getText(t('interventions.activity')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'time');

  await device.tap(t('common.moreActions'));
  const { page } = await openSharedDocument(device, () =>
    device.getButton(t('interventions.pdf.share')).click(),
  );
  await page.screenshot({
    path: buildScreenshotPath('intervention-pdf', 'signed'),
    fullPage: true,
  });
});

test("a manager's queues and procedures", async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  await captureScreen(device, 'today', 'manager');

  await device.getButton(t('interventions.queues.requests.title')).click();
  await captureScreen(device, 'work-queue', 'requests');
  await device.openLink('/work-queue/toValidate');
  await device.tap(t('interventions.selectAll'));
  await captureScreen(device, 'work-queue', 'to-validate');
  await device.getButton(new RegExp(`^${t('interventions.validate')} \\d`)).click();
  await device.getText(t('interventions.queues.toValidate.empty')).waitFor();
  await captureScreen(device, 'work-queue', 'empty');

  await device.openLink('/procedures');
  const procedure = device.getButton('Mechanical seal replacement');
  await procedure.waitFor();
  await captureScreen(device, 'procedures', 'list');
  await procedure.click();
  await captureScreen(device, 'procedure', 'detail');
  await device.tap(t('common.edit'));
  await captureScreen(device, 'procedure', 'editor');
});
