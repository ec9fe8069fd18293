import { test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

const TITLE = 'Return to service';

test('drafting and reviewing', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();
  const failedRow = device.app.getByRole('checkbox', {
    name: t('questionnaires.failedCount', { count: 2 }),
  });
  await failedRow.click();
  await captureScreen(device, 'today', 'answers-to-validate');

  await device.openLink('/questionnaires');
  await device.getButton(TITLE).waitFor();
  await captureScreen(device, 'questionnaires', 'list');
  await device.getButton(TITLE).click();
  await captureScreen(device, 'questionnaire', 'preview');
  await device.openTab(t('questionnaires.answers'));
  await captureScreen(device, 'questionnaire', 'answers');
  await device.getButton(t('questionnaires.failedCount', { count: 2 })).click();
  await captureScreen(device, 'response', 'failed');
  await device.tap(t('questionnaires.reject'));
  await captureScreen(device, 'response', 'reject-sheet');
  await device.getField(t('questionnaires.whatToCorrect')).fill('Regrease, then measure again.');
  await device.tap(t('questionnaires.sendBack'));
  await captureScreen(device, 'response', 'rejected');

  await device.tap(t('common.back'));
  await device.tap(t('common.edit'));
  await captureScreen(device, 'questionnaire-form', 'edit');
  await device.getButton('2. Bearing temperature').click();
  await device.getField(t('questionnaires.unit')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'questionnaire-form', 'question');
});

test('filling in', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await device.goOffline();
  await device.app
    .getByTestId('intervention-card')
    .filter({ hasText: 'Replace mechanical seal' })
    .first()
    .click();
  await device.getButton(TITLE).scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'questionnaire');
  await device.getButton(TITLE).click();
  await device.getField('Bearing temperature').fill('82');
  await captureScreen(device, 'answers', 'failed');
  await device.tap(t('questionnaires.submit'));
  await captureScreen(device, 'answers', 'incomplete');
});

test('an empty library', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  await device.openLink('/questionnaires');
  await device.getText(device.t('questionnaires.empty')).waitFor();
  await captureScreen(device, 'questionnaires', 'empty');
  await device.tap(device.t('questionnaires.new'));
  await device.tap(device.t('questionnaires.addQuestion'));
  await device.tap(device.t('questionnaires.saveDraft'));
  await captureScreen(device, 'questionnaire-form', 'invalid');
});
