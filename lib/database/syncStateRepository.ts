import type { Database } from './database';
import { SINGLETON_ROW_ID, syncState } from './schema';
import { markAllRecordsDirty } from './syncQueueRepository';

type SyncState = typeof syncState.$inferSelect;
type SyncStateChanges = Omit<typeof syncState.$inferInsert, 'id'>;

export function readSyncState(database: Database): SyncState | undefined {
  return database.select().from(syncState).all().at(0);
}

export function writeSyncState(database: Database, changes: SyncStateChanges): void {
  database
    .insert(syncState)
    .values({ id: SINGLETON_ROW_ID, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes })
    .run();
}

/** Makes the next sync a first sync, which uploads every record. */
export function clearSyncState(database: Database): void {
  database.transaction((transaction) => {
    transaction.delete(syncState).run();
    markAllRecordsDirty(transaction);
  });
}
