import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const documents = sqliteTable('documents', {
  ...recordColumns,
  name: text().notNull(),
  mime: text().notNull(),
  fileKey: text().notNull(),
  size: integer().notNull(),
});

export type Document = typeof documents.$inferSelect;

export const documentOptions: OptionsOf<'documents', Document> = {
  labelField: 'name',
  searchFields: ['name'],
  fields: { name: null, mime: null, fileKey: null, size: null },
};
