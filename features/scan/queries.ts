import { desc, eq, sql } from 'drizzle-orm';

import {
  type CodeMatch,
  findCodeMatches,
  findTagMatches,
  type ScannableCollection,
} from '@/lib/database/code-matches';
import type { Orm } from '@/lib/database/database';
import { equipment } from '@/lib/database/tables/equipment';
import { items } from '@/lib/database/tables/inventory';
import { locations } from '@/lib/database/tables/locations';
import { recentScans } from '@/lib/database/tables/recent-scans';

import type { Reading } from './reading';

export function findMatches(
  orm: Orm,
  collections: ScannableCollection[],
  { kind, value }: Reading,
): Promise<CodeMatch[]> {
  return kind === 'tag' ? findTagMatches(orm, value) : findCodeMatches(orm, collections, value);
}

/** Lists the latest scans first, without the records that the device no longer holds. */
export async function listRecentScans(
  orm: Orm,
  collections: ScannableCollection[],
): Promise<CodeMatch[]> {
  const rows = await orm
    .select({
      id: recentScans.docId,
      collection: sql<ScannableCollection>`iif(${items.id} is null, 'equipment', 'items')`,
      name: sql<string>`coalesce(${equipment.name}, ${items.name})`,
      code: sql<string>`coalesce(${equipment.code}, ${items.code})`,
      locationName: locations.name,
    })
    .from(recentScans)
    .leftJoin(equipment, eq(equipment.id, recentScans.docId))
    .leftJoin(items, eq(items.id, recentScans.docId))
    .leftJoin(locations, eq(locations.id, equipment.locationId))
    .where(sql`coalesce(${equipment.id}, ${items.id}) is not null`)
    .orderBy(desc(recentScans.scannedAt));
  return rows.filter(({ collection }) => collections.includes(collection));
}
