import type { Database } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/recordRepository';
import { purgeRecords } from '@/lib/database/syncPurgeRepository';
import {
  readRowVersions,
  updateRowVersions,
  type RowVersion,
} from '@/lib/database/syncQueueRepository';

import type { PushResult, SyncRecord } from './apiTypes';
import { listIds, toRecordSet } from './recordConversion';
import { syncRecordSchema } from './responseSchemas';

/** Stores each of `records` that wins over its local row, and returns those. */
export function mergePulledRecords(database: Database, records: SyncRecord[]): SyncRecord[] {
  if (records.length === 0) return [];
  const localVersions = readRowVersions(database, listIds(records));
  const winners = records.filter((record) =>
    winsOverLocalRow(record, localVersions.get(record.id)),
  );
  adoptRecords(database, winners);
  return winners;
}

/** Takes `sentRecords` off the queue, and returns the server's records that replaced local rows. */
export function applyPushResults(
  database: Database,
  sentRecords: SyncRecord[],
  results: PushResult[],
): SyncRecord[] {
  const localVersions = readRowVersions(database, listIds(sentRecords));
  const acceptedIds: string[] = [];
  const rejectedIds: string[] = [];
  const overLimitIds: string[] = [];
  const winners: SyncRecord[] = [];

  for (const [index, sentRecord] of sentRecords.entries()) {
    const isEditedSinceSent = localVersions.get(sentRecord.id)?.updatedAt !== sentRecord.updatedAt;
    if (isEditedSinceSent) continue;

    const result = results[index];
    if (result.status === 'rejected' && result.code === 'record_limit_reached')
      overLimitIds.push(sentRecord.id);
    else if (result.status === 'rejected') rejectedIds.push(sentRecord.id);
    else if (isSameRecord(result.record, sentRecord)) acceptedIds.push(sentRecord.id);
    else winners.push(result.record);
  }

  updateRowVersions(database, acceptedIds, { syncStatus: 'clean' });
  updateRowVersions(database, rejectedIds, { syncStatus: 'rejected' });
  updateRowVersions(database, overLimitIds, { syncStatus: 'overLimit' });
  adoptRecords(database, winners);
  return winners;
}

function winsOverLocalRow(record: SyncRecord, local: RowVersion | undefined): boolean {
  if (!local) return !record.isPurged;
  if (record.isPurged || record.updatedAt > local.updatedAt) return true;
  // The server keeps its own version on a tie. A clean row already is that version.
  return record.updatedAt === local.updatedAt && local.syncStatus !== 'clean';
}

/** Compares content, since the winner of a tie has the same `updatedAt`. Parsing puts the keys in one order. */
function isSameRecord(parsedRecord: SyncRecord, localRecord: SyncRecord): boolean {
  return (
    JSON.stringify(parsedRecord) === JSON.stringify(syncRecordSchema.safeParse(localRecord).data)
  );
}

function adoptRecords(database: Database, records: SyncRecord[]): void {
  upsertRecords(database, toRecordSet(records), 'clean');
  purgeRecords(database, listIds(records.filter(({ isPurged }) => isPurged)));
}
