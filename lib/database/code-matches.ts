/** Finds the records that a scanned code or an NFC tag identifies. */
import { eq, inArray, or, type SQL } from 'drizzle-orm';

import type { ModuleName } from '@/data/modules';
import { listCodeCandidates } from '@/lib/codes';

import type { Orm } from './database';
import { ignoreCase } from './queries';
import { equipment } from './tables/equipment';
import { items } from './tables/inventory';
import { locations } from './tables/locations';

const MAX_MATCH_COUNT = 20;

export type ScannableCollection = 'equipment' | 'items';

export const SCANNABLE_MODULES = {
  equipment: 'equipment',
  items: 'inventory',
} satisfies Record<ScannableCollection, ModuleName>;

export interface CodeMatch {
  collection: ScannableCollection;
  id: string;
  name: string;
  code: string;
  locationName: string | null;
}

async function listEquipmentMatches(orm: Orm, condition: SQL | undefined): Promise<CodeMatch[]> {
  const { id, name, code } = equipment;
  const rows = await orm
    .select({ id, name, code, locationName: locations.name })
    .from(equipment)
    .leftJoin(locations, eq(locations.id, equipment.locationId))
    .where(condition)
    .limit(MAX_MATCH_COUNT);
  return rows.map((row) => ({ ...row, collection: 'equipment' }));
}

async function listItemMatches(orm: Orm, condition: SQL): Promise<CodeMatch[]> {
  const { id, name, code } = items;
  const rows = await orm
    .select({ id, name, code })
    .from(items)
    .where(condition)
    .limit(MAX_MATCH_COUNT);
  return rows.map((row) => ({ ...row, collection: 'items', locationName: null }));
}

export async function findCodeMatches(
  orm: Orm,
  collections: readonly ScannableCollection[],
  scannedText: string,
): Promise<CodeMatch[]> {
  const candidates = listCodeCandidates(scannedText);
  const matches: CodeMatch[] = [];
  if (collections.includes('equipment')) {
    // Inside an `or`, SQLite uses the case-insensitive index only through a subquery.
    const idsWithCode = orm
      .select({ id: equipment.id })
      .from(equipment)
      .where(inArray(ignoreCase(equipment.code), candidates));
    const hasCode = inArray(equipment.id, idsWithCode);
    const hasId = inArray(equipment.id, candidates);
    matches.push(...(await listEquipmentMatches(orm, or(hasCode, hasId))));
  }
  if (collections.includes('items')) {
    matches.push(...(await listItemMatches(orm, inArray(ignoreCase(items.code), candidates))));
  }
  return matches;
}

export function findTagMatches(orm: Orm, tagId: string): Promise<CodeMatch[]> {
  return listEquipmentMatches(orm, eq(ignoreCase(equipment.tagId), tagId));
}
