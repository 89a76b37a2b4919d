import * as Notifications from 'expo-notifications';

import { logFailure } from '@/lib/logging';
import type { ReminderPayload, ReminderResponse } from '@/lib/services/reminderScheduler';

export const MARK_PAID_ACTION_ID = 'markPaid';

export function subscribeToResponses(onResponse: (response: ReminderResponse) => void): () => void {
  function handleResponse({
    actionIdentifier,
    notification: { request },
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // Android keeps a notification on screen after one of its actions is pressed.
    Notifications.dismissNotificationAsync(request.identifier).catch((error: unknown) =>
      logFailure('Reminder dismissal', error),
    );

    const payload = readPayload(request.content);
    const action = actionIdentifier === MARK_PAID_ACTION_ID ? 'markPaid' : 'open';
    if (payload) onResponse({ ...payload, action });
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Returns null for a notification that names no occurrence, such as the test reminder. */
function readPayload({ data }: Notifications.NotificationContent): ReminderPayload | null {
  const { commitmentId, month, triggerAt } = data ?? {};
  const isPayload =
    typeof commitmentId === 'string' && typeof month === 'string' && typeof triggerAt === 'number';
  return isPayload ? { commitmentId, month, triggerAt } : null;
}
