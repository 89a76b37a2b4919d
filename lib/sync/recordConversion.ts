import type { RecordSet } from '@/lib/planning/records';

import type { SyncRecord } from './apiTypes';

/** Converts records to their form in the API, parents first. */
export function toSyncRecords({
  profiles = [],
  commitments = [],
  occurrences = [],
}: Partial<RecordSet>): SyncRecord[] {
  return [
    ...profiles.map(({ id, updatedAt, deletedAt, ...payload }): SyncRecord => {
      return { type: 'profile', id, updatedAt, deletedAt, isPurged: false, payload };
    }),
    ...commitments.map(({ id, updatedAt, deletedAt, ...payload }): SyncRecord => {
      return { type: 'commitment', id, updatedAt, deletedAt, isPurged: false, payload };
    }),
    ...occurrences.map(({ id, updatedAt, ...payload }): SyncRecord => {
      return { type: 'occurrence', id, updatedAt, deletedAt: null, isPurged: false, payload };
    }),
  ];
}

/** Omits purge markers, which have no payload. */
export function toRecordSet(syncRecords: SyncRecord[]): RecordSet {
  const records: RecordSet = { profiles: [], commitments: [], occurrences: [] };
  for (const { type, id, updatedAt, deletedAt, payload } of syncRecords) {
    if (payload === null) continue;
    if (type === 'profile') records.profiles.push({ ...payload, id, updatedAt, deletedAt });
    if (type === 'commitment') records.commitments.push({ ...payload, id, updatedAt, deletedAt });
    if (type === 'occurrence') records.occurrences.push({ ...payload, id, updatedAt });
  }
  return records;
}

export function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
