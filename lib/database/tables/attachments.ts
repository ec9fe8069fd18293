import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

/** The files of quotes, invoices, orders and contracts. */
export const attachments = sqliteTable(
  'attachments',
  {
    ...recordColumns,
    parentType: text().$type<ApiRecord<'attachments'>['parentType']>().notNull(),
    parentId: text().notNull(),
    name: text().notNull(),
    mime: text().$type<ApiRecord<'attachments'>['mime']>().notNull(),
    fileKey: text().notNull(),
    size: integer().notNull(),
  },
  (table) => [index('attachments_parentId').on(table.parentId)],
);

export type Attachment = typeof attachments.$inferSelect;

export const attachmentOptions: OptionsOf<'attachments', Attachment> = {
  labelField: 'name',
  fields: {
    name: { kind: 'line', labelKey: 'documents.name' },
    parentType: null,
    parentId: null,
    mime: null,
    fileKey: null,
    size: null,
  },
};
