import { eq } from 'drizzle-orm';

import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { findEquipmentSharingCode } from './queries';
import type { EquipmentValues } from './rules';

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
    if (!base) return writer.create('equipment', values);
    await writer.update('equipment', base, values);
    return base.id;
  });
}

export function deleteEquipment(workspace: Workspace, base: Equipment): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const workCount = await writer.orm.$count(
      interventions,
      eq(interventions.equipmentId, base.id),
    );
    const childCount = await writer.orm.$count(equipment, eq(equipment.parentId, base.id));
    if (workCount + childCount > 0) throw new RuleError('equipment.hasDependants');
    await writer.delete('equipment', base);
  });
}
