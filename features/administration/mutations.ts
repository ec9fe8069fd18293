import { and, eq, isNull, ne } from 'drizzle-orm';

import type { ModuleName } from '@/data/modules';
import type { Payload } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';
import { requireRow } from '@/lib/database/queries';
import { type Organisation, type User, users } from '@/lib/database/tables/organisations';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { ALL_MODULES, listLinkedModules, type UserValues } from './rules';

export async function updateOrganisation(
  workspace: Workspace,
  base: Organisation,
  values: Payload<'organisations'>,
): Promise<string> {
  await saveChanges(workspace, (writer) => writer.update('organisations', base, values));
  return base.id;
}

/** Switches `module`, together with the modules that are linked to it. */
export function switchModule(
  workspace: Workspace,
  module: ModuleName,
  isOn: boolean,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const base = await requireRow(writer.orm, 'organisations', workspace.account.organisationId);
    const switchedModules = [module, ...listLinkedModules(base.enabledModules, module, isOn)];
    const enabledModules = ALL_MODULES.filter((name) =>
      switchedModules.includes(name) ? isOn : base.enabledModules.includes(name),
    );
    await writer.update('organisations', base, { enabledModules });
  });
}

async function requireUnusedEmail(orm: Orm, email: string): Promise<void> {
  const owner = await orm.select().from(users).where(eq(users.email, email)).get();
  if (owner) throw new RuleError('administration.emailInUse', { name: owner.displayName });
}

/** An administrator who is only invited does not count: their mail may never arrive. */
async function requireOtherAdministrator(orm: Orm, userId: string): Promise<void> {
  const isAdministrator = and(eq(users.isAdmin, true), eq(users.isActive, true));
  const otherCount = await orm.$count(
    users,
    and(isAdministrator, isNull(users.invitedAt), ne(users.id, userId)),
  );
  if (otherCount === 0) throw new RuleError('administration.lastAdministrator');
}

/** The server mails the invitation when the change reaches it. Resolves to the user's id. */
export function inviteUser(workspace: Workspace, values: UserValues): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    await requireUnusedEmail(writer.orm, values.email);
    return writer.create('users', { ...values, isActive: true, invitedAt: writer.now });
  });
}

export function updateUser(
  workspace: Workspace,
  base: User,
  values: Payload<'users'>,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { email, isAdmin, isActive } = { ...base, ...values };
    if (email !== base.email) await requireUnusedEmail(writer.orm, email);
    if (base.isAdmin && !(isAdmin && isActive)) {
      await requireOtherAdministrator(writer.orm, base.id);
    }
    await writer.update('users', base, values);
    return base.id;
  });
}

export function resendInvitation(workspace: Workspace, base: User): Promise<void> {
  return saveChanges(workspace, (writer) =>
    writer.update('users', base, { invitedAt: writer.now }),
  );
}
