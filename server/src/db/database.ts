import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { DriverError } from './postgresErrors';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MILLISECONDS = 30_000;

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT> & { $client?: pg.Pool | pg.PoolClient };

/**
 * A dropped connection rejects its running query, and the pool replaces it. pg also emits the same
 * error as an event, which terminates the process unless it has a listener.
 */
function ignoreConnectionErrorEvent(): void {}

export function createPool(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): pg.Pool {
  // pg takes its default user name from USER, which may be unset.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
  });
  pool.on('error', ignoreConnectionErrorEvent);
  pool.on('connect', (client) => client.on('error', ignoreConnectionErrorEvent));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Like `db.transaction`, which never releases a pool's connection if its BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  action: (transaction: Database) => Promise<Result>,
  options?: PgTransactionConfig,
): Promise<Result> {
  if (!(db.$client instanceof pg.Pool)) return db.transaction(action, options);

  const client = await db.$client.connect().catch((error: unknown) => {
    throw new DriverError(error);
  });
  try {
    return await createDatabase(client).transaction(action, options);
  } finally {
    client.release();
  }
}
