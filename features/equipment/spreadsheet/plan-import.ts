import { sql } from 'drizzle-orm';

import { LocationDirectory } from '@/features/locations';
import type { FormatContext, ImportPlan, ParsedRow } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { joinParts } from '@/lib/format';
import { CodedRecordIndex } from '@/lib/import/coded-records';
import { CellError } from '@/lib/import/errors';
import { buildKey, type OptionalText, pickRecord, TextIndex } from '@/lib/import/lookup';
import { preferCandidates, RowMatcher } from '@/lib/import/matcher';
import { ImportPlanner } from '@/lib/import/planner';
import { refusePlannedCycle, TreeRows } from '@/lib/import/trees';

import { mergeCharacteristics } from './characteristics';
import { COLUMNS } from './columns';
import { findMachines, loadEquipmentByText } from './directory';

type EquipmentRow = ParsedRow<typeof COLUMNS>;

/** Resolves to the parent ids of `records` and of all their ancestors, by id. */
async function loadParentIds(orm: Orm, records: Equipment[]): Promise<Map<string, OptionalText>> {
  const childIds = records.filter(({ parentId }) => parentId).map(({ id }) => id);
  const pairs = await orm.values<[string, string | null]>(sql`
    with recursive tree(id, "parentId") as (
      select id, "parentId" from ${equipment}
      where id in (select value from json_each(${JSON.stringify(childIds)}))
      union select parent.id, parent."parentId"
      from ${equipment} parent join tree on parent.id = tree."parentId"
    ) select * from tree`);
  return new Map(pairs);
}

function getParentText({ values }: EquipmentRow): OptionalText {
  return values.parentCode ?? values.parent;
}

export async function planImport(
  orm: Orm,
  rows: EquipmentRow[],
  context: FormatContext,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(COLUMNS, context);
  const locations = await LocationDirectory.load(orm);
  const texts = rows.flatMap((row) => [row.values.name, row.values.code, getParentText(row)]);
  const records = await loadEquipmentByText(orm, texts);
  const parentIdsById = await loadParentIds(orm, records);
  const fileCodes = rows.map(({ values }) => values.code);
  const index = new CodedRecordIndex(records, fileCodes);
  const byLocationAndName = new TextIndex(
    records,
    ({ locationId, name }) => (locationId ?? '') + name,
  );
  const tree = new TreeRows(rows, context, getParentText);
  const matcher = new RowMatcher();

  /** Of several namesakes, the parent is the one in the row's location. */
  function listParents(row: EquipmentRow, locationIds: string[]): readonly Equipment[] {
    const { parent, parentCode } = row.values;
    const parents = findMachines(index, parent, parentCode);
    const isFound = !getParentText(row) || parents.length > 0;
    tree.checkParent(row, getParentText(row), isFound);
    if (!isFound) {
      throw new CellError(parentCode ? 'parentCode' : 'parent', 'formats.errors.unknown.parent');
    }
    return parents.length === 1
      ? parents
      : preferCandidates(parents, ({ locationId }) => locationIds.includes(locationId ?? ''));
  }

  /** Without a code, a machine is known by its name, its location and its parent. */
  function matchRecord(
    { line, values, extras }: EquipmentRow,
    locationIds: string[],
    parentIds: string[],
  ): Equipment | null {
    const { name, code, location, criticality } = values;
    const isInLocation = ({ locationId }: Equipment): boolean =>
      location ? locationIds.includes(locationId ?? '') : locationId === null;
    const isUnderParent = ({ parentId }: Equipment): boolean =>
      parentIds.length > 0 ? parentIds.includes(parentId ?? '') : parentId === null;
    const listLocatedNamesakes = (): Equipment[] =>
      [...locationIds, ''].flatMap((locationId) => byLocationAndName.find(locationId + name));
    const isPlausible = (record: Equipment): boolean =>
      (parentIds.length === 0 || !record.parentId || isUnderParent(record)) &&
      !(parentIds.length === 1 && parentIds[0] === record.id);
    const candidates = index.listCandidates(values, (namesakes) =>
      (location && namesakes.length > 0 ? listLocatedNamesakes() : namesakes).filter(isPlausible),
    );
    const locatedCandidates = preferCandidates(candidates, isUnderParent);
    return matcher.match({
      line,
      key: code ? buildKey(code) : buildKey(name, location, parentIds.join()),
      candidates:
        location === undefined
          ? locatedCandidates
          : preferCandidates(locatedCandidates, isInLocation),
      isUnchanged: (record) =>
        !planner.hasChanges(record, { name, code, criticality }) &&
        mergeCharacteristics(record.characteristics, extras).changedHeaders.length === 0,
    });
  }

  return planner.planRows(tree.sortedRows, (row) => {
    const { name, code, location, criticality } = row.values;
    const locationIds = locations.findIds(location);
    const parents = listParents(row, locationIds);
    const parentIds = parents.map(({ id }) => id);
    const base = matchRecord(row, locationIds, parentIds);

    const keepsParent = !!base?.parentId && parentIds.includes(base.parentId);
    const parent = keepsParent ? undefined : pickRecord(parents, 'parent');
    if (base) refusePlannedCycle(base.id, parent?.id, (id) => parentIdsById.get(id));
    // A new sub-assembly without a location of its own takes its parent's.
    const locationId =
      locations.resolveId(planner, 'location', location, base?.locationId) ??
      (base ? null : parent?.locationId);
    const { characteristics, changedHeaders } = mergeCharacteristics(
      base?.characteristics ?? [],
      row.extras,
    );
    const values = { name, code, locationId, parentId: parent?.id, criticality };
    const saved = planner.save('equipment', base, { ...values, characteristics });

    if (base) index.update(base, saved.changes);
    else index.add({ code: '', locationId: null, ...saved.changes, id: saved.id } as Equipment);
    matcher.claim(saved.id);
    if (parent) parentIdsById.set(saved.id, parent.id);
    return {
      label: name,
      detail: joinParts(code, locations.formatPath(locationId)),
      isNew: saved.isNew,
      changedColumns: saved.changedColumns.flatMap((key) =>
        key === 'characteristics' ? changedHeaders : key,
      ),
    };
  });
}
