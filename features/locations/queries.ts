import { and, type Column, eq, not, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { ignoreCase, type Page, selectSubtreeIds } from '@/lib/database/queries';
import { type Location, locations } from '@/lib/database/tables/locations';
import { matchSubtree } from '@/lib/database/trees';
import { hasGrant, listGrantedIds, type Viewer } from '@/lib/viewer';

/** Resolves to the locations `ids` and all their ancestors, by id. */
async function loadLineages(orm: Orm, ids: (string | null)[]): Promise<Map<string, Location>> {
  const rows = await orm
    .select()
    .from(locations)
    .where(
      sql`${locations.id} in (
        with recursive lineage(id) as (
          select value from json_each(${JSON.stringify(ids)})
          union select node."parentId" from ${locations} node join lineage using (id)
        ) select id from lineage)`,
    );
  return new Map(rows.map((row) => [row.id, row]));
}

function buildPath(lineages: Map<string, Location>, locationId: string | null): Location[] {
  const path: Location[] = [];
  let location = lineages.get(locationId ?? '');
  // An unsent move can form a cycle with a colleague's, until the server rejects it.
  while (location && !path.includes(location)) {
    path.unshift(location);
    location = lineages.get(location.parentId ?? '');
  }
  return path;
}

/** Resolves to the location and its ancestors, from the site down. */
export async function loadLocationPath(orm: Orm, locationId: string | null): Promise<Location[]> {
  return buildPath(await loadLineages(orm, [locationId]), locationId);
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
  const parentIds = rows.map((row) => row.parentId);
  const lineages = await loadLineages(orm, parentIds);
  return rows.map((row) => ({
    ...row,
    parentPath: formatLocationPath(buildPath(lineages, row.parentId)),
  }));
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
