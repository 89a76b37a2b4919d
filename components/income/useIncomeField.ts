import { useAmountField } from '@/components/ui/useAmountField';

export type IncomeField = ReturnType<typeof useAmountField>;

/** An amount field that may be left empty: `validateAmount` then returns 0, which is no income. */
export function useIncomeField(initialCents: number | null): IncomeField {
  const field = useAmountField(initialCents, 0);
  const isEmpty = field.inputProps.value.trim() === '';
  return { ...field, validateAmount: () => (isEmpty ? 0 : field.validateAmount()) };
}
