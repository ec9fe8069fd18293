import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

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
