import { createTemporaryDatabase } from '@bellpack/dev/testServer/temporaryDatabase';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { buildUnreachableDatabaseUrl } from '../testing/unreachableDatabaseUrl';
import { createDatabase, createPool, runTransaction } from './database';
import { isDatabaseUnavailable } from './postgresErrors';

const database = await createTemporaryDatabase({ isMigrated: false });
const pool = createPool(database.url);
const db = createDatabase(pool);

afterAll(async () => {
  await pool.end();
  await database.dropDatabase();
});

it('releases a connection that fails when its transaction begins', async () => {
  pool.once('acquire', (client) => client.end());

  await expect(runTransaction(db, async () => undefined)).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(pool.idleCount);
});

describe('isDatabaseUnavailable', async () => {
  const unreachableDb = createDatabase(createPool(await buildUnreachableDatabaseUrl()));

  it('is true for a query that cannot connect', async () => {
    await expect(unreachableDb.execute(sql`select 1`)).rejects.toSatisfy(isDatabaseUnavailable);
  });

  it('is true for a transaction that cannot connect', async () => {
    await expect(runTransaction(unreachableDb, async () => undefined)).rejects.toSatisfy(
      isDatabaseUnavailable,
    );
  });

  it('is false for a faulty query', async () => {
    await expect(db.execute(sql`select 1 / 0`)).rejects.not.toSatisfy(isDatabaseUnavailable);
  });

  it("is false for an error of a transaction's action", async () => {
    const transaction = runTransaction(db, () => Promise.reject(new TypeError()));

    await expect(transaction).rejects.not.toSatisfy(isDatabaseUnavailable);
  });
});
