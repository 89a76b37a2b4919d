import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LanguageSetting } from '@/lib/i18n/language';
import type { HolidayCountry } from '@/lib/planning/holidays';
import type {
  Category,
  CommitmentType,
  IntervalMonths,
  MonthAmount,
  OccurrenceStatus,
} from '@/lib/planning/records';

/** `dirty` rows are the push queue. A `rejected` or `overLimit` row stays out of it until its next edit. */
export type SyncStatus = 'dirty' | 'clean' | 'rejected' | 'overLimit';

// Synced tables have no foreign keys, because pulled records arrive in any order.
const syncedColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  syncStatus: text('sync_status').$type<SyncStatus>().notNull(),
};

export const profiles = sqliteTable('profiles', {
  ...syncedColumns,
  name: text('name').notNull(),
  monthlyIncomeCents: integer('monthly_income_cents'),
  currency: text('currency').notNull(),
  incomeChanges: text('income_changes', { mode: 'json' }).$type<MonthAmount[]>().notNull(),
  incomeOverrides: text('income_overrides', { mode: 'json' }).$type<MonthAmount[]>().notNull(),
  createdAt: integer('created_at').notNull(),
  deletedAt: integer('deleted_at'),
});

export const commitments = sqliteTable(
  'commitments',
  {
    ...syncedColumns,
    profileId: text('profile_id').notNull(),
    name: text('name').notNull(),
    type: text('type').$type<CommitmentType>().notNull(),
    amountCents: integer('amount_cents').notNull(),
    category: text('category').$type<Category>().notNull(),
    dueDay: integer('due_day').notNull(),
    startMonth: text('start_month').notNull(),
    endMonth: text('end_month'),
    installmentCount: integer('installment_count'),
    firstInstallmentNo: integer('first_installment_no'),
    remainderCents: integer('remainder_cents').notNull(),
    intervalMonths: integer('interval_months').$type<IntervalMonths>().notNull(),
    amountChanges: text('amount_changes', { mode: 'json' }).$type<MonthAmount[]>().notNull(),
    reminderLeadDays: integer('reminder_lead_days').notNull(),
    shiftOnHoliday: integer('shift_on_holiday', { mode: 'boolean' }).notNull(),
    isAutoPay: integer('is_auto_pay', { mode: 'boolean' }).notNull(),
    note: text('note'),
    trackingStartDate: text('tracking_start_date').notNull(),
    createdAt: integer('created_at').notNull(),
    deletedAt: integer('deleted_at'),
  },
  (table) => [index('commitments_sync_status').on(table.syncStatus)],
);

export const occurrences = sqliteTable(
  'occurrences',
  {
    ...syncedColumns,
    commitmentId: text('commitment_id').notNull(),
    month: text('month').notNull(),
    status: text('status').$type<OccurrenceStatus>(),
    overrideAmountCents: integer('override_amount_cents'),
    paidAmountCents: integer('paid_amount_cents'),
    paidDueDate: text('paid_due_date'),
    paidInstallmentNo: integer('paid_installment_no'),
    paidAt: integer('paid_at'),
  },
  (table) => [
    index('occurrences_commitment_id').on(table.commitmentId),
    index('occurrences_sync_status').on(table.syncStatus),
  ],
);

/** The primary key of the only row in `settings` and in `syncState`. */
export const SINGLETON_ROW_ID = 1;

/** Preferences of this device. They are not synced. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  activeProfileId: text('active_profile_id'),
  language: text('language').$type<LanguageSetting>().notNull(),
  holidayCountry: text('holiday_country').$type<HolidayCountry>().notNull(),
  /** Local time as `HH:mm`. */
  reminderTime: text('reminder_time').notNull(),
  hasSeenReminderPrompt: integer('has_seen_reminder_prompt', { mode: 'boolean' }).notNull(),
  areAmountsHidden: integer('are_amounts_hidden', { mode: 'boolean' }).notNull(),
  /** Whether notifications and the widget show amounts although the lock is on. */
  showsAmountsOutsideLock: integer('shows_amounts_outside_lock', { mode: 'boolean' }).notNull(),
});

/** Has no row until the first sync. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The account that the local data is synced with. It outlives a sign-out. */
  userId: text('user_id').notNull(),
  epoch: text('epoch').notNull(),
  cursor: integer('cursor').notNull().default(0),
  isFirstPullComplete: integer('is_first_pull_complete', { mode: 'boolean' })
    .notNull()
    .default(false),
  /** Server time minus device time. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  lastSyncAt: integer('last_sync_at'),
});

/** The reminders of the last plan. One whose time has passed has fired, and is never planned again. */
export const scheduledReminders = sqliteTable('scheduled_reminders', {
  id: text('id').primaryKey(),
  triggerAt: integer('trigger_at').notNull(),
});
