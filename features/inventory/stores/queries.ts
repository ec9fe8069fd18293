import { eq, getTableColumns } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { ignoreCase, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type Store, stores } from '@/lib/database/tables/inventory';
import { locations } from '@/lib/database/tables/locations';

export interface StoreSummary extends Store {
  locationName: string | null;
}

export function searchStores(orm: Orm, searchText: string, page: Page): Promise<StoreSummary[]> {
  return orm
    .select({ ...getTableColumns(stores), locationName: locations.name })
    .from(stores)
    .leftJoin(locations, eq(locations.id, stores.locationId))
    .where(matchSearchText('stores', searchText))
    .orderBy(ignoreCase(stores.name))
    .limit(page.limit)
    .offset(page.offset);
}
