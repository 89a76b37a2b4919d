import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/**
 * A connection or an open transaction. A transaction callback must not be `async`:
 * the synchronous driver would commit at its first `await`.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Applies pending migrations in one transaction, so a failure leaves the data as it was. */
export function migrateDatabase(database: Database): Promise<void> {
  // The migrator is typed for expo-sqlite, but uses only what every synchronous driver has.
  return migrate(database as Parameters<typeof migrate>[0], migrations);
}
