import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { validateAmountText } from '@/lib/planning/money';
import { useFormatter } from '@/lib/store/hooks';

interface AmountField {
  /** Spread these onto `AmountInput`. */
  inputProps: { value: string; error: string | undefined; onChangeText: (text: string) => void };
  isDirty: boolean;
  /** Returns the amount in cents, or shows the error and returns null. */
  validateAmount: () => number | null;
  resetAmount: () => void;
}

/** The state of a form with a single amount. It follows `initialCents` until the user types. */
export function useAmountField(initialCents: number | null, minimumCents: 0 | 1): AmountField {
  const { t } = useTranslation();
  const { language, formatAmountInput } = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const initialText = initialCents === null ? '' : formatAmountInput(initialCents);
  const value = typedText ?? initialText;

  function changeText(text: string | null): void {
    setTypedText(text);
    setError(undefined);
  }

  function validateAmount(): number | null {
    const result = validateAmountText(value, language, minimumCents);
    if (result.error) setError(t(`amountError.${result.error}`));
    return result.amountCents;
  }

  return {
    inputProps: { value, error, onChangeText: changeText },
    isDirty: value !== initialText,
    validateAmount,
    resetAmount: () => changeText(null),
  };
}
