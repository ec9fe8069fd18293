import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const absences = sqliteTable('absences', {
  ...recordColumns,
  userId: text().notNull(),
  start: text().notNull(),
  end: text().notNull(),
});

export type Absence = typeof absences.$inferSelect;

export const absenceOptions: OptionsOf<'absences', Absence> = {
  fields: { userId: null, start: null, end: null },
};
