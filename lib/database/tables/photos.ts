import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    parentType: text().$type<ApiRecord<'photos'>['parentType']>().notNull(),
    parentId: text().notNull(),
    fileKey: text().notNull(),
    userId: text().notNull(),
    takenAt: text().notNull(),
  },
  (table) => [index('photos_parentId').on(table.parentId)],
);

export type Photo = typeof photos.$inferSelect;

export const photoOptions: OptionsOf<'photos', Photo> = {
  fields: { parentType: null, parentId: null, fileKey: null },
};
