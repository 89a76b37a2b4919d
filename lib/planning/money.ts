export const MAX_AMOUNT_CENTS = 999_999_999;

/** Every offered currency has two decimals, so an amount is always a number of cents. */
export const CURRENCIES = ['BRL', 'USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'MXN', 'ARS'] as const;
export const DEFAULT_CURRENCY = 'BRL';

export type AmountError =
  'required' | 'negative' | 'decimals' | 'malformed' | 'tooSmall' | 'tooLarge';

export type AmountResult =
  { amountCents: number; error: null } | { amountCents: null; error: AmountError };

const CURRENCY_LABEL = `(?:[a-z]{0,2}\\$|[€£]|reais|${CURRENCIES.join('|')})`;
const OUTER_CURRENCY_LABEL = new RegExp(`^${CURRENCY_LABEL}\\s*|\\s*${CURRENCY_LABEL}$`, 'gi');
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e]/g;
const FRACTION = /[.,](\d{0,2})$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*$/;

/** Returns null when `text` is not an unambiguous, non-negative amount. */
export function parseAmountCents(text: string, locale: string): number | null {
  const numberText = extractNumberText(text);
  if (!/\d/.test(numberText) || hasExcessDecimals(numberText, locale)) return null;

  const wholeText = numberText.replace(FRACTION, '');
  if (/\D/.test(wholeText) && !GROUPED_DIGITS.test(wholeText)) return null;

  const fractionDigits = FRACTION.exec(numberText)?.[1] ?? '';
  return Number(wholeText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
}

/** Parses an amount field and names the cause when it is not within `minimumCents..MAX_AMOUNT_CENTS`. */
export function validateAmountText(
  text: string,
  locale: string,
  minimumCents: 0 | 1,
): AmountResult {
  const amountCents = parseAmountCents(text, locale);
  if (amountCents === null) return { amountCents, error: getParseError(text) };
  if (amountCents < minimumCents) return { amountCents: null, error: 'tooSmall' };
  if (amountCents > MAX_AMOUNT_CENTS) return { amountCents: null, error: 'tooLarge' };
  return { amountCents, error: null };
}

/** Splits a total price. Returns null when it is below one cent an installment. */
export function splitTotalPrice(
  totalCents: number,
  installmentCount: number,
): { amountCents: number; remainderCents: number } | null {
  if (totalCents < installmentCount) return null;
  return {
    amountCents: Math.floor(totalCents / installmentCount),
    remainderCents: totalCents % installmentCount,
  };
}

export function sumAmountCents(items: readonly { amountCents: number }[]): number {
  return items.reduce((totalCents, item) => totalCents + item.amountCents, 0);
}

function extractNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .trim()
    .replace(OUTER_CURRENCY_LABEL, '');
}

/** `2.000` is two thousand where the point groups digits, and ambiguous where it marks decimals. */
function hasExcessDecimals(numberText: string, locale: string): boolean {
  const pattern = locale.startsWith('pt') ? /^\d+,\d{3}$/ : /^\d+\.\d{3}$/;
  return pattern.test(numberText);
}

function getParseError(text: string): AmountError {
  const numberText = extractNumberText(text);
  if (numberText === '') return 'required';
  if (/^[-−]/.test(numberText)) return 'negative';
  if (/^[\d.,]*[.,]\d{3,}$/.test(numberText)) return 'decimals';
  return 'malformed';
}
