import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MILLISECONDS = 30_000;

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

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
