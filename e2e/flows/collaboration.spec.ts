import { execFileSync } from 'node:child_process';

import { PYTHON, ROOT_DIRECTORY } from '../../dev/runner/stack';
import { TABLET } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getStack } from '../support/stack';

function expireGrants(userId: string) {
  execFileSync(PYTHON, ['-m', 'e2e.support.expire_grants', userId], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...getStack().serverEnvironment },
  });
}

test('acceptance 10: a view grant shows the equipment until it expires', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const users = await managerApi.list('users');
  const technicianUser = users.find(({ id }) => id === technicianApi.userId)!;
  await managerApi.update('users', technicianUser, { locationIds: [] });
  const technician = await openDevice(organisation.technician);
  await technician.openTab('Equipment');
  await expect(technician.getText('No equipment yet')).toBeVisible();

  const manager = await openDevice(organisation.manager);
  await manager.openLink(`/share-access?collection=equipment&id=${pump.id}`);
  await manager.getButton('Colleague').click();
  await manager.getButton('Tomás Ferreira').click();
  await manager.tap('Share');
  await expect(technician.getText('Feed pump')).toBeVisible();
  await manager.getButton('Access').click();
  await expect(manager.getText('Ends tomorrow 23:59')).toBeVisible();

  expireGrants(technicianApi.userId);
  await technician.sync();
  await technician.openTab('Equipment');
  await expect(technician.getText('No equipment yet')).toBeVisible();
});

test('a low-stock notification reaches the manager live, and opens the item', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const store = await managerApi.create('stores', { name: 'Main store' });
  const item = await managerApi.create('items', { name: 'Mechanical seal', code: 'SEAL-35' });
  const stockKey = { itemId: item.id, storeId: store.id };
  const at = new Date().toISOString();
  await managerApi.create('stockMoves', { ...stockKey, kind: 'receipt', qty: 2, at });
  await managerApi.update('stocks', (await managerApi.list('stocks'))[0]!, { minQty: 1 });
  const manager = await openDevice(organisation.manager);

  await technicianApi.create('stockMoves', { ...stockKey, kind: 'issue', qty: -2, at });

  await manager.tap('Notifications, 1');
  await manager.getButton('Stock is low').click();
  await expect(manager.getText('SEAL-35').first()).toBeVisible();
  await expect.poll(async () => (await managerApi.list('notifications'))[0]?.read).toBe(true);
});

test('a tablet shows a notification’s record beside the list', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  await managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId],
  });
  const technician = await openDevice(organisation.technician, TABLET);
  await technician.openLink('/notifications');
  const notification = technician.getButton('Assigned to you');

  await notification.click();

  await expect(technician.getButton('Feed pump')).toBeVisible();
  await expect(notification).toBeVisible();
});

test('a chat photo taken offline reaches a second device once', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const work = await managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId],
  });
  const manager = await openDevice(organisation.manager);
  await manager.openLink(`/work/${work.id}/chat`);
  const technician = await openDevice(organisation.technician);
  await technician.goOffline();
  await technician.getButton('Replace seal').click();
  await technician.tap('Chat');

  await technician.tap('Add photo');
  await technician.tap('Take a photo');
  await expect(technician.getText(/Waiting for a network/)).toBeVisible();
  await technician.goOnline();

  await expect(technician.getText(/· Sent$/)).toBeVisible();
  await expect(manager.app.getByTestId('message').getByRole('img')).toBeVisible({
    timeout: 20_000,
  });
  await expect(manager.app.getByTestId('message')).toHaveCount(1);
  expect(await managerApi.list('photos')).toHaveLength(1);
});

test('the socket delivers a message while pulls fail, but not in airplane mode', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const { id: threadId } = await managerApi.create('chatThreads', {
    name: 'Night shift',
    memberIds: [managerApi.userId, technicianApi.userId],
  });
  const technician = await openDevice(organisation.technician);
  const opening = technician.page.waitForEvent('websocket');
  await technician.openLink(`/chat/${threadId}`);
  const socket = await opening;
  await managerApi.create('chatMessages', { threadId, text: 'Line 1 is down' });
  await expect(technician.getText('Line 1 is down')).toBeVisible();

  await technician.page.route('**/sync/**', (route) => route.abort());
  await managerApi.create('chatMessages', { threadId, text: 'Bring the ladder' });
  await expect(technician.getText('Bring the ladder')).toBeVisible();

  await technician.goOffline();
  await expect.poll(() => socket.isClosed()).toBe(true);
});
