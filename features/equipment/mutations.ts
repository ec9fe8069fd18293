import { eq } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { requireRow } from '@/lib/database/queries';
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { meters } from '@/lib/database/tables/meters';
import { preventivePlans } from '@/lib/database/tables/preventives';
import { refuseCycle } from '@/lib/database/trees';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { findEquipmentSharingCode } from './queries';
import type { EquipmentValues } from './rules';

/** The references that keep equipment from being deleted. */
const DEPENDANTS = [
  { name: 'interventions', table: interventions, column: interventions.equipmentId },
  { name: 'children', table: equipment, column: equipment.parentId },
  { name: 'meters', table: meters, column: meters.equipmentId },
  { name: 'plans', table: preventivePlans, column: preventivePlans.equipmentId },
] as const;

/** A new sub-assembly without a location of its own takes its parent's. */
async function resolveLocationId(orm: Orm, values: EquipmentValues): Promise<string | null> {
  if (values.locationId || !values.parentId) return values.locationId;
  return (await requireRow(orm, 'equipment', values.parentId)).locationId;
}

/** Creates equipment when `base` is null. Resolves to its id. */
export function saveEquipment(
  workspace: Workspace,
  values: EquipmentValues,
  base: Equipment | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (values.code !== base?.code) {
      const duplicate = await findEquipmentSharingCode(writer.orm, values.code, base?.id);
      if (duplicate) throw new RuleError('equipment.codeInUse', { name: duplicate.name });
    }
    if (!base) {
      const locationId = await resolveLocationId(writer.orm, values);
      return writer.create('equipment', { ...values, locationId });
    }
    if (values.parentId !== base.parentId) {
      await refuseCycle(writer.orm, equipment, base.id, values.parentId);
    }
    await writer.update('equipment', base, values);
    return base.id;
  });
}

export function unlinkTag(workspace: Workspace, base: Equipment): Promise<void> {
  return saveChanges(workspace, (writer) => writer.update('equipment', base, { tagId: null }));
}

export function deleteEquipment(workspace: Workspace, base: Equipment): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    for (const { name, table, column } of DEPENDANTS) {
      const dependantCount = await writer.orm.$count(table, eq(column, base.id));
      if (dependantCount > 0) throw new RuleError(`equipment.deleteBlocked.${name}`);
    }
    await writer.delete('equipment', base);
  });
}
