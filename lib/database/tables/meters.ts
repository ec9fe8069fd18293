import { sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const meters = sqliteTable(
  'meters',
  {
    ...recordColumns,
    equipmentId: text().notNull(),
    name: text().notNull(),
    unit: defineTextColumn(),
    /** The server's value, which lacks unsent readings. Screens show the latest reading instead. */
    lastValue: real(),
  },
  (table) => [index('meters_equipmentId').on(table.equipmentId)],
);

export type Meter = typeof meters.$inferSelect;

export const meterOptions: OptionsOf<'meters', Meter> = {
  labelField: 'name',
  searchFields: ['name'],
  fields: {
    name: { kind: 'line', labelKey: 'meters.name' },
    unit: { kind: 'line', labelKey: 'meters.unit' },
    equipmentId: { kind: 'reference', collection: 'equipment', labelKey: 'collections.equipment' },
  },
};

export const meterReadings = sqliteTable(
  'meterReadings',
  {
    ...recordColumns,
    meterId: text().notNull(),
    value: real().notNull(),
    takenAt: text().notNull(),
    replaced: defineBooleanColumn(),
    finalValue: real(),
    userId: text().notNull(),
  },
  (table) => [
    index('meterReadings_history').on(table.meterId, table.takenAt, table.replaced, table.value),
    index('meterReadings_replaced')
      .on(table.meterId)
      .where(sql`${table.replaced} = 1`),
  ],
);

export type MeterReading = typeof meterReadings.$inferSelect;

export const meterReadingOptions: OptionsOf<'meterReadings', MeterReading> = {
  fieldGroups: [['value', 'replaced', 'finalValue']],
  fields: {
    meterId: { kind: 'reference', collection: 'meters', labelKey: 'collections.meters' },
    value: { kind: 'number', labelKey: 'meters.value' },
    takenAt: { kind: 'instant', labelKey: 'meters.takenAt' },
    replaced: { kind: 'boolean', labelKey: 'meters.replaced' },
    finalValue: { kind: 'number', labelKey: 'meters.finalValue' },
  },
};
