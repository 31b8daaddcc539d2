import { createPool } from '@bellpack/server/db/database';
import { findPostgresError } from '@bellpack/server/db/postgresErrors';

import { createEmptyDatabase, runOnMaintenanceDatabase } from '../databases';

const MISSING_DATABASE_ERROR_CODE = '3D000';

/** Creates the database of `databaseUrl` if it does not exist. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query('select 1');
  } catch (error) {
    if (findPostgresError(error)?.code !== MISSING_DATABASE_ERROR_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runOnMaintenanceDatabase((client) => createEmptyDatabase(client, databaseName));
  } finally {
    await pool.end();
  }
}

/** Returns one line that says why `prepareDevDatabase` failed and what to do. */
export function describeDatabaseFailure(error: unknown): string {
  const postgresError = findPostgresError(error);
  return postgresError
    ? `PostgreSQL refused the request (${postgresError.message}). Set DATABASE_URL to a role that can create databases.`
    : 'Cannot reach PostgreSQL. Start the local server, or set DATABASE_URL to a running one.';
}
