import { type BrowserContext, expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { TRANSLATIONS } from '@/locales';

import type { Login } from './api-user';
import { getStack } from './stack';

/** Options for `openDevice`. */
export const TABLET = { viewport: { width: 1180, height: 900 } };

/** One phone or tablet: a browser context with its own database, showing the preview. */
export class Device {
  /** The app, without the preview's toolbar. */
  readonly app: Locator;
  readonly toolbar: Locator;
  /** Translates a key into the device's language. */
  readonly t: TFunction;

  private constructor(
    readonly page: Page,
    language: 'en' | 'fr',
  ) {
    this.app = page.locator('#app-frame');
    this.toolbar = page.getByRole('navigation', { name: 'Preview toolbar' });
    const i18n = createInstance();
    void i18n.init({
      lng: language,
      resources: { [language]: { translation: TRANSLATIONS[language] } },
      interpolation: { escapeValue: false },
      initAsync: false,
    });
    this.t = i18n.t;
  }

  static async launch(context: BrowserContext, language: 'en' | 'fr', hasLargeText: boolean) {
    const { apiUrl, previewUrl } = getStack();
    const controls = JSON.stringify({
      state: { apiUrl, isPhoneSized: false, hasLargeText },
      version: 0,
    });
    await context.addInitScript((json) => {
      if (location.protocol === 'http:') localStorage['preview-controls'] ??= json;
    }, controls);
    const page = await context.newPage();
    await page.goto(previewUrl);
    return new Device(page, language);
  }

  /** Finds visible text. Screens underneath the current one stay mounted, but hidden. */
  getText(text: string | RegExp) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Finds a button whose name contains `name`. In a sheet and under it, the sheet's wins. */
  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name }).last();
  }

  getField(label: string) {
    return this.app.getByRole('textbox', { name: label, exact: true }).last();
  }

  getSheet() {
    return this.app.getByRole('dialog').last();
  }

  getSyncBadge() {
    return this.app.getByTestId('sync-badge');
  }

  /** Taps the button named exactly `name`. */
  async tap(name: string) {
    await this.app.getByRole('button', { name, exact: true }).last().click();
  }

  async openTab(name: string) {
    await this.app.getByRole('tab', { name, exact: true }).last().click();
  }

  /** Starts the app on a deep link, such as `/work/<id>`. */
  async openLink(path: string) {
    await this.page.goto(getStack().previewUrl + path);
  }

  /** Follows a deep link while the app keeps running. */
  async followLink(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  restart() {
    return this.openLink('/');
  }

  async setSwitch(label: string, isOn: boolean) {
    await this.toolbar.getByLabel(label).setChecked(isOn);
  }

  goOffline() {
    return this.setSwitch('Airplane mode', true);
  }

  goOnline() {
    return this.setSwitch('Airplane mode', false);
  }

  async openSignInPage(organisationCode: string) {
    await this.getField(this.t('session.organisationCode')).fill(organisationCode);
    const popup = this.page.waitForEvent('popup');
    await this.tap(this.t('session.signIn'));
    return popup;
  }

  async submitLogin({ organisationCode, email, password }: Login) {
    const signInPage = await this.openSignInPage(organisationCode);
    await signInPage.locator('[name=email]').fill(email);
    await signInPage.locator('[name=password]').fill(password);
    await signInPage.getByRole('button').click({ noWaitAfter: true });
  }

  async signIn(login: Login) {
    await this.submitLogin(login);
    await this.waitUntilSynced();
  }

  /** Waits on Today until nothing is left to send or receive. */
  async waitUntilSynced() {
    await expect(this.getSyncBadge()).toContainText(this.t('sync.upToDate'));
  }

  /** Restarts the app, which syncs it, and waits on Today until that is done. */
  async sync() {
    const pull = this.page.waitForResponse((response) => response.url().includes('/sync/pull'));
    await this.restart();
    await pull;
    await this.waitUntilSynced();
  }
}
