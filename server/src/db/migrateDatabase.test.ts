import { createTemporaryDatabase } from '@bellpack/dev/testServer/temporaryDatabase';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';

import { MIGRATIONS_DIRECTORY } from '../migrationsDirectory';
import { createPool } from './database';
import { migrateDatabase } from './migrateDatabase';

it('applies each migration once when several instances start together', async () => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  const pools = Array.from({ length: 4 }, () => createPool(database.url));
  onTestFinished(async () => {
    await Promise.all(pools.map((pool) => pool.end()));
    await database.dropDatabase();
  });

  await Promise.all(pools.map(migrateDatabase));

  const { rowCount } = await pools[0].query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
});
