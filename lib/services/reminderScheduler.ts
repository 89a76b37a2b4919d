import type { Month } from '@/lib/planning/month';

/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderText {
  title: string;
  body: string;
}

/** What a notification carries, and gives back when it is tapped. */
export interface ReminderPayload {
  commitmentId: string;
  month: Month;
  triggerAt: number;
}

export interface Reminder extends ReminderText, ReminderPayload {
  id: string;
  hasMarkPaidAction: boolean;
}

export interface ReminderResponse extends ReminderPayload {
  action: 'open' | 'markPaid';
}

/** Local notifications. Overlapping calls of `schedule` and `cancelAll` apply in call order. */
export interface ReminderScheduler {
  /**
   * Makes `reminders` the only ones that are scheduled or shown. One whose time has passed
   * is never added, and stays if the system has delivered it or has yet to.
   */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  /** Also removes delivered reminders. */
  cancelAll(): Promise<void>;
  permission(): Promise<ReminderPermission>;
  /** Shows the system prompt and resolves once it is answered. */
  requestPermission(): Promise<void>;
  sendTestReminder(text: ReminderText): Promise<void>;
  /** Also reports the response that launched the app. Returns the function that unsubscribes. */
  subscribeToResponses(onResponse: (response: ReminderResponse) => void): () => void;
  openNotificationSettings(): Promise<void>;
  /** Whether the system has a switch for exact alarms: Android 12 and later. */
  readonly hasExactAlarmSettings: boolean;
  /** Resolves when the user returns to the app. */
  openExactAlarmSettings(): Promise<void>;
}
