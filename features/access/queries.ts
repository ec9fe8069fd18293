import { and, eq, gt, or, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { isAnyOf, type Page } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { locations } from '@/lib/database/tables/locations';
import { type AccessGrant, accessGrants } from '@/lib/database/tables/organisations';
import { isModuleEnabled, type Viewer } from '@/lib/viewer';

import { SHAREABLE_COLLECTIONS } from './rules';

export interface GrantSummary {
  id: string;
  grant: AccessGrant;
  /** Only a manager's device holds grants between `others`. */
  section: 'received' | 'given' | 'others';
  /** Null for a module, and until the record has arrived. */
  recordName: string | null;
}

/** Lists the grants in force at `now`, by section, the soonest to end first. */
export function listGrants(
  orm: Orm,
  viewer: Viewer,
  now: string,
  page: Page,
): Promise<GrantSummary[]> {
  const isReceived = eq(accessGrants.toUserId, viewer.user.id);
  const isGiven = eq(accessGrants.fromUserId, viewer.user.id);
  const enabledCollections = Object.entries(SHAREABLE_COLLECTIONS)
    .filter(([, { module }]) => isModuleEnabled(viewer, module))
    .map(([name]) => name);
  const isEnabled = or(
    isAnyOf(accessGrants.scope, viewer.organisation.enabledModules),
    isAnyOf(accessGrants.scopeCollection, enabledCollections),
  );
  return orm
    .select({
      id: accessGrants.id,
      grant: accessGrants,
      section: sql<GrantSummary['section']>`
        case when ${isReceived} then 'received' when ${isGiven} then 'given' else 'others' end`,
      recordName: sql<string | null>`
        coalesce(${equipment.name}, ${interventions.title}, ${locations.name})`,
    })
    .from(accessGrants)
    .leftJoin(equipment, eq(equipment.id, accessGrants.scope))
    .leftJoin(interventions, eq(interventions.id, accessGrants.scope))
    .leftJoin(locations, eq(locations.id, accessGrants.scope))
    .where(and(eq(accessGrants.isEnded, false), gt(accessGrants.until, now), isEnabled))
    .orderBy(sql`${isReceived} desc`, sql`${isGiven} desc`, accessGrants.until, accessGrants.id)
    .limit(page.limit)
    .offset(page.offset);
}
