import { and, eq, getTableColumns, ne, not, or, type SQL, sql } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { loadLocationPath, matchUsableLocation } from '@/features/locations';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow, hasMember, ignoreCase, type Page } from '@/lib/database/queries';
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
function matchUsableEquipment(viewer: Viewer): SQL | undefined {
  const isInLocations = matchUsableLocation(equipment.locationId, viewer);
  if (!isInLocations) return undefined;
  const grantedIds = JSON.stringify(listGrantedIds(viewer, 'equipment', 'use'));
  const isAssigned = sql`exists (select 1 from ${interventions}
    where ${interventions.equipmentId} = ancestor.id
    and ${hasMember(interventions.assigneeIds, viewer.user.id)})`;
  const hasUsableAncestor = sql`exists (
    with recursive ancestor(id) as (
      select ${equipment}.id
      union select node."parentId" from ${equipment} node join ancestor on node.id = ancestor.id
    ) select 1 from ancestor
    where ancestor.id in (select value from json_each(${grantedIds})) or ${isAssigned})`;
  return or(isInLocations, hasUsableAncestor);
}

export async function canUseEquipment(orm: Orm, viewer: Viewer, id: string): Promise<boolean> {
  return (await orm.$count(equipment, and(eq(equipment.id, id), matchUsableEquipment(viewer)))) > 0;
}

/** Matches the usable equipment outside the subtree of `excludedRootId`. */
export function matchEquipmentChoices(viewer: Viewer, excludedRootId?: string): SQL | undefined {
  return and(
    matchUsableEquipment(viewer),
    excludedRootId ? not(matchSubtree(equipment.id, equipment, excludedRootId)) : undefined,
  );
}

export const hasChildren = sql`coalesce((
  select true from ${equipment} child where child."parentId" = ${equipment}.id), false)`;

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

export async function loadEquipmentDetails(
  orm: Orm,
  viewer: Viewer,
  id: string,
): Promise<EquipmentDetails | null> {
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
}

export function useEquipmentDetails(id: string): LocalQuery<EquipmentDetails | null> {
  const viewer = useViewer();
  return useLocalQuery(['equipmentDetails', id, viewer], (orm) =>
    loadEquipmentDetails(orm, viewer, id),
  );
}
