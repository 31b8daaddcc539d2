import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createFakeSqlite, type FileStore } from '../fakes/fakeSqlite';

const KEY_PREFIX = 'bellpack.file.';

/** Stores each byte as one character. */
const localStorageFiles: FileStore = {
  get(fileName) {
    const text = localStorage.getItem(KEY_PREFIX + fileName);
    return text === null ? undefined : Uint8Array.from(text, (character) => character.charCodeAt(0));
  },
  set(fileName, bytes) {
    localStorage.setItem(
      KEY_PREFIX + fileName,
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
    );
  },
  delete: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
};

/** Replaces expo-sqlite's web build, which fails when two databases open concurrently. */
export const browserSqlite = createFakeSqlite(localStorageFiles, { locateFile: () => wasmUrl });
