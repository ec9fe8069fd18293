import { and, type Column, type SQL, sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { findRow, ignoreCase, type Page, selectSubtreeIds } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type Location, locations } from '@/lib/database/tables/locations';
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

export type LocationSummary = Location & { parentPath: string };

export async function searchUsableLocations(
  orm: Orm,
  viewer: Viewer,
  searchText: string,
  page: Page,
): Promise<LocationSummary[]> {
  const rows = await orm
    .select()
    .from(locations)
    .where(and(matchSearchText('locations', searchText), matchUsableLocation(locations.id, viewer)))
    .orderBy(ignoreCase(locations.name))
    .limit(page.limit)
    .offset(page.offset);
  const summaries: LocationSummary[] = [];
  for (const row of rows) {
    summaries.push({
      ...row,
      parentPath: formatLocationPath(await loadLocationPath(orm, row.parentId)),
    });
  }
  return summaries;
}
