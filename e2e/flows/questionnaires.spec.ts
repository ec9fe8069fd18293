import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';

const TITLE = 'Return to service';

function chooseOption(device: Device, name: string) {
  return device.app.getByRole('radio', { name, exact: true }).last().click();
}

async function addQuestion(manager: Device, label: string, type: string) {
  await manager.tap('Add question');
  await manager.getField('Question').fill(label);
  await chooseOption(manager, type);
}

async function draftAndPublish(manager: Device) {
  await manager.openLink('/questionnaires');
  await manager.tap('New questionnaire');
  await manager.getField('Title').fill(TITLE);
  await addQuestion(manager, 'Pressure', 'Number');
  await manager.getField('Maximum').fill('6');
  await manager.getField('Unit').fill('bar');
  await addQuestion(manager, 'Guards in place?', 'Yes or no');
  await manager.tap('Move question 2 up');
  await addQuestion(manager, 'Gauge', 'Photo');
  await manager.tap('Save draft');
  await manager.tap('Publish');
  await manager.getSheet().getByRole('button', { name: 'Publish' }).click();
  await expect(manager.getText('Published')).toBeVisible();
  await manager.sync();
}

async function takePhoto(device: Device) {
  await device.tap('Add photo');
  await device.getButton('Take a photo').click();
  await expect(device.getButton('Remove photo')).toBeVisible();
}

test('a questionnaire is drafted, filled in offline, rejected, corrected and validated', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  test.slow();
  const manager = await openDevice(organisation.manager);
  await draftAndPublish(manager);
  const [questionnaire] = await managerApi.list('questionnaires');
  expect(questionnaire!.questions.map(({ label }) => label)).toEqual([
    'Guards in place?',
    'Pressure',
    'Gauge',
  ]);
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const work = await managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId],
    questionnaireId: questionnaire!.id,
  });
  const technician = await openDevice(organisation.technician);

  await test.step('the draft survives a restart offline', async () => {
    await technician.goOffline();
    await technician.openLink(`/work/${work.id}`);
    await technician.getButton(TITLE).click();
    await chooseOption(technician, 'Yes');
    await technician.getField('Pressure').fill('7,5');
    await takePhoto(technician);
    await technician.tap('Back');
    await expect(technician.getText('Continue draft')).toBeVisible();
    await technician.openLink(`/work/${work.id}`);
    await technician.getButton(TITLE).click();
    await expect(technician.getField('Pressure')).toHaveValue('7,5');
  });

  await test.step('the technician submits a failed answer', async () => {
    await technician.tap('Submit answers');
    await expect(technician.getText('7.5 bar')).toBeVisible();
    await expect(technician.getButton('Create corrective work')).toBeVisible();
    await technician.goOnline();
    await technician.sync();
  });

  await test.step('the manager rejects it with a note', async () => {
    await manager.sync();
    await manager.getButton(`Open the answers to “${TITLE}”`).click();
    await expect(manager.getButton('Open the photo for “Gauge”').getByRole('img')).toBeVisible();
    await manager.tap('Reject');
    await manager.getField('What to correct').fill('Bleed the line, then measure again.');
    await manager.tap('Send back');
    await expect(manager.getText('To correct')).toBeVisible();
    await manager.sync();
  });

  await test.step('the technician corrects it', async () => {
    await technician.sync();
    await technician.openLink(`/work/${work.id}`);
    await technician.getButton(TITLE).click();
    await expect(technician.getText('Bleed the line, then measure again.')).toBeVisible();
    await technician.tap('Make corrections');
    await technician.getField('Pressure').fill('5');
    await technician.tap('Remove photo');
    await takePhoto(technician);
    await technician.tap('Submit again');
    await expect(technician.getText('5 bar')).toBeVisible();
    await technician.sync();
  });

  await manager.sync();
  await manager.app.getByRole('checkbox', { name: TITLE }).click();
  await manager.tap('Validate 1 questionnaire');
  await expect(manager.getText('1 questionnaire validated')).toBeVisible();
  await manager.sync();
  const [photo, ...otherPhotos] = await managerApi.list('photos');
  expect(otherPhotos).toEqual([]);
  expect(await managerApi.list('questionnaireResponses')).toMatchObject([
    { status: 'validated', answers: [{ value: 'yes' }, { value: '5' }, { value: photo!.id }] },
  ]);
});
