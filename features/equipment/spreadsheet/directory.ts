/** Finds the machine that a row of another collection names, and plans it if it is missing. */
import { LocationDirectory } from '@/features/locations';
import type { RowValues } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { CodedRecordIndex } from '@/lib/import/coded-records';
import type { EQUIPMENT_COLUMNS } from '@/lib/import/columns';
import { CellError } from '@/lib/import/errors';
import { loadByText, type OptionalText, pickRecord } from '@/lib/import/lookup';
import { preferCandidates } from '@/lib/import/matcher';
import type { ImportPlanner } from '@/lib/import/planner';

export type EquipmentReference = RowValues<typeof EQUIPMENT_COLUMNS>;
export type Machine = Pick<Equipment, 'id' | 'name' | 'code' | 'locationId'>;

export function loadEquipmentByText(orm: Orm, texts: OptionalText[]): Promise<Equipment[]> {
  return loadByText(orm, 'equipment', [equipment.name, equipment.code], texts);
}

/** Without `code`, `text` may be either a name or a code. */
export function findMachines<Member extends Machine>(
  index: CodedRecordIndex<Member>,
  text: OptionalText,
  code: OptionalText,
): readonly Member[] {
  if (code) return index.byCode.find(code);
  const [nameMatches, codeMatches] = [index.byName.find(text), index.byCode.find(text)];
  return codeMatches.length === 0 ? nameMatches : [...new Set([...codeMatches, ...nameMatches])];
}

export class EquipmentDirectory {
  readonly storedIds: string[];
  private readonly index: CodedRecordIndex<Machine & { isPlanned?: boolean }>;

  private constructor(
    private readonly planner: ImportPlanner,
    private readonly locations: LocationDirectory,
    records: Machine[],
  ) {
    this.storedIds = records.map(({ id }) => id);
    this.index = new CodedRecordIndex(records);
  }

  static async load(
    orm: Orm,
    planner: ImportPlanner,
    rows: { values: EquipmentReference }[],
  ): Promise<EquipmentDirectory> {
    const texts = rows.flatMap(({ values }) => [values.equipment, values.equipmentCode]);
    const records = await loadEquipmentByText(orm, texts);
    return new EquipmentDirectory(planner, await LocationDirectory.load(orm), records);
  }

  /**
   * Lists the machines that a row can refer to, planning one if there is none. The row's location
   * only decides between stored namesakes, because a machine may have moved since.
   */
  listCandidates(reference: EquipmentReference): readonly Machine[] {
    const { equipment: text, equipmentCode: code, location } = reference;
    const name = text ?? code;
    if (!name) throw new CellError('equipment', 'formats.errors.equipmentRequired');

    const locationIds = this.locations.findIds(location);
    const isInLocation = ({ locationId }: Machine): boolean =>
      location ? locationIds.includes(locationId ?? '') : locationId === null;
    const matches = findMachines(this.index, text, code).filter(
      (machine) => !machine.isPlanned || code || !location || isInLocation(machine),
    );
    if (matches.length > 0) {
      const canNarrow = location !== undefined && (!!location || !!code);
      return canNarrow ? preferCandidates(matches, isInLocation) : matches;
    }

    const locationId = this.locations.resolveId(this.planner, 'location', location);
    const values = { name, code: code ?? '', locationId };
    const machine = {
      ...values,
      id: this.planner.addRelated('equipment', values),
      isPlanned: true,
    };
    this.index.add(machine);
    return [machine];
  }

  /** `currentId` is the machine of the record that the row updates. */
  pickMachine(candidates: readonly Machine[], currentId?: OptionalText): Machine {
    return pickRecord(candidates, 'equipment', currentId) as Machine;
  }
}

/** Resolves to a function that gives the cells of `EQUIPMENT_COLUMNS` for an equipment id. */
export async function loadEquipmentCells(
  orm: Orm,
): Promise<(id: OptionalText) => EquipmentReference> {
  const locations = await LocationDirectory.load(orm);
  const { id, name, code, locationId } = equipment;
  const machines = await orm.select({ id, name, code, locationId }).from(equipment);
  const machinesById = new Map(machines.map((machine) => [machine.id, machine]));
  return (equipmentId) => {
    const machine = machinesById.get(equipmentId ?? '');
    const location = locations.formatPath(machine?.locationId);
    return { equipment: machine?.name, equipmentCode: machine?.code, location };
  };
}
