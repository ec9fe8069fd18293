import { expect, test } from '../support/fixtures';
import { getRadio, pickCsv } from '../support/import';
import { buildScreenshotPath, captureScreen, DEMO } from '../support/screenshots';

const WORK_FILE = [
  'Planned work, spring',
  'Title,Equipment,Priority,Planned start,Cost centre',
  'Change the gearbox oil,PMP-0042,High,03/04/2027 08:00,Utilities',
  'Align the coupling,PMP-0042,Low,05/04/2027 13:30,Utilities',
  'Replace the filter,PMP-0042,Soon,06/04/2027 08:00,Utilities',
  ',PMP-0042,Low,07/04/2027 09:00,Utilities',
].join('\n');

test('a preview, from its question to the receipt', async ({ openDevice }) => {
  const device = await openDevice(DEMO.administrator);
  const { t } = device;
  await device.goOffline();
  await device.followLink('/import');
  await expect(device.getText(t('importExport.listHint'))).toBeVisible();
  await captureScreen(device, 'import', 'formats');

  await device.getButton(t('modules.interventions')).click();
  await expect(device.getButton(t('importExport.template'))).toBeVisible();
  await captureScreen(device, 'import', 'format');

  await pickCsv(device, t('importExport.chooseFile'), 'Planned work.xlsx', 'PK\x03\x04');
  await expect(device.getText(t('importExport.refusals.title'))).toBeVisible();
  await captureScreen(device, 'import', 'refused');

  await pickCsv(device, t('importExport.chooseAnotherFile'), 'Planned work.csv', WORK_FILE);
  await expect(device.getText(t('importExport.preview.answerFirst'))).toBeVisible();
  await captureScreen(device, 'import', 'question');

  await getRadio(device, /^3 /).click();
  await device.getText(t('importExport.line', { line: 6 })).scrollIntoViewIfNeeded();
  await captureScreen(device, 'import', 'invalid-rows');

  await getRadio(device, t('importExport.outcomes.creates')).click();
  await device.getText('Align the coupling').scrollIntoViewIfNeeded();
  await captureScreen(device, 'import', 'new-rows');

  await device.openTab(t('importExport.preview.columnsTab', { used: 4, total: 5 }));
  await device.getButton('Cost centre').scrollIntoViewIfNeeded();
  await captureScreen(device, 'import', 'columns');

  await device.getButton('Cost centre').click();
  await captureScreen(device, 'import', 'column-choice');

  await device.tap(t('common.close'));
  await device.tap(t('importExport.preview.confirm', { count: 2 }));
  await expect(device.getText(t('importExport.receipt.title'))).toBeVisible();
  await captureScreen(device, 'import', 'receipt');
});

test('5,000 rows into an empty list', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  const { t } = device;
  const rows = Array.from({ length: 5000 }, (_row, index) => `Pump ${index},PMP-${index},Hall`);
  await device.goOffline();
  await device.followLink('/equipment');
  await expect(device.getButton(t('importExport.importSpreadsheet'))).toBeVisible();
  await captureScreen(device, 'import', 'empty-list');

  await device.tap(t('importExport.importSpreadsheet'));
  const content = ['Name,Code,Location', ...rows].join('\n');
  await pickCsv(device, t('importExport.chooseFile'), 'Plant.csv', content);
  await expect(device.getText('Pump 0')).toBeAttached();
  await captureScreen(device, 'import', 'preview');

  await device.tap(t('importExport.preview.confirm', { count: 5000 }));
  const progressBar = device.app.getByRole('progressbar', {
    name: t('importExport.progress.title'),
  });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await device.app.screenshot({ path: buildScreenshotPath('import', 'progress') });
});

test('the longest titles beside the export button', async ({ openDevice }) => {
  const device = await openDevice(DEMO.administrator);
  for (const name of ['suppliers', 'questionnaires']) {
    await device.followLink(`/${name}`);
    await expect(device.getButton(device.t('formats.export.action'))).toBeVisible();
    await captureScreen(device, name, 'exportable');
    await device.tap(device.t('common.back'));
  }
});
