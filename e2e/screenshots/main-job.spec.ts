import { test } from '../support/fixtures';
import { captureScreen, DEMO } from '../support/screenshots';

test("a technician's work", async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  const { t } = device;
  await captureScreen(device, 'today', 'technician');

  await device.goOffline();
  await device.getButton('Replace mechanical seal').click();
  await captureScreen(device, 'intervention', 'in-progress');
  await device.tap(t('common.moreActions'));
  await captureScreen(device, 'intervention', 'menu');
  await device.tap(t('common.close'));
  await device.tap(t('photos.add'));
  await captureScreen(device, 'intervention', 'photo-source');
  await device.tap(t('photos.take'));
  await device.tap(t('interventions.complete'));
  await device.getText(t('interventions.activity')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'blocked');
  await device.tap(t('interventions.pause'));
  await captureScreen(device, 'intervention', 'pause');
  await device.getButton(t('interventions.pauseReasons.parts')).click();
  await device.tap(t('common.back'));
  await captureScreen(device, 'today', 'offline');
  await device.getSyncBadge().click();
  await captureScreen(device, 'sync', 'waiting');
});

test("a manager's work", async ({ openDevice }) => {
  const device = await openDevice(DEMO.manager);
  const { t } = device;

  await device.openTab(t('tabs.Work'));
  await captureScreen(device, 'work', 'list');
  await device.tap(t('interventions.status'));
  await captureScreen(device, 'work', 'filter');
  await device
    .getSheet()
    .getByRole('radio', { name: t('statuses.done') })
    .click();
  await device.app.getByTestId('intervention-card').filter({ visible: true }).last().click();
  await captureScreen(device, 'intervention', 'done');
  await device.openLink('/edit-work');
  await device.tap(t('interventions.create'));
  await captureScreen(device, 'intervention-form', 'invalid');
  await device.getButton(`${t('collections.equipment')}:`).click();
  await captureScreen(device, 'intervention-form', 'equipment-picker');
});

test('work in an empty organisation', async ({ openDevice, organisation }) => {
  const device = await openDevice(organisation.manager);

  await captureScreen(device, 'today', 'empty');
  await device.openTab(device.t('tabs.Work'));
  await captureScreen(device, 'work', 'empty');
  await device.openTab(device.t('tabs.Equipment'));
  await captureScreen(device, 'equipment-list', 'empty');
  await device.openLink('/work/00000000-0000-0000-0000-000000000000');
  await device.getText(device.t('states.gone')).waitFor();
  await captureScreen(device, 'intervention', 'gone');
});

test('an unsupported server', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.route('**/auth/discover', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { signInUrl: '', serverVersion: '0.9.0' },
    }),
  );

  await device.getField(device.t('session.organisationCode')).fill('demo');
  await device.tap(device.t('session.signIn'));
  await device.getText(device.t('session.unsupportedVersion')).waitFor();
  await captureScreen(device, 'sign-in', 'unsupported-version');
});
