import type { ProjectedOccurrence } from '@/lib/planning/projection';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import type { Language } from './language';

const HIDDEN_DIGITS = '••••';

export interface Formatter extends DateFormatter {
  language: Language;
  currencySymbol: string;
  /** `R$1,850.00`, or `R$ ••••` while the user hides amounts. */
  formatMoney: (amountCents: number) => string;
  /** `R$1,850.00` even while amounts are hidden: for forms and for what the user exports. */
  formatUnmaskedMoney: (amountCents: number) => string;
  /** `1,850.00`: the text of an amount field. */
  formatAmountInput: (amountCents: number) => string;
}

export function createFormatter(
  language: Language,
  currency: string,
  areAmountsHidden: boolean,
): Formatter {
  const moneyFormat = new Intl.NumberFormat(language, { style: 'currency', currency });
  const inputFormat = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });
  // Hermes on iOS has no NumberFormat.formatToParts.
  const currencySymbol = moneyFormat.format(0).replace(/[\d.,\s]/g, '');
  const formatUnmaskedMoney = (amountCents: number): string =>
    moneyFormat.format(amountCents / 100);

  return {
    ...createDateFormatter(language),
    language,
    currencySymbol,
    formatMoney: areAmountsHidden
      ? () => `${currencySymbol}\u00a0${HIDDEN_DIGITS}`
      : formatUnmaskedMoney,
    formatUnmaskedMoney,
    formatAmountInput: (amountCents) => inputFormat.format(amountCents / 100),
  };
}

/** `77%`. Anything longer than three digits reads `999%+`, so that it fits a badge. */
export function formatPercent(percent: number): string {
  return percent > 999 ? '999%+' : `${percent}%`;
}

/** An estimate reads `≈ R$240.00`. */
export function formatOccurrenceAmount(
  { amountCents, isEstimate }: Pick<ProjectedOccurrence, 'amountCents' | 'isEstimate'>,
  formatter: Formatter,
): string {
  return `${isEstimate ? '≈\u00a0' : ''}${formatter.formatMoney(amountCents)}`;
}
