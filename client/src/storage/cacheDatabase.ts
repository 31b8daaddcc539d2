import {
  type Account,
  accountSchema,
  personalDataSchema,
  schoolDataSchema,
} from '@bellpack/domain/models/syncData';
import { z } from 'zod';

import type { SqliteAdapter } from '../adapters/sqlite';
import { createDatabase } from './database';
import { createJsonTextSchema } from './jsonText';

export const CACHE_FILE_NAME = 'cache.db';

const MIGRATION_1 = `
  CREATE TABLE account (id INTEGER PRIMARY KEY CHECK (id = 1), document TEXT NOT NULL);
  CREATE TABLE schools (
    schoolId TEXT PRIMARY KEY,
    schoolData TEXT NOT NULL,
    schoolDataEtag TEXT,
    personalData TEXT NOT NULL,
    personalDataEtag TEXT,
    updatedAt TEXT NOT NULL
  );
  CREATE TABLE images (url TEXT PRIMARY KEY, dataUri TEXT NOT NULL);`;

const accountRowSchema = z.object({ document: createJsonTextSchema(accountSchema) });
const imageRowSchema = z.object({ url: z.string(), dataUri: z.string().startsWith('data:image/') });
const schoolRowSchema = z.object({
  schoolId: z.string(),
  schoolData: createJsonTextSchema(schoolDataSchema),
  schoolDataEtag: z.string().nullable(),
  personalData: createJsonTextSchema(personalDataSchema),
  personalDataEtag: z.string().nullable(),
  /** When the server last confirmed both documents. */
  updatedAt: z.coerce.date(),
});
export type CachedImage = z.infer<typeof imageRowSchema>;
export type CachedSchool = z.infer<typeof schoolRowSchema>;

export interface CacheContents {
  cachedAccount: Account | null;
  cachedSchools: CachedSchool[];
  cachedImages: CachedImage[];
}

export interface CacheDatabase {
  readContents(): Promise<CacheContents>;
  writeAccount(account: Account): Promise<void>;
  writeSchool(school: CachedSchool): Promise<void>;
  deleteSchool(schoolId: string): Promise<void>;
  writeImage(image: CachedImage): Promise<void>;
  deleteImage(url: string): Promise<void>;
  deleteFile(): Promise<void>;
  close(): Promise<void>;
}

export function createCacheDatabase(sqlite: SqliteAdapter): CacheDatabase {
  const { runStatement, selectRows, deleteFile, close } = createDatabase(sqlite, CACHE_FILE_NAME, [
    MIGRATION_1,
  ]);

  return {
    async readContents() {
      const [accountRow] = await selectRows('SELECT document FROM account', accountRowSchema);
      return {
        cachedAccount: accountRow?.document ?? null,
        cachedSchools: await selectRows('SELECT * FROM schools', schoolRowSchema),
        cachedImages: await selectRows('SELECT * FROM images', imageRowSchema),
      };
    },
    writeAccount: (account) => runStatement('REPLACE INTO account VALUES (1, ?)', [JSON.stringify(account)]),
    writeSchool: (school) =>
      runStatement('REPLACE INTO schools VALUES (?, ?, ?, ?, ?, ?)', [
        school.schoolId,
        JSON.stringify(school.schoolData),
        school.schoolDataEtag,
        JSON.stringify(school.personalData),
        school.personalDataEtag,
        school.updatedAt.toISOString(),
      ]),
    deleteSchool: (schoolId) => runStatement('DELETE FROM schools WHERE schoolId = ?', [schoolId]),
    writeImage: ({ url, dataUri }) => runStatement('REPLACE INTO images VALUES (?, ?)', [url, dataUri]),
    deleteImage: (url) => runStatement('DELETE FROM images WHERE url = ?', [url]),
    deleteFile,
    close,
  };
}
