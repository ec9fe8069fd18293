import { desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Status } from '@/data/statuses';
import type { Orm } from '@/lib/database/database';
import { ignoreCase, matchPage, type Page } from '@/lib/database/queries';
import { matchLeadingSearchText, matchPagedSearchText } from '@/lib/database/search';
import { contracts } from '@/lib/database/tables/contracts';
import { documents } from '@/lib/database/tables/documents';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { items } from '@/lib/database/tables/inventory';
import { locations } from '@/lib/database/tables/locations';
import { customers, suppliers } from '@/lib/database/tables/parties';
import { invoices, orders, quotes } from '@/lib/database/tables/trade';

import type { SearchableCollection } from './sources';

const PREVIEW_RESULT_COUNT = 4;
const PREVIEW_PAGE = { limit: PREVIEW_RESULT_COUNT + 1, offset: 0 };
const WORK_ORDER = desc(interventions.createdAt);

interface ResultFields {
  id: string;
  title: string;
  subtitle?: string | null;
  code?: string | null;
  status?: Status;
}

export interface SearchResult extends ResultFields {
  collection: SearchableCollection;
  /** Set on the first result of each collection in a search across several. */
  group?: { hasMore: boolean };
}

type Search = (orm: Orm, condition: SQL, page: Page) => Promise<ResultFields[]>;

function buildPartySearch(table: typeof customers): Search {
  return (orm, condition, { limit, offset }) =>
    orm
      .select({ id: table.id, title: table.name, subtitle: table.contact })
      .from(table)
      .where(condition)
      .orderBy(ignoreCase(table.name))
      .limit(limit)
      .offset(offset);
}

function buildAgreementSearch(table: typeof quotes | typeof contracts): Search {
  const partyName = sql<string>`coalesce(${customers.name}, ${suppliers.name}, '')`;
  const isContract = 'end' in table;
  return (orm, condition, { limit, offset }) =>
    orm
      .select({
        id: sql<string>`${table.id}`,
        title: sql<string>`coalesce(nullif(${table.title}, ''), ${partyName})`,
        subtitle: sql<string | null>`iif(${table.title} = '', null, ${partyName})`,
        code: isContract ? table.reference : table.number,
      })
      .from(table)
      .leftJoin(customers, eq(customers.id, table.partyId))
      .leftJoin(suppliers, eq(suppliers.id, table.partyId))
      .where(condition)
      .orderBy(desc(isContract ? table.end : table.date), table.id)
      .limit(limit)
      .offset(offset);
}

const SEARCHES: Record<SearchableCollection, Search> = {
  equipment: (orm, condition, { limit, offset }) =>
    orm
      .select({
        id: equipment.id,
        title: equipment.name,
        subtitle: locations.name,
        code: equipment.code,
      })
      .from(equipment)
      .leftJoin(locations, eq(locations.id, equipment.locationId))
      .where(condition)
      .orderBy(ignoreCase(equipment.name))
      .limit(limit)
      .offset(offset),

  interventions: (orm, condition, page) =>
    orm
      .select({
        id: interventions.id,
        title: interventions.title,
        subtitle: equipment.name,
        code: interventions.number,
        status: interventions.status,
      })
      .from(interventions)
      .leftJoin(equipment, eq(equipment.id, interventions.equipmentId))
      .where(matchPage(interventions, condition, [WORK_ORDER], page))
      .orderBy(WORK_ORDER),

  items: (orm, condition, { limit, offset }) =>
    orm
      .select({ id: items.id, title: items.name, code: items.code })
      .from(items)
      .where(condition)
      .orderBy(ignoreCase(items.name))
      .limit(limit)
      .offset(offset),

  documents: (orm, condition, { limit, offset }) =>
    orm
      .select({ id: documents.id, title: documents.name })
      .from(documents)
      .where(condition)
      .orderBy(ignoreCase(documents.name))
      .limit(limit)
      .offset(offset),

  customers: buildPartySearch(customers),
  suppliers: buildPartySearch(suppliers),
  quotes: buildAgreementSearch(quotes),
  orders: buildAgreementSearch(orders),
  invoices: buildAgreementSearch(invoices),
  contracts: buildAgreementSearch(contracts),
};

async function listResults(
  orm: Orm,
  collection: SearchableCollection,
  condition: SQL | undefined,
  page: Page,
): Promise<SearchResult[]> {
  const rows = condition ? await SEARCHES[collection](orm, condition, page) : [];
  return rows.map((row) => ({ ...row, collection }));
}

/** Blank `searchText` finds nothing. */
export async function searchCollection(
  orm: Orm,
  collection: SearchableCollection,
  searchText: string,
  page: Page,
): Promise<SearchResult[]> {
  const condition = await matchPagedSearchText(orm, collection, searchText);
  return listResults(orm, collection, condition, page);
}

/** The history of work grows without limit, and its latest rows usually fill a preview. */
async function matchPreview(
  orm: Orm,
  collection: SearchableCollection,
  searchText: string,
): Promise<SQL | undefined> {
  const options = { order: WORK_ORDER, minimumCount: PREVIEW_PAGE.limit };
  const latestMatches =
    collection === 'interventions'
      ? await matchLeadingSearchText(orm, collection, searchText, options)
      : undefined;
  return latestMatches ?? matchPagedSearchText(orm, collection, searchText);
}

/** Lists the first few results of each collection, so that no collection hides the others. */
export async function searchCollections(
  orm: Orm,
  collections: SearchableCollection[],
  searchText: string,
): Promise<SearchResult[]> {
  const results: SearchResult[] = [];
  for (const collection of collections) {
    const condition = await matchPreview(orm, collection, searchText);
    const [first, ...others] = await listResults(orm, collection, condition, PREVIEW_PAGE);
    if (!first) continue;
    const group = { hasMore: others.length === PREVIEW_RESULT_COUNT };
    results.push({ ...first, group }, ...others.slice(0, PREVIEW_RESULT_COUNT - 1));
  }
  return results;
}
