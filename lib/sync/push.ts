import type { Database } from '@/lib/database/database';
import { readDirtyRecords, updateRowVersions } from '@/lib/database/syncQueueRepository';

import type { PullResponse, SyncRecord } from './apiTypes';
import { applyPushResults } from './merge';
import { ensureLiveProfile } from './profileRules';
import { listIds, toSyncRecords } from './recordConversion';
import { reportAdoptedRecords, throwIfAborted, type SyncContext } from './syncContext';

/** Pushes at most `batchSize` dirty records. `epoch` and `serverTime` come from the pull just before. */
export async function pushBatch(
  context: SyncContext,
  { epoch, serverTime }: PullResponse,
  batchSize: number,
): Promise<void> {
  const { api, database, signal } = context;
  throwIfAborted(signal);
  const records = prepareBatch(database, batchSize, serverTime);
  if (records.length === 0) return;

  const results = await api.pushRecords(epoch, records);
  throwIfAborted(signal);
  const adoptedRecords = database.transaction((transaction) => {
    const winners = applyPushResults(transaction, records, results);
    ensureLiveProfile(transaction);
    return winners;
  });
  reportAdoptedRecords(context, adoptedRecords);
  context.onBatchPushed(records.length);
}

/** Caps `updatedAt` at `serverTime`, or an edit made under a fast clock would win over later ones. */
function prepareBatch(database: Database, batchSize: number, serverTime: number): SyncRecord[] {
  const records = toSyncRecords(readDirtyRecords(database, batchSize));
  const futureRecords = records.filter(({ updatedAt }) => updatedAt > serverTime);
  updateRowVersions(database, listIds(futureRecords), { updatedAt: serverTime });
  return records.map((record) => ({
    ...record,
    updatedAt: Math.min(record.updatedAt, serverTime),
  }));
}
