/** A stand-in for expo-sqlite's native module, with the value conversions of its Kotlin and Swift. */
import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';

import { Platform } from 'react-native';

type BoundValues = Record<string, SQLInputValue>;

/** Android binds a whole number as INTEGER, and iOS binds every number as REAL. */
function convertParameter(value: SQLInputValue): SQLInputValue {
  return Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value as number) : value;
}

/** Both platforms return a BLOB as an `ArrayBuffer`. */
function convertColumn(value: unknown): unknown {
  return ArrayBuffer.isView(value) ? Uint8Array.from(value as Uint8Array).buffer : value;
}

class NativeStatement {
  statement!: StatementSync;
  private remainingRows: unknown[][] = [];

  async runAsync(_database: NativeDatabase, primitives: BoundValues, blobs: BoundValues) {
    const parameters = Object.values({ ...primitives, ...blobs }).map(convertParameter);
    const rows = this.statement.all(...parameters) as unknown as unknown[][];
    const [firstRowValues = [], ...remainingRows] = rows.map((row) =>
      Array.from(row, convertColumn),
    );
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  getAllAsync = async () => this.remainingRows;
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => undefined;
}

class NativeDatabase {
  private database = new DatabaseSync(':memory:', { returnArrays: true });

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql);
  }

  initAsync = async () => undefined;
  execAsync = async (sql: string) => this.database.exec(sql);
  closeAsync = async () => this.database.close();
}

export const nativeSqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => undefined,
};
