import type {
  Reminder,
  ReminderPermission,
  ReminderResponse,
  ReminderScheduler,
  ReminderText,
} from '@/lib/services/reminderScheduler';

import type { KeyValueStore } from './keyValueStore';
import type { Scenario } from './scenario';

const STORAGE_KEY = 'notifications';

/** What the operating system keeps while the app is closed. */
interface SystemState {
  scheduled: Reminder[];
  delivered: Reminder[];
  launchResponse?: ReminderResponse;
}

/** A notification system that delivers each reminder once the clock reaches its time. */
export class FakeScheduler implements ReminderScheduler {
  readonly hasExactAlarmSettings = true;
  /** The methods with an effect that the app has called, in order. */
  readonly calls: (keyof ReminderScheduler)[] = [];
  readonly testReminders: ReminderText[] = [];
  private onResponse?: (response: ReminderResponse) => void;

  constructor(
    private readonly scenario: Scenario,
    private readonly storage: KeyValueStore,
  ) {}

  listScheduledReminders(): Reminder[] {
    return this.readState().scheduled;
  }

  listDeliveredReminders(): Reminder[] {
    return this.readState().delivered;
  }

  /** Taps a notification or its action while the app is running. */
  tapReminder(reminder: Reminder, action: ReminderResponse['action'] = 'open'): void {
    this.onResponse?.({ ...reminder, action });
  }

  /** Taps a notification or its action while the app is closed: the next launch receives it. */
  tapReminderBeforeLaunch(reminder: Reminder, action: ReminderResponse['action'] = 'open'): void {
    this.updateState({ launchResponse: { ...reminder, action } });
  }

  async schedule(reminders: readonly Reminder[]): Promise<void> {
    this.calls.push('schedule');
    this.updateState({
      scheduled: reminders.filter(isUpcoming),
      delivered: this.listDeliveredReminders().filter((delivered) =>
        reminders.some(({ id, title }) => id === delivered.id && title === delivered.title),
      ),
    });
  }

  async cancelAll(): Promise<void> {
    this.calls.push('cancelAll');
    this.updateState({ scheduled: [], delivered: [] });
  }

  async permission(): Promise<ReminderPermission> {
    const { notifications } = this.scenario;
    return notifications === 'allow' || notifications === 'refuse' ? 'undetermined' : notifications;
  }

  async requestPermission(): Promise<void> {
    this.calls.push('requestPermission');
    if (this.scenario.notifications === 'allow') this.scenario.notifications = 'granted';
    if (this.scenario.notifications === 'refuse') this.scenario.notifications = 'denied';
  }

  async sendTestReminder(text: ReminderText): Promise<void> {
    this.calls.push('sendTestReminder');
    this.testReminders.push(text);
  }

  subscribeToResponses(onResponse: (response: ReminderResponse) => void): () => void {
    this.onResponse = onResponse;
    const { launchResponse } = this.readState();
    if (launchResponse) {
      this.updateState({ launchResponse: undefined });
      onResponse(launchResponse);
    }
    return () => {
      this.onResponse = undefined;
    };
  }

  async openNotificationSettings(): Promise<void> {
    this.calls.push('openNotificationSettings');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.calls.push('openExactAlarmSettings');
  }

  private readState(): SystemState {
    const json = this.storage.getItem(STORAGE_KEY);
    if (json === null) return { scheduled: [], delivered: [] };

    const state = JSON.parse(json) as SystemState;
    const dueReminders = state.scheduled.filter((reminder) => !isUpcoming(reminder));
    return {
      ...state,
      scheduled: state.scheduled.filter(isUpcoming),
      delivered: [...state.delivered, ...dueReminders],
    };
  }

  private updateState(changes: Partial<SystemState>): void {
    this.storage.setItem(STORAGE_KEY, JSON.stringify({ ...this.readState(), ...changes }));
  }
}

function isUpcoming({ triggerAt }: Reminder): boolean {
  return triggerAt > Date.now();
}
