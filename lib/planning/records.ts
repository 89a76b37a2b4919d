import type { CalendarDate } from './date';
import type { Month } from './month';

export const COMMITMENT_TYPES = ['recurring', 'installment', 'oneoff', 'variable'] as const;
export type CommitmentType = (typeof COMMITMENT_TYPES)[number];

export const CATEGORIES = [
  'housing',
  'utilities',
  'subscription',
  'loan',
  'card',
  'education',
  'health',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const OCCURRENCE_STATUSES = ['pending', 'paid', 'skipped'] as const;
export type OccurrenceStatus = (typeof OCCURRENCE_STATUSES)[number];

export const INTERVALS_MONTHS = [1, 2, 3, 6, 12] as const;
export type IntervalMonths = (typeof INTERVALS_MONTHS)[number];

export const MAX_PROFILE_NAME_LENGTH = 30;
export const MAX_COMMITMENT_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_DUE_DAY = 31;
export const MIN_INSTALLMENT_COUNT = 2;
export const MAX_INSTALLMENT_COUNT = 420;
export const MAX_REMINDER_LEAD_DAYS = 7;

export interface MonthAmount {
  month: Month;
  amountCents: number;
}

/** Here and in the other records, fields that end in `At` are Unix time in milliseconds. */
export interface Profile {
  id: string;
  name: string;
  monthlyIncomeCents: number | null;
  currency: string;
  /** Each entry applies from its month on. */
  incomeChanges: MonthAmount[];
  /** Each entry applies to its month only. */
  incomeOverrides: MonthAmount[];
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export interface Commitment {
  id: string;
  profileId: string;
  name: string;
  type: CommitmentType;
  /** The amount of one occurrence; the estimate when `type` is variable. */
  amountCents: number;
  category: Category;
  dueDay: number;
  startMonth: Month;
  /** On an installment commitment, the month of an early payoff. */
  endMonth: Month | null;
  installmentCount: number | null;
  /** The number of the installment that is due in `startMonth`. */
  firstInstallmentNo: number | null;
  /** What a total price leaves after division; it is added to installment number 1. */
  remainderCents: number;
  intervalMonths: IntervalMonths;
  /** Each entry replaces `amountCents` from its month on. */
  amountChanges: MonthAmount[];
  reminderLeadDays: number;
  shiftOnHoliday: boolean;
  isAutoPay: boolean;
  note: string | null;
  /** Occurrences due before this date are paid unless they are marked otherwise. */
  trackingStartDate: CalendarDate;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

/** What the user did to one month of a commitment. An untouched month has no record. */
export interface Occurrence {
  id: string;
  commitmentId: string;
  month: Month;
  /** Null when the status is derived from the commitment. */
  status: OccurrenceStatus | null;
  overrideAmountCents: number | null;
  paidAmountCents: number | null;
  paidDueDate: CalendarDate | null;
  paidInstallmentNo: number | null;
  paidAt: number | null;
  updatedAt: number;
}

export interface RecordSet {
  profiles: Profile[];
  commitments: Commitment[];
  occurrences: Occurrence[];
}

/** Orders by creation. The id breaks ties, so that every device shows the same order. */
export function compareByCreation(
  first: Profile | Commitment,
  second: Profile | Commitment,
): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
