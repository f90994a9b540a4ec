import { clear, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { KeyValueStorage, SqlConnection } from '../../src/domain/services/storageServices';
import { createSqlJsConnection } from '../fakes/fakeStorage';

const DATABASE_KEY = 'database';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** The database is saved to IndexedDB, so that reloading the page is relaunching the app. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  return createSqlJsConnection(database, () => set(DATABASE_KEY, database.export()));
}

export async function clearBrowserStorage(): Promise<void> {
  localStorage.clear();
  await clear();
}
