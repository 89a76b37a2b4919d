import { and, desc, eq, isNull, notInArray } from 'drizzle-orm';

import type { Profile } from '@/lib/planning/records';

import type { Database } from './database';
import { getRecordColumns } from './recordRepository';
import { commitments, profiles, type SyncStatus } from './schema';

export function listLiveProfiles(database: Database): { id: string; syncStatus: SyncStatus }[] {
  return database
    .select({ id: profiles.id, syncStatus: profiles.syncStatus })
    .from(profiles)
    .where(isNull(profiles.deletedAt))
    .all();
}

/** Reads the live profiles that wait for a push and have no live commitment. */
export function readEmptyDirtyProfiles(database: Database): Profile[] {
  const usedProfileIds = database
    .select({ id: commitments.profileId })
    .from(commitments)
    .where(isNull(commitments.deletedAt));
  return database
    .select(getRecordColumns(profiles))
    .from(profiles)
    .where(
      and(
        isNull(profiles.deletedAt),
        eq(profiles.syncStatus, 'dirty'),
        notInArray(profiles.id, usedProfileIds),
      ),
    )
    .all();
}

/** The id breaks ties, so that every device picks the same profile. */
export function readLastDeletedProfile(database: Database): Profile | undefined {
  return database
    .select(getRecordColumns(profiles))
    .from(profiles)
    .orderBy(desc(profiles.deletedAt), profiles.id)
    .limit(1)
    .all()
    .at(0);
}
