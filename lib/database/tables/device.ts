/** Tables that exist only on the device. */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ErrorCode, WritableCollectionName } from '@/lib/api/types';

import { defineBooleanColumn, defineJsonColumn } from '../columns';

export type FieldValues = Record<string, unknown>;

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    /** An acknowledged entry is kept for a while, in case the server is restored from a backup. */
    state: text({ enum: ['queued', 'rejected', 'acknowledged'] })
      .notNull()
      .default('queued'),
    collection: text().$type<WritableCollectionName>().notNull(),
    docId: text().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    baseRev: integer().notNull(),
    payload: defineJsonColumn<FieldValues>().notNull(),
    baseValues: defineJsonColumn<FieldValues>().notNull(),
    /** Predicted server-owned values. They show until the server answers, and are never sent. */
    localValues: defineJsonColumn<FieldValues>().notNull(),
    resolvesConflict: defineBooleanColumn(),
    /** The record's name when it was edited. */
    label: text().notNull(),
    editedAt: text().notNull(),
    /** True once a request may have carried the entry, which is then immutable. */
    isSent: defineBooleanColumn(),
    attempts: integer().notNull().default(0),
    errorCode: text().$type<ErrorCode>(),
    settledAt: text(),
  },
  (table) => [
    index('outbox_state').on(table.state, table.sequence),
    index('outbox_docId').on(table.docId, table.state),
    index('outbox_settledAt').on(table.state, table.settledAt),
  ],
);

export const conflictNotes = sqliteTable(
  'conflictNotes',
  {
    id: text().primaryKey(),
    collection: text().$type<WritableCollectionName>().notNull(),
    docId: text().notNull(),
    label: text().notNull(),
    /** One field, or a group of fields that lose together. */
    mine: defineJsonColumn<FieldValues>().notNull(),
    baseValues: defineJsonColumn<FieldValues>().notNull(),
    editedAt: text().notNull(),
    /** When the version that won was saved. That version is the record itself. */
    keptAt: text(),
  },
  (table) => [index('conflictNotes_docId').on(table.docId)],
);

export const localFiles = sqliteTable(
  'localFiles',
  {
    fileKey: text().primaryKey(),
    collection: text().$type<WritableCollectionName>().notNull(),
    docId: text().notNull(),
    /** Relative to the documents directory. */
    path: text().notNull(),
    size: integer().notNull(),
    state: text({ enum: ['pending', 'failed', 'uploaded', 'downloaded'] }).notNull(),
    attempts: integer().notNull().default(0),
    /** Why the server refused the last upload attempt. */
    errorCode: text().$type<ErrorCode>(),
    /** The time of the last upload attempt, or of the download. */
    transferredAt: text(),
  },
  (table) => [index('localFiles_state').on(table.state), index('localFiles_docId').on(table.docId)],
);

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  content: defineJsonColumn<unknown>().notNull(),
});

/** Holds one row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: text(),
  generation: text(),
  epoch: integer().notNull().default(0),
  isDownloading: defineBooleanColumn(),
  lastSyncedAt: text(),
  /** The definitions from which the full-text indexes were last built. */
  searchSchema: text(),
});

export type OutboxEntry = typeof outbox.$inferSelect;
export type ConflictNote = typeof conflictNotes.$inferSelect;
export type LocalFile = typeof localFiles.$inferSelect;
export type SyncState = typeof syncState.$inferSelect;
