import type { Database } from '@/lib/database/database';
import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsConnection } from 'sql.js';

import type { Scenario } from './scenario';

/** Returns `Services.getDatabase` for sql.js, which is SQLite compiled to WebAssembly. */
export function createDatabaseGetter(
  connection: SqlJsConnection,
  scenario: Scenario,
  onWrite?: () => void,
): () => Database {
  const database = drizzle(connection, {
    logger: {
      logQuery(query) {
        if (!/^select/i.test(query)) onWrite?.();
      },
    },
  });

  return () => {
    if (scenario.database === 'unreadable') throw new Error('scenario.database is "unreadable"');
    connection.run(`PRAGMA query_only = ${scenario.database === 'readOnly'}`);
    return database;
  };
}
