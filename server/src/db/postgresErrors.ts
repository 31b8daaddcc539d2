import pg from 'pg';

/** Returns the PostgreSQL error in the `cause` chain of `error`, if there is one. */
export function findPostgresError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? findPostgresError(error.cause) : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findPostgresError(error)?.constraint === constraintName;
}
