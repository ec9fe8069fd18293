/** One row for each step. A procedure is imported whole or not at all. */
import { MODULE_ICONS } from '@/data/modules';
import { normalizeParagraph } from '@/lib/csv/text';
import type {
  Column,
  ExportTable,
  FormatContext,
  ImportFormat,
  ImportPlan,
  ParsedRow,
} from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS } from '@/lib/database/queries';
import { searchRecords } from '@/lib/database/search';
import { type Procedure, procedures, type Step } from '@/lib/database/tables/procedures';
import { RuleError } from '@/lib/errors';
import { buildKey, loadByText, TextIndex } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';
import { ImportPlanner, type RowOutcome } from '@/lib/import/planner';

import { MAX_STEP_COUNT } from './rules';

const COLUMNS = [
  {
    key: 'name',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Procedure', 'Procedure name', 'Checklist', 'Name', 'Title'],
      fr: ['Procédure', 'Gamme', 'Mode opératoire', 'Nom', 'Titre'],
    },
  },
  {
    key: 'position',
    kind: 'number',
    min: 0,
    headers: {
      en: ['Step number', 'Step no', 'Order', 'Sequence', 'Number', 'No'],
      fr: ['Numéro d’étape', 'N° d’étape', 'Ordre', 'Numéro', 'N°'],
    },
  },
  {
    key: 'steps',
    kind: 'paragraph',
    headers: {
      en: ['Instruction', 'Step text', 'Task', 'Description', 'Step', 'Steps'],
      fr: ['Instruction', 'Opération', 'Tâche', 'Consigne', 'Étape', 'Étapes'],
    },
  },
  {
    key: 'required',
    kind: 'boolean',
    headers: { en: ['Required', 'Mandatory'], fr: ['Obligatoire', 'Requis', 'Requise'] },
  },
] as const satisfies Column[];

type StepRow = ParsedRow<typeof COLUMNS>;

/** Gives each row its procedure's rows. A step number that repeats starts another of that name. */
function groupRows(rows: StepRow[]): Map<StepRow, StepRow[]> {
  const openGroups = new Map<string, { rows: StepRow[]; positions: Set<unknown> }>();
  const groups = new Map<StepRow, StepRow[]>();
  for (const row of rows) {
    const { name, position } = row.values;
    let group = openGroups.get(buildKey(name));
    if (!group || (typeof position === 'number' && group.positions.has(position))) {
      group = { rows: [], positions: new Set() };
      openGroups.set(buildKey(name), group);
    }
    group.rows.push(row);
    group.positions.add(position);
    groups.set(row, group.rows);
  }
  return groups;
}

/** A step whose text is in `storedSteps` keeps its id, and its setting unless the row gives one. */
function buildSteps(rows: StepRow[], storedSteps: Step[], createId: () => string): Step[] {
  const isNumbered = rows.every(({ values }) => typeof values.position === 'number');
  const getPosition = ({ line, values }: StepRow): number =>
    isNumbered ? (values.position ?? 0) : line;
  const unusedSteps = [...storedSteps];
  return [...rows]
    .sort((first, second) => getPosition(first) - getPosition(second))
    .flatMap(({ values: { steps: text, required } }) => {
      if (!text) return [];
      const index = unusedSteps.findIndex((step) => normalizeParagraph(step.text) === text);
      const [step = { id: createId(), text, required: true }] =
        index < 0 ? [] : unusedSteps.splice(index, 1);
      return { ...step, required: required ?? step.required };
    });
}

async function planImport(orm: Orm, rows: StepRow[], context: FormatContext): Promise<ImportPlan> {
  const planner = new ImportPlanner(COLUMNS, context);
  const names = rows.map(({ values }) => values.name);
  const records = await loadByText(orm, 'procedures', [procedures.name], names);
  const recordsByName = new TextIndex(records, ({ name }) => name);
  const invalidRows = new TextIndex(context.invalidRows, ({ values }) => values.name as string);
  const matcher = new RowMatcher();
  const groups = groupRows(rows);
  const outcomes = new Map<StepRow[], RowOutcome>();

  function planProcedure({ line, values: { name } }: StepRow, group: StepRow[]): RowOutcome {
    const [invalidRow] = invalidRows.find(name);
    if (invalidRow) throw new RuleError('formats.errors.invalidStep', { line: invalidRow.line });
    if (group.length > MAX_STEP_COUNT) {
      throw new RuleError('formats.errors.tooManySteps', { limit: MAX_STEP_COUNT });
    }
    const buildValues = (base: Procedure | null) => {
      const steps = buildSteps(group, base?.steps ?? [], context.createUuid);
      return { name, steps: steps.length > 0 ? steps : null };
    };
    const base = matcher.match({
      line,
      key: buildKey(name),
      candidates: recordsByName.find(name),
      isUnchanged: (procedure) => !planner.hasChanges(procedure, buildValues(procedure)),
    });
    const values = buildValues(base);
    if (!base && !values.steps) throw new RuleError('formats.errors.stepRequired');
    return { ...planner.save('procedures', base, values), label: name };
  }

  return planner.planRows(rows, (row) => {
    const group = groups.get(row) ?? [];
    const [firstRow = row] = group;
    if (row === firstRow) outcomes.set(group, planProcedure(row, group));
    const outcome = outcomes.get(group);
    if (outcome) return { ...outcome, detail: row.values.steps ?? undefined };
    const line = invalidRows.find(row.values.name)[0]?.line ?? firstRow.line;
    throw new RuleError('formats.errors.invalidStep', { line });
  });
}

export async function exportProcedures(orm: Orm, searchText: string): Promise<ExportTable> {
  const records = (await searchRecords(orm, 'procedures', searchText, ALL_ROWS)) as Procedure[];
  const rows = records.flatMap(({ name, steps }) => {
    if (steps.length === 0) return { values: { name, position: 1 } };
    return steps.map(({ text, required }, index) => ({
      values: { name, position: index + 1, steps: text, required },
    }));
  });
  return { columns: COLUMNS, rows };
}

export const procedureFormat: ImportFormat<typeof COLUMNS> = {
  name: 'procedures',
  labelKey: 'modules.procedures',
  icon: MODULE_ICONS.procedures,
  module: 'procedures',
  columns: COLUMNS,
  planImport,
  loadExport: (orm) => exportProcedures(orm, ''),
};
