import type { SqliteAdapter, SqliteConnection } from '@bellpack/client/src/adapters/sqlite';
import initSqlJs from 'sql.js';

/** Real SQLite, compiled to WebAssembly, over in-memory files. */
export interface FakeSqlite extends SqliteAdapter {
  /** Each file's bytes by name. A connection reads them when it opens and replaces them after each write. */
  files: Map<string, Uint8Array>;
  isDiskFull: boolean;
}

export function createFakeSqlite(): FakeSqlite {
  const openFileNames = new Set<string>();
  const sqlite: FakeSqlite = { files: new Map(), isDiskFull: false, openDatabase, deleteDatabase };

  function assertClosed(fileName: string): void {
    if (openFileNames.has(fileName)) throw new Error(`Database "${fileName}" is still open`);
  }

  async function openDatabase(fileName: string): Promise<SqliteConnection> {
    const { Database } = await initSqlJs();
    assertClosed(fileName);
    openFileNames.add(fileName);
    const bytes = sqlite.files.get(fileName) ?? new Uint8Array();
    sqlite.files.set(fileName, bytes);
    const database = new Database(bytes.slice());

    async function runWrite(writeRows: () => void): Promise<void> {
      if (sqlite.isDiskFull) throw new Error('database or disk is full');
      writeRows();
      sqlite.files.set(fileName, database.export());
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
    if (!sqlite.files.delete(fileName)) throw new Error(`Database "${fileName}" does not exist`);
  }

  return sqlite;
}
