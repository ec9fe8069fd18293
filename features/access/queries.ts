import { and, eq, gt, or, type SQL, sql } from 'drizzle-orm';

import { getCollectionOptions, getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { isAnyOf, type Page } from '@/lib/database/queries';
import { type AccessGrant, accessGrants } from '@/lib/database/tables/organisations';
import type { Viewer } from '@/lib/viewer';

import { listVisibleCollections, SHAREABLE_COLLECTIONS, type ShareableCollection } from './rules';

export interface GrantSummary {
  id: string;
  grant: AccessGrant;
  /** Only a manager's device holds grants between `others`. */
  section: 'received' | 'given' | 'others';
  /** Null for a module, and until the record has arrived. */
  recordName: string | null;
}

function selectRecordName(): SQL<string | null> {
  const names = (Object.keys(SHAREABLE_COLLECTIONS) as ShareableCollection[]).map((collection) => {
    const label = sql.identifier(getCollectionOptions(collection).labelField ?? 'id');
    return sql`(select ${label} from ${getTable(collection)} where id = ${accessGrants.scope})`;
  });
  return sql`nullif(coalesce(${sql.join(names, sql`, `)}), '')`;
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
  const isEnabled = or(
    isAnyOf(accessGrants.scope, viewer.organisation.enabledModules),
    isAnyOf(accessGrants.scopeCollection, listVisibleCollections(viewer)),
  );
  return orm
    .select({
      id: accessGrants.id,
      grant: accessGrants,
      section: sql<GrantSummary['section']>`
        case when ${isReceived} then 'received' when ${isGiven} then 'given' else 'others' end`,
      recordName: selectRecordName(),
    })
    .from(accessGrants)
    .where(and(eq(accessGrants.isEnded, false), gt(accessGrants.until, now), isEnabled))
    .orderBy(sql`${isReceived} desc`, sql`${isGiven} desc`, accessGrants.until, accessGrants.id)
    .limit(page.limit)
    .offset(page.offset);
}
