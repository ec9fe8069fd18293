import { dragOver } from '../support/drag';
import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('the team’s planning', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.openLink('/planning');
  await device.goOffline();
  const rows = device.app.getByTestId('staff-row');
  await rows.first().waitFor();
  await captureScreen(device, 'planning', 'team');

  await device.tap(t('planning.nextWeek'));
  await captureScreen(device, 'planning', 'next-week');
  await device.tap(t('planning.thisWeek'));

  const card = rows.getByRole('button', { name: t('statuses.assigned') }).first();
  const cardLabel = await card.getAttribute('aria-label');
  const cellLabel = t('planning.assignTo', { name: 'Jonas Weber', day: '' });
  const cell = rows.getByRole('button', {
    name: new RegExp(`${cellLabel}.* ${new Date().getDate()}$`),
  });
  await dragOver(device, card, cell);
  await captureScreen(device, 'planning', 'dragging');
  await device.page.mouse.up();
  await device.getButton(t('common.undo')).waitFor();
  await captureScreen(device, 'planning', 'moved');
  await device.tap(t('common.undo'));
  await expect(card).toHaveAccessibleName(cardLabel!);

  await card.click();
  await captureScreen(device, 'planning', 'move-sheet');
  await device.tap(t('common.close'));
  await cell.click();
  await captureScreen(device, 'planning', 'assign-sheet');
  await device.tap(t('common.close'));

  await device.getButton(/^Jonas Weber/).click();
  await device.getButton(t('planning.reasons.leave')).waitFor();
  await captureScreen(device, 'availability', 'default');
  await device.getButton(t('planning.weeklyHours')).click();
  await captureScreen(device, 'availability', 'hours-sheet');
  await device.tap(t('common.close'));
  await device.getButton(t('planning.reasons.leave')).click();
  await captureScreen(device, 'absence-form', 'edit');
  await device.tap(t('common.back'));
  await device.tap(t('planning.addAbsence'));
  await device.tap(t('common.save'));
  await captureScreen(device, 'absence-form', 'invalid');
});

test('a technician’s week', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  await device.openLink('/planning');
  await device.getButton(/^Tomás Ferreira/).waitFor();
  await captureScreen(device, 'planning', 'own-week');
});

test('a week without work', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.manager);
  await device.openLink('/planning');
  await device.app.getByTestId('staff-row').first().waitFor();
  await captureScreen(device, 'planning', 'empty');
});
