import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineListColumn } from '../columns';
import type { OptionsOf } from '../options';
import { agreementColumns, agreementFields } from './parties';

export const DEFAULT_NOTICE_DAYS = 30;

export const contracts = sqliteTable(
  'contracts',
  {
    ...agreementColumns,
    start: text().notNull(),
    end: text().notNull(),
    /** How long before `end` managers are notified. */
    noticeDays: integer().notNull().default(DEFAULT_NOTICE_DAYS),
    equipmentIds: defineListColumn<string[]>(),
  },
  (table) => [index('contracts_partyId').on(table.partyId)],
);

export type Contract = typeof contracts.$inferSelect;

export const contractOptions: OptionsOf<'contracts', Contract> = {
  labelField: 'title',
  searchFields: ['title', 'reference'],
  setFields: ['equipmentIds'],
  fieldGroups: [['start', 'end']],
  fields: {
    ...agreementFields,
    start: { kind: 'date', labelKey: 'contracts.start' },
    end: { kind: 'date', labelKey: 'contracts.end' },
    noticeDays: { kind: 'number', labelKey: 'contracts.noticeDays' },
    equipmentIds: { kind: 'reference', collection: 'equipment', labelKey: 'contracts.equipment' },
  },
};
