import { systemClock } from '@bellpack/domain/time/clock';
import type pg from 'pg';

import { databaseConfigSchema, readConfig } from '../config';
import type { SchoolContext, ServiceContext } from '../context';
import { createDatabase, createPool } from '../db/database';
import { loadOperatorContext } from '../services/schools/loadOperatorContext';

/** Connects to DATABASE_URL, runs `action` and prints its result, if it has one, as JSON. */
export async function runCommand(
  action: (context: ServiceContext & { pool: pg.Pool }) => Promise<unknown>,
): Promise<void> {
  const pool = createPool(readConfig(databaseConfigSchema, process.env).DATABASE_URL);
  try {
    const result = await action({ pool, db: createDatabase(pool), clock: systemClock });
    if (result !== undefined) console.log(JSON.stringify(result, null, 2));
  } finally {
    await pool.end();
  }
}

export function runSchoolCommand(
  schoolId: string,
  action: (context: SchoolContext) => Promise<unknown>,
): Promise<void> {
  return runCommand(async (context) => action(await loadOperatorContext(context, schoolId)));
}
