import { and, eq } from 'drizzle-orm';

import type { Audience, ModuleName } from '@/data/modules';
import { type Tab, TABS } from '@/data/tabs';
import type { CollectionName } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';
import { findRow } from '@/lib/database/queries';
import {
  type AccessGrant,
  accessGrants,
  type Organisation,
  type User,
} from '@/lib/database/tables/organisations';

import type { Account } from './api/tokens';

/** The signed-in user's role and grants. The server enforces the same rights. */
export interface Viewer {
  user: User;
  organisation: Organisation;
  isManager: boolean;
  grants: AccessGrant[];
}

/** Resolves to null until the first page of the first download has arrived. */
export async function loadViewer(orm: Orm, account: Account): Promise<Viewer | null> {
  const user = await findRow(orm, 'users', account.userId);
  const organisation = await findRow(orm, 'organisations', account.organisationId);
  const grants = await orm
    .select()
    .from(accessGrants)
    .where(and(eq(accessGrants.toUserId, account.userId), eq(accessGrants.isEnded, false)));
  return user && organisation && { user, organisation, isManager: user.role === 'manager', grants };
}

export function isModuleEnabled(viewer: Viewer, module: ModuleName): boolean {
  return viewer.organisation.enabledModules.includes(module);
}

type Right = AccessGrant['right'];

/** A `use` grant includes `view`. */
function listGrants(viewer: Viewer, right: Right): AccessGrant[] {
  return viewer.grants.filter((grant) => grant.right === right || grant.right === 'use');
}

/** `scope` is a module name or a record id. */
export function hasGrant(viewer: Viewer, scope: string, right: Right): boolean {
  return listGrants(viewer, right).some((grant) => grant.scope === scope);
}

export function listGrantedIds(viewer: Viewer, collection: CollectionName, right: Right): string[] {
  return listGrants(viewer, right)
    .filter((grant) => grant.scopeCollection === collection)
    .map((grant) => grant.scope);
}

export function isInAudience(viewer: Viewer, { module, role }: Audience): boolean {
  if (module && !isModuleEnabled(viewer, module)) return false;
  if (role === 'administrator') return viewer.user.isAdmin;
  if (role === 'manager') return viewer.isManager || (!!module && hasGrant(viewer, module, 'use'));
  return true;
}

export function listTabs(viewer: Viewer): Tab[] {
  return TABS.filter(
    ({ modules }) => modules?.some((name) => isModuleEnabled(viewer, name)) ?? true,
  );
}
