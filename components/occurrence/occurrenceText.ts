import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import { countDaysBetween, type CalendarDate } from '@/lib/planning/date';
import type { ProjectedOccurrence } from '@/lib/planning/projection';

const DUE_SOON_DAYS = 3;

/** Returns the line below a row's name, such as `Jan 12 · 22/24 · Paid`. */
export function describeOccurrence(
  occurrence: ProjectedOccurrence,
  today: CalendarDate,
  formatter: Formatter,
  t: TFunction,
): string {
  const { dueDate, installmentNo, commitment } = occurrence;
  return [
    formatter.formatShortDate(dueDate),
    installmentNo !== null && `${installmentNo}/${commitment.installmentCount}`,
    describeStatus(occurrence, today, t),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeStatus(
  occurrence: ProjectedOccurrence,
  today: CalendarDate,
  t: TFunction,
): string | null {
  if (occurrence.status !== 'pending') return t(`occurrence.${occurrence.status}`);

  const daysUntilDue = countDaysBetween(today, occurrence.dueDate);
  if (occurrence.isOverdue) return t('occurrence.late', { count: -daysUntilDue });
  if (occurrence.isReadOnly) return null;
  if (occurrence.commitment.isAutoPay) return t('occurrence.autoPay');
  if (daysUntilDue === 0) return t('occurrence.dueToday');
  if (daysUntilDue === 1) return t('occurrence.dueTomorrow');

  const hasRoom = occurrence.installmentNo === null;
  return hasRoom && daysUntilDue <= DUE_SOON_DAYS
    ? t('occurrence.dueInDays', { count: daysUntilDue })
    : null;
}
