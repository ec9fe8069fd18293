import { sql } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import type { Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';
import { locations } from '@/lib/database/tables/locations';

import { listLocations } from './queries';

export interface LocationNode {
  id: string;
  name: string;
  depth: number;
  childCount: number;
  /** Of the location itself, without the locations inside it. */
  equipmentCount: number;
  /** Set on search results, which are shown without their ancestors. */
  parentPath?: string;
}

/** Lists the tree depth first, without what lies under `collapsedIds`. */
export function listLocationTree(
  orm: Orm,
  collapsedIds: string[],
  page: Page,
): Promise<LocationNode[]> {
  // In a recursive query, `order by` picks the next row to expand: the deepest, then by name.
  const tree = sql`(
    with recursive tree(id, name, depth) as (
      select id, name collate nocase, 0 from ${locations} where "parentId" is null
      union all
      select child.id, child.name, tree.depth + 1
      from ${locations} child join tree on child."parentId" = tree.id
      where tree.id not in (select value from json_each(${JSON.stringify(collapsedIds)}))
      order by 3 desc, 2
      limit ${page.limit} offset ${page.offset}
    ) select * from tree) node`;
  return orm
    .select({
      id: sql<string>`node.id`,
      name: sql<string>`node.name`,
      depth: sql<number>`node.depth`,
      childCount: sql<number>`(select count(*) from ${locations} where "parentId" = node.id)`,
      equipmentCount: sql<number>`(select count(*) from ${equipment} where "locationId" = node.id)`,
    })
    .from(tree);
}

export async function searchLocationNodes(
  orm: Orm,
  searchText: string,
  page: Page,
): Promise<LocationNode[]> {
  const summaries = await listLocations(orm, matchSearchText('locations', searchText), page);
  return summaries.map((summary) => ({ ...summary, depth: 0, childCount: 0, equipmentCount: 0 }));
}
