import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const chatThreads = sqliteTable('chatThreads', {
  ...recordColumns,
  name: defineTextColumn(),
  interventionId: text(),
});

export type ChatThread = typeof chatThreads.$inferSelect;

export const chatThreadOptions: OptionsOf<'chatThreads', ChatThread> = {
  labelField: 'name',
  fields: { name: null, interventionId: null },
};

export const chatMessages = sqliteTable('chatMessages', {
  ...recordColumns,
  threadId: text().notNull(),
  text: defineTextColumn(),
  sentAt: text().notNull(),
  userId: text().notNull(),
});

export type ChatMessage = typeof chatMessages.$inferSelect;

export const chatMessageOptions: OptionsOf<'chatMessages', ChatMessage> = {
  fields: { threadId: null, text: null, sentAt: null },
};

export const chatReadMarks = sqliteTable('chatReadMarks', {
  ...recordColumns,
  threadId: text().notNull(),
  userId: text().notNull(),
});

export type ChatReadMark = typeof chatReadMarks.$inferSelect;

export const chatReadMarkOptions: OptionsOf<'chatReadMarks', ChatReadMark> = {
  fields: { threadId: null },
};
