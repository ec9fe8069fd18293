import { expect, test } from '../support/fixtures';
import { captureLoadingScreen, captureScreen, DEMO, waitUntilLoaded } from '../support/screenshots';

const SEARCHABLE_SCREENS = [
  { screen: 'work', path: '/work', labelKey: 'interventions.search' },
  { screen: 'equipment-list', path: '/equipment', labelKey: 'equipment.search' },
  { screen: 'locations', path: '/locations', labelKey: 'locations.search' },
  { screen: 'stock', path: '/stock', labelKey: 'inventory.search' },
  { screen: 'meters', path: '/meters', labelKey: 'meters.search' },
  { screen: 'documents', path: '/documents', labelKey: 'documents.search' },
  { screen: 'search', path: '/search', labelKey: 'search.field' },
] as const;

const EMPTY_SCREENS = [
  { screen: 'locations', path: '/locations', titleKey: 'locations.empty' },
  { screen: 'stores', path: '/stores', titleKey: 'inventory.noStores' },
  { screen: 'stock-moves', path: '/stock-moves', titleKey: 'inventory.noMoves' },
] as const;

test('searches without results', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  await device.goOffline();

  for (const { screen, path, labelKey } of SEARCHABLE_SCREENS) {
    await device.openLink(path);
    await expect(device.getField(device.t(labelKey))).toBeVisible();
    await waitUntilLoaded(device);
    await device.getField(device.t(labelKey)).fill('zeppelin');
    await expect(device.getText(device.t('states.noResults'))).toBeVisible();
    await captureScreen(device, screen, 'no-results');
  }
});

test('lists without records', async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.manager);

  for (const { screen, path, titleKey } of EMPTY_SCREENS) {
    await device.openLink(path);
    await expect(device.getText(device.t(titleKey))).toBeVisible();
    await captureScreen(device, screen, 'empty');
  }
});

test("a manager's screen, opened by a technician", async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.technician);

  await device.openLink('/stores');

  await expect(device.getText(device.t('states.noPermission'))).toBeVisible();
  await captureScreen(device, 'stores', 'no-permission');
});

test('a sync with nothing to send', async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.technician);

  await device.getSyncBadge().click();

  await expect(device.getButton(device.t('sync.syncNow'))).toBeVisible();
  await captureScreen(device, 'sync', 'up-to-date');
});

test('a sign-in without a code', async ({ openDevice }) => {
  const device = await openDevice();

  await device.tap(device.t('session.signIn'));

  await expect(device.getText(device.t('session.codeRequired'))).toBeVisible();
  await captureScreen(device, 'sign-in', 'invalid');
});

test('a first sync that fails', async ({ openDevice, organisation }) => {
  const device = await openDevice();
  await device.page.route('**/sync/pull*', (route) => route.abort());

  await device.submitLogin(organisation.technician);

  await expect(device.getText(device.t('session.firstSyncStopped'))).toBeVisible();
  await captureScreen(device, 'first-sync', 'error');
});

test('a first sync that is slow', async ({ openDevice, organisation }) => {
  const device = await openDevice();
  await device.page.route('**/sync/pull*', () => undefined);

  await device.submitLogin(organisation.technician);

  await expect(device.getText(device.t('session.firstSync'))).toBeVisible();
  await captureScreen(device, 'first-sync', 'downloading');
});

test('a slow database', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  await device.goOffline();
  await expect(device.getButton('Replace mechanical seal')).toBeVisible();
  await device.setSwitch('Stall the database', true);

  await device.getButton('Replace mechanical seal').click();
  await captureLoadingScreen(device, 'intervention');
  await device.tap(device.t('common.back'));
  await device.openTab(device.t('tabs.Work'));
  await captureLoadingScreen(device, 'work');
});

test('a failing database', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await device.goOffline();
  await expect(device.getButton('Replace mechanical seal')).toBeVisible();
  await device.setSwitch('Fail the database', true);

  await device.openTab(t('tabs.Work'));
  await expect(device.getText(t('states.error')).last()).toBeVisible();
  await captureScreen(device, 'work', 'error');

  await device.restart();
  await expect(device.getText(t('session.openFailed'))).toBeVisible();
  await captureScreen(device, 'app', 'open-failed');
});

test('a screen that crashes', async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.technician);
  await device.setSwitch('Crash the scanner', true);

  await device.openTab(device.t('tabs.Scan'));

  await expect(device.getText(device.t('states.crashed'))).toBeVisible();
  await captureScreen(device, 'scan', 'crashed');
});

test('an expired session', async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.technician);
  await device.toolbar.getByRole('button', { name: 'End the session' }).click();

  await device.restart();

  await expect(device.getText(device.t('session.expired'))).toBeVisible();
  await captureScreen(device, 'sign-in', 'expired');
});
