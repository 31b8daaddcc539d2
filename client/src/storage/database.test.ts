import { createFakeSqlite } from '@bellpack/preview/fakes/fakeSqlite';
import { z } from 'zod';

import { createDatabase } from './database';

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT);';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN priority INTEGER DEFAULT 1;';
const SELECT_NOTES = 'SELECT * FROM notes';

async function createSqliteWithNote() {
  const sqlite = createFakeSqlite();
  const database = createDatabase(sqlite, 'notes.db', [CREATE_TABLE]);
  await database.runStatement('INSERT INTO notes VALUES (?)', ['first']);
  await database.close();
  return sqlite;
}

it('applies only the new migrations and keeps the rows', async () => {
  const database = createDatabase(await createSqliteWithNote(), 'notes.db', [CREATE_TABLE, ADD_COLUMN]);

  const rows = await database.selectRows(SELECT_NOTES, z.unknown());

  expect(rows).toEqual([{ text: 'first', priority: 1 }]);
});

it('omits a row that does not match the schema', async () => {
  const database = createDatabase(await createSqliteWithNote(), 'notes.db', [CREATE_TABLE]);
  await database.runStatement('INSERT INTO notes VALUES (?)', [null]);

  const rows = await database.selectRows(SELECT_NOTES, z.object({ text: z.string() }));

  expect(rows).toEqual([{ text: 'first' }]);
});

it.each([
  ['header', 0],
  ['table page', 4096],
])('replaces a file with a corrupt %s', async (_part, byteOffset) => {
  const sqlite = await createSqliteWithNote();
  sqlite.files.get('notes.db')!.fill(0xff, byteOffset);

  const rows = await createDatabase(sqlite, 'notes.db', [CREATE_TABLE]).selectRows(SELECT_NOTES, z.unknown());

  expect(rows).toEqual([]);
});

it('keeps the file if a migration fails on a full disk, and migrates on the next call', async () => {
  const sqlite = await createSqliteWithNote();
  const database = createDatabase(sqlite, 'notes.db', [CREATE_TABLE, ADD_COLUMN]);
  sqlite.isDiskFull = true;
  await expect(database.selectRows(SELECT_NOTES, z.unknown())).rejects.toThrow('disk is full');

  sqlite.isDiskFull = false;

  expect(await database.selectRows(SELECT_NOTES, z.unknown())).toEqual([{ text: 'first', priority: 1 }]);
});

it('ignores deleteFile if the file is already deleted', async () => {
  const database = createDatabase(await createSqliteWithNote(), 'notes.db', [CREATE_TABLE]);
  await database.deleteFile();

  await expect(database.deleteFile()).resolves.toBeUndefined();
});
