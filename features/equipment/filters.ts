import { and, type SQL } from 'drizzle-orm';

import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';
import { locations } from '@/lib/database/tables/locations';
import { matchSubtree } from '@/lib/database/trees';

export interface EquipmentFilters {
  searchText: string;
  /** Includes the locations inside it. */
  locationId: string | null;
  /** Includes sub-assemblies at any depth. */
  parentId: string | null;
}

export const NO_FILTERS: EquipmentFilters = { searchText: '', locationId: null, parentId: null };

export function matchEquipmentFilters({
  searchText,
  locationId,
  parentId,
}: EquipmentFilters): SQL | undefined {
  return and(
    matchSearchText('equipment', searchText),
    locationId ? matchSubtree(equipment.locationId, locations, locationId) : undefined,
    parentId ? matchSubtree(equipment.parentId, equipment, parentId) : undefined,
  );
}
