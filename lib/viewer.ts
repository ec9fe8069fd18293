import { and, eq } from 'drizzle-orm';

import {
  COMMERCIAL_COLLECTIONS,
  type CommercialCollection,
  getCommercialModule,
  isCommercialCollection,
  PARTY_MODULES,
  PARTY_TYPES,
  type PartyType,
} from '@/data/commercial';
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
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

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

/** Returns whether the device can hold rows of `collection`, of `partyType` if it is given. */
export function canViewCommercial(
  viewer: Viewer,
  collection: CommercialCollection,
  partyType?: PartyType,
): boolean {
  if (!partyType) return PARTY_TYPES.some((type) => canViewCommercial(viewer, collection, type));
  const module = getCommercialModule(collection, partyType);
  const partyCollection = PARTY_COLLECTIONS[partyType];
  const isParty = collection === 'customers' || collection === 'suppliers';
  if (isParty && collection !== partyCollection) return false;
  if (!isModuleEnabled(viewer, module) || !isModuleEnabled(viewer, PARTY_MODULES[partyType])) {
    return false;
  }
  if (viewer.isManager || hasGrant(viewer, module, 'view')) return true;
  // A grant on a party opens its records, and a grant on a record or on contracts opens parties.
  return viewer.grants.some(({ scope, scopeCollection }) => {
    if (scopeCollection === collection || scopeCollection === partyCollection) return true;
    const isOnRecord =
      isCommercialCollection(scopeCollection) &&
      scopeCollection !== 'customers' &&
      scopeCollection !== 'suppliers';
    return isParty && (isOnRecord || (scope === 'contracts' && isModuleEnabled(viewer, scope)));
  });
}

export function isInAudience(viewer: Viewer, { module, role, commercial }: Audience): boolean {
  if (commercial) {
    const collections = commercial === 'any' ? COMMERCIAL_COLLECTIONS : [commercial];
    if (!collections.some((collection) => canViewCommercial(viewer, collection))) return false;
  }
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
