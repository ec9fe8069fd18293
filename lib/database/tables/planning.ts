import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const absences = sqliteTable(
  'absences',
  {
    ...recordColumns,
    userId: text().notNull(),
    start: text().notNull(),
    /** Inclusive. */
    end: text().notNull(),
    reason: text().$type<ApiRecord<'absences'>['reason']>().notNull().default('leave'),
  },
  (table) => [index('absences_end').on(table.end)],
);

export type Absence = typeof absences.$inferSelect;

export const absenceOptions: OptionsOf<'absences', Absence> = {
  fieldGroups: [['start', 'end']],
  fields: {
    userId: { kind: 'reference', collection: 'users', labelKey: 'collections.users' },
    start: { kind: 'date', labelKey: 'planning.firstDay' },
    end: { kind: 'date', labelKey: 'planning.lastDay' },
    reason: { kind: 'choice', keyPrefix: 'planning.reasons', labelKey: 'planning.reason' },
  },
};
