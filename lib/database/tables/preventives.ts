import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const preventivePlans = sqliteTable('preventivePlans', {
  ...recordColumns,
  title: text().notNull(),
  equipmentId: text().notNull(),
});

export type PreventivePlan = typeof preventivePlans.$inferSelect;

export const preventivePlanOptions: OptionsOf<'preventivePlans', PreventivePlan> = {
  labelField: 'title',
  fields: { title: null, equipmentId: null },
};
