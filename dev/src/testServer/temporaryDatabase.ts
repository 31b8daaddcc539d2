import { hash, randomBytes } from 'node:crypto';

import { createPool } from '@bellpack/server/db/database';
import { migrateDatabase } from '@bellpack/server/db/migrateDatabase';
import { MIGRATIONS_DIRECTORY } from '@bellpack/server/migrationsDirectory';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';

import { buildDatabaseUrl, createEmptyDatabase, hasDatabase, runOnMaintenanceDatabase } from '../databases';

interface TemporaryDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

/** Returns the name of a database with the current migrations applied, creating it on first use. */
async function prepareTemplate(client: pg.PoolClient): Promise<string> {
  const migrationIds = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
    (migration) => `${migration.folderMillis}:${migration.hash}`,
  );
  const templateName = `bellpack_template_${hash('sha256', migrationIds.join()).slice(0, 12)}`;

  await client.query(`select pg_advisory_lock(hashtext('bellpack_template'))`);
  if (!(await hasDatabase(client, templateName))) {
    // The template gets its name last, so an interrupted run leaves no half-migrated one.
    const incompleteName = `${templateName}_incomplete`;
    await client.query(`drop database if exists ${incompleteName} with (force)`);
    await createEmptyDatabase(client, incompleteName);
    const pool = createPool(buildDatabaseUrl(incompleteName));
    await migrateDatabase(pool).finally(() => pool.end());
    await client.query(`alter database ${incompleteName} rename to ${templateName}`);
  }
  await client.query('select pg_advisory_unlock_all()');
  return templateName;
}

export async function createTemporaryDatabase({ isMigrated = true } = {}): Promise<TemporaryDatabase> {
  const databaseName = `bellpack_test_${randomBytes(6).toString('hex')}`;
  await runOnMaintenanceDatabase(async (client) => {
    if (isMigrated)
      await client.query(`create database ${databaseName} template ${await prepareTemplate(client)}`);
    else await createEmptyDatabase(client, databaseName);
  });
  return {
    url: buildDatabaseUrl(databaseName),
    async dropDatabase() {
      await runOnMaintenanceDatabase((client) => client.query(`drop database ${databaseName} with (force)`));
    },
  };
}
