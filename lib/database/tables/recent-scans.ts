import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The records that the user last opened by scan. This table exists only on the device. */
export const recentScans = sqliteTable('recentScans', {
  docId: text().primaryKey(),
  scannedAt: text().notNull(),
});
