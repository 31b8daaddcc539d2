import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { SqliteAdapter, SqliteConnection, SqlValue } from '../adapters/sqlite';

export interface Database {
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Omits the rows that do not match `rowSchema`. */
  selectRows<Row>(sql: string, rowSchema: z.ZodType<Row>): Promise<Row[]>;
  /** Deletes the file, which also works on a full disk. The next call creates an empty database. */
  deleteFile(): Promise<void>;
  /** Later calls reject. */
  close(): Promise<void>;
}

const versionRowsSchema = z.tuple([z.object({ user_version: z.int() })]);

/** expo-sqlite exposes no result code, so this matches SQLite's fixed texts for SQLITE_CORRUPT and SQLITE_NOTADB. */
function isCorruptionError(error: unknown): boolean {
  return /malformed|file is not a database/.test(String(error));
}

async function applyMigrations(connection: SqliteConnection, migrations: readonly string[]): Promise<void> {
  const [{ user_version: version }] = versionRowsSchema.parse(
    await connection.selectRows('PRAGMA user_version'),
  );
  if (version >= migrations.length) return;
  await connection.runScript(
    `BEGIN; ${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length}; COMMIT;`,
  );
}

/**
 * Returns a database that opens on first use, runs one call at a time and replaces a corrupt file with an
 * empty one. `migrations[n]` is the script that takes `user_version` from n to n + 1.
 */
export function createDatabase(
  sqlite: SqliteAdapter,
  fileName: string,
  migrations: readonly string[],
): Database {
  const mutex = new Mutex();
  let openConnection: SqliteConnection | null = null;
  let isClosed = false;
  let isFileDeleted = false;

  async function getConnection(): Promise<SqliteConnection> {
    if (isClosed) throw new Error(`Database "${fileName}" is closed`);
    if (openConnection) return openConnection;
    const connection = await sqlite.openDatabase(fileName);
    isFileDeleted = false;
    try {
      await applyMigrations(connection, migrations);
    } catch (error) {
      await connection.close();
      throw error;
    }
    openConnection = connection;
    return connection;
  }

  async function closeConnection(): Promise<void> {
    const connection = openConnection;
    openConnection = null;
    await connection?.close();
  }

  async function deleteFile(): Promise<void> {
    if (isFileDeleted) return;
    await closeConnection();
    await sqlite.deleteDatabase(fileName);
    isFileDeleted = true;
  }

  function runOperation<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        return await operation(await getConnection());
      } catch (error) {
        if (!isCorruptionError(error)) throw error;
        await deleteFile();
        return operation(await getConnection());
      }
    });
  }

  return {
    runStatement: (sql, parameters) => runOperation((connection) => connection.runStatement(sql, parameters)),
    async selectRows(sql, rowSchema) {
      const rows = await runOperation((connection) => connection.selectRows(sql));
      return rows.flatMap((row) => {
        const result = rowSchema.safeParse(row);
        return result.success ? [result.data] : [];
      });
    },
    deleteFile: () => mutex.runExclusive(deleteFile),
    close: () =>
      mutex.runExclusive(() => {
        isClosed = true;
        return closeConnection();
      }),
  };
}
