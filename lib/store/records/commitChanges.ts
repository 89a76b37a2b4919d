import { writeLocalChanges } from '@/lib/database/recordRepository';
import { writeSettings, type Settings } from '@/lib/database/settingsRepository';
import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';
import type { RecordSet } from '@/lib/planning/records';

import { settingsChanged } from '../settingsSlice';
import { showErrorToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { recordsChanged } from './recordsSlice';

interface Changes {
  records?: Partial<RecordSet>;
  settings?: Partial<Settings>;
}

/**
 * Writes `changes` in one transaction, then updates the store.
 * On failure it shows a toast, changes nothing and returns false.
 */
export function commitChanges({ records, settings }: Changes): AppThunk<boolean> {
  return (dispatch, _, services) => {
    let storedRecords: RecordSet | undefined;
    try {
      storedRecords = services.getDatabase().transaction((transaction) => {
        if (settings) writeSettings(transaction, settings);
        return records && writeLocalChanges(transaction, records);
      });
    } catch (error) {
      logFailure('Database write', error);
      dispatch(showErrorToast(i18n.t('errors.saveFailed')));
      return false;
    }

    if (storedRecords) dispatch(recordsChanged(storedRecords));
    if (settings) dispatch(settingsChanged(settings));
    return true;
  };
}

export function updateSettings(settings: Partial<Settings>): AppThunk<boolean> {
  return commitChanges({ settings });
}
