import { listLiveProfiles } from '@/lib/database/syncProfileRepository';
import { readSyncState, writeSyncState } from '@/lib/database/syncStateRepository';

import type { PullResponse, SyncRecord } from './apiTypes';
import { mergePulledRecords } from './merge';
import { deleteEmptyLocalProfiles, ensureLiveProfile } from './profileRules';
import { listIds } from './recordConversion';
import { reportAdoptedRecords, throwIfAborted, type SyncContext } from './syncContext';

/** Merges everything after the stored cursor, and resolves to the last page. */
export async function pullChanges(context: SyncContext): Promise<PullResponse> {
  const state = readSyncState(context.database);
  // Its last page can delete the empty local profile without bringing a profile itself.
  const isResumedFirstPull = state?.isFirstPullComplete === false;
  const deferredRecords: SyncRecord[] = [];
  let page = await context.api.pullRecords(state?.cursor ?? 0, state?.epoch);
  throwIfAborted(context.signal);

  if (!page.hasMore && !isResumedFirstPull) {
    reportAdoptedRecords(context, mergeLastPage(context, page, deferredRecords));
    return page;
  }

  try {
    while (page.hasMore) {
      deferredRecords.push(...mergeEarlierPage(context, page, deferredRecords.length > 0));
      context.onPagePulled(page.records.length);
      page = await context.api.pullRecords(page.cursor, page.epoch);
      throwIfAborted(context.signal);
    }
    mergeLastPage(context, page, deferredRecords);
    return page;
  } finally {
    // Once for the whole pull: a report for each page would recompute every screen each time.
    context.onRecordsInvalidated();
  }
}

/**
 * Returns the page's deletions of live profiles instead of merging them, because the profile that
 * remains may be on a later page. The stored cursor stays before them, so a restart pulls them again.
 */
function mergeEarlierPage(
  { database, userId }: SyncContext,
  { records, cursor, epoch }: PullResponse,
  hasDeferredRecords: boolean,
): SyncRecord[] {
  const liveProfileIds = listIds(listLiveProfiles(database));
  const deletions = records.filter(
    ({ id, deletedAt, isPurged }) =>
      liveProfileIds.includes(id) && (deletedAt !== null || isPurged),
  );
  const canSaveCursor = !hasDeferredRecords && deletions.length === 0;

  database.transaction((transaction) => {
    mergePulledRecords(
      transaction,
      records.filter((record) => !deletions.includes(record)),
    );
    writeSyncState(transaction, canSaveCursor ? { userId, epoch, cursor } : { userId, epoch });
  });
  return deletions;
}

/** Returns the records of `page` that replaced local rows. */
function mergeLastPage(
  { database, userId }: SyncContext,
  page: PullResponse,
  deferredRecords: SyncRecord[],
): SyncRecord[] {
  const { records, cursor, epoch, serverTime } = page;
  const clockOffsetMs = serverTime - Date.now();
  return database.transaction((transaction) => {
    mergePulledRecords(transaction, deferredRecords);
    const adoptedRecords = mergePulledRecords(transaction, records);
    if (!readSyncState(transaction)?.isFirstPullComplete) deleteEmptyLocalProfiles(transaction);
    ensureLiveProfile(transaction);
    writeSyncState(transaction, {
      userId,
      epoch,
      cursor,
      clockOffsetMs,
      isFirstPullComplete: true,
    });
    return adoptedRecords;
  });
}
