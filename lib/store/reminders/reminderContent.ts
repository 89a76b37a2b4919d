import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { createFormatter, formatOccurrenceAmount, type Formatter } from '@/lib/i18n/formatter';
import type { Language } from '@/lib/i18n/language';
import { countDaysBetween, getLocalDate } from '@/lib/planning/date';
import type { PlannedReminder } from '@/lib/planning/reminders';
import type { Reminder } from '@/lib/services/reminderScheduler';

interface ContentOptions {
  language: Language;
  showsAmounts: boolean;
  showsProfileNames: boolean;
}

/** Turns planned reminders into notifications, each in its own profile's currency. */
export function buildReminders(
  plannedReminders: readonly PlannedReminder[],
  { language, showsAmounts, showsProfileNames }: ContentOptions,
): Reminder[] {
  const t = i18n.getFixedT(language);
  const formatters: Partial<Record<string, Formatter>> = {};

  return plannedReminders.map(({ id, occurrence, profile, triggerAt }) => {
    const { commitment, month, dueDate, installmentNo } = occurrence;
    const { currency } = profile;
    const formatter = (formatters[currency] ??= createFormatter(language, currency, false));
    const leadDays = countDaysBetween(getLocalDate(new Date(triggerAt)), dueDate);

    const title = joinParts([
      t(`reminders.notification.${commitment.isAutoPay ? 'autoPay' : 'due'}`, {
        name: commitment.name,
        when: describeDaysAhead(leadDays, t),
      }),
      showsAmounts && formatOccurrenceAmount(occurrence, formatter),
    ]);
    const body = joinParts([
      showsProfileNames && profile.name,
      capitalizeText(formatter.formatWeekdayDate(dueDate)),
      installmentNo !== null &&
        t('occurrence.detail.installment', {
          number: installmentNo,
          total: commitment.installmentCount,
        }),
    ]);
    const hasMarkPaidAction = !commitment.isAutoPay && !occurrence.isReadOnly;
    return { id, commitmentId: commitment.id, month, triggerAt, title, body, hasMarkPaidAction };
  });
}

function describeDaysAhead(dayCount: number, t: TFunction): string {
  if (dayCount <= 0) return t('reminders.notification.today');
  if (dayCount === 1) return t('reminders.notification.tomorrow');
  return t('reminders.notification.inDays', { dayCount });
}

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
