import { existsSync } from 'node:fs';

import { createPool } from '@bellpack/server/db/database';
import pg from 'pg';

// Debian's and Homebrew's socket directories. Over a socket, a default installation accepts the OS user without a password.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns DATABASE_URL, or else the `bellpack_dev` database of the local server. */
export function getDevDatabaseUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return process.env.DATABASE_URL || `postgres://localhost/bellpack_dev${query}`;
}

/** Returns the URL of `databaseName` on the dev database's server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Calls `action` with a connection to the `postgres` database of the dev database's server. */
export async function runOnMaintenanceDatabase<Result>(
  action: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(buildDatabaseUrl('postgres'));
  const client = await pool.connect();
  try {
    return await action(client);
  } finally {
    client.release();
    await pool.end();
  }
}

export async function hasDatabase(client: pg.PoolClient, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function createEmptyDatabase(client: pg.PoolClient, databaseName: string): Promise<void> {
  await client.query(
    `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
  );
}
