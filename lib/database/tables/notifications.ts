import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord } from '@/lib/api/types';

import { defineBooleanColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const notifications = sqliteTable(
  'notifications',
  {
    ...recordColumns,
    userId: text().notNull(),
    actorId: text(),
    kind: text().$type<ApiRecord<'notifications'>['kind']>().notNull(),
    refType: text().notNull(),
    refId: text().notNull(),
    label: text().notNull(),
    read: defineBooleanColumn(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('notifications_createdAt').on(table.createdAt),
    index('notifications_read').on(table.read),
    index('notifications_provisional')
      .on(table.epoch)
      .where(sql`epoch < 0`),
  ],
);

export type Notification = typeof notifications.$inferSelect;

export const notificationOptions: OptionsOf<'notifications', Notification> = {
  labelField: 'label',
  fields: { read: null },
};
