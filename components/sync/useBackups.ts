import { useEffect, useState } from 'react';

import { logFailure } from '@/lib/logging';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { fetchBackups } from '@/lib/store/sync/backupThunks';
import { selectSyncFailure } from '@/lib/store/sync/syncSelectors';
import type { RootState } from '@/lib/store/types';
import type { Backup } from '@/lib/sync/apiTypes';

/** The backups, or why there are none to show. */
type BackupsResult = Backup[] | 'needsSync' | 'loading' | 'loadFailed';

function selectAreBackupsAvailable(state: RootState): boolean {
  return state.sync.lastSyncAt !== null && selectSyncFailure(state) === null;
}

export function useBackups(): { result: BackupsResult; reloadBackups: () => void } {
  const dispatch = useAppDispatch();
  const isAvailable = useAppSelector(selectAreBackupsAvailable);
  const [result, setResult] = useState<BackupsResult>('loading');
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    async function loadBackups(): Promise<void> {
      try {
        const backups = await dispatch(fetchBackups());
        if (isCurrent) setResult(backups);
      } catch (error) {
        logFailure('Backup list request', error);
        if (isCurrent) setResult('loadFailed');
      }
    }

    if (isAvailable) void loadBackups();
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isAvailable, reloadCount]);

  function reloadBackups(): void {
    if (result === 'loadFailed') setResult('loading');
    setReloadCount((count) => count + 1);
  }

  return { result: isAvailable ? result : 'needsSync', reloadBackups };
}
