import { is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import * as schema from './schema';

/** Empties every table of the schema in one transaction. */
export function deleteAllRows(database: Database): void {
  const tables = Object.values(schema).filter((value) => is(value, SQLiteTable));
  database.transaction((transaction) => {
    for (const table of tables) transaction.delete(table).run();
  });
}

/** Removes the bytes of deleted rows from the database file and from its write-ahead log. */
export function compactDatabase(database: Database): void {
  database.run(sql`VACUUM`);
  // `run` would stop at the pragma's result row and leave the statement in progress.
  database.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
