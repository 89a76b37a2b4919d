import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
  ReminderText,
} from '@/lib/services/reminderScheduler';

import { MARK_PAID_ACTION_ID, subscribeToResponses } from './reminderSchedulerResponses';

const CHANNEL_ID = 'reminders';
const PAYABLE_CATEGORY_ID = 'payableReminder';
const TEST_REMINDER_ID = 'testReminder';
const ANDROID_12_API_LEVEL = 31;
/** iOS rejects, and Android drops, a date that has passed when the native call runs. */
const MIN_TRIGGER_DELAY_MS = 5_000;

export function createReminderScheduler(): ReminderScheduler {
  // A force stop on Android clears the alarms while the library still lists them,
  // so only a trigger time that this process has set counts as scheduled.
  const triggerTimes = new Map<string, number>();
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: (reminders) =>
      enqueueUpdate(async () => {
        await updateScheduledReminders(reminders, triggerTimes);
        await dismissOutdatedReminders(reminders);
      }),
    cancelAll: () =>
      enqueueUpdate(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    permission: readPermission,
    requestPermission,
    sendTestReminder,
    subscribeToResponses,
    openNotificationSettings: () => Linking.openSettings(),
    hasExactAlarmSettings: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
      // An inexact alarm becomes exact only when it is scheduled again.
      triggerTimes.clear();
    },
  };
}

async function updateScheduledReminders(
  reminders: readonly Reminder[],
  triggerTimes: Map<string, number>,
): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of requests) {
    if (reminders.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  const changedReminders = reminders.filter((reminder) => {
    const request = requests.find(({ identifier }) => identifier === reminder.id);
    const isUpcoming = reminder.triggerAt > Date.now();
    if (!request) return isUpcoming;
    if (!matchesReminder(request, reminder)) return true;
    return isUpcoming && triggerTimes.get(reminder.id) !== reminder.triggerAt;
  });
  if (changedReminders.length === 0) return;

  await registerChannel();
  await registerMarkPaidAction();
  for (const reminder of changedReminders) {
    await scheduleReminder(reminder);
    triggerTimes.set(reminder.id, reminder.triggerAt);
  }
}

/** Replaces the scheduled notification that has the same id. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { id, title, body, hasMarkPaidAction, ...payload } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: payload,
      sound: true,
      ...(hasMarkPaidAction && { categoryIdentifier: PAYABLE_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(reminder.triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: CHANNEL_ID,
    },
  });
}

async function dismissOutdatedReminders(reminders: readonly Reminder[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (reminders.some((reminder) => matchesReminder(request, reminder))) continue;
    // Android also lists the summary of a group, and dismissing that would dismiss the group.
    if (request.content.data?.commitmentId === undefined) continue;
    await Notifications.dismissNotificationAsync(request.identifier);
  }
}

function matchesReminder(
  { identifier, content }: Notifications.NotificationRequest,
  reminder: Reminder,
): boolean {
  return (
    identifier === reminder.id &&
    content.title === reminder.title &&
    content.body === reminder.body &&
    Boolean(content.categoryIdentifier) === reminder.hasMarkPaidAction
  );
}

async function readPermission(): Promise<ReminderPermission> {
  const { granted, status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  // Android reports the status `denied` before its first prompt too.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';

  // On Android the app's notifications or their channel can be off while the permission is held.
  const isTurnedOff =
    status === Notifications.PermissionStatus.DENIED || (await isChannelBlocked());
  return isTurnedOff ? 'denied' : 'granted';
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function requestPermission(): Promise<void> {
  // Android shows its prompt only once the app has a channel.
  await registerChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function sendTestReminder(text: ReminderText): Promise<void> {
  await registerChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: TEST_REMINDER_ID,
    content: { ...text, sound: true },
    // A trigger without a type delivers at once.
    trigger: { channelId: CHANNEL_ID },
  });
}

async function registerChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function registerMarkPaidAction(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(PAYABLE_CATEGORY_ID, [
    {
      identifier: MARK_PAID_ACTION_ID,
      buttonTitle: i18n.t('occurrence.markPaid'),
      // A closed app never receives a background action, and the lock has to be shown first.
      options: { opensAppToForeground: true },
    },
  ]);
}
