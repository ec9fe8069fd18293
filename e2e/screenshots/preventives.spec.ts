import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { buildScreenshotPath, captureScreen, DEMO } from '../support/screenshots';

test('preventives and indicators of the demo plant', async ({ openDevice }) => {
  test.slow();
  const device = await openDevice(DEMO.manager);
  const { app, t } = device;
  await device.goOffline();

  await device.openLink('/preventives');
  await expect(device.getText('Pump bearing service').first()).toBeVisible();
  await captureScreen(device, 'preventives', 'list');
  await device.openTab(t('preventives.forecast', { dayCount: 90 }));
  await expect(device.getText('Generator test run').first()).toBeVisible();
  await captureScreen(device, 'preventives', 'forecast');
  await device.getButton('Pump bearing service').click();
  await expect(device.getButton(t('preventives.generate'))).toBeVisible();
  await captureScreen(device, 'preventive', 'overdue');
  await device.tap(t('common.moreActions'));
  await device.tap(t('common.edit'));
  await expect(device.getField(t('preventives.fields.title'))).toBeVisible();
  await captureScreen(device, 'preventive-form', 'meter');

  await device.openLink('/preventives');
  await app.getByRole('button', { name: 'Generator test run' }).first().click();
  await device.getText(t('modules.interventions')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'preventive', 'history');

  await device.openLink('/indicators');
  await expect(app.getByTestId('figure-open')).toBeVisible();
  await captureScreen(device, 'indicators', 'month');
  await app.getByRole('radio', { name: t('indicators.periods.12months') }).click();
  await device.getText(t('indicators.buckets.month')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'indicators', 'chart');
  await device.getText(t('indicators.mostFailures')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'indicators', 'year');
  await device.getText(t('interventions.failureCauses.misuse')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'indicators', 'rankings');

  const report = await openSharedDocument(device, () => device.tap(t('indicators.share')));
  await report.page.screenshot({ path: buildScreenshotPath('indicators', 'report') });
  await report.page.close();

  await app.getByTestId('figure-availability').click();
  await expect(device.getText(t('indicators.formula'))).toBeVisible();
  await captureScreen(device, 'indicator', 'availability');
  await device.tap(t('common.back'));
  await app.getByTestId('figure-latePlans').click();
  await expect(device.getText('Pump bearing service')).toBeVisible();
  await captureScreen(device, 'indicator', 'late-plans');
});

test('a technician’s indicators', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  await device.openLink('/indicators');
  const openFigure = device.app.getByTestId('figure-open');
  await expect(openFigure).toBeVisible();
  await captureScreen(device, 'indicators', 'own-work');
  await openFigure.click();
  await expect(device.getText(device.t('indicators.formula'))).toBeVisible();
  await captureScreen(device, 'indicator', 'open-work');
});

test('preventives, procedures and indicators without data', async ({
  organisation,
  openDevice,
}) => {
  const device = await openDevice(organisation.manager);
  const { app, t } = device;

  await device.openLink('/preventives');
  await expect(device.getText(t('preventives.empty'))).toBeVisible();
  await captureScreen(device, 'preventives', 'empty');
  await device.tap(t('preventives.new'));
  await device.tap(t('common.save'));
  await captureScreen(device, 'preventive-form', 'invalid');

  await device.openLink(`/preventives/${randomUUID()}`);
  await expect(device.getText(t('states.gone'))).toBeVisible();
  await captureScreen(device, 'preventive', 'gone');

  await device.openLink('/procedures');
  await expect(device.getText(t('procedures.empty'))).toBeVisible();
  await captureScreen(device, 'procedures', 'empty');
  await device.tap(t('procedures.new'));
  await device.tap(t('common.save'));
  await captureScreen(device, 'procedure', 'invalid');

  await device.openLink('/indicators');
  await expect(app.getByTestId('figure-open')).toBeVisible();
  await captureScreen(device, 'indicators', 'empty');
});
