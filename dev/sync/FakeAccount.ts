import { DAY_MS } from '@/lib/planning/date';
import { createBlankOccurrence } from '@/lib/planning/occurrenceEdits';
import {
  MAX_BATCH_SIZE,
  type Backup,
  type PullResponse,
  type PushResult,
  type SyncRecord,
} from '@/lib/sync/apiTypes';
import { toSyncRecords } from '@/lib/sync/recordConversion';
import { syncRecordSchema } from '@/lib/sync/responseSchemas';
import { v4 as createUuid } from 'uuid';

const MAX_CLOCK_SKEW_MS = 60_000;
const BACKUP_RETENTION_MS = 28 * DAY_MS;

/** What `FakeServer` holds for one account. */
export class FakeAccount {
  readonly userId = createUuid();
  /** Newest first. */
  readonly backups: { backup: Backup; records: SyncRecord[] }[] = [];
  readonly purchaseIds = new Set<string>();
  premiumExpiresAt = 0;
  revision = 0;
  /** In revision order. */
  private readonly rows = new Map<string, { record: SyncRecord; revision: number }>();

  constructor(
    readonly email: string,
    private readonly getTime: () => number,
  ) {}

  listRecords(): SyncRecord[] {
    return [...this.rows.values()].map(({ record }) => record);
  }

  readPage(since: number): Pick<PullResponse, 'records' | 'cursor' | 'hasMore'> {
    const newRows = [...this.rows.values()].filter(({ revision }) => revision > since);
    const hasMore = newRows.length > MAX_BATCH_SIZE;
    return {
      records: newRows.slice(0, MAX_BATCH_SIZE).map(({ record }) => record),
      cursor: hasMore ? newRows[MAX_BATCH_SIZE - 1].revision : this.revision,
      hasMore,
    };
  }

  pushRecord(input: unknown): PushResult {
    const { data: record, error } = syncRecordSchema.safeParse(input);
    if (error) return { status: 'rejected', code: 'invalid_record', message: error.message };
    if (record.updatedAt > this.getTime() + MAX_CLOCK_SKEW_MS) {
      const message = `updatedAt ${record.updatedAt} is in the future`;
      return { status: 'rejected', code: 'timestamp_in_future', message };
    }
    return { status: 'stored', record: this.writeRecord(record) };
  }

  /** Replaces every tombstone with a marker, as the real server does after 30 days. */
  purgeTombstones(): void {
    for (const record of this.listRecords()) {
      if (record.deletedAt !== null) this.writeRecord({ ...record, isPurged: true, payload: null });
    }
  }

  createBackup(kind: Backup['kind'], createdAt = this.getTime()): Backup {
    const records = this.listLiveRecords();
    const backup = {
      id: createUuid(),
      kind,
      profileCount: records.filter(({ type }) => type === 'profile').length,
      commitmentCount: records.filter(({ type }) => type === 'commitment').length,
      createdAt,
      expiresAt: createdAt + BACKUP_RETENTION_MS,
    };
    this.backups.unshift({ backup, records });
    return backup;
  }

  restoreRecords(records: SyncRecord[]): void {
    this.createBackup('before_restore');
    const nowMs = this.getTime();
    const restoredIds = new Set(records.map(({ id }) => id));
    const removals = this.listLiveRecords()
      .filter(({ id }) => !restoredIds.has(id))
      .map((record) => buildRemoval(record, nowMs));
    for (const record of [...records, ...removals]) {
      const storedUpdatedAt = this.rows.get(record.id)?.record.updatedAt ?? 0;
      this.writeRecord({ ...record, updatedAt: Math.max(nowMs, storedUpdatedAt + 1) });
    }
  }

  private listLiveRecords(): SyncRecord[] {
    return this.listRecords().filter(({ deletedAt }) => deletedAt === null);
  }

  /** Returns the winner: `record`, or the stored version that it does not replace. */
  private writeRecord(record: SyncRecord): SyncRecord {
    const stored = this.rows.get(record.id)?.record;
    if (stored && !hasPrecedence(record, stored)) return stored;

    this.revision += 1;
    this.rows.delete(record.id);
    this.rows.set(record.id, { record, revision: this.revision });
    return record;
  }
}

function hasPrecedence(record: SyncRecord, stored: SyncRecord): boolean {
  if (record.isPurged !== stored.isPurged) return record.isPurged;
  return record.updatedAt > stored.updatedAt;
}

function buildRemoval(record: SyncRecord, nowMs: number): SyncRecord {
  if (record.type !== 'occurrence' || !record.payload) return { ...record, deletedAt: nowMs };
  const { commitmentId, month } = record.payload;
  return toSyncRecords({ occurrences: [createBlankOccurrence(commitmentId, month)] })[0];
}
