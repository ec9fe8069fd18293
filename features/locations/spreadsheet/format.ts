import type {
  Column,
  ExportTable,
  FormatContext,
  ImportFormat,
  ImportPlan,
  ParsedRow,
} from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { matchSearchText } from '@/lib/database/search';
import { type Location, locations } from '@/lib/database/tables/locations';
import { RuleError } from '@/lib/errors';
import { MAX_LIST_TEXT_LENGTH } from '@/lib/import/columns';
import { buildKey, collectKeys } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';
import { ImportPlanner } from '@/lib/import/planner';
import { refusePlannedCycle, TreeRows } from '@/lib/import/trees';

import { findAbbreviation, LocationDirectory, splitPath } from './directory';
import { MAX_TYPED_DECIMALS } from '../rules';

const COLUMNS = [
  {
    key: 'name',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Name', 'Location name', 'Location'],
      fr: ['Nom', 'Nom de l’emplacement', 'Emplacement', 'Libellé', 'Désignation', 'Lieu'],
    },
  },
  {
    key: 'parent',
    kind: 'text',
    maxLength: MAX_LIST_TEXT_LENGTH,
    headers: {
      en: ['Parent location', 'Parent', 'Inside', 'Parent name', 'Site'],
      fr: ['Emplacement parent', 'Dans', 'Lieu parent', 'Rattaché à'],
    },
  },
  {
    key: 'lat',
    kind: 'number',
    min: -90,
    max: 90,
    maxDecimals: MAX_TYPED_DECIMALS,
    headers: { en: ['Latitude', 'Lat'], fr: ['Latitude'] },
  },
  {
    key: 'lng',
    kind: 'number',
    min: -180,
    max: 180,
    maxDecimals: MAX_TYPED_DECIMALS,
    headers: { en: ['Longitude', 'Lng', 'Lon', 'Long'], fr: ['Longitude'] },
  },
] as const satisfies Column[];

type LocationRow = ParsedRow<typeof COLUMNS>;

async function planImport(
  orm: Orm,
  rows: LocationRow[],
  context: FormatContext,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(COLUMNS, context);
  const directory = await LocationDirectory.load(orm);
  const matcher = new RowMatcher();
  const getParentName = ({ values }: LocationRow): string | undefined =>
    splitPath(values.parent ?? '').at(-1);
  const tree = new TreeRows(rows, context, getParentName, ({ values: { name } }) => [
    name,
    typeof name === 'string' && findAbbreviation(name),
  ]);
  const siteNames = collectKeys(rows.map(({ values }) => (values.parent ? null : values.name)));

  /** Rooms of different buildings may share a name, so a location is known by its parent too. */
  function listCandidates({ values }: LocationRow, parentIds: string[]): readonly Location[] {
    const namesakes = directory.byName.find(values.name);
    if (values.parent === undefined) return namesakes;
    const siblings = namesakes.filter(({ parentId }) => parentId && parentIds.includes(parentId));
    if (siblings.length > 0 || (values.parent && siteNames.has(buildKey(values.name)))) {
      return siblings;
    }
    // A site takes the row's parent: an earlier import of equipment may have created it.
    return namesakes.filter(({ id, parentId }) => !parentId && !parentIds.includes(id));
  }

  return planner.planRows(tree.sortedRows, (row) => {
    const { name, parent, lat = null, lng = null } = row.values;
    const parentIds = directory.findIds(parent);
    const isPath = getParentName(row) !== parent;
    tree.checkParent(row, parent, isPath || parentIds.length > 0);
    if ((lat === null) !== (lng === null)) throw new RuleError('locations.incompleteCoordinates');

    const newParentId =
      parentIds.length > 1 ? null : directory.resolveId(planner, 'parent', parent);
    const base = matcher.match({
      line: row.line,
      key: buildKey(name, newParentId ?? parent),
      candidates: listCandidates(row, parentIds),
      isUnchanged: (location) => !planner.hasChanges(location, { name, lat, lng }),
    });
    const parentId = newParentId ?? directory.resolveId(planner, 'parent', parent, base?.parentId);
    if (base && parentId !== base.parentId) {
      refusePlannedCycle(base.id, parentId, (id) => directory.byId.get(id)?.parentId);
    }
    const saved = planner.save('locations', base, { name, parentId, lat, lng });
    if (base) Object.assign(base, saved.changes);
    else matcher.claim(directory.add({ id: saved.id, name, parentId }).id);
    return { ...saved, label: name, detail: directory.formatPath(parentId) };
  });
}

/** Lists each location after its parent. */
export async function exportLocations(orm: Orm, searchText: string): Promise<ExportTable> {
  const directory = await LocationDirectory.load(orm);
  const records = await orm
    .select()
    .from(locations)
    .where(matchSearchText('locations', searchText));
  const rows = records
    .map(({ id, name, parentId, lat, lng }) => ({
      sortKey: buildKey(...splitPath(directory.formatPath(id))),
      values: { name, parent: directory.formatPath(parentId), lat, lng },
    }))
    .sort(({ sortKey: left }, { sortKey: right }) => Number(left > right) - Number(left < right));
  return { columns: COLUMNS, rows };
}

export const locationFormat: ImportFormat<typeof COLUMNS> = {
  name: 'locations',
  labelKey: 'shortcuts.locations',
  icon: 'place',
  module: 'equipment',
  columns: COLUMNS,
  planImport,
  loadExport: (orm) => exportLocations(orm, ''),
};
