import { eq } from 'drizzle-orm';

import type { Payload } from '@/lib/api/types';
import { equipment } from '@/lib/database/tables/equipment';
import { type Location, locations } from '@/lib/database/tables/locations';
import { refuseCycle } from '@/lib/database/trees';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

/** Creates a location when `base` is null. Resolves to its id. */
export function saveLocation(
  workspace: Workspace,
  values: Payload<'locations'>,
  base: Location | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create('locations', values);
    if (values.parentId && values.parentId !== base.parentId) {
      await refuseCycle(writer.orm, locations, base.id, values.parentId);
    }
    await writer.update('locations', base, values);
    return base.id;
  });
}

export function deleteLocation(workspace: Workspace, base: Location): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const childCount = await writer.orm.$count(locations, eq(locations.parentId, base.id));
    const equipmentCount = await writer.orm.$count(equipment, eq(equipment.locationId, base.id));
    if (childCount + equipmentCount > 0) throw new RuleError('locations.notEmpty');
    await writer.delete('locations', base);
  });
}
