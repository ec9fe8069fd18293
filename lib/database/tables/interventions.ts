import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord, Schemas } from '@/lib/api/types';

import { defineJsonColumn, defineListColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';
import type { Step } from './procedures';

type InterventionRecord = ApiRecord<'interventions'>;

export const interventions = sqliteTable(
  'interventions',
  {
    ...recordColumns,
    /** Null until the server numbers the intervention. */
    number: text(),
    title: text().notNull(),
    description: defineTextColumn(),
    equipmentId: text().notNull(),
    type: text().$type<InterventionRecord['type']>().notNull().default('corrective'),
    priority: integer().$type<InterventionRecord['priority']>().notNull().default(3),
    status: text().$type<InterventionRecord['status']>().notNull().default('planned'),
    assigneeIds: defineListColumn<string[]>(),
    plannedStart: text(),
    plannedEnd: text(),
    procedureId: text(),
    steps: defineListColumn<Step[]>(),
    stepsDone: defineListColumn<string[]>(),
    stepTicks: defineListColumn<Schemas['StepTick'][]>(),
    report: defineTextColumn(),
    pauseReason: defineTextColumn(),
    failureCause: text().$type<InterventionRecord['failureCause']>().notNull().default(''),
    downtimeStart: text(),
    downtimeEnd: text(),
    signatureFileId: text(),
    signerName: defineTextColumn(),
    signedAt: text(),
    followUpOfId: text(),
    questionnaireId: text(),
    preventivePlanId: text(),
    customerId: text(),
    dueDate: text(),
    missedCount: integer().notNull().default(0),
    createdById: text(),
    createdAt: text().notNull(),
    completedAt: text(),
  },
  (table) => [
    index('interventions_createdAt').on(table.createdAt, table.assigneeIds),
    index('interventions_preventivePlanId')
      .on(table.preventivePlanId)
      .where(isNotNull(table.preventivePlanId)),
    index('interventions_followUpOfId').on(table.followUpOfId).where(isNotNull(table.followUpOfId)),
    index('interventions_plannedStart').on(table.plannedStart),
    index('interventions_plannedEnd').on(table.plannedEnd),
    index('interventions_status').on(table.status, table.createdAt),
    index('interventions_equipmentId').on(table.equipmentId, table.createdAt),
    // The indicators read these three indexes alone, without the wide rows.
    index('interventions_completedAt').on(table.completedAt, table.type, table.id),
    index('interventions_dueDate')
      .on(table.dueDate, table.preventivePlanId, table.status, table.completedAt, table.missedCount)
      .where(isNotNull(table.dueDate)),
    index('interventions_downtimeEnd')
      .on(
        table.downtimeEnd,
        table.downtimeStart,
        table.equipmentId,
        table.type,
        table.status,
        table.failureCause,
      )
      .where(isNotNull(table.downtimeEnd)),
  ],
);

export const timeEntries = sqliteTable(
  'timeEntries',
  {
    ...recordColumns,
    interventionId: text().notNull(),
    userId: text().notNull(),
    start: text().notNull(),
    end: text(),
  },
  (table) => [
    index('timeEntries_interventionId').on(table.interventionId, table.start, table.end),
    index('timeEntries_userId').on(table.userId, table.end),
    index('timeEntries_start').on(table.start),
    index('timeEntries_open').on(table.userId).where(isNull(table.end)),
  ],
);

export const activities = sqliteTable(
  'activities',
  {
    ...recordColumns,
    recordId: text().notNull(),
    recordRev: integer().notNull(),
    action: text().$type<ApiRecord<'activities'>['action']>().notNull(),
    userId: text(),
    editedAt: text().notNull(),
    changes: defineJsonColumn<Record<string, unknown>>().notNull(),
    lostValues: defineJsonColumn<Record<string, unknown>>().notNull(),
  },
  (table) => [index('activities_recordId').on(table.recordId)],
);

export type Intervention = typeof interventions.$inferSelect;
export type TimeEntry = typeof timeEntries.$inferSelect;
export type Activity = typeof activities.$inferSelect;

const FIELDS_LOCKED_WHEN_DONE = ['stepsDone', 'steps', 'procedureId', 'assigneeIds'];

export const interventionOptions: OptionsOf<'interventions', Intervention> = {
  labelField: 'title',
  searchFields: ['title', 'number'],
  setFields: ['assigneeIds', 'stepsDone'],
  fieldGroups: [
    ['plannedStart', 'plannedEnd'],
    ['procedureId', 'steps'],
    ['downtimeStart', 'downtimeEnd'],
    ['signatureFileId', 'signerName'],
  ],
  isLocked: ({ status }, field) =>
    status === 'validated' || (status === 'done' && FIELDS_LOCKED_WHEN_DONE.includes(field)),
  fields: {
    title: { kind: 'line', labelKey: 'interventions.title' },
    equipmentId: { kind: 'reference', collection: 'equipment', labelKey: 'collections.equipment' },
    description: { kind: 'paragraph', labelKey: 'interventions.description' },
    type: { kind: 'choice', keyPrefix: 'interventions.types', labelKey: 'interventions.type' },
    priority: { kind: 'choice', keyPrefix: 'priorities', labelKey: 'interventions.priority' },
    status: { kind: 'choice', keyPrefix: 'statuses', labelKey: 'interventions.status' },
    assigneeIds: { kind: 'reference', collection: 'users', labelKey: 'interventions.assignees' },
    plannedStart: { kind: 'instant', labelKey: 'interventions.plannedStart' },
    plannedEnd: { kind: 'instant', labelKey: 'interventions.plannedEnd' },
    procedureId: {
      kind: 'reference',
      collection: 'procedures',
      labelKey: 'collections.procedures',
    },
    steps: null,
    failureCause: {
      kind: 'choice',
      keyPrefix: 'interventions.failureCauses',
      labelKey: 'interventions.failureCause',
    },
    downtimeStart: { kind: 'instant', labelKey: 'interventions.downtimeStart' },
    downtimeEnd: { kind: 'instant', labelKey: 'interventions.downtimeEnd' },
    signatureFileId: null,
    signerName: { kind: 'line', labelKey: 'interventions.signature.signedBy' },
    followUpOfId: {
      kind: 'reference',
      collection: 'interventions',
      labelKey: 'interventions.followUpOf',
    },
    questionnaireId: {
      kind: 'reference',
      collection: 'questionnaires',
      labelKey: 'collections.questionnaires',
    },
    preventivePlanId: null,
    customerId: { kind: 'reference', collection: 'customers', labelKey: 'collections.customers' },
    dueDate: { kind: 'date', labelKey: 'interventions.plannedEnd' },
    missedCount: null,
    importedHistory: null,
    stepsDone: {
      kind: 'custom',
      describe: (stepId: string, work: Intervention | null) =>
        work?.steps.find((step) => step.id === stepId)?.text ?? '',
      labelKey: 'interventions.stepsDone',
    },
    report: { kind: 'paragraph', labelKey: 'interventions.report' },
    pauseReason: { kind: 'line', labelKey: 'interventions.pauseReason' },
  },
};

export const timeEntryOptions: OptionsOf<'timeEntries', TimeEntry> = {
  fields: {
    interventionId: null,
    start: { kind: 'instant', labelKey: 'interventions.timeStart' },
    end: { kind: 'instant', labelKey: 'interventions.timeEnd' },
  },
};
