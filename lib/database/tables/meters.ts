import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const meters = sqliteTable('meters', {
  ...recordColumns,
  equipmentId: text().notNull(),
  name: text().notNull(),
  unit: defineTextColumn(),
  lastValue: real(),
});

export type Meter = typeof meters.$inferSelect;

export const meterOptions: OptionsOf<'meters', Meter> = {
  labelField: 'name',
  fields: { equipmentId: null, name: null, unit: null },
};

export const meterReadings = sqliteTable('meterReadings', {
  ...recordColumns,
  meterId: text().notNull(),
  value: real().notNull(),
  takenAt: text().notNull(),
  replaced: defineBooleanColumn(),
  finalValue: real(),
  userId: text().notNull(),
});

export type MeterReading = typeof meterReadings.$inferSelect;

export const meterReadingOptions: OptionsOf<'meterReadings', MeterReading> = {
  fields: { meterId: null, value: null, takenAt: null, replaced: null, finalValue: null },
};
