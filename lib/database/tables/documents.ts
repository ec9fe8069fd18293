import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { defineListColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const documents = sqliteTable(
  'documents',
  {
    ...recordColumns,
    name: text().notNull(),
    mime: text().$type<ApiRecord<'documents'>['mime']>().notNull(),
    fileKey: text().notNull(),
    size: integer().notNull(),
    interventionIds: defineListColumn<string[]>(),
    userId: text().notNull(),
  },
  (table) => [index('documents_name').on(sql`${table.name} collate nocase`)],
);

export type Document = typeof documents.$inferSelect;

export const documentOptions: OptionsOf<'documents', Document> = {
  labelField: 'name',
  searchFields: ['name'],
  setFields: ['interventionIds'],
  fields: {
    name: { kind: 'line', labelKey: 'documents.name' },
    interventionIds: {
      kind: 'reference',
      collection: 'interventions',
      labelKey: 'documents.attachedTo',
    },
    mime: null,
    fileKey: null,
    size: null,
  },
};
