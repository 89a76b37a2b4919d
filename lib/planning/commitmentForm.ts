import type { Month } from './month';
import type { Commitment } from './records';

export const PRICE_MODES = ['each', 'total'] as const;
export type PriceMode = (typeof PRICE_MODES)[number];

type PickedField =
  | 'type'
  | 'category'
  | 'dueDay'
  | 'startMonth'
  | 'endMonth'
  | 'intervalMonths'
  | 'reminderLeadDays'
  | 'shiftOnHoliday'
  | 'isAutoPay';

/** The editor's state. Text fields hold what was typed, valid or not. */
export interface FormValues extends Pick<Commitment, PickedField> {
  name: string;
  note: string;
  amount: string;
  /** Whether `amount` is one installment or the whole price. */
  priceMode: PriceMode;
  installmentCount: string;
  firstInstallmentNo: string;
  isCurrentMonthPaid: boolean;
  /** Only the months that were edited. A blank text returns its month to the estimate. */
  monthAmounts: Record<Month, string>;
  /** The months of the `amountChanges` to remove. */
  removedChangeMonths: Month[];
}

export function createFormValues(commitment: Commitment, amountText: string): FormValues {
  return {
    name: commitment.name,
    type: commitment.type,
    amount: amountText,
    priceMode: 'each',
    category: commitment.category,
    dueDay: commitment.dueDay,
    startMonth: commitment.startMonth,
    endMonth: commitment.endMonth,
    installmentCount: String(commitment.installmentCount ?? ''),
    firstInstallmentNo: String(commitment.firstInstallmentNo ?? 1),
    intervalMonths: commitment.intervalMonths,
    reminderLeadDays: commitment.reminderLeadDays,
    shiftOnHoliday: commitment.shiftOnHoliday,
    isAutoPay: commitment.isAutoPay,
    note: commitment.note ?? '',
    isCurrentMonthPaid: true,
    monthAmounts: {},
    removedChangeMonths: [],
  };
}

interface MergeInputs {
  initialValues: FormValues;
  editedValues: FormValues;
  latestValues: FormValues;
  /** Edits of the locked fields could be neither saved nor undone, so they are dropped. */
  isScheduleLocked: boolean;
}

/** A three-way merge: edited fields stay, and the others follow `latestValues`. */
export function mergeFormValues({
  initialValues,
  editedValues,
  latestValues,
  isScheduleLocked,
}: MergeInputs): FormValues {
  const mergedValues = { ...latestValues, ...getChangedValues(initialValues, editedValues) };
  // The latest amount is that of one installment, so it must not be read as a total price.
  if (editedValues.priceMode === 'total') mergedValues.amount = editedValues.amount;
  if (!isScheduleLocked) return mergedValues;

  const { type, startMonth, firstInstallmentNo } = latestValues;
  return { ...mergedValues, type, startMonth, firstInstallmentNo };
}

function getChangedValues(oldValues: FormValues, newValues: FormValues): Partial<FormValues> {
  const changedEntries = Object.entries(newValues).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(oldValues[name as keyof FormValues]),
  );
  return Object.fromEntries(changedEntries);
}
