import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logFailure } from '@/lib/logging';
import { useAppDispatch } from '@/lib/store/hooks';
import { showErrorToast, showSuccessToast } from '@/lib/store/toastSlice';
import type { AppThunk } from '@/lib/store/types';
import { getSyncFailure } from '@/lib/sync/errors';

interface SyncAction {
  isRunning: boolean;
  runAction: (thunk: AppThunk<Promise<void>>, successMessage?: string) => Promise<void>;
}

/** Runs one thunk at a time and reports its outcome in a toast. */
export function useSyncAction(): SyncAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(thunk: AppThunk<Promise<void>>, successMessage?: string): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    try {
      await dispatch(thunk);
      if (successMessage) dispatch(showSuccessToast(successMessage));
    } catch (error) {
      logFailure('Sync action', error);
      dispatch(showErrorToast(t(`sync.failure.${getSyncFailure(error)}`)));
    }
    setIsRunning(false);
  }

  return { isRunning, runAction };
}
