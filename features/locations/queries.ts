import { and, type Column, eq, not, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow, ignoreCase, type Page, selectSubtreeIds } from '@/lib/database/queries';
import { type Location, locations } from '@/lib/database/tables/locations';
import { matchSubtree } from '@/lib/database/trees';
import { hasGrant, listGrantedIds, type Viewer } from '@/lib/viewer';

/** Resolves to the location and its ancestors, from the site down. */
export async function loadLocationPath(orm: Orm, locationId: string | null): Promise<Location[]> {
  const path: Location[] = [];
  let location = locationId ? await findRow(orm, 'locations', locationId) : null;
  // An unsent move can form a cycle with a colleague's, until the server rejects it.
  while (location && !path.some(({ id }) => id === location?.id)) {
    path.unshift(location);
    location = location.parentId ? await findRow(orm, 'locations', location.parentId) : null;
  }
  return path;
}

export function formatLocationPath(path: Location[]): string {
  return path.map((location) => location.name).join(' › ');
}

/** Matches rows located where the user may add and change things. No condition means anywhere. */
export function matchUsableLocation(locationIdColumn: Column, viewer: Viewer): SQL | undefined {
  const { locationIds } = viewer.user;
  if (viewer.isManager || locationIds === null || hasGrant(viewer, 'equipment', 'use')) {
    return undefined;
  }
  const rootIds = [...locationIds, ...listGrantedIds(viewer, 'locations', 'use')];
  return sql`${locationIdColumn} in ${selectSubtreeIds(locations, rootIds)}`;
}

/** Matches the usable locations outside the subtree of `excludedRootId`. */
export function matchLocationChoices(viewer: Viewer, excludedRootId?: string): SQL | undefined {
  return and(
    matchUsableLocation(locations.id, viewer),
    excludedRootId ? not(matchSubtree(locations.id, locations, excludedRootId)) : undefined,
  );
}

export function selectLocations(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
): Promise<Location[]> {
  return orm
    .select()
    .from(locations)
    .where(condition)
    .orderBy(ignoreCase(locations.name))
    .limit(page.limit)
    .offset(page.offset);
}

export type LocationSummary = Location & { parentPath: string };

export async function listLocations(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
): Promise<LocationSummary[]> {
  const rows = await selectLocations(orm, condition, page);
  const pathsByParentId = new Map<string | null, string>();
  for (const parentId of new Set(rows.map((row) => row.parentId))) {
    pathsByParentId.set(parentId, formatLocationPath(await loadLocationPath(orm, parentId)));
  }
  return rows.map((row) => ({ ...row, parentPath: pathsByParentId.get(row.parentId) ?? '' }));
}

export interface LocationDetails {
  location: Location;
  parentPath: Location[];
  canAddEquipment: boolean;
}

export async function loadLocationDetails(
  orm: Orm,
  viewer: Viewer,
  id: string,
): Promise<LocationDetails | null> {
  const parentPath = await loadLocationPath(orm, id);
  const location = parentPath.pop();
  if (!location) return null;
  const isUsable = and(eq(locations.id, id), matchUsableLocation(locations.id, viewer));
  return { location, parentPath, canAddEquipment: (await orm.$count(locations, isUsable)) > 0 };
}

export function useLocationDetails(id: string): LocalQuery<LocationDetails | null> {
  const viewer = useViewer();
  return useLocalQuery(['locationDetails', id, viewer], (orm) =>
    loadLocationDetails(orm, viewer, id),
  );
}
