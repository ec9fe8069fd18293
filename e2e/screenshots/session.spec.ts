import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openMail } from '../support/mail';
import { buildScreenshotPath, captureScreen, DEMO } from '../support/screenshots';
import { addPerson, choosePin, enterPin } from '../support/shared-device';

async function capturePage(page: Page, screen: string, state: string) {
  await page.waitForLoadState();
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: buildScreenshotPath(screen, state), fullPage: true });
}

test('sign-in and password reset', async ({ organisation, openDevice }) => {
  const { organisationCode, email } = organisation.technician;
  const device = await openDevice();
  await expect(device.getField(device.t('session.organisationCode'))).toBeVisible();
  await captureScreen(device, 'sign-in', 'empty');

  const signInPage = await device.openSignInPage(organisationCode);
  await capturePage(signInPage, 'page-sign-in', 'empty');
  await signInPage.getByRole('link').click();
  await capturePage(signInPage, 'page-forgot-password', 'empty');
  await signInPage.locator('[name=email]').fill(email);
  await signInPage.getByRole('button').click();
  await expect(signInPage.getByRole('status')).toBeVisible();
  await capturePage(signInPage, 'page-forgot-password', 'sent');

  const page = await openMail(device, email);
  await capturePage(page, 'mail', 'password-reset');
  await page.getByRole('link').click();
  const link = page.url();
  await capturePage(page, 'page-set-password', 'empty');
  await page.locator('[name=password]').fill('a new password');
  await page.locator('[name=confirmation]').fill('a new password');
  await page.getByRole('button').click();
  await capturePage(page, 'page-set-password', 'saved');
  await page.goto(link);
  await capturePage(page, 'page-set-password', 'expired');
});

test('mail about urgent work', async ({ organisation, managerApi, technicianApi, openDevice }) => {
  const pump = await managerApi.create('equipment', { name: 'Feed pump 2' });
  await technicianApi.create('interventions', {
    title: 'Seal leaks onto the floor',
    description: 'Hot water is spraying from the shaft. The pump is isolated.',
    equipmentId: pump.id,
    priority: 1,
  });

  const page = await openMail(await openDevice(), organisation.manager.email);

  await capturePage(page, 'mail', 'urgent-work');
});

test('switching user', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  await captureScreen(device, 'switch-user', 'today');
  await device.tap(device.t('switchUser.switch'));
  await captureScreen(device, 'switch-user', 'first-pin');
  await choosePin(device, '1357');
  await addPerson(device, DEMO.southTechnician);
  await captureScreen(device, 'switch-user', 'new-person');
  await choosePin(device, '2468');
  await device.tap(device.t('switchUser.switch'));
  await expect(device.getText(device.t('switchUser.title'))).toBeVisible();
  await captureScreen(device, 'switch-user', 'list');

  await device.getButton('Tomás Ferreira').click();
  for (const count of [4, 3, 2, 1]) {
    await enterPin(device, '0000');
    await expect(device.getText(device.t('switchUser.wrongPin', { count }))).toBeVisible();
  }
  await enterPin(device, '00');
  await captureScreen(device, 'switch-user', 'wrong-pin');
  await enterPin(device, '00');
  await expect(device.getText(device.t('switchUser.blocked.title'))).toBeVisible();
  await captureScreen(device, 'switch-user', 'blocked');
});

test('settings', async ({ openDevice }) => {
  const device = await openDevice(DEMO.technician);
  await device.openTab(device.t('tabs.More'));
  await captureScreen(device, 'more', 'technician');
  await device.getButton(device.t('settings.title')).click();
  await captureScreen(device, 'settings', 'top');
  await device.getButton(device.t('session.signOut')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'settings', 'bottom');
  await device.tap(device.t('session.signOut'));
  await captureScreen(device, 'settings', 'sign-out');
});
