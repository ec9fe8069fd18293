import type { ModuleName } from '@/data/modules';
import cases from '@/tests/cases/administration.json';
import {
  buildUserFields,
  createTestDevice,
  insertRow,
  ORGANISATION_ID,
  readRow,
  USER_ID,
} from '@/tests/support/device';

import { inviteUser, resendInvitation, switchModule, updateUser } from './mutations';
import { isInvitationUnsent } from './queries';
import { ALL_MODULES, emailSchema, REQUIRED_MODULES, userSchema } from './rules';
import { searchTimeZones } from './time-zones';

const ADMINISTRATOR = { role: 'manager', isAdmin: true } as const;
const INVITED_AT = '2026-01-01T00:00:00.000Z';
const FORM_INPUT = {
  displayName: 'Léa Marchand',
  email: 'lea@example.org',
  accessLevel: 'technician',
  locationIds: null,
  locale: 'fr',
};

async function createAdministratorDevice(enabledModules: ModuleName[] = ALL_MODULES) {
  const { workspace } = await createTestDevice({
    user: ADMINISTRATOR,
    organisation: { enabledModules },
  });
  return {
    workspace,
    administrator: (await readRow(workspace, 'users', USER_ID))!,
    readModules: async () =>
      (await readRow(workspace, 'organisations', ORGANISATION_ID))!.enabledModules,
  };
}

describe('modules', () => {
  test('the required modules match the case file', () => {
    expect(REQUIRED_MODULES).toEqual(cases.requiredModules);
  });

  test.each(cases.switchingOff)('switching $module off takes its dependants', async (testCase) => {
    const { workspace, readModules } = await createAdministratorDevice();

    await switchModule(workspace, testCase.module as ModuleName, false);

    const enabledModules = await readModules();
    expect(ALL_MODULES.filter((name) => !enabledModules.includes(name))).toEqual([
      testCase.module,
      ...testCase.alsoOff,
    ]);
  });

  test('switching a module on brings the modules that it needs', async () => {
    const { workspace, readModules } = await createAdministratorDevice([]);

    await switchModule(workspace, 'planning', true);

    expect(await readModules()).toEqual(['equipment', 'interventions', 'planning']);
  });
});

describe('people', () => {
  test.each(cases.emails)('the email $input parses to $expected', ({ input, expected }) => {
    expect(emailSchema.safeParse(input).data ?? null).toBe(expected);
  });

  test('an administrator is a manager with every location', () => {
    const input = { ...FORM_INPUT, accessLevel: 'administrator', locationIds: ['north'] };

    expect(userSchema.parse(input)).toMatchObject({ ...ADMINISTRATOR, locationIds: null });
  });

  test('an invitation made offline is listed, and waits to be sent', async () => {
    const { workspace } = await createAdministratorDevice();

    const id = await inviteUser(workspace, userSchema.parse(FORM_INPUT));

    expect(await readRow(workspace, 'users', id)).toMatchObject({ isActive: true, locale: 'fr' });
    expect(await workspace.database.read((orm) => isInvitationUnsent(orm, id))).toBe(true);
  });

  test('resending queues the invitation again', async () => {
    const { workspace } = await createAdministratorDevice();
    const user = await insertRow(workspace, 'users', buildUserFields({ invitedAt: INVITED_AT }));

    await resendInvitation(workspace, user);

    expect(await workspace.database.read((orm) => isInvitationUnsent(orm, user.id))).toBe(true);
  });

  test('an email in use is refused, naming its owner', async () => {
    const { workspace, administrator } = await createAdministratorDevice();
    const values = userSchema.parse({ ...FORM_INPUT, email: administrator.email.toUpperCase() });

    await expect(inviteUser(workspace, values)).rejects.toMatchObject({
      messageKey: 'administration.emailInUse',
      values: { name: administrator.displayName },
    });
  });

  test.each([{ isAdmin: false }, { isActive: false }])(
    'the last administrator who has joined cannot take %o',
    async (values) => {
      const { workspace, administrator } = await createAdministratorDevice();
      const invitee = buildUserFields({ ...ADMINISTRATOR, invitedAt: INVITED_AT });
      await insertRow(workspace, 'users', invitee);

      await expect(updateUser(workspace, administrator, values)).rejects.toMatchObject({
        messageKey: 'administration.lastAdministrator',
      });
    },
  );

  test('one of two administrators may step down', async () => {
    const { workspace, administrator } = await createAdministratorDevice();
    await insertRow(workspace, 'users', buildUserFields(ADMINISTRATOR));

    await updateUser(workspace, administrator, { isAdmin: false });

    expect(await readRow(workspace, 'users', USER_ID)).toMatchObject({ isAdmin: false });
  });
});

test('the time zone search ignores case, accents and spaces', () => {
  expect(searchTimeZones('são paulo')).toEqual(['America/Sao_Paulo']);
});
