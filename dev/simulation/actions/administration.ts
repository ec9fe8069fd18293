import { createGrant, revokeGrant } from '@/features/access/mutations';
import {
  type GrantValues,
  listScopeKinds,
  listShareableModules,
  RIGHTS,
} from '@/features/access/rules';
import {
  inviteUser,
  switchModule,
  updateOrganisation,
  updateUser,
} from '@/features/administration/mutations';
import { ALL_MODULES } from '@/features/administration/rules';
import { deleteAbsence, saveAbsence, saveWeeklyHours } from '@/features/planning/mutations';
import { saveAccountLanguage } from '@/features/settings/mutations';
import type { User } from '@/lib/database/tables/organisations';
import type { Absence } from '@/lib/database/tables/planning';

import { type Actions, type Actor, restrictToManagers } from '../actor';

export const organisations: Actions = {
  async rename(actor) {
    actor.require(actor.viewer.user.isAdmin);
    await updateOrganisation(actor.workspace, actor.viewer.organisation, {
      name: actor.createText(),
    });
  },
  /** Turns a disabled module on again where there is one, so that most stay in use. */
  async switchModule(actor) {
    const { user, organisation } = actor.viewer;
    actor.require(user.isAdmin);
    const disabledModules = ALL_MODULES.filter(
      (name) => !organisation.enabledModules.includes(name),
    );
    if (disabledModules.length === 0)
      await switchModule(actor.workspace, actor.random.pickOne(ALL_MODULES), false);
    for (const module of disabledModules) await switchModule(actor.workspace, module, true);
  },
};

/** The administrator keeps their role, so that somebody can always change the others'. */
function openColleague(actor: Actor): Promise<User> {
  actor.require(actor.viewer.user.isAdmin);
  return actor.openForm('users', ({ isAdmin }) => !isAdmin);
}

export const users: Actions = {
  async invite(actor) {
    actor.require(actor.viewer.user.isAdmin);
    await inviteUser(actor.workspace, {
      displayName: actor.createText(),
      email: `${actor.createText()}@simulation.example`,
      role: 'technician',
      isAdmin: false,
      locationIds: null,
      locale: 'en',
    });
  },
  async changeRole(actor) {
    const base = await openColleague(actor);
    const role = base.role === 'manager' ? 'technician' : 'manager';
    await updateUser(actor.workspace, base, { role, locationIds: null });
  },
  async changeLocations(actor) {
    const base = await openColleague(actor);
    actor.require(base.role === 'technician');
    await updateUser(actor.workspace, base, { locationIds: await actor.pickIds('locations') });
  },
  changeLanguage: (actor) =>
    saveAccountLanguage(actor.workspace, actor.viewer.user.locale === 'en' ? 'fr' : 'en'),
  ...restrictToManagers('planning', {
    async setWeeklyHours(actor) {
      await saveWeeklyHours(
        actor.workspace,
        await actor.openForm('users'),
        actor.random.getInteger(10, 45),
      );
    },
  }),
};

async function grantScope(actor: Actor, scope: Pick<GrantValues, 'kind' | 'scope'>): Promise<void> {
  await createGrant(actor.workspace, actor.viewer, {
    ...scope,
    toUserId: await actor.pickId(
      'users',
      (user) => user.role === 'technician' && user.id !== actor.userId,
    ),
    right: actor.random.pickOne(RIGHTS),
    lastDay: actor.getDate(actor.random.getInteger(0, 3)),
  });
}

export const accessGrants: Actions = {
  async grantRecord(actor) {
    const kinds = listScopeKinds(actor.viewer).filter((name) => name !== 'module');
    actor.require(kinds.length > 0);
    const kind = actor.random.pickOne(kinds);
    await grantScope(actor, { kind, scope: await actor.pickId(kind) });
  },
  async grantModule(actor) {
    const modules = listShareableModules(actor.viewer);
    actor.require(modules.length > 0);
    await grantScope(actor, { kind: 'module', scope: actor.random.pickOne(modules) });
  },
  revoke: async (actor) =>
    revokeGrant(actor.workspace, await actor.pickRow('accessGrants', ({ isEnded }) => !isEnded)),
};

function buildAbsence(actor: Actor): Pick<Absence, 'start' | 'end' | 'reason'> {
  const dayOffset = actor.random.getInteger(0, 100);
  return { start: actor.getDate(dayOffset), end: actor.getDate(dayOffset + 2), reason: 'leave' };
}

async function openAbsence(actor: Actor): Promise<{ person: User; base: Absence }> {
  const base = await actor.openForm('absences');
  return { base, person: await actor.pickRow('users', ({ id }) => id === base.userId) };
}

export const absences = restrictToManagers('planning', {
  create: async (actor) =>
    saveAbsence(actor.workspace, await actor.pickRow('users'), buildAbsence(actor), null),
  async edit(actor) {
    const { person, base } = await openAbsence(actor);
    await saveAbsence(actor.workspace, person, buildAbsence(actor), base);
  },
  async delete(actor) {
    const { person, base } = await openAbsence(actor);
    await deleteAbsence(actor.workspace, person, base);
  },
});
