import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/lib/database/database';

// On Android two handles share one native connection, and collecting either closes it.
// The app and the widget task therefore share this handle, which is never closed.
let connection: SQLiteDatabase | undefined;
let database: Database | undefined;

export function getDatabase(): Database {
  if (database) return database;

  connection ??= openDatabaseSync('folga.db');
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;');
  database = drizzle(connection);
  return database;
}
