import { i18n } from '@/lib/i18n';
import { logFailure } from '@/lib/logging';
import type { ReminderScheduler } from '@/lib/services/reminderScheduler';

import { updateSettings } from '../records/commitChanges';
import { showErrorToast, showSuccessToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { promptDismissed, replanRequested } from './remindersSlice';

export function dismissPermissionPrompt(): AppThunk {
  return (dispatch) => {
    // Closes the dialog even when the setting cannot be written.
    dispatch(promptDismissed());
    dispatch(updateSettings({ hasSeenReminderPrompt: true }));
  };
}

/** Shows the system prompt while it can still be shown, and the system settings after that. */
export function enableReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isDenied = getState().reminders.permission === 'denied';
    await dispatch(
      callScheduler('Notification permission request', (scheduler) =>
        isDenied ? scheduler.openNotificationSettings() : scheduler.requestPermission(),
      ),
    );
    dispatch(replanRequested());
  };
}

export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      callScheduler('Exact alarm request', (scheduler) => scheduler.openExactAlarmSettings()),
    );
    dispatch(replanRequested());
  };
}

export function sendTestReminder(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const text = { title: i18n.t('reminders.test.title'), body: i18n.t('reminders.test.body') };
    const isSent = await dispatch(
      callScheduler('Test reminder', (scheduler) => scheduler.sendTestReminder(text)),
    );
    if (isSent) dispatch(showSuccessToast(i18n.t('reminders.test.sent')));
  };
}

/** On failure it shows a toast and resolves to false. */
function callScheduler(
  operation: string,
  callMethod: (scheduler: ReminderScheduler) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { reminderScheduler }) => {
    try {
      await callMethod(reminderScheduler);
      return true;
    } catch (error) {
      logFailure(operation, error);
      dispatch(showErrorToast(i18n.t('reminders.actionFailed')));
      return false;
    }
  };
}
