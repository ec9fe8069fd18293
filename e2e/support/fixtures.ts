import { randomBytes } from 'node:crypto';

import {
  type BrowserContext,
  type BrowserContextOptions,
  test as baseTest,
} from '@playwright/test';

import { ApiUser, type Login } from './api-user';
import { Device } from './device';
import { getStack } from './stack';
import { runSeedCommand } from '../../dev/runner/stack';

const PASSWORD = 'end-to-end password';

/** An organisation of the test's own, without data. */
export interface Organisation {
  /** Priya Nair, who is also the administrator. */
  manager: Login;
  /** Tomás Ferreira. */
  technician: Login;
  /** Awa Diallo, a second technician. */
  colleague: Login;
}

interface Fixtures {
  organisation: Organisation;
  managerApi: ApiUser;
  technicianApi: ApiUser;
  /** Opens a new device, signed in if `login` is given. */
  openDevice: (login?: Login, options?: BrowserContextOptions) => Promise<Device>;
}

function createOrganisation(): Organisation {
  const organisationCode = randomBytes(8).toString('hex');
  const [manager, technician, colleague] = ['manager', 'technician', 'south'].map((name) => ({
    organisationCode,
    email: `${name}@${organisationCode}.example`,
    password: PASSWORD,
    role: name === 'manager' ? 'manager' : 'technician',
    isAdmin: name === 'manager',
  }));
  const account = { organisationCode, users: [manager, technician, colleague] };
  runSeedCommand(getStack().serverEnvironment, 'account', JSON.stringify(account));
  return { manager: manager!, technician: technician!, colleague: colleague! };
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  organisation: ({}, provide) => provide(createOrganisation()),
  managerApi: async ({ organisation }, provide) =>
    provide(await ApiUser.signIn(organisation.manager)),
  technicianApi: async ({ organisation }, provide) =>
    provide(await ApiUser.signIn(organisation.technician)),

  openDevice: async ({ browser, locale }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (login, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const device = await Device.launch(
        context,
        (options?.locale ?? locale)?.startsWith('fr') ? 'fr' : 'en',
      );
      if (login) await device.signIn(login);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    test.expect(uncaughtErrors).toEqual([]);
  },
});

export const { expect } = test;
