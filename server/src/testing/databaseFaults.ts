// Each function affects only the database of `databaseUrl`, and only until the current test ends.
import { runOnMaintenanceDatabase } from '@bellpack/dev/databases';
import { expect, onTestFinished } from 'vitest';

import { createPool } from '../db/database';

const TEST_APPLICATION_NAME = 'bellpack_test_transaction';

function getDatabaseName(databaseUrl: string) {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Opens a transaction on a connection of its own, which `dropConnections` leaves open. */
export async function beginTransaction(databaseUrl: string) {
  const pool = createPool(databaseUrl);
  const client = await pool.connect();
  onTestFinished(async () => {
    client.release(true);
    await pool.end();
  });
  const { rows } = await client.query(`select pg_backend_pid() as pid`);
  await client.query(`set application_name = ${TEST_APPLICATION_NAME}`);
  await client.query('begin');

  async function countBlockedQueries() {
    const query = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    return (await pool.query(query, [rows[0].pid])).rowCount;
  }

  return {
    runQuery: (text: string, values?: unknown[]) => client.query(text, values),
    /** Resolves once another connection waits for a lock of this transaction. */
    waitForBlockedQuery: async () => await expect.poll(countBlockedQueries).toBeGreaterThan(0),
    commitTransaction: () => client.query('commit'),
  };
}

/** Blocks every write to `tableName` until the returned transaction ends. */
export async function blockWrites(databaseUrl: string, tableName: string) {
  const transaction = await beginTransaction(databaseUrl);
  await transaction.runQuery(`lock table ${tableName} in share mode`);
  return transaction;
}

/** Drops a blocked connection last, so that its owner finds no other one. Resolves when all have closed. */
export function dropConnections(databaseUrl: string) {
  return runOnMaintenanceDatabase(async (client) => {
    const { rows } = await client.query(
      `select pid, pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and backend_type = 'client backend' and application_name <> $2
       order by cardinality(pg_blocking_pids(pid))`,
      [getDatabaseName(databaseUrl), TEST_APPLICATION_NAME],
    );
    const processIds = rows.map(({ pid }) => pid);
    await expect
      .poll(() => client.query('select from pg_stat_activity where pid = any($1)', [processIds]))
      .toHaveProperty('rowCount', 0);
  });
}

/** Drops the open connections, and refuses new ones until `endOutage` is called. */
export async function startOutage(databaseUrl: string) {
  async function allowConnections(isAllowed: boolean) {
    await runOnMaintenanceDatabase((client) =>
      client.query(`alter database ${getDatabaseName(databaseUrl)} allow_connections ${isAllowed}`),
    );
  }
  const endOutage = () => allowConnections(true);
  onTestFinished(endOutage);

  await allowConnections(false);
  await dropConnections(databaseUrl);
  return { endOutage };
}
