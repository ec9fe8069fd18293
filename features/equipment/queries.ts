import { and, eq, ne, or, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { loadLocationPath, matchUsableLocation } from '@/features/locations';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import {
  findRow,
  hasMember,
  ignoreCase,
  type Page,
  selectSubtreeIds,
} from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { type Location, locations } from '@/lib/database/tables/locations';
import { listGrantedIds, type Viewer } from '@/lib/viewer';

export interface EquipmentSummary extends Pick<Equipment, 'id' | 'name' | 'code'> {
  locationName: string | null;
}

export function listEquipment(
  orm: Orm,
  condition: SQL | undefined,
  page: Page,
): Promise<EquipmentSummary[]> {
  return orm
    .select({
      id: equipment.id,
      name: equipment.name,
      code: equipment.code,
      locationName: locations.name,
    })
    .from(equipment)
    .leftJoin(locations, eq(locations.id, equipment.locationId))
    .where(condition)
    .orderBy(ignoreCase(equipment.name))
    .limit(page.limit)
    .offset(page.offset);
}

/** Matches the equipment that the user may work on, as opposed to merely view. */
async function matchUsableEquipment(orm: Orm, viewer: Viewer): Promise<SQL | undefined> {
  const isInLocations = matchUsableLocation(equipment.locationId, viewer);
  if (!isInLocations) return undefined;
  const assignedWork = await orm
    .selectDistinct({ equipmentId: interventions.equipmentId })
    .from(interventions)
    .where(hasMember(interventions.assigneeIds, viewer.user.id));
  const rootIds = [
    ...assignedWork.map((work) => work.equipmentId),
    ...listGrantedIds(viewer, 'equipment', 'use'),
  ];
  return or(isInLocations, sql`${equipment.id} in ${selectSubtreeIds(equipment, rootIds)}`);
}

export async function canUseEquipment(orm: Orm, viewer: Viewer, id: string): Promise<boolean> {
  const countMatches = (condition: SQL | undefined): Promise<number> =>
    orm.$count(equipment, and(eq(equipment.id, id), condition));
  // The location alone usually decides, and is much cheaper to check.
  if ((await countMatches(matchUsableLocation(equipment.locationId, viewer))) > 0) return true;
  return (await countMatches(await matchUsableEquipment(orm, viewer))) > 0;
}

export async function searchUsableEquipment(
  orm: Orm,
  viewer: Viewer,
  searchText: string,
  page: Page,
): Promise<EquipmentSummary[]> {
  const isUsable = await matchUsableEquipment(orm, viewer);
  return listEquipment(orm, and(matchSearchText('equipment', searchText), isUsable), page);
}

/** Finds other equipment with `code`, in any letter case. */
export async function findEquipmentSharingCode(
  orm: Orm,
  code: string,
  ownId: string | undefined,
): Promise<EquipmentSummary | null> {
  if (!code) return null;
  const isOther = ownId ? ne(equipment.id, ownId) : undefined;
  const condition = and(eq(ignoreCase(equipment.code), code), isOther);
  const [match] = await listEquipment(orm, condition, { limit: 1, offset: 0 });
  return match ?? null;
}

export interface EquipmentDetails {
  equipment: Equipment;
  locationPath: Location[];
  /** Other equipment with the same code, which two offline devices can create. */
  duplicate: EquipmentSummary | null;
  canUse: boolean;
}

export function useEquipmentDetails(id: string): LocalQuery<EquipmentDetails | null> {
  const viewer = useViewer();
  return useLocalQuery(['equipmentDetails', id, viewer], async (orm) => {
    const row = await findRow(orm, 'equipment', id);
    return (
      row && {
        equipment: row,
        locationPath: await loadLocationPath(orm, row.locationId),
        duplicate: await findEquipmentSharingCode(orm, row.code, id),
        canUse: await canUseEquipment(orm, viewer, id),
      }
    );
  });
}
