import { sql } from 'drizzle-orm';

import { EquipmentDirectory, type Machine } from '@/features/equipment';
import { MeterDirectory } from '@/features/meters';
import { getDateInZone } from '@/lib/calendar-dates';
import type { FormatContext, ImportPlan } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { meterReadings } from '@/lib/database/tables/meters';
import { type PreventivePlan, preventivePlans } from '@/lib/database/tables/preventives';
import { RuleError } from '@/lib/errors';
import { CellError, refuseFutureInstant } from '@/lib/import/errors';
import { buildKey, loadByText, pickRecord, TextIndex } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';
import { loadProcedureNames, loadQuestionnaireNames } from '@/lib/import/named-records';
import { loadPeopleDirectory } from '@/lib/import/people';
import { ImportPlanner } from '@/lib/import/planner';
import type { PlannedWrite } from '@/lib/import/writes';

import { COLUMNS, type PlanRow } from './columns';
import { applyLocalProgress } from '../local-progress';
import { deriveOccurrenceId, NO_SKIP, STARTING_POINT_FIELDS } from '../schedule';

/** The server's rules on what makes a plan due. */
function checkTriggers(plan: Partial<PreventivePlan>): void {
  const { intervalDays, calendar, meterId, meterInterval, firstDueDate } = plan;
  if (!meterId !== !meterInterval) throw new RuleError('formats.errors.incompleteMeter');
  if (!(intervalDays || calendar || meterId)) throw new RuleError('formats.errors.triggerRequired');
  if (calendar && (intervalDays || meterId)) throw new RuleError('formats.errors.mixedTriggers');
  if (calendar && !firstDueDate) {
    throw new CellError('firstDueDate', 'formats.errors.firstDateRequired');
  }
}

/** As in the form, a meter plan that is not due now counts from a reading of its meter. */
async function fillLastDoneValues(orm: Orm, writes: PlannedWrite[], now: string): Promise<void> {
  const requests = writes.flatMap(({ collection, base, values }) => {
    const plan: Partial<PreventivePlan> = { ...base, ...values };
    const isRestarted = 'lastDoneAt' in values || 'meterId' in values;
    const hasStart = plan.meterId && (plan.lastDoneAt ?? plan.firstDueDate);
    const needsValue = isRestarted && hasStart && !('lastDoneValue' in values);
    if (collection !== 'preventivePlans' || !needsValue) return [];
    return { values, lookup: [plan.meterId, plan.lastDoneAt ?? now] };
  });
  const selectValueAt = (instant: unknown) => sql`(
    select reading.value from ${meterReadings} reading
    where "meterId" = lookup.value ->> 0 and "takenAt" <= ${instant} order by "takenAt" desc limit 1)`;
  const results = await orm.values<[number | null]>(sql`
    select coalesce(${selectValueAt(sql`lookup.value ->> 1`)}, ${selectValueAt(now)})
    from json_each(${JSON.stringify(requests.map(({ lookup }) => lookup))}) lookup order by key`);
  requests.forEach(({ values }, index) => (values.lastDoneValue = results[index]?.[0] ?? null));
}

/** A row without a last-done date is compared by its reading. */
function isBeforeLastService({ values }: PlanRow, plan: PreventivePlan): boolean {
  if (!plan.lastDoneAt) return false;
  if (values.lastDoneAt) return values.lastDoneAt < plan.lastDoneAt;
  return (values.lastDoneValue ?? Infinity) < (plan.lastDoneValue ?? 0);
}

/** Loads the plans as their screens show them, with work closed since the last sync. */
async function loadPlans(
  orm: Orm,
  rows: PlanRow[],
  equipmentIds: string[],
  timeZone: string,
): Promise<PreventivePlan[]> {
  const { title, equipmentId } = preventivePlans;
  const titles = rows.map(({ values }) => values.title);
  const isRelevant = isAnyOf(equipmentId, equipmentIds);
  const plans = await loadByText(orm, 'preventivePlans', [title], titles, isRelevant);
  const sources = plans.map((plan) => ({ plan }));
  return (await applyLocalProgress(orm, sources, timeZone)).map(({ plan }) => plan);
}

export async function planImport(
  orm: Orm,
  rows: PlanRow[],
  context: FormatContext,
): Promise<ImportPlan> {
  const { now, timeZone } = context;
  const planner = new ImportPlanner(COLUMNS, context);
  const machines = await EquipmentDirectory.load(orm, planner, rows);
  const meters = await MeterDirectory.load(orm, machines.storedIds);
  const people = await loadPeopleDirectory(orm);
  const procedures = await loadProcedureNames(orm);
  const questionnaires = await loadQuestionnaireNames(orm);
  const plans = await loadPlans(orm, rows, machines.storedIds, timeZone);
  const plansByTitle = new TextIndex(plans, (plan) => plan.equipmentId + plan.title);
  const matcher = new RowMatcher();

  function resolveMeterId(name: string, machine: Machine, base: PreventivePlan | null): string {
    if (!context.enabledModules.includes('meters')) {
      throw new CellError('meter', 'formats.errors.metersDisabled');
    }
    const meter = pickRecord(meters.find([machine], name), 'meter', base?.meterId);
    const values = { equipmentId: machine.id, name, unit: '' };
    return (meter ?? meters.add({ id: planner.addRelated('meters', values), ...values })).id;
  }

  /** An old file must not undo the services done since. */
  function buildLastDone(row: PlanRow, base: PreventivePlan | null) {
    const { title, lastDoneAt, lastDoneValue } = row.values;
    refuseFutureInstant('lastDoneAt', lastDoneAt, now);
    // An export drops the milliseconds of the plan's own date.
    const isSameDate = base && lastDoneAt && !planner.hasChanges(base, { lastDoneAt });
    if (!base || isSameDate || !isBeforeLastService(row, base))
      return { lastDoneAt, lastDoneValue };
    planner.addNote('formats.notes.lastDoneKept', title, base.id);
    return {};
  }

  function buildValues(row: PlanRow, machine: Machine, base: PreventivePlan | null) {
    const { title, intervalDays, calendar, meterInterval, leadDays, durationMinutes } = row.values;
    const { meter, assignee, procedure, questionnaire, firstDueDate, lastDoneAt } = row.values;
    const currentIds = base?.assigneeId ? [base.assigneeId] : [];
    const [assigneeId, otherId] =
      people.resolveIds(planner, 'assignee', assignee, currentIds) ?? [];
    if (otherId) throw new CellError('assignee', 'formats.errors.oneAssignee');
    // A calendar that has no first date repeats from the last service.
    const needsFirstDate = calendar && !firstDueDate && !base?.firstDueDate;
    return {
      ...{ title, intervalDays, calendar, meterInterval, leadDays, durationMinutes, assigneeId },
      ...buildLastDone(row, base),
      equipmentId: machine.id,
      firstDueDate:
        needsFirstDate && lastDoneAt ? getDateInZone(lastDoneAt, timeZone) : firstDueDate,
      meterId: meter ? resolveMeterId(meter, machine, base) : null,
      procedureId: procedures.resolve(procedure, base?.procedureId)?.id,
      questionnaireId: questionnaires.resolve(questionnaire, base?.questionnaireId)?.id,
    };
  }

  const importPlan = await planner.planRows(rows, (row) => {
    const { title } = row.values;
    const candidateMachines = machines.listCandidates(row.values);
    const pickMachine = (plan: PreventivePlan | null): Machine =>
      machines.pickMachine(candidateMachines, plan?.equipmentId);
    const base = matcher.match({
      line: row.line,
      key: buildKey(title, ...candidateMachines.map(({ id }) => id)),
      candidates: candidateMachines.flatMap(({ id }) => plansByTitle.find(id + title)),
      isUnchanged: (plan) => !planner.hasChanges(plan, buildValues(row, pickMachine(plan), plan)),
    });
    const machine = pickMachine(base);
    const values = buildValues(row, machine, base);

    const id = base?.id ?? context.createUuid();
    const isRestarted =
      base &&
      STARTING_POINT_FIELDS.some((field) => planner.hasChanges(base, { [field]: values[field] }));
    const localValues = base
      ? { ...(isRestarted && NO_SKIP) }
      : { createdAt: now, occurrenceId: deriveOccurrenceId(id) };
    const saved = planner.save('preventivePlans', base, values, { id, localValues });
    checkTriggers({ ...base, ...saved.changes });
    return { ...saved, label: title, detail: machine.name };
  });
  await fillLastDoneValues(orm, planner.writes, now);
  return importPlan;
}
