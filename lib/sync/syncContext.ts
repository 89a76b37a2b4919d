import type { Database } from '@/lib/database/database';
import type { RecordSet } from '@/lib/planning/records';

import type { ApiClient } from './ApiClient';
import type { SyncRecord } from './apiTypes';
import { toRecordSet } from './recordConversion';

export interface SyncContext {
  api: ApiClient;
  database: Database;
  userId: string;
  /** Once it is aborted, the run writes nothing more. */
  signal: AbortSignal;
  /** `records` replaced their rows. */
  onRecordsMerged: (records: RecordSet) => void;
  /** Many rows changed or some were removed, so that any copy of them must be read again. */
  onRecordsInvalidated: () => void;
  onPagePulled: (recordCount: number) => void;
  onBatchPushed: (recordCount: number) => void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('sync was aborted');
}

export function reportAdoptedRecords(context: SyncContext, records: SyncRecord[]): void {
  // A change to one profile can make `ensureLiveProfile` write another.
  const affectsOtherRows = records.some(({ type, isPurged }) => type === 'profile' || isPurged);
  if (affectsOtherRows) context.onRecordsInvalidated();
  else if (records.length > 0) context.onRecordsMerged(toRecordSet(records));
}
