import { z } from 'zod';

import { MAX_AMOUNT_CENTS } from '@/lib/planning/money';
import { isMonth } from '@/lib/planning/month';
import {
  CATEGORIES,
  COMMITMENT_TYPES,
  INTERVALS_MONTHS,
  MAX_DUE_DAY,
  MAX_INSTALLMENT_COUNT,
  MAX_REMINDER_LEAD_DAYS,
  MIN_INSTALLMENT_COUNT,
  OCCURRENCE_STATUSES,
} from '@/lib/planning/records';

import type { PullResponse, Schemas, SyncRecord } from './apiTypes';

// No rule here may be stricter than the server's, or a record that it accepts would stop every pull.
const timestamp = z.int().nonnegative();
const month = z.string().refine(isMonth);
const cents = z.int().min(0).max(MAX_AMOUNT_CENTS);
const installmentNo = z.int().min(1).max(MAX_INSTALLMENT_COUNT);
const monthAmounts = z.array(z.object({ month, amountCents: cents }));

const profilePayload = z.object({
  name: z.string().min(1),
  monthlyIncomeCents: cents.nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  incomeChanges: monthAmounts,
  incomeOverrides: monthAmounts,
  createdAt: timestamp,
});

const commitmentPayload = z
  .object({
    profileId: z.guid(),
    name: z.string().min(1),
    type: z.enum(COMMITMENT_TYPES),
    amountCents: cents.positive(),
    category: z.enum(CATEGORIES),
    dueDay: z.int().min(1).max(MAX_DUE_DAY),
    startMonth: month,
    endMonth: month.nullable(),
    installmentCount: installmentNo.min(MIN_INSTALLMENT_COUNT).nullable(),
    firstInstallmentNo: installmentNo.nullable(),
    remainderCents: cents,
    intervalMonths: z.literal(INTERVALS_MONTHS),
    amountChanges: monthAmounts,
    reminderLeadDays: z.int().min(0).max(MAX_REMINDER_LEAD_DAYS),
    shiftOnHoliday: z.boolean(),
    isAutoPay: z.boolean(),
    note: z.string().nullable(),
    trackingStartDate: z.iso.date(),
    createdAt: timestamp,
  })
  .refine(
    ({ type, installmentCount, firstInstallmentNo }) =>
      type !== 'installment' || (installmentCount !== null && firstInstallmentNo !== null),
    'an installment requires installmentCount and firstInstallmentNo',
  );

const occurrencePayload = z.object({
  commitmentId: z.guid(),
  month,
  status: z.enum(OCCURRENCE_STATUSES).nullable(),
  overrideAmountCents: cents.nullable(),
  paidAmountCents: cents.nullable(),
  paidDueDate: z.iso.date().nullable(),
  paidInstallmentNo: installmentNo.nullable(),
  paidAt: timestamp.nullable(),
});

const envelope = z.object({
  id: z.guid(),
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
  isPurged: z.boolean(),
});

export const syncRecordSchema: z.ZodType<SyncRecord> = z
  .discriminatedUnion('type', [
    envelope.extend({ type: z.literal('profile'), payload: profilePayload.nullable() }),
    envelope.extend({ type: z.literal('commitment'), payload: commitmentPayload.nullable() }),
    envelope.extend({ type: z.literal('occurrence'), payload: occurrencePayload.nullable() }),
  ])
  .refine(
    ({ isPurged, payload }) => isPurged === (payload === null),
    'payload must be null if and only if isPurged is true',
  );

export const pullResponseSchema: z.ZodType<PullResponse> = z.object({
  records: z.array(syncRecordSchema),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
  epoch: z.string(),
  serverTime: timestamp,
});

export const pushResponseSchema: z.ZodType<Schemas['PushResponse']> = z.object({
  results: z.array(
    z.discriminatedUnion('status', [
      z.object({ status: z.literal('stored'), record: syncRecordSchema }),
      z.object({
        status: z.literal('rejected'),
        code: z.enum(['invalid_record', 'timestamp_in_future', 'record_limit_reached']),
        message: z.string(),
      }),
    ]),
  ),
});
