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

const ORGANISATION_BATCH_SIZE = 7;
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

function describeOrganisation(): Organisation {
  const organisationCode = randomBytes(8).toString('hex');
  const [manager, technician, colleague] = ['manager', 'technician', 'south'].map((name) => ({
    organisationCode,
    email: `${name}@${organisationCode}.example`,
    password: PASSWORD,
    role: name === 'manager' ? 'manager' : 'technician',
    isAdmin: name === 'manager',
  }));
  return { manager: manager!, technician: technician!, colleague: colleague! };
}

const unusedOrganisations: Organisation[] = [];

/** Starting Python takes seconds, so one call creates the organisations of several tests. */
function takeOrganisation(): Organisation {
  if (unusedOrganisations.length === 0) {
    unusedOrganisations.push(
      ...Array.from({ length: ORGANISATION_BATCH_SIZE }, describeOrganisation),
    );
    const accounts = unusedOrganisations.map((organisation) => ({
      organisationCode: organisation.manager.organisationCode,
      users: Object.values(organisation),
    }));
    runSeedCommand(getStack().serverEnvironment, 'accounts', JSON.stringify(accounts));
  }
  return unusedOrganisations.pop()!;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  organisation: ({}, provide) => provide(takeOrganisation()),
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
        test.info().project.name.endsWith('large-text'),
      );
      if (login) await device.signIn(login);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    test.expect(uncaughtErrors).toEqual([]);
  },
});

export const { expect } = test;
