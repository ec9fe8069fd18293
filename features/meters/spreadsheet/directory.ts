/** Finds the meter that a row names, and plans it if it is missing. */
import type { Machine } from '@/features/equipment';
import type { Orm } from '@/lib/database/database';
import { isAnyOf } from '@/lib/database/queries';
import { type Meter, meters } from '@/lib/database/tables/meters';
import { buildKey, type OptionalText, TextIndex } from '@/lib/import/lookup';

export class MeterDirectory {
  readonly storedIds: Set<string>;
  private readonly byEquipment: TextIndex<Meter>;

  private constructor(records: Meter[]) {
    this.storedIds = new Set(records.map(({ id }) => id));
    this.byEquipment = new TextIndex(records, ({ equipmentId }) => equipmentId);
  }

  static async load(orm: Orm, equipmentIds: string[]): Promise<MeterDirectory> {
    const condition = isAnyOf(meters.equipmentId, equipmentIds);
    return new MeterDirectory(await orm.select().from(meters).where(condition));
  }

  /** Without `name`, it lists every meter of `machines`. */
  find(machines: readonly Machine[], name: OptionalText): Meter[] {
    const key = buildKey(name);
    return machines
      .flatMap(({ id }) => this.byEquipment.find(id))
      .filter((meter) => !name || buildKey(meter.name) === key);
  }

  add(values: Pick<Meter, 'id' | 'equipmentId' | 'name' | 'unit'>): Meter {
    const meter = { rev: 0, updatedAt: '', epoch: 0, lastValue: null, ...values };
    this.byEquipment.add(meter.equipmentId, meter);
    return meter;
  }
}
