import { expect } from '@playwright/test';

import type { Login } from './api-user';
import type { Device } from './device';

export async function enterPin(device: Device, pin: string) {
  for (const digit of pin) await device.tap(digit);
}

export async function choosePin(device: Device, pin: string) {
  await enterPin(device, pin);
  await expect(device.getText(device.t('switchUser.repeatPin'))).toBeVisible();
  await enterPin(device, pin);
}

/** Signs a further user in from "Who is working?", up to the choice of their PIN. */
export async function addPerson(device: Device, { organisationCode, email, password }: Login) {
  await device.tap(device.t('switchUser.addPerson'));
  const signInPage = await device.openSignInPage(organisationCode);
  await signInPage.locator('[name=email]').fill(email);
  await signInPage.locator('[name=password]').fill(password);
  await signInPage.getByRole('button').click({ noWaitAfter: true });
  await expect(device.getText(device.t('switchUser.newPin'))).toBeVisible();
}

export async function switchUser(device: Device, displayName: string, pin: string) {
  await device.tap(device.t('switchUser.switch'));
  await device.getButton(displayName).click();
  await enterPin(device, pin);
  await expect(device.app.getByTestId('current-user')).toContainText(displayName);
}
