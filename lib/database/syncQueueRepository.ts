import { and, count, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { RecordSet } from '@/lib/planning/records';

import type { Database } from './database';
import { getRecordColumns, type RecordTable } from './recordRepository';
import { commitments, occurrences, profiles, type SyncStatus } from './schema';

export const RECORD_TABLES = [profiles, commitments, occurrences];

export interface RowVersion {
  updatedAt: number;
  syncStatus: SyncStatus;
}

/** Binds one JSON parameter. `inArray` binds one for each id, which takes longer than the query. */
export function buildIdFilter(table: RecordTable, ids: string[]): SQL {
  return sql`${table.id} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Reads at most `limit` dirty records, parents first. */
export function readDirtyRecords(database: Database, limit: number): RecordSet {
  const dirtyProfiles = database
    .select(getRecordColumns(profiles))
    .from(profiles)
    .where(eq(profiles.syncStatus, 'dirty'))
    .limit(limit)
    .all();
  const dirtyCommitments = database
    .select(getRecordColumns(commitments))
    .from(commitments)
    .where(eq(commitments.syncStatus, 'dirty'))
    .limit(limit - dirtyProfiles.length)
    .all();
  const dirtyOccurrences = database
    .select(getRecordColumns(occurrences))
    .from(occurrences)
    .where(eq(occurrences.syncStatus, 'dirty'))
    .limit(limit - dirtyProfiles.length - dirtyCommitments.length)
    .all();
  return { profiles: dirtyProfiles, commitments: dirtyCommitments, occurrences: dirtyOccurrences };
}

export function hasRecordsWithStatus(database: Database, syncStatus: SyncStatus): boolean {
  return RECORD_TABLES.some((table) => {
    const query = database
      .select({ id: table.id })
      .from(table)
      .where(eq(table.syncStatus, syncStatus));
    return query.limit(1).all().length > 0;
  });
}

export function countDirtyRecords(database: Database): number {
  let totalCount = 0;
  for (const table of RECORD_TABLES) {
    const [{ rowCount }] = database
      .select({ rowCount: count() })
      .from(table)
      .where(eq(table.syncStatus, 'dirty'))
      .all();
    totalCount += rowCount;
  }
  return totalCount;
}

/**
 * Lists the distinct names of the live records that the server refused. An occurrence goes by its
 * commitment's name. Deleted records are omitted, since no edit can take them off the list.
 */
export function listRejectedNames(database: Database): string[] {
  const occurrenceParentIds = database
    .select({ id: occurrences.commitmentId })
    .from(occurrences)
    .where(buildRejectedFilter(occurrences));
  const commitmentNames = database
    .select({ name: commitments.name })
    .from(commitments)
    .innerJoin(profiles, eq(profiles.id, commitments.profileId))
    .where(
      and(
        isNull(profiles.deletedAt),
        isNull(commitments.deletedAt),
        or(buildRejectedFilter(commitments), inArray(commitments.id, occurrenceParentIds)),
      ),
    );
  return database
    .select({ name: profiles.name })
    .from(profiles)
    .where(and(isNull(profiles.deletedAt), buildRejectedFilter(profiles)))
    .union(commitmentNames)
    .all()
    .map(({ name }) => name);
}

function buildRejectedFilter(table: RecordTable): SQL {
  return inArray(table.syncStatus, ['rejected', 'overLimit']);
}

/** Maps each of `ids` that has a row, in any record table, to its version. */
export function readRowVersions(database: Database, ids: string[]): Map<string, RowVersion> {
  const rows = RECORD_TABLES.flatMap((table) =>
    database
      .select({ id: table.id, updatedAt: table.updatedAt, syncStatus: table.syncStatus })
      .from(table)
      .where(buildIdFilter(table, ids))
      .all(),
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export function updateRowVersions(
  database: Database,
  ids: string[],
  changes: Partial<RowVersion>,
): void {
  if (ids.length === 0) return;
  for (const table of RECORD_TABLES) {
    database.update(table).set(changes).where(buildIdFilter(table, ids)).run();
  }
}

export function markAllRecordsDirty(database: Database): void {
  for (const table of RECORD_TABLES) database.update(table).set({ syncStatus: 'dirty' }).run();
}
