import { sqliteModule } from '../testing/nativeDeviceModules';

import { createDatabase } from '../storage/database';
import { nativeSqlite } from './sqlite';

// A debug build connects each database to Expo's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

const CACHE_PATH = '/documents/SQLite/cache.db';

const database = { initAsync: jest.fn(), prepareAsync: jest.fn(), closeAsync: jest.fn() };
const statement = {
  runAsync: jest.fn(async () => ({ firstRowValues: [1] })),
  getAllAsync: async () => [],
  getColumnNamesAsync: async () => ['user_version'],
  finalizeAsync: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  sqliteModule.NativeDatabase.mockReturnValue(database);
  sqliteModule.NativeStatement.mockReturnValue(statement);
});

it('opens the file in the default directory, which is excluded from backups', async () => {
  await nativeSqlite.openDatabase('cache.db');

  expect(sqliteModule.NativeDatabase).toHaveBeenCalledWith(CACHE_PATH, expect.anything());
});

it('binds parameters by index', async () => {
  const connection = await nativeSqlite.openDatabase('cache.db');

  await connection.runStatement('REPLACE INTO images VALUES (?, ?)', ['/logo', null]);

  expect(statement.runAsync).toHaveBeenCalledWith(database, { 0: '/logo', 1: null }, {}, true);
});

it('returns rows keyed by column name', async () => {
  const connection = await nativeSqlite.openDatabase('cache.db');

  expect(await connection.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it.each(['Error code 11: database disk image is malformed', 'Error code 26: file is not a database'])(
  'closes and then deletes the file after "%s"',
  async (message) => {
    database.prepareAsync.mockRejectedValueOnce(new Error(message));

    await createDatabase(nativeSqlite, 'cache.db', []).runStatement('DELETE FROM images', []);

    const [closeOrder] = database.closeAsync.mock.invocationCallOrder;
    expect(sqliteModule.deleteDatabaseAsync).toHaveBeenCalledWith(CACHE_PATH);
    expect(sqliteModule.deleteDatabaseAsync.mock.invocationCallOrder[0]).toBeGreaterThan(closeOrder!);
  },
);

it('keeps the file if the disk is full', async () => {
  database.prepareAsync.mockRejectedValueOnce(new Error('Error code 13: database or disk is full'));

  const result = createDatabase(nativeSqlite, 'queue.db', []).runStatement('DELETE FROM mutations', []);

  await expect(result).rejects.toThrow('disk is full');
  expect(sqliteModule.deleteDatabaseAsync).not.toHaveBeenCalled();
});
