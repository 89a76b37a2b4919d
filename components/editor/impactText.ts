import type { TFunction } from 'i18next';

import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent, type Formatter } from '@/lib/i18n/formatter';
import { FREE_MONTH_COUNT } from '@/lib/planning/freeTier';
import type { MonthImpact } from '@/lib/planning/impactPreview';
import type { MonthSummary } from '@/lib/planning/monthSummary';
import { isMonthVisible } from '@/lib/planning/plan';

import type { EditorForm } from './EditorContext';

/** A month's percent, or its total when it has no income. */
export function formatFigure(
  { percent, committedCents }: MonthSummary,
  formatter: Formatter,
): string {
  return percent === null ? formatter.formatMoney(committedCents) : formatPercent(percent);
}

export function describeImpact(
  t: TFunction,
  { before, after }: MonthImpact,
  month: string,
): string {
  if (after.band === null) return t('editor.impact.totals');
  if (after.committedCents < before.committedCents) return t('editor.impact.eases');
  if (after.band === 'green' || after.band === before.band) {
    return capitalizeText(t(`editor.impact.same.${after.band}`, { month }));
  }
  return capitalizeText(t(`editor.impact.worse.${after.band}`, { month }));
}

/** Says why the preview has no month to show. Returns null when the form changes no total. */
export function describeMissingImpact(
  t: TFunction,
  { plan, values, draft }: EditorForm,
): string | null {
  if (!draft)
    return t(`editor.impact.${values.type === 'installment' ? 'installmentPrompt' : 'prompt'}`);
  if (isMonthVisible(plan, values.startMonth)) return null;
  return t('editor.impact.beyondFreeMonths', { count: FREE_MONTH_COUNT });
}
