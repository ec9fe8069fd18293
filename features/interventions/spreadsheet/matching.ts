import { or } from 'drizzle-orm';

import { FINISHED_STATUSES } from '@/data/statuses';
import type { Machine } from '@/features/equipment';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import { getInstantPrefix } from '@/lib/import/changes';
import { buildKey, loadByText, TextIndex } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';

import type { WorkRow } from './columns';
import { buildDateTest, getFileStatus } from './history';

const DATE_FIELDS = ['createdAt', 'plannedStart', 'plannedEnd', 'completedAt'] as const;
const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

type DateField = (typeof DATE_FIELDS)[number];

export type WorkMatcher = (
  row: WorkRow,
  machines: readonly Machine[],
  isUnchanged: (work: Intervention) => boolean,
) => Intervention | null;

function buildOriginKey({
  title,
  equipment,
  equipmentCode,
  location,
  createdAt,
}: WorkRow['values']): string {
  return buildKey(title, equipment, equipmentCode, location, createdAt);
}

/** Work is known by its title, equipment and dates, or else by its number. */
export async function loadWorkMatcher(
  orm: Orm,
  rows: WorkRow[],
  equipmentIds: string[],
): Promise<WorkMatcher> {
  const { title, number, equipmentId } = interventions;
  const numbers = rows.flatMap(({ values }) => values.number ?? []);
  const texts = [...numbers, ...rows.map(({ values }) => values.title)];
  const isRelevant = or(isAnyOf(equipmentId, equipmentIds), isAnyOf(number, numbers));
  const records = await loadByText(orm, 'interventions', [title, number], texts, isRelevant);
  const byNumber = new TextIndex(records, (work) => work.number);
  const indexes = new Map<DateField | undefined, TextIndex<Intervention>>();
  const matcher = new RowMatcher();
  let rowsByOrigin: TextIndex<WorkRow> | undefined;

  /** One machine can have thousands of jobs of one title, so a date narrows them first. */
  function listNamesakes({ id }: Machine, values: WorkRow['values']): readonly Intervention[] {
    const isFinished = FINISHED_STATUSES.includes(getFileStatus(values) ?? 'planned');
    const field = DATE_FIELDS.find(
      (name) => values[name] && (isFinished || name !== 'completedAt'),
    );
    const getText = (machineId: string, work: Intervention | typeof values): string =>
      [machineId, field && work[field]?.slice(0, MINUTE_PREFIX_LENGTH), work.title].join();
    const index =
      indexes.get(field) ?? new TextIndex(records, (work) => getText(work.equipmentId, work));
    indexes.set(field, index);
    return index.find(getText(id, values));
  }

  /** Work may be rescheduled after an import. Its creation date then identifies it, if unique. */
  function listMatches(machines: readonly Machine[], values: WorkRow['values']): Intervention[] {
    const namesakes = machines.flatMap((machine) => listNamesakes(machine, values));
    const matches = namesakes.filter(buildDateTest(values));
    if (matches.length > 0 || namesakes.length !== 1 || !values.createdAt) return matches;
    rowsByOrigin ??= new TextIndex(rows, (row) => buildOriginKey(row.values));
    return rowsByOrigin.find(buildOriginKey(values)).length === 1 ? namesakes : [];
  }

  return ({ line, values }, machines, isUnchanged) => {
    const matches = listMatches(machines, values);
    // A file from elsewhere may use the same number for other work.
    const numbered = byNumber
      .find(values.number)
      .find((work) =>
        values.createdAt
          ? work.createdAt.startsWith(getInstantPrefix(values.createdAt))
          : buildKey(work.title) === buildKey(values.title) &&
            machines.some(({ id }) => id === work.equipmentId),
      );
    const isNumberTrusted = numbered && (matches.length === 0 || matches.includes(numbered));
    const dates = DATE_FIELDS.map((field) => values[field]);
    return matcher.match({
      line,
      key: buildKey(values.number, values.title, ...dates, ...machines.map(({ id }) => id)),
      candidates: isNumberTrusted ? [...new Set([numbered, ...matches])] : matches,
      isUnchanged,
      preferred: numbered,
    });
  };
}
