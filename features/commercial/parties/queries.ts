import type { SQL } from 'drizzle-orm';

import type { PartyType } from '@/data/commercial';
import type { Orm } from '@/lib/database/database';
import { ignoreCase, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type Party, PARTY_COLLECTIONS, PARTY_TABLES } from '@/lib/database/tables/parties';

function matchParties(partyType: PartyType, searchText: string): SQL | undefined {
  return matchSearchText(PARTY_COLLECTIONS[partyType], searchText);
}

export function listParties(
  orm: Orm,
  partyType: PartyType,
  searchText: string,
  page: Page,
): Promise<Party[]> {
  const table = PARTY_TABLES[partyType];
  return orm
    .select()
    .from(table)
    .where(matchParties(partyType, searchText))
    .orderBy(ignoreCase(table.name), table.id)
    .limit(page.limit)
    .offset(page.offset);
}
