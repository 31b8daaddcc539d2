import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows(sql: string): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The database must exist and be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}

export const nativeSqlite: SqliteAdapter = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      runScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters) {
        await database.runAsync(sql, parameters);
      },
      selectRows: (sql) => database.getAllAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
