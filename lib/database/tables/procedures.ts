import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@/lib/api/types';

import { defineListColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export type Step = Schemas['Step'];

export const procedures = sqliteTable('procedures', {
  ...recordColumns,
  name: text().notNull(),
  steps: defineListColumn<Step[]>(),
});

export type Procedure = typeof procedures.$inferSelect;

export const procedureOptions: OptionsOf<'procedures', Procedure> = {
  labelField: 'name',
  searchFields: ['name'],
  fields: {
    name: { kind: 'line', labelKey: 'procedures.name' },
    steps: { kind: 'custom', describe: (step: Step) => step.text, labelKey: 'procedures.steps' },
  },
};
