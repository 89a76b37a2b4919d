import { getDayOfMonth, getMonthOfDate, type CalendarDate } from './date';
import type { Commitment } from './records';

export const TEMPLATE_IDS = [
  'rent',
  'electricity',
  'internet',
  'cardPurchase',
  'carFinancing',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const TEMPLATES: Record<
  TemplateId,
  Pick<Commitment, 'type' | 'category' | 'shiftOnHoliday'>
> = {
  rent: { type: 'recurring', category: 'housing', shiftOnHoliday: true },
  electricity: { type: 'variable', category: 'utilities', shiftOnHoliday: true },
  internet: { type: 'recurring', category: 'utilities', shiftOnHoliday: true },
  cardPurchase: { type: 'installment', category: 'card', shiftOnHoliday: true },
  carFinancing: { type: 'installment', category: 'loan', shiftOnHoliday: true },
};

/** Returns the fields that a commitment created on `today` has until the user changes them. */
export function getCommitmentDefaults(
  today: CalendarDate,
): Omit<Commitment, 'id' | 'profileId' | 'name' | 'amountCents' | 'createdAt'> {
  return {
    type: 'recurring',
    category: 'other',
    dueDay: getDayOfMonth(today),
    startMonth: getMonthOfDate(today),
    endMonth: null,
    installmentCount: null,
    firstInstallmentNo: null,
    remainderCents: 0,
    intervalMonths: 1,
    amountChanges: [],
    reminderLeadDays: 1,
    // Off because some bills, taxes among them, move to the business day before, not after.
    shiftOnHoliday: false,
    isAutoPay: false,
    note: null,
    trackingStartDate: today,
    updatedAt: 0,
    deletedAt: null,
  };
}
