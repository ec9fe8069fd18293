import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test('chat and notifications', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await device.goOffline();

  await device.getButton(t('notifications.title')).click();
  await captureScreen(device, 'notifications', 'list');
  await device.app
    .getByRole('button', { name: t('notifications.kinds.assignment') })
    .first()
    .click();
  await device
    .getText(/^INT-\d+$/)
    .first()
    .waitFor();
  await captureScreen(device, 'notifications', 'opened');

  await device.openLink('/chat');
  await expect(device.getText('Day shift')).toBeVisible();
  await captureScreen(device, 'chat', 'list');

  await device.getButton('Replace mechanical seal').click();
  await expect(device.getText(t('chat.newMessages'))).toBeVisible();
  await captureScreen(device, 'chat', 'unread');

  await device.tap(t('photos.add'));
  await device.tap(t('photos.take'));
  await expect(device.getButton(t('chat.openPhoto'))).toBeVisible();
  await device
    .getField(t('chat.message'))
    .fill('It will hold. I polished the groove out and fitted the new seal.');
  await captureScreen(device, 'chat', 'offline-photo');

  await device.openLink('/chat');
  await device.getButton('Day shift').click();
  await device.tap(t('common.moreActions'));
  await device.tap(t('chat.editGroup'));
  await captureScreen(device, 'chat-group', 'edit');

  await device.openLink('/edit-group');
  await device.tap(t('chat.createGroup'));
  await captureScreen(device, 'chat-group', 'invalid');

  await device.restart();
  await device.getText('Conveyor belt drifts left').first().click();
  await device.getButton(t('modules.chat')).click();
  await expect(device.getField(t('chat.message'))).toBeVisible();
  await captureScreen(device, 'intervention-chat', 'empty');
});

test('shared access', async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;
  await device.goOffline();

  await device.getButton(t('notifications.title')).click();
  await captureScreen(device, 'notifications', 'manager');

  await device.openLink('/access');
  await expect(device.getText(t('access.sections.given'))).toBeVisible();
  await captureScreen(device, 'access', 'list');
  await device.tap(t('access.revoke.action'));
  await captureScreen(device, 'access', 'revoke');
  await device.tap(t('common.close'));

  await device.tap(t('common.shareAccess'));
  await device.getButton(`${t('collections.equipment')}: `).click();
  await device.getField(t('common.search')).fill('PMP-0042');
  await device.getButton('PMP-0042').click();
  await device.getButton(t('access.colleague')).click();
  await device.getButton('Tomás Ferreira').click();
  await expect(device.getText(t('access.alreadyHeld', { name: 'Tomás Ferreira' }))).toBeVisible();
  await captureScreen(device, 'share-access', 'already-held');
  await device.app.getByRole('radio', { name: t('access.module'), exact: true }).click();
  await captureScreen(device, 'share-access', 'module');
});

test('chat, notifications and access without data', async ({ organisation, openDevice }) => {
  const device = await openDevice(organisation.technician);

  for (const screen of ['chat', 'notifications', 'access'] as const) {
    await device.openLink(`/${screen}`);
    await expect(device.getText(device.t(`${screen}.empty`))).toBeVisible();
    await captureScreen(device, screen, 'empty');
  }
});
