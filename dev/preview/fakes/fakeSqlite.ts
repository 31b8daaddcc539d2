import type { SqliteAdapter, SqliteConnection } from '@bellpack/client/src/adapters/sqlite';
import initSqlJs, { type SqlJsConfig } from 'sql.js';

/** The subset of Map that holds the database files. */
export interface FileStore {
  get(fileName: string): Uint8Array | undefined;
  set(fileName: string, bytes: Uint8Array): void;
  delete(fileName: string): void;
}

/** Real SQLite, compiled to WebAssembly. */
interface FakeSqlite extends SqliteAdapter {
  /** A connection reads its file when it opens and replaces it after each write. */
  files: FileStore;
  isDiskFull: boolean;
}

export function createFakeSqlite(files: FileStore = new Map(), config?: SqlJsConfig): FakeSqlite {
  const openFileNames = new Set<string>();
  const sqlite: FakeSqlite = { files, isDiskFull: false, openDatabase, deleteDatabase };

  function assertClosed(fileName: string): void {
    if (openFileNames.has(fileName)) throw new Error(`Database "${fileName}" is still open`);
  }

  async function openDatabase(fileName: string): Promise<SqliteConnection> {
    const { Database } = await initSqlJs(config);
    assertClosed(fileName);
    openFileNames.add(fileName);
    const bytes = files.get(fileName) ?? new Uint8Array();
    files.set(fileName, bytes);
    const database = new Database(bytes.slice());

    async function runWrite(writeRows: () => void): Promise<void> {
      if (sqlite.isDiskFull) throw new Error('database or disk is full');
      writeRows();
      files.set(fileName, database.export());
    }

    return {
      runScript: (sql) => runWrite(() => database.exec(sql)),
      runStatement: (sql, parameters) => runWrite(() => database.run(sql, parameters)),
      selectRows: async (sql) =>
        database
          .exec(sql)
          .flatMap(({ columns, values }) =>
            values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
          ),
      async close() {
        database.close();
        openFileNames.delete(fileName);
      },
    };
  }

  async function deleteDatabase(fileName: string): Promise<void> {
    assertClosed(fileName);
    if (!files.get(fileName)) throw new Error(`Database "${fileName}" does not exist`);
    files.delete(fileName);
  }

  return sqlite;
}
