import { inArray, lte, or } from 'drizzle-orm';

import { DAY_MS } from '@/lib/planning/date';

import type { Database } from './database';
import { commitments, occurrences, profiles } from './schema';
import { buildIdFilter, RECORD_TABLES } from './syncQueueRepository';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function purgeRecords(database: Database, ids: string[]): void {
  if (ids.length === 0) return;
  for (const table of RECORD_TABLES) database.delete(table).where(buildIdFilter(table, ids)).run();
}

export function purgeAllRecords(database: Database): void {
  for (const table of RECORD_TABLES) database.delete(table).run();
}

/** Removes the tombstones that are 30 days old, with their descendants. */
export function purgeExpiredTombstones(database: Database, nowMs: number): void {
  const cutoffMs = nowMs - TOMBSTONE_RETENTION_MS;
  database.transaction((transaction) => {
    const isProfileExpired = lte(profiles.deletedAt, cutoffMs);
    const profileIds = transaction
      .select({ id: profiles.id })
      .from(profiles)
      .where(isProfileExpired);
    const isCommitmentExpired = or(
      lte(commitments.deletedAt, cutoffMs),
      inArray(commitments.profileId, profileIds),
    );
    const commitmentIds = transaction
      .select({ id: commitments.id })
      .from(commitments)
      .where(isCommitmentExpired);

    transaction.delete(occurrences).where(inArray(occurrences.commitmentId, commitmentIds)).run();
    transaction.delete(commitments).where(isCommitmentExpired).run();
    transaction.delete(profiles).where(isProfileExpired).run();
  });
}
