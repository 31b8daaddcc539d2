import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE prefixes: connection exception, rejected login, missing database, insufficient resources,
// database closed to connections, operator intervention, and a write to a standby after a failover.
const UNAVAILABLE_CODE_PREFIXES = ['08', '28', '3D000', '53', '55000', '57', '25006'];

const CONCURRENCY_CONFLICT_CODES = { deadlockDetected: '40P01', foreignKeyViolation: '23503' };

/** Wraps the error of a direct call to pg, as DrizzleQueryError does for a Drizzle query. */
export class DriverError extends Error {
  constructor(cause: unknown) {
    super('database call failed', { cause });
  }
}

/** Returns the PostgreSQL error in the `cause` chain of `error`, if there is one. */
export function findPostgresError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? findPostgresError(error.cause) : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findPostgresError(error)?.constraint === constraintName;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = findPostgresError(error)?.code;
  if (code) return UNAVAILABLE_CODE_PREFIXES.some((prefix) => code.startsWith(prefix));
  // A database call that fails without an SQLSTATE got no response from PostgreSQL.
  return error instanceof DrizzleQueryError || error instanceof DriverError;
}

/** Services check each referenced row first, so a foreign key violation means that it was deleted concurrently. */
export function isConcurrencyConflict(error: unknown): boolean {
  const code = findPostgresError(error)?.code;
  return code !== undefined && Object.values(CONCURRENCY_CONFLICT_CODES).includes(code);
}
