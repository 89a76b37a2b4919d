import { hasRecordsWithStatus, markAllRecordsDirty } from '@/lib/database/syncQueueRepository';
import { writeSyncState } from '@/lib/database/syncStateRepository';

import { MAX_BATCH_SIZE, type PullResponse } from './apiTypes';
import { HttpError } from './errors';
import { pullChanges } from './pull';
import { pushBatch } from './push';
import { throwIfAborted, type SyncContext } from './syncContext';

/** Pulls and pushes until no dirty record remains. docs/sync.md describes the protocol. */
export async function syncRecords(context: SyncContext): Promise<void> {
  try {
    await exchangeRecords(context);
  } catch (error) {
    const newEpoch = error instanceof HttpError ? error.body.epoch : undefined;
    if (newEpoch === undefined) throw error;
    resetToEpoch(context, newEpoch);
    await exchangeRecords(context);
  }
}

async function exchangeRecords(context: SyncContext): Promise<void> {
  const { database, userId, signal } = context;
  let batchSize = MAX_BATCH_SIZE;
  let lastPage: PullResponse;
  do {
    lastPage = await pullChanges(context);
    try {
      await pushBatch(context, lastPage, batchSize);
    } catch (error) {
      const isBodyTooLarge = error instanceof HttpError && error.status === 413;
      if (!isBodyTooLarge || batchSize === 1) throw error;
      batchSize = Math.floor(batchSize / 2);
    }
    throwIfAborted(signal);
  } while (hasRecordsWithStatus(database, 'dirty'));

  writeSyncState(database, { userId, epoch: lastPage.epoch, lastSyncAt: Date.now() });
}

/** The server's database was restored, so it may lack records that it once acknowledged. */
function resetToEpoch({ database, userId, signal }: SyncContext, epoch: string): void {
  throwIfAborted(signal);
  database.transaction((transaction) => {
    writeSyncState(transaction, { userId, epoch, cursor: 0 });
    markAllRecordsDirty(transaction);
  });
}
