import { buildCommitment, buildPlan } from '@/dev/fixtures/builders';
import { createFormatter } from '@/lib/i18n/formatter';
import { createFormValues, type FormValues } from '@/lib/planning/commitmentForm';
import type { FormState } from '@/lib/planning/commitmentFormDraft';
import { getCurrentPriceCents } from '@/lib/planning/commitmentPrice';
import type { Commitment, Occurrence } from '@/lib/planning/records';

export const ENGLISH_FORMATTER = createFormatter('en', 'BRL', false);

/** The editor on 2027-01-09, open on `original` with `edits` typed in. */
export function buildEditState(
  original: Commitment,
  edits: Partial<FormValues> = {},
  occurrences: Occurrence[] = [],
): FormState {
  const amountText = ENGLISH_FORMATTER.formatAmountInput(getCurrentPriceCents(original, '2027-01'));
  return {
    plan: buildPlan({ commitments: [original], occurrences }),
    original,
    values: { ...createFormValues(original, amountText), ...edits },
  };
}

/** The editor on 2027-01-09 for a new commitment, by default "Bill" of R$100.00 on day 10. */
export function buildNewState(edits: Partial<FormValues> = {}): FormState {
  const original = buildCommitment({ amountCents: 0, trackingStartDate: '2027-01-09' });
  return {
    plan: buildPlan(),
    original,
    values: { ...createFormValues(original, '100'), ...edits },
  };
}
