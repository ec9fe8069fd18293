import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseService, SqlConnection, SqlValue } from '@/lib/device/types';

const MAX_CACHED_STATEMENTS = 200;

async function openConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name, {
    // By default, a file that is already open shares its connection.
    useNewConnection: true,
    // By default, closing finalises every statement, FTS5's internal ones included, which crashes.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    const cachedStatements = [...statements.values()];
    statements.clear();
    // Finalising repeats the error of a statement's last failed run, which was already thrown.
    await Promise.allSettled(cachedStatements.map((statement) => statement.finalizeAsync()));
  }

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    const cachedStatement = statements.get(sql);
    if (cachedStatement) return cachedStatement;
    if (statements.size >= MAX_CACHED_STATEMENTS) await finalizeStatements();
    const statement = await database.prepareAsync(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    executeScript: (sql) => database.execAsync(sql),

    async query(sql, parameters) {
      const statement = await prepareStatement(sql);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return result.getAllAsync();
    },

    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export const nativeDatabase: DatabaseService = {
  open: openConnection,
  delete: (name) => deleteDatabaseAsync(name),
};
