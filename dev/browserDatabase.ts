import type { Services } from '@/lib/services';
import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
// A phone's development bundle includes this file too, and cannot resolve the default build's `node:fs`.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';

import type { Scenario } from './scenario';
import { createDatabaseGetter } from './sqlJsDatabase';

const INDEXED_DB_KEY = 'folga.db';
const SAVE_DELAY_MS = 250;

export interface BrowserDatabase {
  getDatabase: Services['getDatabase'];
  /** Writes the database to IndexedDB now, without waiting for the delay that follows a change. */
  saveDatabase: () => Promise<void>;
}

export async function openBrowserDatabase(
  scenario: Scenario,
  startsEmpty: boolean,
): Promise<BrowserDatabase> {
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  const [sqlJs, savedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUri }),
    get<Uint8Array>(INDEXED_DB_KEY),
  ]);
  const connection = new sqlJs.Database(startsEmpty ? undefined : savedBytes);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveDatabase(): Promise<void> {
    return set(INDEXED_DB_KEY, connection.export());
  }

  function scheduleSave(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveDatabase, SAVE_DELAY_MS);
  }

  return { getDatabase: createDatabaseGetter(connection, scenario, scheduleSave), saveDatabase };
}
