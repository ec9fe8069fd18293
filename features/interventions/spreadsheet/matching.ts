import { or } from 'drizzle-orm';

import type { Machine } from '@/features/equipment';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import { getInstantPrefix } from '@/lib/import/changes';
import { buildKey, loadByText, TextIndex } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';

import type { WorkRow } from './columns';
import { buildDateTest } from './history';

export type WorkMatcher = (
  row: WorkRow,
  machines: readonly Machine[],
  isUnchanged: (work: Intervention) => boolean,
) => Intervention | null;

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
  const byTitle = new TextIndex(records, (work) => work.equipmentId + work.title);
  const matcher = new RowMatcher();

  return ({ line, values }, machines, isUnchanged) => {
    const namesakes = machines.flatMap(({ id }) => byTitle.find(id + values.title));
    const matches = namesakes.filter(buildDateTest(values));
    // A file from elsewhere may use the same number for other work.
    const numbered = byNumber
      .find(values.number)
      .find((work) =>
        values.createdAt
          ? work.createdAt.startsWith(getInstantPrefix(values.createdAt))
          : namesakes.includes(work),
      );
    const isNumberTrusted = numbered && (matches.length === 0 || matches.includes(numbered));
    const { createdAt, plannedStart, plannedEnd, completedAt } = values;
    const dates = [createdAt, plannedStart, plannedEnd, completedAt];
    return matcher.match({
      line,
      key: buildKey(values.number, values.title, ...dates, ...machines.map(({ id }) => id)),
      candidates: isNumberTrusted ? [...new Set([numbered, ...matches])] : matches,
      isUnchanged,
      preferred: numbered,
    });
  };
}
