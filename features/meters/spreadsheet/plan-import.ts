import { EquipmentDirectory } from '@/features/equipment';
import type { FormatContext, ImportPlan, ParsedRow, RowValues } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import type { Meter } from '@/lib/database/tables/meters';
import { joinParts } from '@/lib/format';
import type { FileValues } from '@/lib/import/changes';
import { CellError, refuseFutureInstant } from '@/lib/import/errors';
import { buildKey, pickRecord } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';
import { ImportPlanner } from '@/lib/import/planner';
import { formatNumberForInput } from '@/lib/numbers';

import { METER_COLUMNS, READING_COLUMNS } from './columns';
import { MeterDirectory } from './directory';
import { ReadingHistories } from './histories';
import type { ReadingValues } from '../rules';

type ReadingRow = ParsedRow<typeof READING_COLUMNS>;
type Cells = Partial<RowValues<typeof READING_COLUMNS>> | RowValues<typeof METER_COLUMNS>;

async function loadRecords(orm: Orm, planner: ImportPlanner, rows: { values: Cells }[]) {
  const machines = await EquipmentDirectory.load(orm, planner, rows);
  const meters = await MeterDirectory.load(orm, machines.storedIds);
  const [earliestInstant = ''] = rows
    .map(({ values }) => values.takenAt ?? planner.context.now)
    .sort();
  const histories = await ReadingHistories.load(orm, [...meters.storedIds], earliestInstant);
  return { machines, meters, histories };
}

/** Returns whether the reading is new. One without a time is taken now. */
function planReading(
  planner: ImportPlanner,
  histories: ReadingHistories,
  meter: Pick<Meter, 'id' | 'name'>,
  cells: FileValues<ReadingValues> & { value: number },
): boolean {
  const { now, userId } = planner.context;
  if (histories.includes(meter.id, cells.value, cells.takenAt)) return false;
  refuseFutureInstant('takenAt', cells.takenAt, now);
  const reading = {
    value: cells.value,
    takenAt: cells.takenAt ?? now,
    replaced: cells.replaced ?? false,
    finalValue: (cells.replaced ? cells.finalValue : null) ?? null,
  };
  histories.add(meter.id, reading);
  const options = { label: meter.name, localValues: { userId } };
  planner.save('meterReadings', null, { meterId: meter.id, ...reading }, options);
  return true;
}

export async function planMeters(
  orm: Orm,
  rows: ParsedRow<typeof METER_COLUMNS>[],
  context: FormatContext,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(METER_COLUMNS, context);
  const { machines, meters, histories } = await loadRecords(orm, planner, rows);
  const matcher = new RowMatcher();

  return planner.planRows(rows, ({ line, values }) => {
    const { name, unit, value = null, takenAt } = values;
    const candidateMachines = machines.listCandidates(values);
    const base = matcher.match({
      line,
      key: buildKey(name, ...candidateMachines.map(({ id }) => id)),
      candidates: meters.find(candidateMachines, name),
      isUnchanged: (meter) =>
        !planner.hasChanges(meter, { name, unit }) &&
        (value === null || histories.includes(meter.id, value, takenAt)),
    });
    const machine = machines.pickMachine(candidateMachines, base?.equipmentId);
    const saved = planner.save('meters', base, { equipmentId: machine.id, name, unit });
    if (value !== null && planReading(planner, histories, { ...saved, name }, { value, takenAt })) {
      saved.changedColumns.push('value');
    }
    return { ...saved, label: name, detail: machine.name };
  });
}

/**
 * The server checks each reading against those that it already has. Replacements therefore go
 * first, with any last reading of the old meter at the same instant, and then the oldest.
 */
function sortReadings(rows: ReadingRow[]): ReadingRow[] {
  const replacementInstants = new Set(
    rows.flatMap(({ values }) => (values.replaced ? values.takenAt : [])),
  );
  const isLeading = ({ values }: ReadingRow): number =>
    Number(replacementInstants.has(values.takenAt));
  return [...rows].sort(
    (first, second) =>
      isLeading(second) - isLeading(first) ||
      Date.parse(first.values.takenAt) - Date.parse(second.values.takenAt) ||
      Number(!!first.values.replaced) - Number(!!second.values.replaced),
  );
}

export async function planReadings(
  orm: Orm,
  rows: ReadingRow[],
  context: FormatContext,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(READING_COLUMNS, context);
  const { machines, meters, histories } = await loadRecords(orm, planner, rows);

  return planner.planRows(sortReadings(rows), ({ values }) => {
    const { name, unit, value, takenAt } = values;
    const candidateMachines = machines.listCandidates(values);
    const candidates = meters.find(candidateMachines, name);
    const recordedMeter = candidates.find(({ id }) => histories.includes(id, value, takenAt));
    const machine = machines.pickMachine(candidateMachines, recordedMeter?.equipmentId);
    if (!name && candidates.length !== 1) {
      throw new CellError('name', 'formats.errors.meterRequired');
    }

    let meter = recordedMeter ?? pickRecord(candidates, 'name');
    if (!meter) {
      const meterValues = { equipmentId: machine.id, name: name ?? '', unit: unit ?? '' };
      meter = meters.add({ id: planner.addRelated('meters', meterValues), ...meterValues });
    }
    if (unit && meter.unit && buildKey(unit) !== buildKey(meter.unit)) {
      throw new CellError('unit', 'formats.errors.differentUnit', { unit: meter.unit });
    }
    return {
      label: joinParts(machine.name, meter.name),
      detail: `${formatNumberForInput(value, context.language)} ${meter.unit}`.trim(),
      isNew: planReading(planner, histories, meter, values),
    };
  });
}
