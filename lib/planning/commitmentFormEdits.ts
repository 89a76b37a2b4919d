import type { FormValues, PriceMode } from './commitmentForm';
import { getUneditedPriceCents, type FormState } from './commitmentFormDraft';
import { parseFormNumbers } from './commitmentFormSchema';
import { parseAmountCents } from './money';
import type { Month } from './month';
import type { Commitment, CommitmentType } from './records';
import { isRepeating } from './schedule';

// Each function returns the form values that change together with one control.

interface AmountFormat {
  language: string;
  formatAmountInput: (amountCents: number) => string;
}

export function changeType(
  { original, values }: FormState,
  type: CommitmentType,
): Partial<FormValues> {
  if (isRepeating(values) && isRepeating({ type })) return { type };
  // On an installment `endMonth` means an early payoff, so it does not carry over between types.
  const keepsStoredEnd = type === original.type || (isRepeating(original) && isRepeating({ type }));
  return { type, endMonth: keepsStoredEnd ? original.endMonth : null };
}

/** A typed amount keeps its text and takes the new meaning. The stored price is converted. */
export function changePriceMode(
  state: FormState,
  priceMode: PriceMode,
  { language, formatAmountInput }: AmountFormat,
): Partial<FormValues> {
  const { original, values } = state;
  const amountCents = getUneditedPriceCents(state);
  const storedPrices = {
    each: amountCents,
    total: getTotalPriceCents({ ...original, amountCents }),
  };
  const showsStoredPrice =
    original.installmentCount !== null &&
    parseAmountCents(values.amount, language) === storedPrices[values.priceMode];
  if (!showsStoredPrice) return { priceMode };
  return { priceMode, amount: formatAmountInput(storedPrices[priceMode]) };
}

/** If the amount field shows the removed price, it returns to the one that then applies. */
export function removePriceChange(
  state: FormState,
  month: Month,
  { language, formatAmountInput }: AmountFormat,
): Partial<FormValues> {
  const removedChangeMonths = [...state.values.removedChangeMonths, month];
  const isAmountEdited =
    parseFormNumbers(state.values, language)?.amountCents !== getUneditedPriceCents(state);
  if (isAmountEdited) return { removedChangeMonths };

  const values = { ...state.values, removedChangeMonths };
  const priceCents = getUneditedPriceCents({ ...state, values });
  return { removedChangeMonths, priceMode: 'each', amount: formatAmountInput(priceCents) };
}

export function getTotalPriceCents({
  amountCents,
  installmentCount,
  remainderCents,
}: Commitment): number {
  return amountCents * (installmentCount ?? 1) + remainderCents;
}
