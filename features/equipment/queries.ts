import { and, eq, getTableColumns, ne, not, or, type SQL, sql } from 'drizzle-orm';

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
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { type Location, locations } from '@/lib/database/tables/locations';
import { matchSubtree } from '@/lib/database/trees';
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

/** Matches the usable equipment outside the subtree of `excludedRootId`. */
export async function matchEquipmentChoices(
  orm: Orm,
  viewer: Viewer,
  excludedRootId?: string,
): Promise<SQL | undefined> {
  return and(
    await matchUsableEquipment(orm, viewer),
    excludedRootId ? not(matchSubtree(equipment.id, equipment, excludedRootId)) : undefined,
  );
}

export const hasChildren = sql`${equipment.id} in (select "parentId" from ${equipment})`;

export type EquipmentNode = Equipment & { childCount: number };

export function listChildNodes(orm: Orm, parentId: string, page: Page): Promise<EquipmentNode[]> {
  // Drizzle would write `equipment.id` without its table here, which would mean `child.id`.
  const childCount = sql<number>`(
    select count(*) from ${equipment} child where child."parentId" = ${equipment}.id)`;
  return orm
    .select({ ...getTableColumns(equipment), childCount })
    .from(equipment)
    .where(eq(equipment.parentId, parentId))
    .orderBy(ignoreCase(equipment.name))
    .limit(page.limit)
    .offset(page.offset);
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
  parent: Equipment | null;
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
        parent: row.parentId ? await findRow(orm, 'equipment', row.parentId) : null,
        locationPath: await loadLocationPath(orm, row.locationId),
        duplicate: await findEquipmentSharingCode(orm, row.code, id),
        canUse: await canUseEquipment(orm, viewer, id),
      }
    );
  });
}
