import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from '@/lib/device/reminderScheduler';
import type { Reminder } from '@/lib/services/reminderScheduler';

jest.mock('expo-application', () => ({ applicationId: 'app.folga.mobile' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('../../support/notificationsMock'));

const library = jest.mocked(Notifications);
const TRIGGER_AT = new Date(2027, 0, 10, 9).getTime();
const FIVE_MINUTES_LATER = new Date(2027, 0, 10, 9, 5).getTime();

/** What the library has stored, by identifier. */
const scheduledRequests = new Map<string, Notifications.NotificationRequest>();
const listScheduledIds = () => [...scheduledRequests.keys()];

function buildReminder(id: string, overrides: Partial<Reminder> = {}): Reminder {
  return {
    id,
    commitmentId: id,
    month: '2027-01',
    triggerAt: TRIGGER_AT,
    title: 'Title',
    body: 'Body',
    hasMarkPaidAction: true,
    ...overrides,
  };
}

const rent = buildReminder('rent');
const water = buildReminder('water');

async function createSchedulerWith(reminders: Reminder[]) {
  const scheduler = createReminderScheduler();
  await scheduler.schedule(reminders);
  library.scheduleNotificationAsync.mockClear();
  return scheduler;
}

function deliverScheduledRequests() {
  jest.setSystemTime(FIVE_MINUTES_LATER);
  library.getPresentedNotificationsAsync.mockResolvedValue(
    [...scheduledRequests.values()].map((request) => ({ request, date: TRIGGER_AT })),
  );
  scheduledRequests.clear();
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  library.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...scheduledRequests.values(),
  ]);
  library.scheduleNotificationAsync.mockImplementation(async (input) => {
    const request = input as Notifications.NotificationRequest;
    scheduledRequests.set(request.identifier, request);
    return request.identifier;
  });
  library.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void scheduledRequests.delete(id),
  );
  library.getPresentedNotificationsAsync.mockResolvedValue([]);
  library.getNotificationChannelAsync.mockResolvedValue(null);
});

describe('schedule', () => {
  it('uses a date trigger on the reminders channel', async () => {
    await createSchedulerWith([rent]);

    expect(scheduledRequests.get('rent')?.trigger).toEqual({
      type: 'date',
      date: TRIGGER_AT,
      channelId: 'reminders',
    });
  });

  it('registers an action that opens the app', async () => {
    await createSchedulerWith([rent]);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(
      scheduledRequests.get('rent')?.content.categoryIdentifier,
      [
        {
          identifier: 'markPaid',
          buttonTitle: 'Mark as paid',
          options: { opensAppToForeground: true },
        },
      ],
    );
  });

  it('sends only the new reminder', async () => {
    const scheduler = await createSchedulerWith([rent]);

    await scheduler.schedule([rent, water]);

    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: 'water' }]]);
  });

  it('cancels only the removed reminder', async () => {
    const scheduler = await createSchedulerWith([rent, water]);

    await scheduler.schedule([rent]);

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['water']]);
  });

  it.each([
    { title: 'New' },
    { body: 'New' },
    { triggerAt: FIVE_MINUTES_LATER },
    { hasMarkPaidAction: false },
  ])('replaces a reminder after the change %j', async (change) => {
    const scheduler = await createSchedulerWith([rent]);

    await scheduler.schedule([{ ...rent, ...change }]);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('sets every alarm again in a new process', async () => {
    await createSchedulerWith([rent, water]);

    await createReminderScheduler().schedule([rent, water]);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('leaves the latest of overlapping plans', async () => {
    const scheduler = createReminderScheduler();

    await Promise.all([scheduler.schedule([rent, water]), scheduler.schedule([water])]);

    expect(listScheduledIds()).toEqual(['water']);
  });

  it('leaves a late reminder that the system has yet to deliver', async () => {
    await createSchedulerWith([rent]);
    jest.setSystemTime(FIVE_MINUTES_LATER);

    await createReminderScheduler().schedule([rent]);

    expect(scheduledRequests.get('rent')?.trigger).toMatchObject({ date: TRIGGER_AT });
  });

  it('moves a late reminder into the future when its text changes', async () => {
    const scheduler = await createSchedulerWith([rent]);
    jest.setSystemTime(FIVE_MINUTES_LATER);

    await scheduler.schedule([{ ...rent, title: 'Without an amount' }]);

    expect(scheduledRequests.get('rent')?.trigger).toMatchObject({
      date: FIVE_MINUTES_LATER + 5_000,
    });
  });

  it('does not schedule a delivered reminder again', async () => {
    const scheduler = await createSchedulerWith([rent]);
    deliverScheduledRequests();

    await scheduler.schedule([rent]);

    expect(listScheduledIds()).toEqual([]);
  });

  it('dismisses only the delivered reminder that left the plan', async () => {
    const scheduler = await createSchedulerWith([rent, water]);
    deliverScheduledRequests();

    await scheduler.schedule([rent]);

    expect(library.dismissNotificationAsync.mock.calls).toEqual([['water']]);
  });

  it('applies the next plan after one that the library rejected', async () => {
    const scheduler = createReminderScheduler();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(scheduler.schedule([rent])).rejects.toThrow('Failed to schedule');

    await scheduler.schedule([rent]);

    expect(listScheduledIds()).toEqual(['rent']);
  });
});

describe('cancelAll', () => {
  it.each(['cancelAllScheduledNotificationsAsync', 'dismissAllNotificationsAsync'] as const)(
    'calls %s',
    async (functionName) => {
      await createReminderScheduler().cancelAll();

      expect(library[functionName]).toHaveBeenCalledTimes(1);
    },
  );
});

describe('permission', () => {
  function setPermissionResult(result: object) {
    library.getPermissionsAsync.mockResolvedValue(
      result as Notifications.NotificationPermissionsStatus,
    );
  }

  it.each([
    ['granted', { granted: true, status: 'granted', canAskAgain: true }],
    ['granted', { granted: false, status: 'undetermined', canAskAgain: true, ios: { status: 3 } }],
    ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
    ['undetermined', { granted: false, status: 'denied', canAskAgain: true }],
    ['denied', { granted: false, status: 'denied', canAskAgain: false }],
    ['denied', { granted: true, status: 'denied', canAskAgain: true }],
  ])('is %s for %j', async (expected, result) => {
    setPermissionResult(result);

    expect(await createReminderScheduler().permission()).toBe(expected);
  });

  it('is denied when the user has blocked the channel', async () => {
    setPermissionResult({ granted: true, status: 'granted' });
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    expect(await createReminderScheduler().permission()).toBe('denied');
  });

  it('is requested after the channel exists', async () => {
    await createReminderScheduler().requestPermission();

    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('sendTestReminder', () => {
  it('uses the trigger that delivers at once', async () => {
    await createReminderScheduler().sendTestReminder({ title: 'Title', body: 'Body' });

    expect(scheduledRequests.get('testReminder')?.trigger).toEqual({ channelId: 'reminders' });
  });
});

describe('exact alarm settings', () => {
  it.each([
    [30, false],
    [31, true],
  ])('at API level %i exist: %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(createReminderScheduler().hasExactAlarmSettings).toBe(expected);
  });

  it('open on the page of this app', async () => {
    await createReminderScheduler().openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.folga.mobile' },
    );
  });

  it('make the next plan set every alarm again', async () => {
    const scheduler = await createSchedulerWith([rent]);

    await scheduler.openExactAlarmSettings();
    await scheduler.schedule([rent]);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});
