import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineListColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const chatThreads = sqliteTable('chatThreads', {
  ...recordColumns,
  name: defineTextColumn(),
  interventionId: text(),
  memberIds: defineListColumn<string[]>(),
  createdById: text().notNull(),
});

export const chatMessages = sqliteTable(
  'chatMessages',
  {
    ...recordColumns,
    threadId: text().notNull(),
    userId: text().notNull(),
    text: defineTextColumn(),
    photoId: text(),
    sentAt: text().notNull(),
    /** The order of arrival at the server. Unsent messages come after every sent one. */
    position: integer().notNull(),
  },
  (table) => [
    index('chatMessages_threadId').on(table.threadId, table.position, table.userId),
    index('chatMessages_provisional')
      .on(table.epoch)
      .where(sql`epoch < 0`),
  ],
);

export const chatReadMarks = sqliteTable(
  'chatReadMarks',
  {
    ...recordColumns,
    threadId: text().notNull(),
    userId: text().notNull(),
    /** The position of the last message that the user has read. */
    position: integer().notNull().default(0),
  },
  (table) => [index('chatReadMarks_threadId').on(table.threadId)],
);

export type ChatThread = typeof chatThreads.$inferSelect;
export type ChatMessage = typeof chatMessages.$inferSelect;
type ChatReadMark = typeof chatReadMarks.$inferSelect;

export const chatThreadOptions: OptionsOf<'chatThreads', ChatThread> = {
  labelField: 'name',
  searchFields: ['name'],
  setFields: ['memberIds'],
  fields: {
    name: { kind: 'line', labelKey: 'chat.groupName' },
    interventionId: {
      kind: 'reference',
      collection: 'interventions',
      labelKey: 'collections.interventions',
    },
    memberIds: { kind: 'reference', collection: 'users', labelKey: 'chat.members' },
  },
};

export const chatMessageOptions: OptionsOf<'chatMessages', ChatMessage> = {
  fields: {
    threadId: null,
    text: { kind: 'paragraph', labelKey: 'chat.message' },
    photoId: null,
  },
};

export const chatReadMarkOptions: OptionsOf<'chatReadMarks', ChatReadMark> = {
  fields: { threadId: null, position: null },
};
