import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export type Calendar = NonNullable<ApiRecord<'preventivePlans'>['calendar']>;

export const preventivePlans = sqliteTable(
  'preventivePlans',
  {
    ...recordColumns,
    title: text().notNull(),
    equipmentId: text().notNull(),
    procedureId: text(),
    questionnaireId: text(),
    assigneeId: text(),
    intervalDays: integer(),
    /** Repeats from `firstDueDate` whenever the work is done, in place of `intervalDays`. */
    calendar: text().$type<Calendar>(),
    meterId: text(),
    meterInterval: real(),
    firstDueDate: text(),
    leadDays: integer().notNull().default(0),
    durationMinutes: integer().notNull().default(60),
    lastDoneAt: text(),
    lastDoneValue: real(),
    /** The id that the intervention of the current occurrence has, or will have. */
    occurrenceId: text().notNull(),
    /** The next due date follows this day: that of a skipped, or early calendar, occurrence. */
    settledDate: text(),
    /** The time and meter value of a skip since the last completion. */
    skippedAt: text(),
    skippedValue: real(),
    createdAt: text().notNull(),
  },
  (table) => [index('preventivePlans_equipmentId').on(table.equipmentId)],
);

export type PreventivePlan = typeof preventivePlans.$inferSelect;

export const preventivePlanOptions: OptionsOf<'preventivePlans', PreventivePlan> = {
  labelField: 'title',
  searchFields: ['title'],
  fieldGroups: [['intervalDays', 'calendar', 'meterId', 'meterInterval', 'firstDueDate']],
  fields: {
    title: { kind: 'line', labelKey: 'preventives.fields.title' },
    equipmentId: { kind: 'reference', collection: 'equipment', labelKey: 'collections.equipment' },
    intervalDays: { kind: 'number', labelKey: 'preventives.fields.intervalDays' },
    calendar: {
      kind: 'choice',
      keyPrefix: 'preventives.calendars',
      labelKey: 'preventives.fields.calendar',
    },
    meterId: { kind: 'reference', collection: 'meters', labelKey: 'collections.meters' },
    meterInterval: { kind: 'number', labelKey: 'preventives.fields.meterInterval' },
    firstDueDate: { kind: 'date', labelKey: 'preventives.fields.firstDueDate' },
    lastDoneAt: { kind: 'instant', labelKey: 'preventives.fields.lastDoneAt' },
    lastDoneValue: { kind: 'number', labelKey: 'preventives.fields.lastDoneValue' },
    leadDays: { kind: 'number', labelKey: 'preventives.fields.leadDays' },
    durationMinutes: { kind: 'number', labelKey: 'preventives.fields.durationMinutes' },
    assigneeId: { kind: 'reference', collection: 'users', labelKey: 'preventives.fields.assignee' },
    procedureId: {
      kind: 'reference',
      collection: 'procedures',
      labelKey: 'collections.procedures',
    },
    questionnaireId: {
      kind: 'reference',
      collection: 'questionnaires',
      labelKey: 'collections.questionnaires',
    },
  },
};
