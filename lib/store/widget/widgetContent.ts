import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import {
  createFormatter,
  formatOccurrenceAmount,
  formatPercent,
  type Formatter,
} from '@/lib/i18n/formatter';
import { getMonthMood } from '@/lib/mascot/artwork';
import { listNextDueOccurrences } from '@/lib/planning/dueLists';
import { projectMonth, type MonthSummary } from '@/lib/planning/monthSummary';
import type { Plan } from '@/lib/planning/plan';
import type { WidgetContent, WidgetSummary } from '@/lib/services/widget';

import { selectHidesAmountsOutsideApp } from '../lock/selectors';
import { selectLanguage, selectPlan, selectProfiles } from '../selectors';
import type { RootState } from '../types';

interface TextContext {
  t: TFunction;
  formatter: Formatter;
  hidesAmounts: boolean;
}

/** Describes the current month of the active profile. */
export function buildWidgetContent(state: RootState): WidgetContent {
  const plan = selectPlan(state);
  const language = selectLanguage(state);
  const t = i18n.getFixedT(language);
  if (plan.commitments.length === 0) {
    const title = t('noCommitments.dashboard.title');
    return { kind: 'message', mood: 'greeting', title, message: t('widget.emptyMessage') };
  }

  const hidesAmounts = state.settings.areAmountsHidden || selectHidesAmountsOutsideApp(state);
  const formatter = createFormatter(language, plan.profile.currency, hidesAmounts);
  const context = { t, formatter, hidesAmounts };
  const projection = projectMonth(plan, plan.currentMonth);
  const monthName = formatter.formatMonthName(plan.currentMonth);
  const caption =
    selectProfiles(state).length > 1
      ? `${capitalizeText(monthName)} · ${plan.profile.name}`
      : t('widget.caption', { month: monthName });
  const { headline, detail } = describeFigures(projection, context);
  const nextDue = describeNextDue(plan, context);
  const spokenNextDue = [nextDue.name, nextDue.date, nextDue.amount].filter(Boolean).join(', ');

  return {
    kind: 'summary',
    mood: getMonthMood(projection),
    percent: projection.percent,
    band: projection.band,
    headline,
    caption,
    detail,
    nextDue,
    accessibilityLabel: `${caption}: ${headline}, ${detail}. ${t('widget.nextDue')}: ${spokenNextDue}`,
  };
}

function describeFigures(
  { committedCents, percent, band }: MonthSummary,
  { t, formatter, hidesAmounts }: TextContext,
): Pick<WidgetSummary, 'headline' | 'detail'> {
  const committedAmount = formatter.formatMoney(committedCents);
  if (percent === null || band === null)
    return { headline: t('dashboard.addIncome'), detail: committedAmount };
  return {
    headline: formatPercent(percent),
    detail: hidesAmounts ? t(`band.${band}`) : committedAmount,
  };
}

function describeNextDue(
  plan: Plan,
  { t, formatter, hidesAmounts }: TextContext,
): WidgetSummary['nextDue'] {
  const occurrence = listNextDueOccurrences(plan).at(0);
  if (!occurrence) return { date: null, name: t('dashboard.nothingDueTitle'), amount: null };
  return {
    date: formatter.formatShortDate(occurrence.dueDate),
    name: occurrence.commitment.name,
    amount: hidesAmounts ? null : formatOccurrenceAmount(occurrence, formatter),
  };
}
